from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from liftelier.models.accounts import AuthSession, RefreshToken, SignInCode, SmsRequest
from liftelier.models.files import StoredFile
from tests.support.factories import count_rows

PAST_GRACE_PERIOD = timedelta(days=7, minutes=1)


@pytest.fixture
def run_task_after(run_task):
    def run_after(delay, name):
        with time_machine.travel(delay):
            run_task(name)

    return run_after


def test_every_cleanup_task_is_scheduled(app):
    celery = app.extensions["celery"]

    scheduled_names = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert scheduled_names >= {"delete_expired_codes", "delete_expired_tokens", "delete_orphaned_files"}


@pytest.mark.parametrize(
    ("delay", "expected_code_count", "expected_sms_count"),
    [(timedelta(minutes=9), 1, 1), (timedelta(hours=23), 0, 1), (timedelta(hours=25), 0, 0)],
)
def test_codes_and_sms_records_are_deleted_once_expired(
    anonymous_client, run_task_after, delay, expected_code_count, expected_sms_count
):
    anonymous_client.request_code("+447400123456")

    run_task_after(delay, "delete_expired_codes")

    assert (count_rows(SignInCode), count_rows(SmsRequest)) == (expected_code_count, expected_sms_count)


@pytest.mark.usefixtures("client")
@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_session_is_deleted_with_its_last_refresh_token(run_task_after, age_days, expected_count):
    run_task_after(timedelta(days=age_days), "delete_expired_tokens")

    assert count_rows(RefreshToken) == count_rows(AuthSession) == expected_count


def test_attachment_in_unsent_form_survives(client, run_task_after):
    file_id = client.create_file("ticketAttachment")

    run_task_after(timedelta(days=6), "delete_orphaned_files")

    assert client.create_ticket(attachmentFileIds=[file_id]).status_code == 201


@pytest.mark.parametrize("purpose", ["ticketAttachment", "catalogTexture"])
def test_unused_upload_is_deleted_after_grace_period(staff_client, run_task_after, media_directory, purpose):
    staff_client.create_file(purpose)

    run_task_after(PAST_GRACE_PERIOD, "delete_orphaned_files")

    assert count_rows(StoredFile) == 0
    assert list(media_directory.iterdir()) == []


def test_sent_attachment_and_deselected_print_are_kept(client, project, run_task_after):
    deselected_print_id = client.create_file("ceilingPrint", project_id=project.id)
    attachment_id = client.create_file("ticketAttachment")
    client.create_ticket(attachmentFileIds=[attachment_id])

    run_task_after(PAST_GRACE_PERIOD, "delete_orphaned_files")

    assert client.download_file(deselected_print_id).status_code == 200
    assert client.download_file(attachment_id).status_code == 200


@pytest.mark.usefixtures("blank_thumbnails")
def test_catalog_files_are_kept(run_command, run_task_after, media_directory):
    run_command("catalog", "load")
    expected_paths = set(media_directory.iterdir())

    run_task_after(PAST_GRACE_PERIOD, "delete_orphaned_files")

    assert set(media_directory.iterdir()) == expected_paths != set()


@pytest.mark.parametrize(
    ("delay", "should_exist"), [(timedelta(minutes=1), True), (PAST_GRACE_PERIOD, False)]
)
def test_bytes_without_row_are_deleted_after_grace_period(
    client, project, run_task_after, media_directory, delay, should_exist
):
    client.create_file("ceilingPrint", project_id=project.id)
    path = media_directory / f"{uuid4()}.jpg"
    path.touch()

    run_task_after(delay, "delete_orphaned_files")

    assert path.exists() is should_exist


def test_empty_database_deletes_no_media(run_task_after, media_directory):
    path = media_directory / f"{uuid4()}.jpg"
    path.touch()

    run_task_after(PAST_GRACE_PERIOD, "delete_orphaned_files")

    assert path.exists()


def test_unrelated_file_in_media_directory_is_kept(run_task_after, media_directory):
    path = media_directory / "logo.jpg"
    path.touch()

    run_task_after(PAST_GRACE_PERIOD, "delete_orphaned_files")

    assert path.exists()
