"""Door knocks."""
