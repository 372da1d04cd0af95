from email import message_from_bytes, policy
from smtplib import SMTPServerDisconnected
from unittest.mock import DEFAULT, Mock
from uuid import uuid4

from liftelier.clients.mail import mail
from tests.support.factories import TicketFactory


def test_new_ticket_notifies_support_mailbox(client, sent_mail):
    client.create_ticket(subject="Export fails", description="The PDF is blank.")

    (message,) = sent_mail
    assert (message.recipients, message.subject) == (
        ["support@example.com"],
        "[Liftelier] New ticket: Export fails",
    )
    assert "The PDF is blank." in message.body


def test_user_reply_notifies_support_mailbox(client, sent_mail):
    ticket_id = client.create_ticket(subject="Export fails").json["id"]

    client.post_message(ticket_id, body="It happened again.")

    assert sent_mail[-1].subject == "[Liftelier] New reply: Export fails"
    assert "It happened again." in sent_mail[-1].body


def test_staff_reply_sends_no_mail(staff_client, sent_mail):
    staff_client.post_message(TicketFactory().id)

    assert sent_mail == []


def test_line_breaks_and_html_stay_text(app, client, sent_mail):
    client.create_ticket(subject="<b>छत</b>\r\nBcc: a@example.com", description="<h1>Heading</h1>")

    with app.app_context():
        message = message_from_bytes(sent_mail[0].as_bytes(), policy=policy.default)
    assert (message["Subject"], message["Bcc"]) == (
        "[Liftelier] New ticket: <b>छत</b> Bcc: a@example.com",
        None,
    )
    assert message.get_content_type() == "text/plain"
    assert "<h1>Heading</h1>" in message.get_content()


def test_failed_delivery_is_retried(client, sent_mail, monkeypatch):
    failures_then_success = [SMTPServerDisconnected(), ConnectionRefusedError(), DEFAULT]
    monkeypatch.setattr(mail, "send", Mock(wraps=mail.send, side_effect=failures_then_success))

    client.create_ticket()

    assert len(sent_mail) == 1


def test_broker_failure_does_not_fail_the_request(app, client, monkeypatch):
    task = app.extensions["celery"].tasks["send_support_mail"]
    monkeypatch.setattr(task, "apply_async", Mock(side_effect=ConnectionError))

    response = client.create_ticket()

    assert client.get(f"/tickets/{response.json['id']}").status_code == 200


def test_deleted_message_sends_no_mail(run_task, sent_mail):
    run_task("send_support_mail", str(uuid4()))

    assert sent_mail == []
