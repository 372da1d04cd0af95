from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from liftelier.models.accounts import RefreshToken
from tests.support.concurrency import run_in_parallel
from tests.support.factories import count_rows, factory_session
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("clock")


def rotate_token(client, refresh_token):
    return client.refresh_tokens(refresh_token).json["refreshToken"]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
def test_access_token_lasts_fifteen_minutes(client, clock, age_seconds, expected_status):
    clock.shift(age_seconds)

    assert client.get("/me").status_code == expected_status


def test_token_signed_with_another_key_is_refused(client, override_config):
    override_config(secret_key="another-secret-key-of-sufficient-length")

    response = client.get("/me")

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer \xff", "Basic dXNlcg==", "Basic é"])
def test_malformed_authorization_header_is_refused(anonymous_client, header):
    assert get_error(anonymous_client.get("/me", headers={"Authorization": header})) == (401, "unauthorized")


def test_refresh_replaces_expired_access_token(client, clock):
    clock.shift(timedelta(days=89))

    session = client.refresh_tokens(client.tokens.refresh_token).json

    assert client.use_token(session["accessToken"]).get("/me").json == session["user"]


def test_refresh_token_expires_after_ninety_days(client, clock):
    clock.shift(timedelta(days=90))

    assert get_error(client.refresh_tokens(client.tokens.refresh_token)) == (401, "unauthorized")


def test_refresh_can_be_repeated_after_lost_response(client):
    rotate_token(client, client.tokens.refresh_token)

    received_token = rotate_token(client, client.tokens.refresh_token)

    assert client.refresh_tokens(received_token).status_code == 200


def test_parallel_refreshes_all_succeed(client):
    responses = run_in_parallel([partial(client.refresh_tokens, client.tokens.refresh_token)] * 10)

    assert {response.status_code for response in responses} == {200}


def test_reuse_of_superseded_token_revokes_session(client):
    second_token = rotate_token(client, client.tokens.refresh_token)
    third_token = rotate_token(client, second_token)

    response = client.refresh_tokens(client.tokens.refresh_token)

    assert response.status_code == 401
    assert client.refresh_tokens(third_token).status_code == 401
    assert client.get("/me").status_code == 401


def test_repeated_use_of_one_token_keeps_twenty_rows(client):
    for _ in range(25):
        rotate_token(client, client.tokens.refresh_token)

    assert count_rows(RefreshToken) == 20


def test_superseded_token_revokes_session_after_its_row_is_deleted(client):
    latest_token = client.tokens.refresh_token
    for _ in range(25):
        latest_token = rotate_token(client, latest_token)

    client.refresh_tokens(client.tokens.refresh_token)

    assert client.refresh_tokens(latest_token).status_code == 401


def test_only_one_successor_of_a_token_can_be_used(client):
    first_successor = rotate_token(client, client.tokens.refresh_token)
    second_successor = rotate_token(client, client.tokens.refresh_token)
    rotate_token(client, second_successor)

    assert client.refresh_tokens(first_successor).status_code == 401


def test_stored_hash_is_not_a_refresh_token(client):
    stored_hash = factory_session.scalars(select(RefreshToken.token_hash)).one()

    assert client.refresh_tokens(stored_hash).status_code == 401


def test_logout_revokes_both_tokens(client):
    response = client.post("/auth/logout")

    assert response.status_code == 204
    assert client.get("/me").status_code == 401
    assert client.refresh_tokens(client.tokens.refresh_token).status_code == 401


def test_logout_keeps_other_devices_signed_in(client, create_client, user):
    tablet_client = create_client(user)

    client.post("/auth/logout")

    assert tablet_client.get("/me").status_code == 200
