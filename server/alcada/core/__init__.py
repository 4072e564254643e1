"""Infrastructure that knows no domain."""
