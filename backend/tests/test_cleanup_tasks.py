from datetime import timedelta

import pytest
import time_machine

from liftelier.models.accounts import AuthSession, RefreshToken, SignInCode, SmsRequest
from tests.support.factories import count_rows


@pytest.fixture
def run_task_after(run_task):
    def run_delayed_task(delay, name):
        with time_machine.travel(delay):
            run_task(name)

    return run_delayed_task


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
