import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from liftelier.models.catalog import Surface
from tests.support.factories import OptionFactory
from tests.support.projects import HOTEL_SIZE, create_project, edit_project

# Examples share the fixtures' user and options, but each creates its own projects.
property_settings = settings(
    derandomize=True,
    max_examples=25,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)


@pytest.fixture
def edit_lists(surface_selections):
    other_floor_id = str(OptionFactory(surface=Surface.FLOOR).id)
    group_changes = st.sampled_from(
        [
            {"doorOptionId": surface_selections["doorOptionId"]},
            {"doorOptionId": surface_selections["doorOptionId"], "doorFinish": "Brass"},
            {"ceilingOptionId": surface_selections["ceilingOptionId"]},
            {"ceilingOptionId": None},
            {"floorOptionId": surface_selections["floorOptionId"]},
            {"floorOptionId": other_floor_id},
            HOTEL_SIZE,
            HOTEL_SIZE | {"cabinWidthMm": 900, "doorWidthMm": 700},
            {"name": "Tower B"},
            {"name": "Tower C"},
            {"lightsOn": False},
            {"currentStep": 3},
        ]
    ) | st.just({"status": "Complete"})
    two_group_changes = st.builds(lambda first, second: first | second, group_changes, group_changes)
    return st.lists(group_changes | two_group_changes, min_size=2, max_size=8)


def send_edits(client, initial_values, timed_edits):
    project_id = create_project(client, **initial_values).json["id"]
    for second, edit in timed_edits:
        response = edit_project(client, project_id, second=second, **edit)
        assert response.status_code == 200
    return response.json | {"id": None}


@property_settings
@given(data=st.data())
def test_any_arrival_order_with_repeats_gives_the_same_project(client, surface_selections, edit_lists, data):
    timed_edits = list(enumerate(data.draw(edit_lists), start=1))
    repeats = data.draw(st.lists(st.sampled_from(timed_edits), max_size=4))
    arrivals = data.draw(st.permutations(timed_edits + repeats))

    merged_project = send_edits(client, surface_selections, arrivals)

    assert merged_project == send_edits(client, surface_selections, timed_edits)


@property_settings
@given(data=st.data())
def test_fast_clock_with_repeats_gives_the_same_design(clock, client, surface_selections, edit_lists, data):
    edits = data.draw(edit_lists)
    future_edits = list(enumerate(edits, start=100_000))
    repeats = data.draw(st.lists(st.sampled_from(future_edits), max_size=4))

    merged_project = send_edits(client, surface_selections, future_edits + repeats)

    expected_project = send_edits(client, surface_selections, enumerate(edits, start=1))
    assert merged_project | {"updatedAt": None, "groupTimestamps": None} == expected_project | {
        "updatedAt": None,
        "groupTimestamps": None,
    }
