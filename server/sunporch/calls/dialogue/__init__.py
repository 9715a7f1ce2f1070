"""The conversation as a state machine, with no HTTP and no database access."""
