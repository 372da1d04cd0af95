import pytest
from PIL import Image

from tests.support.images import encode_image


@pytest.fixture
def create_option(staff_client):
    default_values = {
        "surface": "wall",
        "category": "Wood",
        "name": "Smoked oak",
        "code": "WL-90",
        "textureFileId": staff_client.create_file("catalogTexture"),
        "baseColor": "#6B4F3A",
        "material": "wood",
        "layout": "threePanels",
        "textureWidthMm": 600,
    }
    return lambda **values: staff_client.post("/staff/catalog", json=default_values | values)


@pytest.fixture
def update_option(staff_client):
    return lambda option, **changes: staff_client.patch(f"/staff/catalog/{option['id']}", json=changes)


@pytest.fixture
def create_finish(staff_client):
    default_values = {"name": "Copper", "baseColor": "#B87333", "material": "satinMetal"}
    return lambda **values: staff_client.post("/staff/door-finishes", json=default_values | values)


@pytest.fixture
def update_finish(staff_client):
    return lambda finish, **changes: staff_client.patch(f"/staff/door-finishes/{finish['id']}", json=changes)


@pytest.fixture
def upload_texture(staff_client):
    """Uploads a catalog texture of one color and returns its id."""
    return lambda color: staff_client.create_file(
        "catalogTexture", content=encode_image(Image.new("RGB", (8, 8), color))
    )


@pytest.fixture
def list_options(client):
    return lambda: client.get("/catalog").json["options"]


@pytest.fixture
def import_text(run_command, tmp_path, blank_thumbnails):
    """Imports CSV text from a directory that also holds a gray oak.png."""
    Image.new("RGB", (8, 8), "#646464").save(tmp_path / "oak.png")

    def write_and_import(text, *options, encoding="utf-8"):
        (tmp_path / "catalog.csv").write_bytes(text.encode(encoding))
        return run_command("catalog", "import", str(tmp_path / "catalog.csv"), *options)

    return write_and_import
