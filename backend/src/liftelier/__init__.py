"""The Liftelier API server."""
