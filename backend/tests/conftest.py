import gc
import os
from dataclasses import replace

import alembic.command
import pytest
import time_machine
from flask_mail import email_dispatched
from sqlalchemy import text

from dev.server.postgres import connect_to_temporary_database, create_temporary_database
from liftelier.app import create_app
from liftelier.config import Config
from liftelier.models.accounts import FailedVerification, SignInCode, SmsRequest, User
from liftelier.models.base import db
from liftelier.models.catalog import CatalogOption, DoorFinish, ProjectTemplate
from liftelier.models.files import StoredFile
from liftelier.services.catalog import catalog_loading, catalog_thumbnails
from liftelier.services.schema_migration import build_alembic_config
from tests.support.clients import ApiClient, RecordingSmsSender
from tests.support.factories import ProjectFactory, UserFactory, factory_session
from tests.support.images import create_image
from tests.support.projects import NOW

# Deleting from these, in this order, cascades to every other table but the counters.
ROOT_MODELS = [
    User,
    ProjectTemplate,
    DoorFinish,
    CatalogOption,
    StoredFile,
    SignInCode,
    SmsRequest,
    FailedVerification,
]
DELETE_ALL_ROWS = text(";".join(f"DELETE FROM {model.__tablename__}" for model in ROOT_MODELS))

# With the default threshold, garbage collection takes 6% of the suite's CPU time.
gc.set_threshold(50_000)


@pytest.fixture(scope="session")
def shared_app(tmp_path_factory):
    """The application with production limits, on a migrated database of its own."""
    with create_temporary_database() as database_url:
        config = Config(
            database_url=database_url,
            secret_key="a-secret-key-that-only-the-tests-use",
            media_directory=tmp_path_factory.mktemp("media"),
            support_email="support@example.com",
            mail_settings={"MAIL_DEFAULT_SENDER": "server@example.com", "MAIL_SUPPRESS_SEND": True},
            celery_settings={"task_always_eager": True, "broker_url": "memory://"},
            async_mode="threading",
            # Test data need not survive a power loss, and tests_deployment covers dropped connections.
            engine_options={"connect_args": {"options": "-c synchronous_commit=off"}, "pool_pre_ping": False},
        )
        app = create_app(config, RecordingSmsSender())
        app.test_client_class = ApiClient
        app.config["PROPAGATE_EXCEPTIONS"] = True
        app.test_cli_runner().invoke(args=["db", "upgrade"], catch_exceptions=False)
        with app.app_context():
            engine = db.engine
        factory_session.configure(bind=engine)
        yield app
        engine.dispose()


@pytest.fixture(scope="session")
def shared_revision_0002_connection():
    with connect_to_temporary_database() as connection:
        alembic.command.upgrade(build_alembic_config(connection), "0002")
        yield connection


@pytest.fixture
def revision_0002_connection(shared_revision_0002_connection):
    """An empty database with the first release's schema. A test's rows and migrations are rolled back."""
    savepoint = shared_revision_0002_connection.begin_nested()
    yield shared_revision_0002_connection
    savepoint.rollback()


@pytest.fixture
def media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("media")


@pytest.fixture
def sms_sender():
    return RecordingSmsSender()


@pytest.fixture
def override_config(shared_app, monkeypatch):
    def apply_overrides(**changes):
        monkeypatch.setitem(
            shared_app.extensions, "config", replace(shared_app.extensions["config"], **changes)
        )

    return apply_overrides


@pytest.fixture
def app(shared_app, override_config, media_directory, sms_sender, monkeypatch):
    override_config(media_directory=media_directory)
    monkeypatch.setattr(os, "fsync", lambda _file_descriptor: None)
    factory_session.info["media_directory"] = media_directory
    monkeypatch.setitem(shared_app.extensions, "sms_sender", sms_sender)
    yield shared_app
    factory_session.close()
    factory_session.execute(DELETE_ALL_ROWS)
    factory_session.commit()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    return lambda user: app.test_client().sign_in(user)


@pytest.fixture
def user(app):
    return UserFactory()


@pytest.fixture
def project(user):
    return ProjectFactory(owner=user)


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def other_client(create_client):
    return create_client(UserFactory())


@pytest.fixture
def staff_client(create_client):
    return create_client(UserFactory(is_staff=True))


@pytest.fixture
def clock():
    """Stops the server's clock at NOW; `clock.shift` moves it."""
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def sent_mail(app):
    messages = []
    with email_dispatched.connected_to(lambda _app, message: messages.append(message), app):
        yield messages


@pytest.fixture
def blank_thumbnails(monkeypatch):
    """Skips thumbnail rendering, which takes most of the time of a catalog load."""
    for name in ("render_option_thumbnail", "render_finish_thumbnail"):
        monkeypatch.setattr(catalog_thumbnails, name, lambda **_arguments: create_image((2, 2)))
    monkeypatch.setattr(catalog_loading, "load_image", lambda _file_id: create_image((2, 2)))


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)


@pytest.fixture
def run_task(app):
    return lambda name, *arguments: app.extensions["celery"].tasks[name].apply(arguments, throw=True)
