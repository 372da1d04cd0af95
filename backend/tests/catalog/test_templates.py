from uuid import uuid4

import pytest

from liftelier.models.catalog import Surface
from tests.support.factories import DoorOptionFactory, OptionFactory
from tests.support.projects import HOTEL_SIZE, create_project
from tests.support.responses import get_error, get_invalid_fields

pytestmark = pytest.mark.usefixtures("blank_thumbnails")


@pytest.fixture
def design(create_option, create_finish):
    return {
        "doorOptionId": str(DoorOptionFactory(finishes=["Copper"]).id),
        "doorFinish": create_finish(name="Copper").json["name"],
        "wallOptionId": create_option().json["id"],
        "ceilingOptionId": str(OptionFactory(surface=Surface.CEILING).id),
        "floorOptionId": str(OptionFactory(surface=Surface.FLOOR).id),
    }


@pytest.fixture
def save_template(staff_client, design, upload_texture):
    def create_project_and_template(design_changes=None, **values):
        project = create_project(staff_client, **design | (design_changes or {})).json
        body = {"name": "Hotel", "projectId": project["id"], "thumbnailFileId": upload_texture("gray")}
        return staff_client.post("/staff/templates", json=body | values)

    return create_project_and_template


def list_templates(client):
    return client.get("/catalog").json["templates"]


def test_template_reproduces_the_design_but_not_the_job(client, design, save_template):
    settings = HOTEL_SIZE | {"secondEntranceWall": "rear", "bumperRailCount": 2, "floorLabels": ["G", "1"]}
    save_template(settings | {"notes": "Private", "clientName": "Asha"})

    project = create_project(client, **list_templates(client)[0]["design"]).json

    assert (design | settings | {"notes": "", "clientName": ""}).items() <= project.items()


def test_template_repeats_its_options_outside_the_design(design, save_template):
    assert (design | {"rearWallOptionId": None}).items() <= save_template().json.items()


def test_repeated_creation_returns_the_same_template(save_template):
    template = save_template(id=uuid4()).json

    response = save_template(id=template["id"])

    assert (response.status_code, response.json) == (200, template)


def test_duplicate_name_is_refused_in_any_case(save_template):
    save_template(name="Hotel")

    assert get_error(save_template(name="HOTEL")) == (422, "duplicate_value")


def test_incomplete_project_cannot_become_a_template(save_template):
    assert get_invalid_fields(save_template({"ceilingOptionId": None})) == {"projectId"}


def test_project_with_an_own_material_cannot_become_a_template(staff_client, save_template):
    material = OptionFactory(owner_id=staff_client.user.id)

    assert get_invalid_fields(save_template({"leftWallOptionId": material.id})) == {"projectId"}


def test_another_users_project_cannot_become_a_template(client, design, save_template):
    project = create_project(client, **design).json

    assert get_invalid_fields(save_template(projectId=project["id"])) == {"projectId"}


def test_retired_template_is_listed_only_for_staff(client, staff_client, save_template):
    template = save_template().json

    staff_client.patch(f"/staff/templates/{template['id']}", json={"active": False})

    assert list_templates(client) == []
    assert staff_client.get("/staff/templates").json["items"] == [template | {"active": False}]


def test_template_with_a_retired_trim_finish_is_hidden(client, save_template, create_finish, update_finish):
    finish = create_finish(name="Brass").json
    assert save_template({"trimFinish": "Brass"}).status_code == 201

    update_finish(finish, active=False)

    assert list_templates(client) == []


def test_new_texture_makes_the_thumbnail_stale(client, design, save_template, update_option, upload_texture):
    template = save_template().json

    update_option({"id": design["wallOptionId"]}, textureFileId=upload_texture("red"))

    assert (template["isThumbnailStale"], list_templates(client)[0]["isThumbnailStale"]) == (False, True)


def test_replaced_thumbnail_is_not_stale(staff_client, design, save_template, update_option, upload_texture):
    template = save_template().json
    update_option({"id": design["wallOptionId"]}, layout="fluted")

    response = staff_client.patch(
        f"/staff/templates/{template['id']}", json={"thumbnailFileId": upload_texture("red")}
    )

    assert response.json["isThumbnailStale"] is False
