"""Entry points that select a renderer and reduce its canvas to a thumbnail. Textures are in mode RGB."""

from collections.abc import Callable

from PIL import Image

from liftelier.models.catalog import Material, Surface
from liftelier.services.thumbnails.canvas import SUPERSAMPLING_FACTOR, create_canvas, tile_texture
from liftelier.services.thumbnails.ceilings import render_ceiling
from liftelier.services.thumbnails.doors import render_door
from liftelier.services.thumbnails.existing import render_existing_surface
from liftelier.services.thumbnails.floors import render_floor
from liftelier.services.thumbnails.materials import Finish, shade_material
from liftelier.services.thumbnails.walls import render_wall

SURFACE_RENDERERS: dict[Surface, Callable[[str, Finish], Image.Image]] = {
    Surface.DOOR: render_door,
    Surface.WALL: render_wall,
    Surface.CEILING: render_ceiling,
    Surface.FLOOR: render_floor,
}
# A finish is displayed as a small disc, where only a magnified grain is visible.
FINISH_REPEAT_COUNT = 0.5


def render_option_thumbnail(
    *,
    surface: Surface,
    layout: str,
    material: Material,
    base_color: str,
    texture: Image.Image,
    texture_width_mm: int,
) -> Image.Image:
    """Return a square RGB thumbnail of an option whose `layout` belongs to `surface`."""
    if material is Material.EXISTING:
        return render_existing_surface().reduce(SUPERSAMPLING_FACTOR)
    finish = Finish(material, base_color, texture, texture_width_mm)
    return SURFACE_RENDERERS[surface](layout, finish).reduce(SUPERSAMPLING_FACTOR)


def render_finish_thumbnail(
    *, material: Material, base_color: str, texture: Image.Image | None
) -> Image.Image:
    """Return a square RGB thumbnail of a door finish, in `base_color` if `texture` is None."""
    albedo = create_canvas(base_color) if texture is None else tile_texture(texture, FINISH_REPEAT_COUNT)
    return shade_material(albedo, material, base_color).reduce(SUPERSAMPLING_FACTOR)
