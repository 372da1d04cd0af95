"""Thumbnails of catalog options and door finishes, drawn from their layout and material."""

from liftelier.services.thumbnails.rendering import (
    render_finish_thumbnail,
    render_option_thumbnail,
)

__all__ = ["render_finish_thumbnail", "render_option_thumbnail"]
