"""Addresses that a team must not visit."""
