from contextlib import contextmanager
from datetime import UTC, datetime

from dev.deployment.processes import LOOPBACK_HOST, wait_until
from tests.support.images import create_image, encode_image

SOCKET_HANDSHAKE = [
    "GET /socket.io/?EIO=4&transport=websocket HTTP/1.1",
    "Connection: Upgrade",
    "Upgrade: websocket",
    "Sec-WebSocket-Version: 13",
    "Sec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==",
]


def request_code(client, phone):
    return client.send_request("POST", "/auth/request-code", json={"phone": phone})


def sign_in(deployment, client, phone):
    request_code(client, phone).raise_for_status()
    code = deployment.kannel.get_last_code(phone)
    auth_session = client.fetch_json("POST", "/auth/verify", json={"phone": phone, "code": code})
    client.access_token = auth_session["accessToken"]
    return auth_session


def create_project(client):
    return client.fetch_json("POST", "/projects", json={"name": "Lobby A"})


def edit_project(client, project, **changes):
    edit = {"updatedAt": datetime.now(UTC).isoformat(), **changes}
    return client.fetch_json("PATCH", f"/projects/{project['id']}", json=edit)


def list_projects(client):
    return client.fetch_json("GET", "/projects")["items"]


def upload_print(client, project):
    return client.send_request(
        "POST",
        "/files",
        data={"purpose": "ceilingPrint", "projectId": project["id"]},
        files={"file": ("print.jpg", encode_image(create_image()))},
    )


def create_ticket(client):
    ticket = {"type": "Support", "subject": "Export fails", "description": "The PDF is blank."}
    return client.fetch_json("POST", "/tickets", json=ticket)


def post_message(client, ticket):
    return client.fetch_json("POST", f"/tickets/{ticket['id']}/messages", json={"body": "Please try again."})


def wait_for_mail(deployment, ticket):
    return wait_until(lambda: deployment.smtp.find_messages(ticket["id"]), "the support mail")


def wait_for_ticket_ids(socket):
    return wait_until(lambda: socket.ticket_ids, "a ticketChanged event")


def encode_request_head(lines):
    return "\r\n".join([*lines, f"Host: {LOOPBACK_HOST}", "", ""]).encode()


def get_error(response):
    return response.status_code, response.json()["code"]


@contextmanager
def stop_temporarily(service):
    service.stop()
    try:
        yield
    finally:
        service.start()
