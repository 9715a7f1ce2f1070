"""Activity, conversion and commission metrics."""
