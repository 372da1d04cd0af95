"""The generator, size and seed of each texture."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import numpy as np
from PIL import Image, ImageColor

from tools.textures.materials import (
    backlit,
    coatings,
    etching,
    granite,
    marble,
    metal,
    paving,
    resilient,
    stone,
    terrazzo,
    upholstery,
    wood,
)
from tools.textures.tile import Color, Pixels, Tile

JPEG_QUALITY = 88
# The app decodes textures on its JavaScript thread, so each has the smallest size that holds its detail.
SOLID_PX = (16, 16)
SMALL_PX = (256, 256)
MEDIUM_PX = (512, 512)
LARGE_PX = (768, 768)
SLAB_PX = (1024, 1024)
VENEER_PX = (512, 1024)
DOOR_MASK_PX = (512, 768)


@dataclass(frozen=True)
class Recipe:
    generate_pixels: Callable[[Tile, Color], Pixels]
    size_px: tuple[int, int]
    seed: int = 0

    def write_texture(self, base_color: str, path: Path) -> None:
        pixels = self.generate_pixels(Tile(*self.size_px, self.seed), ImageColor.getrgb(base_color)[:3])
        image = Image.fromarray(np.clip(pixels.round(), 0, 255).astype(np.uint8))
        image.save(path, quality=JPEG_QUALITY, optimize=True)


RECIPES: dict[str, Recipe] = {
    "hairline-stainless": Recipe(metal.generate_hairline, MEDIUM_PX),
    "hairline-champagne": Recipe(metal.generate_hairline, MEDIUM_PX),
    "hairline-rose-gold": Recipe(metal.generate_hairline, MEDIUM_PX),
    "hairline-bronze": Recipe(partial(metal.generate_hairline, contrast=1.6), MEDIUM_PX),
    "hairline-black": Recipe(partial(metal.generate_hairline, contrast=3), MEDIUM_PX),
    "antique-bronze": Recipe(metal.generate_antique_metal, LARGE_PX),
    "bead-blasted-stainless": Recipe(metal.generate_bead_blasted, SMALL_PX),
    "vibration-stainless": Recipe(metal.generate_vibration, MEDIUM_PX),
    "linen-stainless": Recipe(metal.generate_linen_emboss, MEDIUM_PX),
    "tread-plate": Recipe(metal.generate_tread_plate, MEDIUM_PX),
    "etched-lattice": Recipe(etching.generate_lattice, MEDIUM_PX),
    "etched-fans": Recipe(etching.generate_fans, MEDIUM_PX),
    "etched-lines": Recipe(etching.generate_broken_lines, MEDIUM_PX),
    "door-plain": Recipe(etching.generate_plain_door_mask, SOLID_PX),
    "door-etched": Recipe(etching.generate_chevron_door_mask, DOOR_MASK_PX),
    "mirror-stainless": Recipe(coatings.generate_solid_color, SOLID_PX),
    "mirror-bronze": Recipe(coatings.generate_solid_color, SOLID_PX),
    "glass-white": Recipe(coatings.generate_solid_color, SOLID_PX),
    "glass-deep-blue": Recipe(coatings.generate_solid_color, SOLID_PX),
    "glass-clear": Recipe(coatings.generate_solid_color, SOLID_PX),
    "glass-gray": Recipe(coatings.generate_solid_color, SOLID_PX),
    "glass-bronze": Recipe(coatings.generate_solid_color, SOLID_PX),
    "existing": Recipe(coatings.generate_solid_color, SOLID_PX),
    "opal-diffuser": Recipe(coatings.generate_solid_color, SOLID_PX),
    "paint-black": Recipe(coatings.generate_solid_color, SOLID_PX),
    "paint-white": Recipe(coatings.generate_solid_color, SOLID_PX),
    "laminate-warm-white": Recipe(coatings.generate_matte_coating, SMALL_PX),
    "laminate-sage": Recipe(coatings.generate_matte_coating, SMALL_PX),
    "laminate-graphite": Recipe(coatings.generate_matte_coating, SMALL_PX),
    "oak": Recipe(partial(wood.generate_veneer, wood.OAK), VENEER_PX),
    "rift-oak": Recipe(partial(wood.generate_veneer, wood.RIFT_OAK), VENEER_PX, seed=1),
    "walnut": Recipe(partial(wood.generate_book_matched_veneer, wood.WALNUT), VENEER_PX, seed=3),
    "teak": Recipe(partial(wood.generate_veneer, wood.TEAK), VENEER_PX, seed=2),
    "mahogany": Recipe(partial(wood.generate_veneer, wood.MAHOGANY), VENEER_PX, seed=3),
    "marble-white": Recipe(partial(marble.generate_marble, marble.WHITE_MARBLE), SLAB_PX, seed=2),
    "marble-black": Recipe(partial(marble.generate_marble, marble.BLACK_MARBLE), SLAB_PX, seed=1),
    "marble-gray": Recipe(partial(marble.generate_marble, marble.GRAY_MARBLE), LARGE_PX, seed=2),
    "marble-cream": Recipe(partial(marble.generate_marble, marble.CREAM_MARBLE), LARGE_PX, seed=3),
    "marble-beige": Recipe(partial(marble.generate_marble, marble.BEIGE_MARBLE), LARGE_PX, seed=4),
    "marble-green": Recipe(partial(marble.generate_marble, marble.GREEN_MARBLE), LARGE_PX, seed=5),
    "granite-black": Recipe(partial(granite.generate_granite, granite.BLACK_GRANITE), MEDIUM_PX),
    "granite-gray": Recipe(partial(granite.generate_granite, granite.GRAY_GRANITE), MEDIUM_PX),
    "granite-brown": Recipe(partial(granite.generate_granite, granite.BROWN_GRANITE), MEDIUM_PX),
    "travertine": Recipe(stone.generate_travertine, LARGE_PX),
    "concrete": Recipe(stone.generate_concrete, LARGE_PX),
    "terrazzo": Recipe(terrazzo.generate_terrazzo, LARGE_PX),
    "marble-checkerboard": Recipe(paving.generate_checkerboard, LARGE_PX),
    "slate-tiles": Recipe(paving.generate_slate_tiles, LARGE_PX),
    "oak-herringbone": Recipe(paving.generate_herringbone, LARGE_PX),
    "oak-planks": Recipe(paving.generate_planks, LARGE_PX),
    "safety-vinyl": Recipe(resilient.generate_safety_vinyl, MEDIUM_PX),
    "studded-rubber": Recipe(resilient.generate_studded_rubber, SMALL_PX),
    "leather-tan": Recipe(upholstery.generate_quilted_leather, MEDIUM_PX),
    "basket-weave": Recipe(upholstery.generate_basket_weave, MEDIUM_PX),
    "loop-carpet": Recipe(upholstery.generate_loop_carpet, MEDIUM_PX),
    "jaali-screen": Recipe(backlit.generate_jaali_screen, MEDIUM_PX),
    "starlight": Recipe(backlit.generate_star_field, LARGE_PX),
    "sky-print": Recipe(backlit.generate_sky, LARGE_PX, seed=1),
}
