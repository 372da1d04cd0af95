from datetime import timedelta
from functools import partial

import pytest

from liftelier.config import SmsLimits
from tests.support.concurrency import run_in_parallel
from tests.support.factories import UserFactory
from tests.support.responses import get_error

PHONES = [f"+4474001234{index:02d}" for index in range(21)]
PHONE = PHONES[0]

pytestmark = pytest.mark.usefixtures("clock")


def request_code_from(client, phone, address):
    return client.request_code(phone, environ_overrides={"REMOTE_ADDR": address})


@pytest.mark.parametrize(
    ("limit", "interval", "expected_wait"),
    [
        pytest.param(1, timedelta(seconds=20), timedelta(seconds=40), id="minute"),
        pytest.param(5, timedelta(minutes=1), timedelta(minutes=55), id="hour"),
        pytest.param(10, timedelta(hours=1), timedelta(hours=14), id="day"),
    ],
)
def test_phone_limit_reports_wait_time(anonymous_client, sms_sender, clock, limit, interval, expected_wait):
    for _ in range(limit):
        anonymous_client.request_code(PHONE)
        clock.shift(interval)

    response = anonymous_client.request_code(PHONE)

    assert len(sms_sender.messages) == limit
    assert get_error(response) == (429, "rate_limited")
    assert (
        response.json["retryAfterSeconds"]
        == int(response.headers["Retry-After"])
        == expected_wait.total_seconds()
    )


def test_request_succeeds_after_reported_wait(anonymous_client, clock):
    anonymous_client.request_code(PHONE)
    clock.shift(timedelta(seconds=30.5))

    clock.shift(anonymous_client.request_code(PHONE).json["retryAfterSeconds"])

    assert anonymous_client.request_code(PHONE).status_code == 202


def test_address_is_limited_to_twenty_an_hour(anonymous_client):
    statuses = [anonymous_client.request_code(phone).status_code for phone in PHONES]

    assert statuses == [202] * 20 + [429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 202),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
    ],
)
def test_address_limit_applies_per_subscriber(
    anonymous_client, override_config, first_address, second_address, expected_status
):
    override_config(sms_limits=SmsLimits(per_address_per_hour=1))
    request_code_from(anonymous_client, PHONES[0], first_address)

    response = request_code_from(anonymous_client, PHONES[1], second_address)

    assert response.status_code == expected_status


def test_forwarded_address_is_ignored_without_trusted_proxy(anonymous_client, override_config):
    override_config(sms_limits=SmsLimits(per_address_per_hour=1))
    anonymous_client.request_code(PHONES[0])

    response = anonymous_client.request_code(PHONES[1], headers={"X-Forwarded-For": "192.0.2.7"})

    assert response.status_code == 429


def test_daily_total_covers_all_phones_and_addresses(anonymous_client, override_config):
    override_config(sms_limits=SmsLimits(total_per_day=2))

    responses = [request_code_from(anonymous_client, PHONES[index], f"192.0.2.{index}") for index in range(3)]

    assert [response.status_code for response in responses] == [202, 202, 429]


def test_address_has_a_daily_limit(anonymous_client, override_config, clock):
    override_config(sms_limits=SmsLimits(per_address_per_day=1))
    anonymous_client.request_code(PHONES[0])
    clock.shift(timedelta(hours=23))

    assert anonymous_client.request_code(PHONES[1]).status_code == 429


def test_quarter_of_daily_total_is_kept_for_existing_accounts(anonymous_client, override_config):
    override_config(sms_limits=SmsLimits(total_per_day=4))
    UserFactory(phone=PHONES[4])

    statuses = [anonymous_client.request_code(phone).status_code for phone in PHONES[:5]]

    assert statuses == [202, 202, 202, 429, 202]


@pytest.mark.parametrize(("sms_count", "should_warn"), [(5, False), (6, True)])
def test_warning_is_logged_past_half_of_daily_total(
    anonymous_client, override_config, caplog, sms_count, should_warn
):
    override_config(sms_limits=SmsLimits(total_per_day=10))

    for phone in PHONES[:sms_count]:
        anonymous_client.request_code(phone)

    assert ("SMS_LIMIT_TOTAL_PER_DAY" in caplog.text) is should_warn


def test_parallel_requests_send_one_sms(anonymous_client, sms_sender):
    run_in_parallel([partial(anonymous_client.request_code, PHONE)] * 20)

    assert len(sms_sender.messages) == 1


def test_gateway_failure_does_not_count_against_limits(anonymous_client, sms_sender):
    sms_sender.is_available = False
    anonymous_client.request_code(PHONE)
    sms_sender.is_available = True

    assert anonymous_client.request_code(PHONE).status_code == 202
