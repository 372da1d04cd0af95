"""Write the textures that the starter catalog refers to."""

import argparse

from tools.textures.catalog import TEXTURE_DIRECTORY, read_base_colors
from tools.textures.recipes import RECIPES


def main() -> None:
    base_colors = read_base_colors()
    parser = argparse.ArgumentParser(prog="python -m tools.textures", description=__doc__)
    parser.add_argument(
        "--only",
        nargs="+",
        choices=list(base_colors),
        default=list(base_colors),
        metavar="NAME",
        help="texture file names without the extension (default: all)",
    )

    for name in parser.parse_args().only:
        path = TEXTURE_DIRECTORY / f"{name}.jpg"
        RECIPES[name].write_texture(base_colors[name], path)
        print(f"{path.name}: {path.stat().st_size / 1000:.1f} kB")


if __name__ == "__main__":
    main()
