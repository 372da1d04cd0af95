"""What a stranger at another address can do to a number's owner."""

from datetime import timedelta

import pytest

from liftelier.config import SmsLimits
from tests.support.responses import get_error

PHONE = "+447400123456"

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def create_client_at(app):
    def create_client(address):
        client = app.test_client()
        client.environ_base["REMOTE_ADDR"] = address
        return client

    return create_client


@pytest.fixture
def owner(create_client_at):
    return create_client_at("192.0.2.1")


@pytest.fixture
def stranger(create_client_at):
    return create_client_at("192.0.2.2")


def test_owner_gets_a_code_after_stranger_exhausts_its_daily_limit(owner, stranger, clock):
    for _ in range(10):
        clock.shift(timedelta(hours=1))
        stranger.request_code(PHONE)

    assert owner.request_code(PHONE).status_code == 202


def test_strangers_guesses_do_not_lock_owners_code(owner, stranger, sms_sender):
    owner.request_code(PHONE)
    for _ in range(10):
        stranger.verify_code(PHONE, sms_sender.get_wrong_code())

    assert owner.verify_code(PHONE, sms_sender.get_last_code()).status_code == 200


def test_strangers_request_does_not_replace_owners_code(owner, stranger, sms_sender):
    owner.request_code(PHONE)
    code = sms_sender.get_last_code()

    stranger.request_code(PHONE)

    assert owner.verify_code(PHONE, code).status_code == 200


def test_code_works_after_the_phone_changes_address(owner, create_client_at, sms_sender):
    owner.request_code(PHONE)

    assert create_client_at("192.0.2.9").verify_code(PHONE, sms_sender.get_last_code()).status_code == 200


def test_code_has_five_attempts_across_all_addresses(owner, stranger, sms_sender):
    owner.request_code(PHONE)
    for client in [stranger] * 3 + [owner] * 2:
        client.verify_code(PHONE, sms_sender.get_wrong_code())

    assert get_error(owner.verify_code(PHONE, sms_sender.get_last_code())) == (400, "code_locked")


def test_phone_limit_covers_all_addresses(create_client_at):
    statuses = [create_client_at(f"192.0.2.{index}").request_code(PHONE).status_code for index in range(3)]

    assert statuses == [202, 202, 429]


def test_address_waits_fifteen_minutes_after_hundred_failures(stranger):
    responses = [stranger.verify_code(PHONE, "000000") for _ in range(101)]

    assert [response.status_code for response in responses] == [400] * 100 + [429]
    assert responses[-1].json["retryAfterSeconds"] == 900


def test_phone_allows_hundred_guesses_a_day_whatever_the_sms_limits(
    create_client_at, override_config, sms_sender
):
    override_config(
        sms_limits=SmsLimits(per_phone_per_minute=99, per_phone_per_hour=99, per_phone_per_day=99)
    )
    statuses = []
    for index in range(21):
        client = create_client_at(f"192.0.2.{index}")
        client.request_code(PHONE)
        statuses += [client.verify_code(PHONE, sms_sender.get_wrong_code()).status_code for _ in range(5)]

    assert statuses == [400] * 100 + [429] * 5
