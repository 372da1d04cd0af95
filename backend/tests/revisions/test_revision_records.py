from collections import Counter
from functools import partial
from uuid import uuid4

import pytest

from liftelier.models.revisions import Revision
from liftelier.schemas.revisions import FrozenDoorFinishSchema, FrozenOptionSchema
from tests.support.concurrency import run_in_parallel
from tests.support.factories import DoorFinishFactory, OptionFactory, ProjectFactory, count_rows
from tests.support.projects import list_projects
from tests.support.responses import get_error, get_invalid_fields
from tests.support.revisions import build_revision, create_revision, post_revision


def test_content_is_returned_as_it_was_sent(client, project):
    OptionFactory(mass_kg_per_m2=12.5)
    DoorFinishFactory()
    catalog = client.get("/catalog").json
    content = build_revision(project={"clientName": "होटल", "cabinCount": 2})["content"]
    content |= {"options": catalog["options"], "doorFinishes": catalog["doorFinishes"]}

    revision_id = create_revision(client, project.id, content=content)["id"]

    assert client.get(f"/revisions/{revision_id}").json["content"] == content


@pytest.mark.usefixtures("blank_thumbnails")
def test_every_starter_entry_can_be_frozen(client, run_command):
    run_command("catalog", "load")
    catalog = client.get("/catalog").json

    assert catalog["options"]
    assert FrozenOptionSchema(many=True).validate(catalog["options"]) == {}
    assert FrozenDoorFinishSchema(many=True).validate(catalog["doorFinishes"]) == {}


def test_list_is_in_letter_order_with_the_content_of_the_newest_only(client, project):
    for letter in ["Z", "AA", "B"]:
        create_revision(client, project.id, letter=letter, project={"name": f"Lobby {letter}"})

    revision_list = client.get(f"/projects/{project.id}/revisions").json

    assert [(item["letter"], "content" in item) for item in revision_list["items"]] == [
        ("AA", False),
        ("Z", False),
        ("B", False),
    ]
    assert revision_list["latest"]["content"]["project"]["name"] == "Lobby AA"


def test_history_is_returned_as_it_was_sent(client, project):
    history = [{"letter": "A", "issueDate": "2027-01-06", "changes": ["Floors to Granite"]}]

    assert create_revision(client, project.id, earlierRevisions=history)["earlierRevisions"] == history


def test_two_revisions_can_share_a_letter(client, project):
    create_revision(client, project.id, letter="A")
    create_revision(client, project.id, letter="A")

    assert list_projects(client)[0]["revisionCount"] == 2


def test_retries_create_one_revision(client, project):
    responses = run_in_parallel([partial(post_revision, client, project.id, id=uuid4())] * 5)

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 4}


def test_repeated_id_does_not_change_the_content(client, project):
    revision = create_revision(client, project.id)

    response = post_revision(client, project.id, id=revision["id"], project={"name": "Tower B"})

    assert response.json == revision


def test_id_of_another_users_revision_reveals_nothing(client, other_client, project):
    revision = create_revision(other_client, ProjectFactory(owner=other_client.user).id)

    assert get_error(post_revision(client, project.id, id=revision["id"])) == (422, "duplicate_value")


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"letter": "a"}, "letter"),
        ({"letter": "A\n"}, "letter"),
        ({"project": {"mirrorStyle": "round"}}, "content.project.mirrorStyle"),
        ({"project": {"price": 1}}, "content.project.price"),
        ({"company": {"companyName": "a" * 81}}, "content.company.companyName"),
    ],
)
def test_invalid_value_is_a_field_error(client, project, values, expected_field):
    assert get_invalid_fields(post_revision(client, project.id, **values)) == {expected_field}


def test_project_holds_200_revisions(client, user):
    project = ProjectFactory(owner=user, revision_count=199)
    create_revision(client, project.id)

    assert get_error(post_revision(client, project.id)) == (409, "revision_limit_reached")


def test_account_holds_10_000_revisions(client, user, project):
    ProjectFactory(owner=user, revision_count=9999)
    create_revision(client, project.id)

    assert get_error(post_revision(client, project.id)) == (409, "storage_quota_exceeded")


@pytest.mark.parametrize("client_name", ["other_client", "staff_client"])
def test_unsent_revision_is_private_even_if_a_ticket_links_its_project(request, client, project, client_name):
    revision = create_revision(client, project.id)
    client.create_ticket(projectId=project.id)
    stranger = request.getfixturevalue(client_name)

    responses = [
        stranger.get(f"/revisions/{revision['id']}"),
        stranger.get(f"/projects/{project.id}/revisions"),
        post_revision(stranger, project.id),
    ]

    assert [get_error(response) for response in responses] == [(404, "not_found")] * 3


def test_deleting_the_project_deletes_its_revisions(client, project):
    create_revision(client, project.id)

    client.delete(f"/projects/{project.id}")

    assert count_rows(Revision) == 0
