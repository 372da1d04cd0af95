from uuid import uuid4

from tests.support.factories import DoorOptionFactory
from tests.support.projects import edit_project
from tests.support.responses import get_error, get_invalid_fields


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


def test_repeated_creation_returns_the_same_finish(create_finish):
    finish = create_finish(id=uuid4()).json

    response = create_finish(id=finish["id"])

    assert (response.status_code, response.json) == (200, finish)


def test_new_texture_sets_color_and_thumbnail(create_finish, update_finish, upload_texture):
    finish = create_finish().json

    updated_finish = update_finish(finish, textureFileId=upload_texture("#505050")).json

    assert updated_finish["baseColor"] == "#505050"
    assert updated_finish["thumbnailFileId"] != finish["thumbnailFileId"]


def test_retired_finish_leaves_every_door_but_stays_listed(client, create_finish, update_finish):
    DoorOptionFactory(finishes=["Brass", "Copper"])

    update_finish(create_finish(name="Copper").json, active=False)

    catalog = client.get("/catalog").json
    assert catalog["options"][0]["finishes"] == ["Brass"]
    assert [(finish["name"], finish["active"]) for finish in catalog["doorFinishes"]] == [("Copper", False)]


def test_offline_edit_can_still_name_a_retired_finish(client, project, create_finish, update_finish):
    door = DoorOptionFactory(finishes=["Brass", "Copper"])
    update_finish(create_finish(name="Copper").json, active=False)

    response = edit_project(client, project.id, doorOptionId=door.id, doorFinish="Copper")

    assert response.json["doorFinish"] == "Copper"


def test_restored_finish_returns_only_to_its_doors(create_finish, update_finish, list_options):
    DoorOptionFactory(code="A", finishes=["Brass", "Copper"])
    DoorOptionFactory(code="B", finishes=["Brass"])
    finish = update_finish(create_finish(name="Copper").json, active=False).json

    update_finish(finish, active=True)

    assert [door["finishes"] for door in list_options()] == [["Brass", "Copper"], ["Brass"]]


def test_only_finish_of_a_door_cannot_be_retired(create_finish, update_finish):
    DoorOptionFactory(code="DR-90", finishes=["Copper"])

    response = update_finish(create_finish(name="Copper").json, active=False)

    assert response.json["fieldErrors"] == {"active": ["Copper is the only finish of DR-90."]}


def test_retired_finish_cannot_be_added_to_a_door(create_finish, update_option):
    create_finish(name="Copper", active=False)

    response = update_option({"id": DoorOptionFactory().id}, addedFinishes=["Copper"])

    assert get_invalid_fields(response) == {"finishes"}


def test_default_finish_moves_to_the_front(update_option):
    door = {"id": DoorOptionFactory(finishes=["Steel", "Brass", "Copper"]).id}

    assert update_option(door, defaultFinish="Copper").json["finishes"] == ["Copper", "Steel", "Brass"]


def test_default_finish_that_a_colleague_removed_stays_removed(update_option):
    door = {"id": DoorOptionFactory(finishes=["Steel"]).id}

    assert update_option(door, defaultFinish="Brass").json["finishes"] == ["Steel"]


def test_adding_a_finish_keeps_a_colleagues_removal(create_finish, update_option):
    create_finish(name="Copper")
    door = update_option(
        {"id": DoorOptionFactory(finishes=["Steel", "Brass"]).id}, removedFinishes=["Brass"]
    ).json

    assert update_option(door, addedFinishes=["Copper"]).json["finishes"] == ["Steel", "Copper"]
