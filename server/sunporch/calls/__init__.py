"""The call agent and the call log."""
