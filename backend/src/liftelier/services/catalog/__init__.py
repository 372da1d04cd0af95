"""Catalog options, door finishes and templates."""
