"""The server's boundaries: SMS gateway, mail, sockets, task queue and media store."""
