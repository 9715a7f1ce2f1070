"""Users, credentials and sessions."""
