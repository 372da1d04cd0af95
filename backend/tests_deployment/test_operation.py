import re

import pytest

from dev.deployment.processes import wait_until
from dev.deployment.stand_ins import KANNEL_PASSWORD
from tests.support.images import create_image, decode_image
from tests_deployment.support import (
    create_project,
    create_ticket,
    edit_project,
    list_projects,
    post_message,
    request_code,
    sign_in,
    stop_temporarily,
    upload_print,
    wait_for_mail,
    wait_for_ticket_ids,
)


def test_code_from_the_gateway_signs_in(deployment, anonymous_client, phone):
    sign_in(deployment, anonymous_client, phone)

    assert anonymous_client.fetch_json("GET", "/me")["phone"] == phone


def test_cabin_is_completed_from_the_starter_catalog(client):
    template = client.fetch_json("GET", "/catalog")["templates"][0]
    project = create_project(client)

    for field in ("doorOptionId", "wallOptionId", "ceilingOptionId", "floorOptionId"):
        edit_project(client, project, **{field: template[field]})
    edit_project(client, project, status="Complete")

    assert list_projects(client)[0]["status"] == "Complete"


def test_upload_is_served_by_another_worker(client, staff_server):
    stored_file = upload_print(client, create_project(client)).json()

    client.url = staff_server.url
    download = client.send_request("GET", stored_file["url"])

    assert decode_image(download.content).size == create_image().size


def test_staff_reply_reaches_designer_on_another_worker(client, staff_client, connect_socket):
    socket = connect_socket(client)
    ticket = create_ticket(client)
    wait_for_ticket_ids(socket).clear()

    post_message(staff_client, ticket)

    assert wait_for_ticket_ids(socket) == [ticket["id"]]


def test_designer_reply_reaches_staff_on_another_worker(client, staff_client, connect_socket):
    socket = connect_socket(staff_client)
    ticket = create_ticket(client)
    wait_for_ticket_ids(socket).clear()

    post_message(client, ticket)

    assert wait_for_ticket_ids(socket) == [ticket["id"]]


# A phone sends the address that it connects to, which the server does not see behind a proxy.
@pytest.mark.parametrize("is_proxied", [False, True])
def test_socket_accepts_the_origin_that_a_phone_sends(client, connect_socket, is_proxied):
    socket = connect_socket(client, origin="https://api.liftelier.example:8443" if is_proxied else client.url)

    ticket = create_ticket(client)

    assert wait_for_ticket_ids(socket) == [ticket["id"]]


def test_role_command_closes_socket_and_revokes_token(deployment, client, phone, connect_socket):
    socket = connect_socket(client)

    deployment.run_script("flask", "staff", "grant", phone)

    assert wait_until(lambda: not socket.client.connected, "the socket to close")
    assert client.send_request("GET", "/me").status_code == 401


def test_new_ticket_is_mailed_to_support(deployment, client):
    ticket = create_ticket(client)

    (message,) = wait_for_mail(deployment, ticket)
    assert message["To"] == "support@liftelier.example"
    assert message["Subject"] == "[Liftelier] New ticket: Export fails"


def test_log_line_carries_the_request_id(deployment, client):
    request_id = client.send_request("GET", "/me").headers["X-Request-ID"]

    assert re.search(rf"\[{request_id}\].* GET /me 200", deployment.read_logs())


def test_logs_hold_no_code_token_password_or_phone(deployment, anonymous_client, phone, connect_socket):
    with stop_temporarily(deployment.kannel):
        request_code(anonymous_client, phone)
    auth_session = sign_in(deployment, anonymous_client, phone)
    connect_socket(anonymous_client)
    wait_for_mail(deployment, create_ticket(anonymous_client))

    logs = deployment.read_logs()

    secrets = [auth_session["accessToken"], auth_session["refreshToken"], KANNEL_PASSWORD, phone[-10:]]
    assert [secret for secret in secrets if secret in logs] == []
    assert deployment.kannel.get_last_code(phone) not in re.findall(r"\w+", logs)
