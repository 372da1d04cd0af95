import traceback
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import pytest

from liftelier.clients.sms import KannelSmsSender, SmsDeliveryError, SmsUnconfirmedError

PHONE = "+447400123456"
TEXT = "905317 & more"
PASSWORD = "gateway-password"


class GatewayHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_url = urlsplit(self.path)
        # Without a status, the connection closes unanswered.
        if self.server.response_status:
            self.send_response_only(self.server.response_status)
            self.end_headers()


@pytest.fixture
def gateway():
    with HTTPServer(("127.0.0.1", 0), GatewayHandler) as server:
        server.response_status = 202
        Thread(target=server.handle_request, daemon=True).start()
        yield server


@pytest.fixture
def sender(gateway):
    return KannelSmsSender(f"http://127.0.0.1:{gateway.server_port}/", "liftelier", PASSWORD, "Liftelier")


def test_message_is_sent_as_sendsms_parameters(gateway, sender):
    sender.send_sms(PHONE, TEXT)

    assert gateway.request_url.path == "/cgi-bin/sendsms"
    assert dict(parse_qsl(gateway.request_url.query)) == {
        "username": "liftelier",
        "password": PASSWORD,
        "from": "Liftelier",
        "to": PHONE,
        "text": TEXT,
    }


@pytest.mark.parametrize(
    ("response_status", "expected_error"),
    [(200, SmsDeliveryError), (403, SmsDeliveryError), (503, SmsDeliveryError), (None, SmsUnconfirmedError)],
)
def test_failure_raises_without_password_phone_or_code(gateway, sender, response_status, expected_error):
    gateway.response_status = response_status

    with pytest.raises(expected_error) as error_info:
        sender.send_sms(PHONE, TEXT)

    logged_text = "".join(traceback.format_exception(error_info.value))
    assert [secret for secret in (PASSWORD, "7400123456", "905317") if secret in logged_text] == []


@pytest.fixture
def unanswered_code_request(app, anonymous_client, gateway, sender, monkeypatch):
    monkeypatch.setitem(app.extensions, "sms_sender", sender)
    gateway.response_status = None
    return anonymous_client.request_code(PHONE)


def test_unanswered_request_counts_against_the_limits(anonymous_client, unanswered_code_request):
    second_response = anonymous_client.request_code(PHONE)

    assert (unanswered_code_request.status_code, second_response.status_code) == (202, 429)


@pytest.mark.usefixtures("unanswered_code_request")
def test_code_of_unanswered_request_works(anonymous_client, gateway):
    code = dict(parse_qsl(gateway.request_url.query))["text"][:6]

    assert anonymous_client.verify_code(PHONE, code).status_code == 200
