"""Private to-do items."""
