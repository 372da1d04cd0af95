from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from liftelier.models.accounts import SignInCode
from tests.support.concurrency import run_in_parallel
from tests.support.factories import UserFactory, factory_session
from tests.support.responses import get_error, get_invalid_fields

PHONE = "+447400123456"


@pytest.fixture
def code(anonymous_client, sms_sender, clock):
    anonymous_client.request_code(PHONE)
    return sms_sender.get_last_code()


@pytest.fixture
def wrong_code(code, sms_sender):
    return sms_sender.get_wrong_code()


def test_code_request_reports_resend_time(anonymous_client):
    response = anonymous_client.request_code(PHONE)

    assert (response.status_code, response.json) == (202, {"resendAfterSeconds": 60})


@pytest.mark.parametrize(
    "phone",
    ["+44 7400 123456", "+44 (0)7400-123456", "\u202a+44\u00a07400\u00a0123456\u202c", "+44\u200e7400123456"],
)
def test_formatted_number_is_normalized(anonymous_client, sms_sender, phone):
    anonymous_client.request_code(phone)

    assert [recipient for recipient, _text in sms_sender.messages] == [PHONE]


@pytest.mark.parametrize(
    "phone",
    [
        pytest.param("07400123456", id="no country code"),
        pytest.param("+4474001", id="too short"),
        pytest.param("+442079460000", id="landline"),
        pytest.param("+19002345678", id="premium rate"),
        pytest.param("+447400123456 ext. 2", id="extension"),
        pytest.param("hello", id="letters"),
    ],
)
def test_number_that_cannot_receive_sms_is_refused(anonymous_client, sms_sender, phone):
    response = anonymous_client.request_code(phone)

    assert get_error(response) == (422, "phone_invalid")
    assert sms_sender.messages == []


@pytest.mark.parametrize("phone", ["+881612345678", "+870301234567", "+8823421234"])
def test_non_geographic_number_is_refused(anonymous_client, phone):
    assert get_error(anonymous_client.request_code(phone)) == (422, "phone_region_unsupported")


@pytest.mark.parametrize(("phone", "expected_status"), [("+12025550123", 202), ("+18762101234", 422)])
def test_only_served_regions_get_a_code(anonymous_client, override_config, phone, expected_status):
    override_config(sms_regions={"GB", "US"})

    assert anonymous_client.request_code(phone).status_code == expected_status


def test_first_sign_in_creates_designer_account(anonymous_client, code):
    session = anonymous_client.verify_code(PHONE, code).json

    profile = anonymous_client.use_token(session["accessToken"]).get("/me").json
    assert profile == session["user"]
    assert (profile["phone"], profile["isStaff"], profile["displayName"]) == (PHONE, False, None)


def test_later_sign_in_uses_existing_account(anonymous_client, code):
    user = UserFactory(phone=PHONE)

    response = anonymous_client.verify_code(PHONE, code)

    assert response.json["user"]["id"] == str(user.id)


def test_code_works_only_once(anonymous_client, code):
    responses = run_in_parallel([partial(anonymous_client.verify_code, PHONE, code)] * 5)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}


def test_code_does_not_work_for_another_phone(anonymous_client, code):
    response = anonymous_client.verify_code("+447400123457", code)

    assert get_error(response) == (400, "code_expired")


def test_code_works_until_it_expires(anonymous_client, code, clock):
    clock.shift(timedelta(minutes=9, seconds=59))

    assert anonymous_client.verify_code(PHONE, code).status_code == 200


def test_code_expires_after_ten_minutes(anonymous_client, code, clock):
    clock.shift(timedelta(minutes=10))

    assert get_error(anonymous_client.verify_code(PHONE, code)) == (400, "code_expired")


def test_wrong_codes_count_down_to_lock(anonymous_client, wrong_code):
    errors = [anonymous_client.verify_code(PHONE, wrong_code).json for _ in range(5)]

    assert [error["attemptsRemaining"] for error in errors] == [4, 3, 2, 1, 0]
    assert [error["code"] for error in errors] == ["code_invalid"] * 4 + ["code_locked"]


def test_correct_code_works_as_fifth_attempt(anonymous_client, code, wrong_code):
    for _ in range(4):
        anonymous_client.verify_code(PHONE, wrong_code)

    assert anonymous_client.verify_code(PHONE, code).status_code == 200


def test_locked_code_is_refused_even_when_correct(anonymous_client, code, wrong_code):
    for _ in range(5):
        anonymous_client.verify_code(PHONE, wrong_code)

    assert get_error(anonymous_client.verify_code(PHONE, code)) == (400, "code_locked")


def test_parallel_wrong_codes_use_exactly_five_attempts(anonymous_client, wrong_code):
    responses = run_in_parallel([partial(anonymous_client.verify_code, PHONE, wrong_code)] * 100)

    assert Counter(response.json["code"] for response in responses) == {"code_invalid": 4, "code_locked": 96}
    assert factory_session.scalars(select(SignInCode.attempt_count)).one() == 5


def test_new_code_replaces_locked_code(anonymous_client, sms_sender, wrong_code, clock):
    for _ in range(5):
        anonymous_client.verify_code(PHONE, wrong_code)
    clock.shift(timedelta(minutes=1))

    anonymous_client.request_code(PHONE)

    assert anonymous_client.verify_code(PHONE, sms_sender.get_last_code()).status_code == 200


@pytest.mark.parametrize("malformed_code", ["12345", "1234567", "12345a", 123456])
def test_malformed_code_is_a_field_error(anonymous_client, malformed_code):
    assert get_invalid_fields(anonymous_client.verify_code(PHONE, malformed_code)) == {"code"}


def test_stored_hash_is_useless_without_secret_key(anonymous_client, code, override_config):
    override_config(secret_key="another-secret-key-of-sufficient-length")

    assert get_error(anonymous_client.verify_code(PHONE, code)) == (400, "code_invalid")


def test_gateway_failure_is_reported(anonymous_client, sms_sender):
    sms_sender.is_available = False

    assert get_error(anonymous_client.request_code(PHONE)) == (503, "sms_unavailable")


def test_gateway_failure_keeps_previous_code(anonymous_client, sms_sender, code, clock):
    clock.shift(timedelta(minutes=1))
    sms_sender.is_available = False

    anonymous_client.request_code(PHONE)

    assert anonymous_client.verify_code(PHONE, code).status_code == 200
