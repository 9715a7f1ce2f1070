"""The history of a lead."""
