"""Domain-independent infrastructure."""
