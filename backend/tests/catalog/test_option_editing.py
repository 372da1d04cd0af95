from collections import Counter
from uuid import uuid4

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.factories import DoorFinishFactory, DoorOptionFactory, OptionFactory
from tests.support.images import create_image, decode_image, encode_image
from tests.support.responses import get_error, get_invalid_fields


def test_new_option_has_defaults(create_option):
    response = create_option()

    assert response.status_code == 201
    assert {"active": True, "finishes": [], "massKgPerM2": None}.items() <= response.json.items()


def test_server_renders_thumbnail(client, create_option):
    option = create_option().json

    assert option["thumbnailFileId"] != option["textureFileId"]
    assert decode_image(client.download_file(option["thumbnailFileId"]).data).format == "JPEG"


@pytest.mark.parametrize("texture_size", [(1, 1), (1, 1024), (1024, 1)])
@pytest.mark.parametrize("texture_width_mm", [10, 10_000])
def test_extreme_texture_gets_a_thumbnail(staff_client, create_option, texture_size, texture_width_mm):
    texture_id = staff_client.create_file("catalogTexture", content=encode_image(create_image(texture_size)))

    assert create_option(textureFileId=texture_id, textureWidthMm=texture_width_mm).status_code == 201


def test_layout_change_renders_new_thumbnail(client, create_option, update_option):
    option = create_option(layout="threePanels").json

    updated_option = update_option(option, layout="fluted").json

    assert (
        client.download_file(updated_option["thumbnailFileId"]).data
        != client.download_file(option["thumbnailFileId"]).data
    )


def test_rename_changes_nothing_else(create_option, update_option):
    option = create_option().json

    assert update_option(option, name="Fumed oak", code=option["code"]).json == option | {"name": "Fumed oak"}


def test_options_are_listed_by_sort_order_with_new_ones_last(client, create_option):
    create_option(code="B", sortOrder=500)
    create_option(code="C", sortOrder=5)

    create_option(code="A")

    assert [option["code"] for option in client.get("/catalog").json["options"]] == ["C", "B", "A"]


@pytest.mark.parametrize("code", ["WL-É1", "wl-é1", " Wl-É1 "])
def test_duplicate_code_is_a_field_error_in_any_case(create_option, code):
    create_option(code="WL-É1")

    response = create_option(code=code)

    assert get_error(response) == (422, "duplicate_value")
    assert get_invalid_fields(response) == {"code"}


def test_edit_cannot_take_another_options_code(create_option, update_option):
    create_option(code="WL-1")

    response = update_option(create_option(code="WL-2").json, code="wl-1")

    assert get_error(response) == (422, "duplicate_value")


def test_edit_can_change_case_of_own_code(create_option, update_option):
    assert update_option(create_option(code="wl-1").json, code="WL-1").json["code"] == "WL-1"


def test_parallel_creates_with_one_code_make_one_option(create_option):
    responses = run_in_parallel([create_option] * 5)

    assert Counter(response.status_code for response in responses) == {201: 1, 422: 4}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("code", "A" * 21),
        ("baseColor", "brown"),
        ("baseColor", "#6B4F3A\n"),
        ("material", "velvet"),
        ("layout", "cove"),
        ("textureWidthMm", 9),
        ("textureWidthMm", 10_001),
        ("massKgPerM2", -1),
        ("thicknessMm", 0),
        ("priceBand", 5),
        ("description", "A" * 501),
        ("finishes", ["Brass"]),
        ("textureFileId", "00000000-0000-4000-8000-000000000000"),
    ],
)
def test_invalid_wall_value_names_its_field(create_option, update_option, field, value):
    DoorFinishFactory(name="Brass")
    option = create_option(code="WL-1").json

    responses = [create_option(**{field: value}), update_option(option, **{field: value})]

    assert [get_invalid_fields(response) for response in responses] == [{field}] * 2


def test_private_file_cannot_become_a_texture(client, create_option):
    assert get_invalid_fields(create_option(textureFileId=client.create_file("ticketAttachment"))) == {
        "textureFileId"
    }


def test_surface_cannot_change(create_option, update_option):
    assert get_invalid_fields(update_option(create_option().json, surface="floor")) == {"surface"}


@pytest.mark.parametrize(
    "values", [{}, {"finishes": []}, {"finishes": ["Gold"]}, {"finishes": ["Brass", "Brass"]}]
)
def test_door_needs_distinct_existing_finishes(create_option, values):
    DoorFinishFactory(name="Brass")

    assert get_invalid_fields(create_option(surface="door", layout="swing", **values)) == {"finishes"}


def test_unknown_option_is_not_found(update_option):
    assert get_error(update_option({"id": uuid4()}, active=False)) == (404, "not_found")


def test_repeated_creation_returns_the_same_option(create_option):
    option = create_option(id=uuid4()).json

    response = create_option(id=option["id"])

    assert (response.status_code, response.json) == (200, option)


def test_specifications_are_stored_and_cleared(create_option, update_option):
    specifications = {"description": "Dark oak.", "thicknessMm": 0.8, "fireClass": "B-s1, d0", "priceBand": 3}
    option = create_option(**specifications).json

    cleared_option = update_option(
        option, description=" ", thicknessMm=None, fireClass="", priceBand=None
    ).json

    assert specifications.items() <= option.items()
    assert cleared_option == option | dict.fromkeys(specifications)


def test_category_joins_one_that_differs_only_in_case(create_option):
    create_option(code="A", category="Wood")

    assert create_option(code="B", category="wood").json["category"] == "Wood"


@pytest.mark.parametrize(
    ("code", "before_code", "expected"), [("C", "A", "CAB"), ("A", "C", "BAC"), ("A", None, "BCA")]
)
def test_option_moves_in_front_of_another(staff_client, list_options, code, before_code, expected):
    ids = {code: OptionFactory(code=code, sort_order=10).id for code in "ABC"}

    staff_client.put(f"/staff/catalog/{ids[code]}/position", json={"beforeOptionId": ids.get(before_code)})

    assert [option["code"] for option in list_options()] == list(expected)


def test_option_cannot_move_among_another_surface(staff_client):
    body = {"beforeOptionId": DoorOptionFactory().id}

    response = staff_client.put(f"/staff/catalog/{OptionFactory().id}/position", json=body)

    assert get_invalid_fields(response) == {"beforeOptionId"}
