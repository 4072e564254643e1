"""Lead import from CSV and XLSX, and export to XLSX."""
