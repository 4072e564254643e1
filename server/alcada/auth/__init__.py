"""Sign-in, sessions and the context of an authenticated request."""
