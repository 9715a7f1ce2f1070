"""Change versions and the delta synchronization feed."""
