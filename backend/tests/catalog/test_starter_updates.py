import json

import pytest
from PIL import Image

from liftelier.services.catalog import starter_entries
from tests.support.images import decode_image

pytestmark = pytest.mark.usefixtures("blank_thumbnails")

OAK = {
    "code": "WL-01",
    "surface": "wall",
    "category": "Wood",
    "name": "Oak",
    "baseColor": "#646464",
    "layout": "threePanels",
    "material": "wood",
    "texture": "oak.jpg",
    "textureWidthMm": 800,
}


@pytest.fixture
def load_oak(run_command, list_options, tmp_path, monkeypatch):
    """Loads a starter catalog that has one option, and returns that option."""
    monkeypatch.setattr(starter_entries, "STARTER_CATALOG_DIRECTORY", tmp_path)

    def write_and_load(gray_level=100, **values):
        Image.new("RGB", (8, 8), (gray_level,) * 3).save(tmp_path / "oak.jpg")
        catalog = {"doorFinishes": [], "options": [OAK | values], "templates": []}
        (tmp_path / "catalog.json").write_text(json.dumps(catalog))
        run_command("catalog", "load")
        return list_options()[0]

    return write_and_load


def test_improved_texture_reaches_an_option_that_staff_renamed(client, load_oak, update_option):
    update_option(load_oak(), name="Our oak")

    option = load_oak(gray_level=200, name="Pale oak", description="A veneer.")

    assert (option["name"], option["description"]) == ("Our oak", "A veneer.")
    assert decode_image(client.download_file(option["textureFileId"]).data).getpixel((0, 0)) == (200,) * 3


def test_staffs_texture_keeps_its_width_and_color(load_oak, update_option, upload_texture):
    edited_option = update_option(load_oak(), textureFileId=upload_texture("red")).json

    assert load_oak(gray_level=200, textureWidthMm=1200, baseColor="#C8C8C8") == edited_option


def test_description_that_staff_cleared_stays_empty(load_oak, update_option):
    update_option(load_oak(description="A veneer."), description=None)

    assert load_oak(description="A pale veneer.")["description"] is None
