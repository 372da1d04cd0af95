from unittest.mock import Mock

import pytest
from sqlalchemy import exc

from liftelier.models.accounts import SocketConnection
from liftelier.models.tickets import TicketStatus
from tests.support.factories import OptionFactory, TicketFactory, count_rows


@pytest.fixture
def open_socket(app):
    sockets = []

    def open_with_auth(auth):
        sockets.append(app.extensions["socketio"].test_client(app, auth=auth))
        return sockets[-1]

    yield open_with_auth
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


@pytest.fixture
def connect_socket(open_socket):
    def connect_as(client):
        socket = open_socket({"token": client.tokens.access_token})
        assert socket.is_connected()
        return socket

    return connect_as


def get_events(socket):
    return [(event["name"], *event["args"]) for event in socket.get_received()]


def build_ticket_event(ticket_id):
    return ("ticketChanged", {"ticketId": str(ticket_id)})


@pytest.mark.parametrize(
    "auth", [None, {}, "token", {"token": "invalid"}, {"token": 5}, {"token": "\ud800"}], ids=ascii
)
def test_connection_needs_valid_token(open_socket, auth):
    assert not open_socket(auth).is_connected()


def test_revoked_token_cannot_connect(client, open_socket):
    client.post("/auth/logout")

    assert not open_socket({"token": client.tokens.access_token}).is_connected()


def test_database_error_refuses_connection(client, open_socket, monkeypatch):
    monkeypatch.setattr(
        "liftelier.services.accounts.auth_sessions.authenticate_token", Mock(side_effect=exc.TimeoutError)
    )

    assert not open_socket({"token": client.tokens.access_token}).is_connected()


def test_ticket_events_reach_only_owner_and_staff(client, staff_client, other_client, connect_socket):
    owner_socket, staff_socket, other_socket = map(connect_socket, [client, staff_client, other_client])

    ticket_id = client.create_ticket().json["id"]
    staff_client.post_message(ticket_id)
    staff_client.set_ticket_status(ticket_id, "Resolved")

    assert get_events(owner_socket) == get_events(staff_socket) == [build_ticket_event(ticket_id)] * 3
    assert get_events(other_socket) == []


def test_staff_owner_receives_event_once(staff_client, connect_socket):
    socket = connect_socket(staff_client)

    ticket_id = staff_client.create_ticket().json["id"]

    assert get_events(socket) == [build_ticket_event(ticket_id)]


def test_refused_reply_emits_nothing(client, user, connect_socket):
    socket = connect_socket(client)

    client.post_message(TicketFactory(owner=user, status=TicketStatus.CLOSED).id)

    assert get_events(socket) == []


@pytest.mark.parametrize("path", ["/projects/{project.id}", "/me"])
def test_deletion_reports_affected_ticket(client, staff_client, user, project, connect_socket, path):
    ticket = TicketFactory(owner=user, project=project)
    socket = connect_socket(staff_client)

    client.delete(path.format(project=project))

    assert get_events(socket) == [build_ticket_event(ticket.id)]


def test_catalog_change_reaches_designers(client, staff_client, connect_socket):
    socket = connect_socket(client)

    staff_client.patch(f"/staff/catalog/{OptionFactory().id}", json={"active": False})

    assert get_events(socket) == [("catalogChanged", {"revision": client.get("/catalog").json["revision"]})]


def test_logout_closes_only_that_devices_socket(client, create_client, user, connect_socket):
    phone_socket, tablet_socket = connect_socket(client), connect_socket(create_client(user))

    client.post("/auth/logout")

    assert (phone_socket.is_connected(), tablet_socket.is_connected()) == (False, True)


def test_role_change_closes_socket(staff_client, connect_socket, run_command):
    socket = connect_socket(staff_client)

    run_command("staff", "revoke", staff_client.user.phone)

    assert not socket.is_connected()


def test_account_deletion_closes_socket(client, connect_socket):
    socket = connect_socket(client)

    client.delete("/me")

    assert not socket.is_connected()


def test_disconnect_deletes_connection_record(client, connect_socket):
    connect_socket(client).disconnect()

    assert count_rows(SocketConnection) == 0


def test_session_keeps_only_its_five_newest_sockets(client, connect_socket):
    sockets = [connect_socket(client) for _ in range(7)]

    assert [socket.is_connected() for socket in sockets] == [False] * 2 + [True] * 5
    assert count_rows(SocketConnection) == 5
