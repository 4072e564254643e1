"""What the operator of a server does from a shell."""
