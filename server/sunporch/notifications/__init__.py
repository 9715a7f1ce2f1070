"""Stored alerts and their push delivery."""
