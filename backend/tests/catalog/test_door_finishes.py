import pytest

from tests.support.responses import get_error, get_invalid_fields


@pytest.fixture
def create_finish(staff_client):
    default_values = {"name": "Copper", "baseColor": "#B87333", "material": "satinMetal"}
    return lambda **values: staff_client.post("/staff/door-finishes", json=default_values | values)


def test_new_finish_reaches_designers_with_a_thumbnail(client, create_finish):
    revision = client.get("/catalog").json["revision"]

    finish = create_finish().json

    assert client.get(f"/catalog?since={revision}").json["doorFinishes"] == [finish]
    assert client.download_file(finish["thumbnailFileId"]).status_code == 200


def test_finish_can_have_a_texture(staff_client, create_finish):
    values = {"textureFileId": staff_client.create_file("catalogTexture"), "textureWidthMm": 300}

    assert values.items() <= create_finish(**values).json.items()


def test_private_file_cannot_become_a_finish_texture(client, create_finish):
    assert get_invalid_fields(create_finish(textureFileId=client.create_file("ticketAttachment"))) == {
        "textureFileId"
    }


def test_door_can_offer_a_new_finish(create_finish, create_option):
    create_finish(name="Copper")

    response = create_option(surface="door", layout="swing", finishes=["Copper"])

    assert response.json["finishes"] == ["Copper"]


def test_duplicate_name_is_refused_in_any_case(create_finish):
    create_finish(name="Copper")

    assert get_error(create_finish(name="COPPER")) == (422, "duplicate_value")
