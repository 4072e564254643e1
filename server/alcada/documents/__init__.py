"""Files attached to a lead."""
