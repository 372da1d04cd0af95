import pytest

from tests.support.projects import create_project, edit_project
from tests.support.responses import get_error, get_invalid_fields
from tests.support.revisions import create_revision, request_quote


@pytest.fixture(params=["other_client", "staff_client"])
def non_owner(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def ticket_id(client, material):
    project = create_project(client, rearWallOptionId=material["id"]).json
    return client.create_ticket(projectId=project["id"]).json["id"]


@pytest.mark.usefixtures("material")
def test_non_owner_cannot_list_a_material(non_owner):
    assert non_owner.get("/materials").json["items"] == non_owner.get("/catalog").json["options"] == []


@pytest.mark.parametrize("field", ["textureFileId", "thumbnailFileId"])
def test_non_owner_cannot_download_its_images(non_owner, material, field):
    assert get_error(non_owner.download_file(material[field])) == (404, "not_found")


def test_non_owner_cannot_select_a_material(non_owner, material):
    project = create_project(non_owner).json

    responses = [
        create_project(non_owner, wallOptionId=material["id"]),
        edit_project(non_owner, project["id"], wallOptionId=material["id"]),
    ]

    assert [get_invalid_fields(response) for response in responses] == [{"wallOptionId"}] * 2


def test_non_owner_cannot_reach_a_material_by_its_id(non_owner, create_material, material):
    responses = [
        create_material(non_owner, id=material["id"]),
        non_owner.patch(f"/materials/{material['id']}", json={}),
        non_owner.delete(f"/materials/{material['id']}"),
    ]

    assert [get_error(response) for response in responses] == [(404, "not_found")] * 3


def test_catalog_routes_do_not_reach_a_material(staff_client, material):
    new_option = {
        "id": material["id"],
        "surface": "wall",
        "name": "Copy",
        "code": "A",
        "baseColor": "#000000",
    }

    responses = [
        staff_client.post("/staff/catalog", json=new_option),
        staff_client.patch(f"/staff/catalog/{material['id']}", json={}),
    ]

    assert [get_error(response) for response in responses] == [(404, "not_found")] * 2


@pytest.mark.parametrize("path", ["/materials", "/staff/catalog"])
def test_non_owner_cannot_reuse_its_texture(staff_client, material, path):
    body = {"surface": "wall", "name": "Copy", "code": "A", "textureFileId": material["textureFileId"]}

    assert get_invalid_fields(staff_client.post(path, json=body)) == {"textureFileId"}


def test_staff_see_only_the_materials_in_a_linked_project(
    client, staff_client, create_material, material, ticket_id
):
    unused_material = create_material(client).json

    assert staff_client.get(f"/staff/tickets/{ticket_id}/materials").json["items"] == [material]
    assert staff_client.download_file(material["textureFileId"]).status_code == 200
    assert staff_client.download_file(unused_material["textureFileId"]).status_code == 404


def test_staffs_access_ends_when_the_ticket_closes(client, staff_client, material, ticket_id):
    client.set_ticket_status(ticket_id, "Closed")

    assert staff_client.get(f"/staff/tickets/{ticket_id}/materials").json["items"] == []
    assert staff_client.download_file(material["textureFileId"]).status_code == 404


def test_quote_request_shares_only_the_materials_of_its_revision(
    client, staff_client, create_material, material
):
    later_material = create_material(client).json
    project = create_project(client, wallOptionId=later_material["id"]).json

    ticket_id = request_quote(client, create_revision(client, project["id"], options=[material])).json[
        "ticketId"
    ]

    assert staff_client.download_file(material["textureFileId"]).status_code == 200
    assert staff_client.download_file(later_material["textureFileId"]).status_code == 404
    assert staff_client.get(f"/staff/tickets/{ticket_id}/materials").json["items"] == []
