import pytest

from tests.support.images import create_image, encode_image


@pytest.fixture
def create_texture():
    def upload_photo_and_create_texture(client, **values):
        body = {
            "corners": [[0.1, 0.1], [0.9, 0.1], [0.9, 0.9], [0.1, 0.9]],
            "sampleWidthMm": 300,
            "repeatMode": "tile",
        } | values
        if "photoFileId" not in body:
            body["photoFileId"] = client.create_file(
                "materialPhoto", content=encode_image(create_image((300, 200)))
            )
        return client.post("/textures", json=body)

    return upload_photo_and_create_texture


@pytest.fixture
def create_material(blank_thumbnails):
    default_values = {"surface": "wall", "name": "Terracotta", "baseColor": "#B4603F"}
    return lambda client, **values: client.post("/materials", json=default_values | values)


@pytest.fixture
def material(client, create_material):
    return create_material(client).json
