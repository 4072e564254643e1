"""API and web console of Alçada."""
