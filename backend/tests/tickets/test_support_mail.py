from datetime import timedelta
from email import message_from_bytes, policy
from functools import partial
from smtplib import SMTPServerDisconnected
from unittest.mock import patch
from uuid import uuid4

import pytest
import time_machine

from liftelier.clients.mail import VerifiedConnection
from tests.support.concurrency import run_in_parallel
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


def test_long_paragraph_fits_smtp_line_limit(app, client, sent_mail):
    description = "छत" * 1000
    client.create_ticket(description=description)

    with app.app_context():
        content = sent_mail[0].as_bytes()
    assert max(len(line) for line in content.splitlines()) <= 998
    assert description in message_from_bytes(content, policy=policy.default).get_content()


@pytest.fixture
def ticket_from_broker_outage(app, client):
    task = app.extensions["celery"].tasks["send_support_mail"]
    with patch.object(task, "apply_async", side_effect=ConnectionError):
        return client.create_ticket().json


def test_broker_failure_does_not_fail_the_request(client, ticket_from_broker_outage):
    assert client.get(f"/tickets/{ticket_from_broker_outage['id']}").status_code == 200


@pytest.mark.usefixtures("ticket_from_broker_outage")
@pytest.mark.parametrize(("age_days", "expected_mail_count"), [(4.9, 1), (5.1, 0)])
def test_mail_that_missed_the_broker_is_sent_within_five_days(
    run_task, sent_mail, age_days, expected_mail_count
):
    with time_machine.travel(timedelta(days=age_days)):
        run_task("enqueue_pending_mail")

    assert len(sent_mail) == expected_mail_count


def test_failed_delivery_is_retried(client, run_task, sent_mail):
    with patch.object(VerifiedConnection, "send", side_effect=SMTPServerDisconnected):
        client.create_ticket()

    run_task("enqueue_pending_mail")

    assert len(sent_mail) == 1


def test_duplicate_tasks_send_one_mail(ticket_from_broker_outage, run_task, sent_mail):
    message_id = ticket_from_broker_outage["messages"][0]["id"]

    run_in_parallel([partial(run_task, "send_support_mail", message_id)] * 5)

    assert len(sent_mail) == 1


@pytest.mark.usefixtures("ticket_from_broker_outage")
def test_mail_is_not_repeated_while_its_acknowledgement_is_awaited(run_task):
    retry_mail = partial(run_task, "enqueue_pending_mail")

    with patch.object(
        VerifiedConnection, "send", side_effect=lambda _: run_in_parallel([retry_mail])
    ) as send:
        retry_mail()

    assert send.call_count == 1


@pytest.mark.usefixtures("ticket_from_broker_outage")
def test_account_can_be_deleted_while_its_mail_is_being_sent(client, run_task):
    delete_account = partial(client.delete, "/me")

    with patch.object(VerifiedConnection, "send", side_effect=lambda _: run_in_parallel([delete_account])):
        run_task("enqueue_pending_mail")

    assert client.get("/me").status_code == 401


def test_deleted_message_sends_no_mail(run_task, sent_mail):
    run_task("send_support_mail", str(uuid4()))

    assert sent_mail == []
