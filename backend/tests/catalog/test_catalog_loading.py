from collections import Counter

import pytest

from liftelier.services.catalog.starter_entries import read_starter_catalog
from tests.support.projects import create_project


@pytest.fixture
def load_catalog(run_command, client):
    def load_and_fetch_catalog():
        assert run_command("catalog", "load").exit_code == 0
        return client.get("/catalog").json

    return load_and_fetch_catalog


def test_load_serves_the_whole_starter_catalog(client, load_catalog):
    catalog = load_catalog()

    entries = catalog["options"] + catalog["doorFinishes"] + catalog["templates"]
    file_ids = {entry.get(field) for entry in entries for field in ("textureFileId", "thumbnailFileId")} - {
        None
    }
    assert Counter(option["surface"] for option in catalog["options"]) == {
        "door": 9,
        "wall": 33,
        "ceiling": 13,
        "floor": 19,
    }
    assert (len(catalog["doorFinishes"]), len(catalog["templates"])) == (11, 8)
    assert {client.download_file(file_id).status_code for file_id in file_ids} == {200}


@pytest.mark.usefixtures("blank_thumbnails")
def test_every_template_is_a_valid_project(client, load_catalog):
    templates = load_catalog()["templates"]

    responses = [create_project(client, **template["design"]) for template in templates]

    assert {response.status_code for response in responses} == {201}


@pytest.mark.usefixtures("blank_thumbnails")
def test_second_load_keeps_staff_edits_and_adds_nothing(client, load_catalog, update_option, media_directory):
    update_option(load_catalog()["options"][0], code="OWN-1", name="Our door", active=False)
    expected_options = client.get("/catalog").json["options"]
    expected_paths = set(media_directory.iterdir())

    options = load_catalog()["options"]

    assert options == expected_options
    assert set(media_directory.iterdir()) == expected_paths


@pytest.mark.usefixtures("blank_thumbnails")
def test_load_skips_a_code_that_staff_already_use(load_catalog, create_option):
    own_option = create_option(code="WL-01").json

    catalog = load_catalog()

    assert [option for option in catalog["options"] if option["code"] == "WL-01"] == [own_option]


@pytest.mark.usefixtures("blank_thumbnails")
@pytest.mark.parametrize(
    ("field", "changes"),
    [("floorOptionId", {"active": False}), ("doorOptionId", {"finishes": ["Gold mirror"]})],
)
def test_template_with_retired_option_or_finish_is_hidden(
    client, load_catalog, update_option, field, changes
):
    template = load_catalog()["templates"][0]

    update_option({"id": template[field]}, **changes)

    remaining_templates = client.get("/catalog").json["templates"]
    assert template not in remaining_templates
    assert remaining_templates != []


def test_every_option_and_finish_has_a_description():
    catalog = read_starter_catalog()

    entries = [entry.values for entry in catalog.options + catalog.door_finishes]
    assert [entry["name"] for entry in entries if not entry.get("description")] == []


@pytest.mark.usefixtures("blank_thumbnails")
def test_load_leaves_stale_only_the_thumbnails_that_show_an_edited_option(load_catalog, update_option):
    floor_id = load_catalog()["templates"][0]["floorOptionId"]
    update_option({"id": floor_id}, layout="medallion")

    templates = load_catalog()["templates"]

    assert [template["isThumbnailStale"] for template in templates] == [
        template["floorOptionId"] == floor_id for template in templates
    ]
