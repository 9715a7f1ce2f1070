"""Interfaces and adapters for telephony, push and mail."""
