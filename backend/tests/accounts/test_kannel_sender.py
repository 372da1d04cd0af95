import traceback
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import pytest

from liftelier.clients.sms import KannelSmsSender, SmsDeliveryError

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


@pytest.mark.parametrize("response_status", [200, 403, 503, None])
def test_failure_raises_without_password_phone_or_code(gateway, sender, response_status):
    gateway.response_status = response_status

    with pytest.raises(SmsDeliveryError) as error_info:
        sender.send_sms(PHONE, TEXT)

    logged_text = "".join(traceback.format_exception(error_info.value))
    assert [secret for secret in (PASSWORD, "7400123456", "905317") if secret in logged_text] == []
