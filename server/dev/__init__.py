"""Development tooling: the dev entry point, fake gateways and demo data."""
