"""The server's clock is stopped at second 3600, so no test here relies on time passing between requests."""

import pytest

from tests.support.projects import create_project, edit_project, format_timestamp

SERVER_SECOND = 3600
DAY_SECONDS = 86_400
FAST_SECOND = SERVER_SECOND + DAY_SECONDS

pytestmark = pytest.mark.usefixtures("clock")


def test_future_creation_time_is_clamped(client):
    response = create_project(client, createdAt=format_timestamp(FAST_SECOND))

    assert response.json["createdAt"] == format_timestamp(SERVER_SECOND)


@pytest.mark.parametrize("timestamp", [format_timestamp(FAST_SECOND), "9999-12-31T23:59:59-12:00"])
def test_future_edit_time_is_clamped(client, project, timestamp):
    response = edit_project(client, project.id, updatedAt=timestamp, name="Tower B")

    assert (response.json["name"], response.json["updatedAt"]) == ("Tower B", format_timestamp(SERVER_SECOND))


def test_clamped_edits_keep_their_order(client):
    project_id = create_project(client, createdAt=format_timestamp(FAST_SECOND)).json["id"]
    names = ["Tower B", "Tower C", "Tower B"]

    responses = [
        edit_project(client, project_id, second=FAST_SECOND + index, name=name)
        for index, name in enumerate(names, start=1)
    ]

    assert [response.json["name"] for response in responses] == names


def test_clamped_finish_and_design_edits_keep_their_order(client, project, surface_selections):
    edits = [surface_selections, {"status": "Complete"}, {"mirrorStyle": "full"}, {"status": "Complete"}]

    responses = [
        edit_project(client, project.id, second=FAST_SECOND + index, **edit)
        for index, edit in enumerate(edits)
    ]

    assert [response.json["status"] for response in responses] == ["Draft", "Complete", "Draft", "Complete"]


def test_fast_clock_blocks_no_other_phone(client, project, clock):
    edit_project(client, project.id, second=FAST_SECOND, name="Fast clock")
    clock.shift(2)

    response = edit_project(client, project.id, second=SERVER_SECOND + 1, name="Correct clock")

    assert response.json["name"] == "Correct clock"


@pytest.mark.parametrize("retry_delay_seconds", [10, 2 * DAY_SECONDS])
def test_repeat_of_clamped_edit_does_not_overwrite_later_edit(
    client, create_client, user, project, clock, retry_delay_seconds
):
    edit_project(client, project.id, second=FAST_SECOND, name="Fast clock")
    clock.shift(2)
    edit_project(client, project.id, second=SERVER_SECOND + 1, name="Correct clock")
    clock.shift(retry_delay_seconds)

    response = edit_project(create_client(user), project.id, second=FAST_SECOND, name="Fast clock")

    assert response.json["name"] == "Correct clock"


def test_repeat_of_clamped_edit_does_not_undo_finish(client, project, surface_selections):
    edit_project(client, project.id, second=FAST_SECOND, **surface_selections)
    edit_project(client, project.id, second=FAST_SECOND + 1, status="Complete")

    response = edit_project(client, project.id, second=FAST_SECOND, **surface_selections)

    assert response.json["status"] == "Complete"


def test_slow_clock_can_edit_one_millisecond_after_the_time_it_saw(client, project, clock):
    clock.shift(0.0009)
    seen_time = edit_project(client, project.id, second=FAST_SECOND, name="Fast clock").json["updatedAt"]
    clock.shift(1)

    response = edit_project(
        client, project.id, updatedAt=seen_time.replace(".000Z", ".001Z"), name="Slow clock"
    )

    assert response.json["name"] == "Slow clock"
