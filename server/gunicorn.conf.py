"""Defaults that gunicorn reads from its working directory. Command-line options override them."""

# Threads keep a worker responsive while a request streams an export or waits for the gateway.
threads = 4
# Invalid settings end the master process, which would otherwise restart its workers forever.
preload_app = True
logger_class = "sunporch.logs.GunicornLogger"
# The control socket needs a writable home directory, which a service account may not have.
control_socket_disable = True
