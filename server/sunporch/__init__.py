"""API, worker and realtime server of the Sunporch app."""
