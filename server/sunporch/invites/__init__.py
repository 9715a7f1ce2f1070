"""Invitations to join a team."""
