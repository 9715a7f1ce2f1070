"""The background job process."""
