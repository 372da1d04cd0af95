from collections.abc import Mapping
from typing import Any, Self

import requests
import socketio

from dev.deployment.processes import LOOPBACK_HOST, TIMEOUT_SECONDS


class ApiClient:
    def __init__(self, url: str, access_token: str = "") -> None:
        self.url = url
        self.access_token = access_token
        self.session = requests.Session()
        # Ignores proxy variables, so that requests stay on loopback.
        self.session.trust_env = False

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.session.close()

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        headers = {"Authorization": f"Bearer {self.access_token}"} if self.access_token else {}
        return self.session.request(
            method, self.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )

    def fetch_json(self, method: str, path: str, **options: Any) -> Any:
        """Return the response's body, or raise unless its status is a success."""
        response = self.send_request(method, path, **options)
        response.raise_for_status()
        return response.json() if response.content else None


class TicketSocket:
    """Connects as the app does, and records the id in each `ticketChanged` event."""

    def __init__(self, url: str, access_token: str, handshake_options: Mapping[str, str] = {}) -> None:
        self.ticket_ids: list[str] = []
        self.client = socketio.Client(
            reconnection=False,
            handle_sigint=False,
            request_timeout=TIMEOUT_SECONDS,
            websocket_extra_options={"http_no_proxy": [LOOPBACK_HOST], **handshake_options},
        )
        self.client.on("ticketChanged", lambda event: self.ticket_ids.append(event["ticketId"]))
        self.client.connect(
            url, auth={"token": access_token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def close(self) -> None:
        self.client.disconnect()
