import ssl

import pytest
import trustme

from dev.deployment.processes import LOOPBACK_HOST
from dev.deployment.stand_ins import SmtpReceiver
from liftelier.clients.mail import send_mail

AUTHORITY = trustme.CA()


@pytest.fixture(params=[("use_tls", "tls_context"), ("use_ssl", "ssl_context")], ids=["STARTTLS", "SMTPS"])
def receiver(request, app, monkeypatch):
    setting_name, controller_option = request.param
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    AUTHORITY.issue_cert(LOOPBACK_HOST).configure_cert(context)
    receiver = SmtpReceiver()
    settings = {"server": LOOPBACK_HOST, "port": receiver.port, "suppress": False, setting_name: True}
    for name, value in settings.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    receiver.start(**{controller_option: context})
    with app.app_context():
        yield receiver
    receiver.stop()


def test_server_with_untrusted_certificate_gets_no_mail(receiver):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail("support@example.com", "Subject", "Body")

    assert receiver.messages == []


def test_server_with_trusted_certificate_gets_mail(receiver, monkeypatch):
    with AUTHORITY.cert_pem.tempfile() as authority_path:
        monkeypatch.setenv("SSL_CERT_FILE", authority_path)
        send_mail("support@example.com", "Subject", "Body")

    assert len(receiver.messages) == 1
