"""Leads, their stages and the pipeline."""
