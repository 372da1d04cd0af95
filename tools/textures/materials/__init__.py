"""One module per material family.

A generator takes a `Tile` and the catalog's base color, and returns sRGB pixels from 0 to 255.
Lengths are fractions of the tile's width unless their name gives another unit.
"""
