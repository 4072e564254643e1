"""Field visit reports."""
