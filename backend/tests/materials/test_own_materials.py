from liftelier.models.catalog import CatalogOption
from tests.support.factories import CatalogFileFactory, OptionFactory, count_rows
from tests.support.materials import create_texture
from tests.support.projects import create_project, list_projects
from tests.support.responses import get_error, get_invalid_fields


def list_materials(client):
    return client.get("/materials").json["items"]


def test_plain_color_needs_no_reference_or_texture(client, user, material):
    assert {"ownerId": str(user.id), "code": "", "isPlainColor": True}.items() <= material.items()
    assert list_materials(client) == [material]


def test_material_takes_the_color_of_its_prepared_texture(client):
    texture = create_texture(client).json
    body = {"surface": "floor", "name": "Lobby tile", "textureFileId": texture["textureFileId"]}

    material = client.post("/materials", json=body).json

    assert (material["baseColor"], material["isPlainColor"]) == (texture["baseColor"], False)
    assert client.download_file(material["thumbnailFileId"]).status_code == 200


def test_repeated_creation_returns_the_same_material(client, create_material, material):
    response = create_material(client, id=material["id"])

    assert (response.status_code, response.json) == (200, material)


def test_supplier_reference_need_not_be_unique(client, create_material):
    OptionFactory(code="EX-2041")

    assert [create_material(client, code="EX-2041").status_code for _ in range(2)] == [201, 201]


def test_only_walls_and_floors_can_be_own_materials(client, create_material):
    assert get_invalid_fields(create_material(client, surface="door")) == {"surface"}


def test_rename_changes_nothing_else(client, material):
    client.patch(f"/materials/{material['id']}", json={"name": "Rust"})

    assert list_materials(client) == [material | {"name": "Rust"}]


def test_removal_leaves_projects_whole(client, material):
    project = create_project(client, wallOptionId=material["id"]).json

    client.delete(f"/materials/{material['id']}")

    assert list_materials(client) == [material | {"active": False}]
    assert list_projects(client) == [project]


def test_limit_counts_materials_that_are_not_removed(client, user, create_material):
    OptionFactory.create_batch(199, owner_id=user.id, thumbnail_file_id=CatalogFileFactory().id)
    removed_material = OptionFactory(owner_id=user.id, active=False)

    assert create_material(client).status_code == 201
    assert get_error(create_material(client)) == (409, "material_limit_reached")
    assert client.patch(f"/materials/{removed_material.id}", json={"active": True}).status_code == 409


def test_account_deletion_deletes_materials_and_their_files(client, material, media_directory):
    create_project(client, wallOptionId=material["id"])

    client.delete("/me")

    assert (count_rows(CatalogOption), list(media_directory.iterdir())) == (0, [])
