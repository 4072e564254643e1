"""Multipart upload handling: parsing, file storage and row creation."""
