"""Support tickets, their messages and their mail."""
