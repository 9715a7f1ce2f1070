from threading import Event

# A job that loops over a backlog starts no new work once this is set, so that SIGTERM ends the
# worker before its supervisor kills it during a send.
shutdown_requested = Event()
