"""Files on disk: their types, durable storage and download."""
