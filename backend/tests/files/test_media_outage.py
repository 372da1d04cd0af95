import shutil

import pytest

from tests.support.factories import OptionFactory
from tests.support.materials import create_texture
from tests.support.responses import get_error

OUTAGE = (503, "storage_unavailable")


@pytest.fixture(params=["absent", "empty"])
def unmount_media(request, media_directory):
    def remove_files():
        shutil.rmtree(media_directory)
        if request.param == "empty":
            media_directory.mkdir()

    return remove_files


@pytest.fixture
def lost_file_id(client, unmount_media):
    """The id of a photo that was uploaded before the mount was lost."""
    file_id = client.create_file("materialPhoto")
    unmount_media()
    return file_id


@pytest.mark.usefixtures("lost_file_id")
def test_health_reports_a_lost_mount(anonymous_client):
    assert get_error(anonymous_client.get("/health")) == OUTAGE


def test_download_reports_a_lost_mount(client, lost_file_id):
    assert get_error(client.download_file(lost_file_id)) == OUTAGE


@pytest.mark.parametrize("lost_purpose", ["ticketAttachment", "catalogTexture"])
def test_upload_is_not_written_beneath_a_lost_mount(staff_client, unmount_media, lost_purpose):
    staff_client.create_file(lost_purpose)

    unmount_media()

    assert get_error(staff_client.upload_file()) == OUTAGE


@pytest.mark.usefixtures("lost_file_id")
def test_generated_image_is_not_written_beneath_a_lost_mount(client):
    response = client.post("/materials", json={"surface": "wall", "name": "Clay", "baseColor": "#B4603F"})

    assert get_error(response) == OUTAGE


def test_texture_request_reports_a_lost_mount(client, lost_file_id):
    assert get_error(create_texture(client, photoFileId=lost_file_id)) == OUTAGE


def test_option_edit_reports_a_lost_mount(staff_client, unmount_media):
    option = OptionFactory(texture_file_id=staff_client.create_file("catalogTexture"))

    unmount_media()

    assert get_error(staff_client.patch(f"/staff/catalog/{option.id}", json={"layout": "fluted"})) == OUTAGE


def test_one_missing_file_is_no_outage(client, media_directory):
    client.create_file()
    file_id = client.create_file()

    (media_directory / f"{file_id}.jpg").unlink()

    assert client.download_file(file_id).status_code == 404
    assert client.get("/health").status_code == 204
