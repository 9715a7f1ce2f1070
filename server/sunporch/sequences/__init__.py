"""Follow-up and re-engagement sequences."""
