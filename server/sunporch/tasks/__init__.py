"""Tasks assigned to members."""
