"""HTTP infrastructure shared by every feature: routing, validation, errors and OpenAPI."""
