import pytest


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
