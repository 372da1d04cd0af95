"""Seeded generator of the starter catalogue's tileable textures."""
