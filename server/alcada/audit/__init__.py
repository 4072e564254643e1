"""The append-only log of writes."""
