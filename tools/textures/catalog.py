"""Access to the starter catalog, which names the textures and sets their colors."""

import json
from pathlib import Path

CATALOG_DIRECTORY = Path(__file__).parents[2] / "backend/src/liftelier/starter_catalog"
TEXTURE_DIRECTORY = CATALOG_DIRECTORY / "textures"


def read_base_colors() -> dict[str, str]:
    """Return the base color of each texture, keyed by its file name without the extension."""
    catalog = json.loads((CATALOG_DIRECTORY / "catalog.json").read_text(encoding="utf-8"))
    return {
        Path(entry["texture"]).stem: entry["baseColor"]
        for entry in catalog["doorFinishes"] + catalog["options"]
        if entry["texture"] is not None
    }
