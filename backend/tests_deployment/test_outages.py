import signal

import psycopg
import pytest
from celery import Celery

from dev.deployment.processes import wait_until
from tests_deployment.support import (
    create_project,
    create_ticket,
    get_error,
    post_message,
    request_code,
    stop_temporarily,
    upload_print,
    wait_for_mail,
)


@pytest.fixture
def unresponsive_redis(deployment):
    deployment.redis.process.send_signal(signal.SIGSTOP)
    yield
    deployment.redis.process.send_signal(signal.SIGCONT)


@pytest.fixture
def unwritable_media_directory(deployment, server):
    # Permissions would not stop root.
    moved_directory = deployment.media_directory.rename(deployment.directory / "moved-media")
    yield
    moved_directory.rename(deployment.media_directory)


def enqueue_delayed_task(deployment):
    celery = Celery(broker=deployment.environment["REDIS_URL"])
    with celery.connection_for_write() as connection:
        celery.send_task("enqueue_pending_mail", countdown=3600, connection=connection)


def list_messages(client, ticket):
    return client.fetch_json("GET", f"/tickets/{ticket['id']}")["messages"]


def test_reply_is_stored_while_redis_is_down(deployment, client, staff_client):
    ticket = create_ticket(client)

    with stop_temporarily(deployment.redis):
        reply = post_message(client, ticket)

        assert reply in list_messages(staff_client, ticket)


def test_events_resume_after_redis_restarts(deployment, client, staff_client, connect_socket):
    ticket = create_ticket(client)
    socket = connect_socket(client)

    deployment.redis.stop()
    deployment.redis.start()

    # Events are not replayed, so the reply is repeated until the worker has subscribed again.
    ticket_ids = wait_until(lambda: post_message(staff_client, ticket) and socket.ticket_ids, "an event")
    assert set(ticket_ids) == {ticket["id"]}


def test_mail_is_sent_after_redis_returns(deployment, client):
    # The worker must also survive losing Redis while it holds a task.
    enqueue_delayed_task(deployment)

    with stop_temporarily(deployment.redis):
        ticket = create_ticket(client)

    assert len(wait_for_mail(deployment, ticket)) == 1


@pytest.mark.usefixtures("unresponsive_redis")
def test_ticket_is_stored_while_redis_is_unresponsive(client, staff_client):
    ticket = create_ticket(client)

    assert list_messages(staff_client, ticket) == ticket["messages"]


def test_account_deletion_does_not_wait_for_redis(request, client):
    # Waiting for each of these tickets' events would exceed the client's timeout.
    for _ in range(35):
        create_ticket(client)
    request.getfixturevalue("unresponsive_redis")

    assert client.send_request("DELETE", "/me").status_code == 204


def test_mail_is_sent_after_smtp_returns(deployment, client):
    with stop_temporarily(deployment.smtp):
        ticket = create_ticket(client)
        wait_until(lambda: "smtplib" in deployment.read_logs(), "the traceback of the failed delivery")

    assert len(wait_for_mail(deployment, ticket)) == 1


def test_sms_gateway_outage_is_reported(deployment, anonymous_client, phone):
    with stop_temporarily(deployment.kannel):
        response = request_code(anonymous_client, phone)

    assert get_error(response) == (503, "sms_unavailable")


def test_sms_gateway_outage_does_not_spend_the_quota(deployment, anonymous_client, phone):
    with stop_temporarily(deployment.kannel):
        request_code(anonymous_client, phone)

    statuses = [request_code(anonymous_client, phone).status_code for _ in range(2)]

    assert statuses == [202, 429]


@pytest.mark.usefixtures("unwritable_media_directory")
def test_failed_media_write_is_reported_and_leaves_no_row(deployment, client):
    project = create_project(client)

    response = upload_print(client, project)

    assert get_error(response) == (503, "storage_unavailable")
    with psycopg.connect(deployment.database_url) as connection:
        assert connection.execute("SELECT FROM files WHERE project_id = %s", [project["id"]]).rowcount == 0
