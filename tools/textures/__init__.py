"""Seeded generator of the starter catalog's tileable textures."""
