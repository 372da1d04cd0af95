from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from liftelier.clients import events
from liftelier.models.base import db
from liftelier.models.projects import Project
from liftelier.services.catalog import catalog_thumbnails
from tests.support.factories import CatalogFileFactory, ProjectFactory
from tests.support.images import create_image, decode_image, encode_image
from tests.support.projects import edit_project, list_projects
from tests.support.responses import get_invalid_fields

WALL = {"surface": "wall", "name": "Gray", "code": "WL-90"}


def read_texture_color(client, option):
    return decode_image(client.download_file(option["textureFileId"]).data).getpixel((0, 0))


def test_omitted_color_is_the_textures_mean_in_linear_light(staff_client):
    half_white_image = create_image((64, 64), [(0, 0, 0), (255, 255, 255)] * 2)
    texture_id = staff_client.create_file("catalogTexture", content=encode_image(half_white_image))

    option = staff_client.post("/staff/catalog", json=WALL | {"textureFileId": texture_id}).json

    assert option["baseColor"] == "#BCBCBC"


def test_color_of_an_upload_is_available_before_it_is_saved(staff_client, upload_texture):
    response = staff_client.get(f"/staff/textures/{upload_texture('#505050')}/color")

    assert response.json == {"baseColor": "#505050"}


def test_color_of_a_private_file_is_not_found(staff_client):
    photo_id = staff_client.create_file("materialPhoto")

    assert staff_client.get(f"/staff/textures/{photo_id}/color").status_code == 404


def test_replacing_the_texture_replaces_the_color(create_option, update_option, upload_texture):
    option = create_option(baseColor="#6B4F3A").json

    assert update_option(option, textureFileId=upload_texture("#505050")).json["baseColor"] == "#505050"


def test_option_needs_a_texture_or_a_color(staff_client):
    assert get_invalid_fields(staff_client.post("/staff/catalog", json=WALL)) == {"baseColor"}


def test_plain_texture_follows_its_color(client, create_option, update_option):
    option = create_option(textureFileId=None).json

    updated_option = update_option(option, baseColor="#B4603F").json

    assert updated_option["isPlainColor"] is True
    assert read_texture_color(client, updated_option) == pytest.approx((0xB4, 0x60, 0x3F), abs=1)


def test_door_without_a_texture_is_not_etched(client, create_finish, create_option):
    create_finish(name="Copper")

    door = create_option(surface="door", layout="swing", finishes=["Copper"], textureFileId=None).json

    assert read_texture_color(client, door) == (255, 255, 255)


@pytest.mark.parametrize("field", ["wall_option_id", "right_wall_option_id"])
def test_new_texture_clears_only_the_thumbnail_of_a_project(
    client, user, create_option, update_option, upload_texture, field
):
    option = create_option().json
    ProjectFactory(owner=user, thumbnail_file_id=CatalogFileFactory().id, **{field: option["id"]})
    (project,) = list_projects(client)

    update_option(option, textureFileId=upload_texture("red"))

    assert list_projects(client) == [project | {"thumbnailFileId": None}]


@pytest.mark.parametrize("field", ["door_finish", "trim_finish"])
def test_new_finish_color_clears_the_thumbnail_of_a_project(
    client, user, create_finish, update_finish, field
):
    finish = create_finish(name="Copper").json
    ProjectFactory(owner=user, thumbnail_file_id=CatalogFileFactory().id, **{field: "Copper"})

    update_finish(finish, baseColor="#000000")

    assert list_projects(client)[0]["thumbnailFileId"] is None


@pytest.mark.parametrize("is_option_used", [True, False])
def test_thumbnail_uploaded_before_a_new_texture_is_ignored_if_it_shows_the_option(
    client, user, create_option, update_option, upload_texture, is_option_used
):
    option = create_option().json
    project = ProjectFactory(owner=user, wall_option_id=option["id"] if is_option_used else None)
    thumbnail_id = client.create_file("projectThumbnail", project_id=project.id)
    update_option(option, textureFileId=upload_texture("red"))

    response = edit_project(client, project.id, thumbnailFileId=thumbnail_id)

    assert response.json["thumbnailFileId"] == (None if is_option_used else thumbnail_id)


def test_thumbnail_rendered_from_an_outdated_catalog_is_refused(client, user, create_option):
    project = ProjectFactory(owner=user)
    revision = client.get("/catalog").json["revision"]
    create_option()

    response = client.upload_file("projectThumbnail", project_id=project.id, catalogRevision=str(revision))

    assert get_invalid_fields(response) == {"catalogRevision"}


def test_thumbnail_rendered_from_the_current_catalog_is_stored(client, user):
    project = ProjectFactory(owner=user)
    revision = client.get("/catalog").json["revision"]

    response = client.upload_file("projectThumbnail", project_id=project.id, catalogRevision=str(revision))

    assert response.status_code == 201


def test_thumbnails_are_cleared_before_the_catalog_event(
    user, create_option, update_option, upload_texture, monkeypatch
):
    option = create_option().json
    ProjectFactory(owner=user, thumbnail_file_id=CatalogFileFactory().id, wall_option_id=option["id"])
    thumbnail_ids = []

    def record_thumbnail_ids(_revision):
        thumbnail_ids.extend(db.session.scalars(select(Project.thumbnail_file_id)))

    monkeypatch.setattr(events, "emit_catalog_changed", record_thumbnail_ids)

    update_option(option, textureFileId=upload_texture("red"))

    assert thumbnail_ids == [None]


def test_unrelated_edits_keep_the_thumbnail_of_a_project(client, user, create_option, update_option):
    option, unused_option = create_option(code="A").json, create_option(code="B").json
    project = ProjectFactory(
        owner=user, thumbnail_file_id=CatalogFileFactory().id, wall_option_id=option["id"]
    )

    update_option(option, name="Fumed oak")
    update_option(unused_option, layout="fluted")

    assert list_projects(client)[0]["thumbnailFileId"] == str(project.thumbnail_file_id)


def test_project_can_be_edited_during_an_import_that_changes_its_option(
    client, user, create_option, import_text, monkeypatch
):
    option = create_option(code="WL-90").json
    project = ProjectFactory(
        owner=user, thumbnail_file_id=CatalogFileFactory().id, wall_option_id=option["id"]
    )

    def edit_during_rendering(**_arguments):
        executor.submit(edit_project, client, project.id, name="Tower B").result(timeout=5)
        return create_image((2, 2))

    monkeypatch.setattr(catalog_thumbnails, "render_option_thumbnail", edit_during_rendering)
    with ThreadPoolExecutor() as executor:
        import_text("code,texture\nWL-90,oak.png")

    (stored_project,) = list_projects(client)
    assert (stored_project["name"], stored_project["thumbnailFileId"]) == ("Tower B", None)
