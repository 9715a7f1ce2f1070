"""Defaults that gunicorn reads from its working directory. Command-line options override them."""

# Threads keep a worker responsive while a request streams an export or waits for the gateway.
threads = 4
