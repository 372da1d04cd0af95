"""Converts photos of material samples to textures that tile."""
