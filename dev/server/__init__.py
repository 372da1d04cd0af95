"""The development entry point of the server, and its stand-ins."""
