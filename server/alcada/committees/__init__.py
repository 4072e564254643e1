"""Credit committee meetings: agenda, votes, decisions and minutes."""
