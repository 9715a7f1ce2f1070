"""Appointments with homeowners."""
