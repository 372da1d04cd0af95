import shutil

import pytest

from tests.support.responses import get_error

OUTAGE = (503, "storage_unavailable")


@pytest.fixture(params=["absent", "empty"])
def lost_file_id(request, client, media_directory):
    """The id of a file that was uploaded before the mount was lost."""
    file_id = client.create_file()
    shutil.rmtree(media_directory)
    if request.param == "empty":
        media_directory.mkdir()
    return file_id


@pytest.mark.usefixtures("lost_file_id")
def test_health_reports_a_lost_mount(anonymous_client):
    assert get_error(anonymous_client.get("/health")) == OUTAGE


def test_download_reports_a_lost_mount(client, lost_file_id):
    assert get_error(client.download_file(lost_file_id)) == OUTAGE


@pytest.mark.usefixtures("lost_file_id")
def test_upload_is_not_written_beneath_a_lost_mount(client):
    assert get_error(client.upload_file()) == OUTAGE


def test_one_missing_file_is_no_outage(client, media_directory):
    client.create_file()
    file_id = client.create_file()

    (media_directory / f"{file_id}.jpg").unlink()

    assert client.download_file(file_id).status_code == 404
    assert client.get("/health").status_code == 204
