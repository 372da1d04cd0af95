from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from threading import Barrier

import pytest

from liftelier.services.textures import texture_creation
from liftelier.services.textures.preparation import prepare_texture
from tests.support.concurrency import run_in_parallel
from tests.support.materials import create_texture
from tests.support.responses import get_error, get_invalid_fields


def test_tile_keeps_its_width_and_reports_its_estimated_height(client):
    texture = create_texture(client, sampleWidthMm=300).json

    assert (texture["textureWidthMm"], texture["sampleHeightMm"]) == (300, 200)
    assert client.download_file(texture["textureFileId"]).status_code == 200


def test_staffs_prepared_texture_becomes_public_in_an_option(client, staff_client):
    texture_id = create_texture(staff_client).json["textureFileId"]
    body = {"surface": "wall", "name": "Tile", "code": "WL-90", "textureFileId": texture_id}

    option = staff_client.post("/staff/catalog", json=body).json

    assert client.download_file(option["textureFileId"]).data == staff_client.download_file(texture_id).data


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"corners": [[0, 0], [0, 1], [1, 1], [1, 0]]}, "corners_invalid"),
        ({"corners": [[0, 0], [1, 1], [1, 0], [0, 1]]}, "corners_invalid"),
        ({"corners": [[0, 0], [0.5, 0], [1, 0], [0.5, 1]]}, "corners_invalid"),
        ({"corners": [[0.5, 0.5]] * 4}, "sample_too_small"),
        ({"corners": [[0, 0], [1.1, 0], [1, 1], [0, 1]]}, "validation_failed"),
        ({"sampleWidthMm": 49}, "validation_failed"),
        ({"sampleWidthMm": 100, "sampleHeightMm": 801}, "sample_too_narrow"),
    ],
)
def test_unusable_sample_is_refused_with_its_cause(client, values, expected_code):
    assert get_error(create_texture(client, **values)) == (422, expected_code)


def test_another_users_photo_is_refused(client, other_client):
    response = create_texture(client, photoFileId=other_client.create_file("materialPhoto"))

    assert get_invalid_fields(response) == {"photoFileId"}


def test_uploaded_texture_can_be_used_for_a_material(client):
    texture_id = client.create_file("materialTexture")

    response = client.post("/materials", json={"name": "Oak", "surface": "wall", "textureFileId": texture_id})

    assert response.json["textureFileId"] == texture_id


def test_texture_counts_against_the_storage_quota(client, override_config):
    photo = client.upload_file("materialPhoto").json
    override_config(storage_quota_bytes=photo["sizeBytes"])

    assert get_error(create_texture(client, photoFileId=photo["id"])) == (409, "storage_quota_exceeded")


def test_parallel_requests_cannot_exceed_the_rate_limit(client, override_config):
    override_config(textures_per_hour=2)

    responses = run_in_parallel([partial(create_texture, client)] * 4)

    assert Counter(response.status_code for response in responses) == {201: 2, 429: 2}


def test_rate_limit_is_per_account_and_covers_materials(
    clock, client, other_client, create_material, override_config
):
    override_config(textures_per_hour=1)
    create_texture(client)
    clock.shift(timedelta(minutes=10))

    assert create_material(client).headers["Retry-After"] == "3000"
    assert create_material(other_client).status_code == 201


def test_upload_completes_while_a_texture_is_being_prepared(client, monkeypatch):
    barrier = Barrier(2, timeout=10)

    def prepare_after_upload(*arguments):
        barrier.wait()
        barrier.wait()
        return prepare_texture(*arguments)

    monkeypatch.setattr(texture_creation, "prepare_texture", prepare_after_upload)
    with ThreadPoolExecutor(1) as executor:
        texture_response = executor.submit(create_texture, client)
        barrier.wait()
        upload_response = client.upload_file()
        barrier.wait()

    assert (upload_response.status_code, texture_response.result().status_code) == (201, 201)
