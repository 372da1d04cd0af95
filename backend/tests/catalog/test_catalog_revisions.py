from functools import partial

from tests.support.concurrency import run_in_parallel


def get_revision(client):
    return client.get("/catalog").json["revision"]


def test_unchanged_catalog_is_not_sent_again(client):
    response = client.get(f"/catalog?since={get_revision(client)}")

    assert (response.status_code, response.data) == (204, b"")


def test_new_option_reaches_designers(client, create_option):
    revision = get_revision(client)

    option = create_option().json

    assert client.get(f"/catalog?since={revision}").json["options"] == [option]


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


def test_each_parallel_edit_increments_revision(client, create_option):
    revision = get_revision(client)

    run_in_parallel([partial(create_option, code=f"WL-{index}") for index in range(5)])

    assert get_revision(client) == revision + 5
