"""Texts and emails exchanged with homeowners, and their opt-outs."""
