"""Catalog options, door finishes, templates and designers' own materials."""
