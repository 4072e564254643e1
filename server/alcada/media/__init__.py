"""Photos and videos of visits and leads; recordings and files of meetings."""
