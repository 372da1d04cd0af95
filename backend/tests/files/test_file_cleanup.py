from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from liftelier.models.files import StoredFile
from tests.support.factories import count_rows
from tests.support.projects import edit_project

PAST_GRACE_PERIOD = timedelta(days=7, minutes=1)


@pytest.fixture
def run_cleanup_for(run_task):
    """Runs the task at the start and at the end of a period."""

    def run_cleanup(duration, *, start=timedelta(0)):
        for delay in (start, start + duration):
            with time_machine.travel(delay):
                run_task("delete_orphaned_files")

    return run_cleanup


@pytest.fixture
def print_id(client, project):
    file_id = client.create_file("ceilingPrint", project_id=project.id)
    edit_project(client, project.id, ceilingUploadId=file_id)
    return file_id


def test_attachment_in_unsent_form_survives(client, run_cleanup_for):
    file_id = client.create_file("ticketAttachment")

    run_cleanup_for(timedelta(days=6))

    assert client.create_ticket(attachmentFileIds=[file_id]).status_code == 201


@pytest.mark.parametrize("purpose", ["ticketAttachment", "catalogTexture"])
def test_unused_upload_is_deleted_after_grace_period(staff_client, run_cleanup_for, media_directory, purpose):
    staff_client.create_file(purpose)

    run_cleanup_for(PAST_GRACE_PERIOD)

    assert count_rows(StoredFile) == 0
    assert list(media_directory.iterdir()) == []


def test_sent_attachment_and_selected_print_are_kept(client, print_id, run_cleanup_for):
    attachment_id = client.create_file("ticketAttachment")
    client.create_ticket(attachmentFileIds=[attachment_id])

    run_cleanup_for(PAST_GRACE_PERIOD)

    assert client.download_file(print_id).status_code == 200
    assert client.download_file(attachment_id).status_code == 200


def test_deselected_print_is_deleted_after_grace_period(client, project, print_id, run_cleanup_for):
    edit_project(client, project.id, second=2, ceilingUploadId=None)

    run_cleanup_for(PAST_GRACE_PERIOD)

    assert client.download_file(print_id).status_code == 404


def test_saved_print_is_kept(client, project, print_id, run_cleanup_for):
    edit_project(client, project.id, second=2, ceilingUploadId=None, savedPrintId=print_id)

    run_cleanup_for(PAST_GRACE_PERIOD)

    assert client.download_file(print_id).status_code == 200


def test_grace_period_restarts_after_a_new_link(client, project, print_id, run_cleanup_for):
    edit_project(client, project.id, second=2, ceilingUploadId=None)
    run_cleanup_for(timedelta(days=1))
    edit_project(client, project.id, second=3, ceilingUploadId=print_id)
    run_cleanup_for(timedelta(days=29), start=timedelta(days=1))
    edit_project(client, project.id, second=4, ceilingUploadId=None)

    run_cleanup_for(timedelta(days=6), start=timedelta(days=30))

    assert client.download_file(print_id).status_code == 200


@pytest.mark.usefixtures("blank_thumbnails")
def test_catalog_files_are_kept(run_command, run_cleanup_for, media_directory):
    run_command("catalog", "load")
    expected_paths = set(media_directory.iterdir())

    run_cleanup_for(PAST_GRACE_PERIOD)

    assert set(media_directory.iterdir()) == expected_paths != set()


@pytest.mark.parametrize(
    ("delay", "should_exist"), [(timedelta(minutes=1), True), (PAST_GRACE_PERIOD, False)]
)
@pytest.mark.usefixtures("print_id")
def test_bytes_without_row_are_deleted_after_grace_period(
    run_cleanup_for, media_directory, delay, should_exist
):
    path = media_directory / f"{uuid4()}.jpg"
    path.touch()

    run_cleanup_for(delay)

    assert path.exists() is should_exist


def test_empty_database_deletes_no_media(run_cleanup_for, media_directory):
    path = media_directory / f"{uuid4()}.jpg"
    path.touch()

    run_cleanup_for(PAST_GRACE_PERIOD)

    assert path.exists()


def test_unrelated_file_in_media_directory_is_kept(run_cleanup_for, media_directory):
    path = media_directory / "logo.jpg"
    path.touch()

    run_cleanup_for(PAST_GRACE_PERIOD)

    assert path.exists()
