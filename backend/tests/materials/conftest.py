import pytest


@pytest.fixture
def create_material(blank_thumbnails):
    default_values = {"surface": "wall", "name": "Terracotta", "baseColor": "#B4603F"}
    return lambda client, **values: client.post("/materials", json=default_values | values)


@pytest.fixture
def material(client, create_material):
    return create_material(client).json
