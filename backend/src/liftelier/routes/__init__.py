"""HTTP routes and socket handlers. Each translates its protocol and calls one service function."""
