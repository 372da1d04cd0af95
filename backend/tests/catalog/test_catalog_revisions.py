from functools import partial

import pytest

from liftelier.models.counters import Counter, CounterName
from liftelier.services.catalog.catalog_revision import start_revision
from liftelier.services.database import transaction
from tests.support.concurrency import run_in_parallel
from tests.support.factories import factory_session


def get_revision(client):
    return client.get("/catalog").json["revision"]


def test_unchanged_catalog_is_not_sent_again(client):
    response = client.get(f"/catalog?since={get_revision(client)}")

    assert (response.status_code, response.data) == (204, b"")


def test_new_option_reaches_designers(client, create_option):
    revision = get_revision(client)

    option = create_option().json

    assert client.get(f"/catalog?since={revision}").json["options"] == [option]


def test_revision_is_not_repeated_after_a_restored_backup(clock, client, create_option):
    backup_revision = get_revision(client)
    create_option(code="WL-90")
    lost_revision = get_revision(client)
    factory_session.get_one(Counter, CounterName.CATALOG_REVISION).value = backup_revision
    factory_session.commit()
    clock.move_to(lost_revision + 3600)

    with client.application.app_context(), transaction():
        start_revision()

    assert get_revision(client.sign_in(client.user)) > lost_revision


def test_retired_option_stays_in_catalog(client, create_option, update_option):
    option = create_option().json
    revision = get_revision(client)

    update_option(option, active=False)

    assert client.get(f"/catalog?since={revision}").json["options"] == [option | {"active": False}]


def test_revision_from_before_a_database_restore_gets_the_catalog(client):
    assert client.get(f"/catalog?since={get_revision(client) + 1}").status_code == 200


def test_refused_edit_keeps_revision(client, create_option):
    revision = get_revision(client)

    create_option(layout="cove")

    assert get_revision(client) == revision


@pytest.mark.usefixtures("clock")
def test_each_parallel_edit_increments_revision(client, create_option):
    create_option(code="WL-90")
    revision = get_revision(client)

    run_in_parallel([partial(create_option, code=f"WL-{index}") for index in range(5)])

    assert get_revision(client) == revision + 5
