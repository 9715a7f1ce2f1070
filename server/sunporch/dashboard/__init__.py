"""Activity, conversion and commission figures."""
