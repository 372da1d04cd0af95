from collections import Counter
from functools import partial
from uuid import uuid4

from sqlalchemy import insert

from liftelier.models.projects import Project
from tests.support.concurrency import run_in_parallel
from tests.support.factories import ProjectFactory, factory_session
from tests.support.projects import HOTEL_SIZE, create_project, edit_project, format_timestamp, list_projects
from tests.support.responses import get_error


def test_new_project_is_a_draft_with_defaults(client, user):
    project_id = str(uuid4())

    response = create_project(client, id=project_id, name="Lobby A")

    assert response.status_code == 201
    assert response.json == {
        "id": project_id,
        "ownerId": str(user.id),
        "name": "Lobby A",
        "notes": "",
        "status": "Draft",
        "currentStep": 1,
        "lightsOn": True,
        "doorOptionId": None,
        "doorFinish": None,
        "wallOptionId": None,
        "rearWallOptionId": None,
        "ceilingOptionId": None,
        "ceilingUploadId": None,
        "printTransform": None,
        "floorOptionId": None,
        "thumbnailFileId": None,
        "cabinWidthMm": 1100,
        "cabinDepthMm": 1400,
        "cabinHeightMm": 2300,
        "doorWidthMm": 900,
        "doorHeightMm": 2000,
        "handrailStyle": "round",
        "mirrorStyle": "half",
        "controlPanelSide": "left",
        "colorTemperatureKelvin": 4000,
        "leftWallOptionId": None,
        "rightWallOptionId": None,
        "wallLayout": None,
        "secondEntranceWall": None,
        "doorPosition": "center",
        "doorHand": "left",
        "trimFinish": None,
        "handrailWalls": ["left", "rear", "right"],
        "mirrorWall": "rear",
        "bumperRailCount": 0,
        "controlPanelStyle": "plate",
        "floorLabels": None,
        "accessibilityStandard": None,
        "clientName": "",
        "siteAddress": "",
        "liftReference": "",
        "cabinCount": None,
        "landingDoorCount": None,
        "savedPrintId": None,
        "savedPrintTransform": None,
        "groupTimestamps": {},
        "revisionCount": 0,
        "createdAt": format_timestamp(0),
        "updatedAt": format_timestamp(0),
    }


def test_name_alone_creates_project_at_server_time(clock, client):
    response = client.post("/projects", json={"name": "Lobby A"})

    assert response.json["createdAt"] == "2025-06-01T12:00:00.000Z"


def test_create_stores_design_values(client, surface_selections):
    values = (
        surface_selections | HOTEL_SIZE | {"doorFinish": "Brass", "handrailStyle": "flat", "lightsOn": False}
    )

    create_project(client, **values)

    assert values.items() <= list_projects(client)[0].items()


def test_repeated_create_keeps_later_edits(client):
    project_id = create_project(client, name="Lobby A").json["id"]
    edit_project(client, project_id, name="Tower B")

    response = create_project(client, id=project_id, name="Lobby A")

    assert (response.status_code, response.json["name"]) == (200, "Tower B")


def test_parallel_creates_with_one_id_make_one_project(client):
    responses = run_in_parallel([partial(create_project, client, id=uuid4())] * 10)

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 9}
    assert len(list_projects(client)) == 1


def test_account_holds_at_most_thousand_projects(client, user):
    factory_session.execute(insert(Project), [{"owner_id": user.id, "name": "Lobby"}] * 999)
    factory_session.commit()

    last_response, excess_response = create_project(client), create_project(client)

    assert last_response.status_code == 201
    assert get_error(excess_response) == (409, "project_limit_reached")


def test_rename_moves_project_to_top_of_list(client, project):
    create_project(client, name="Newer", createdAt=format_timestamp(10))

    edit_project(client, project.id, second=20, name="Tower B")

    assert [item["name"] for item in list_projects(client)] == ["Tower B", "Newer"]


def test_list_omits_other_users_projects(client):
    ProjectFactory()

    assert list_projects(client) == []


def test_other_user_cannot_change_project(client, other_client, project):
    expected_projects = list_projects(client)

    responses = [
        create_project(other_client, id=project.id),
        edit_project(other_client, project.id, name="Mine"),
        other_client.upload_file("ceilingPrint", project_id=project.id),
        other_client.delete(f"/projects/{project.id}"),
    ]

    assert {get_error(response) for response in responses} == {(404, "not_found")}
    assert list_projects(client) == expected_projects


def test_staff_cannot_edit_linked_project(client, staff_client, project):
    client.create_ticket(projectId=project.id)

    assert edit_project(staff_client, project.id, name="Mine").status_code == 404
