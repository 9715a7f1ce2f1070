"""The demo team that the dev entry point seeds."""
