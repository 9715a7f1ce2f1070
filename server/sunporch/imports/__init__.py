"""Lead import from CSV and XLSX files."""
