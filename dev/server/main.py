import logging
import signal
import socket
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import gevent
from flask import Flask
from gevent.event import Event
from gevent.pywsgi import WSGIHandler, WSGIServer

from dev.server import in_memory, postgres
from dev.server.application import TEST_LOGINS, build_dev_config, create_dev_app, seed_database
from liftelier.services.schema_migration import apply_migrations

DEFAULT_MEDIA_DIRECTORY = Path(__file__).parents[1] / "media"


class WebSocketAwareHandler(WSGIHandler):
    def run_application(self) -> None:
        # Otherwise gevent parses the last frames of a closed WebSocket as another HTTP request.
        if self.environ and "HTTP_UPGRADE" in self.environ:
            self.close_connection = True
        super().run_application()


@click.command()
@click.option("--in-memory", "is_in_memory", is_flag=True, help="Use an in-memory SQLite database.")
@click.option("--temporary", "is_temporary", is_flag=True, help="Create a database and drop it on exit.")
@click.option("--host", envvar="API_HOST", default="0.0.0.0", show_envvar=True)
@click.option("--port", envvar="API_PORT", default=8000, type=click.IntRange(0, 65535), show_envvar=True)
@click.option("--media-directory", envvar="MEDIA_DIRECTORY", type=Path, show_envvar=True)
def run_server(
    is_in_memory: bool, is_temporary: bool, host: str, port: int, media_directory: Path | None
) -> None:
    """Run the API with the development stand-ins."""
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
    exit_on_signals()
    with ExitStack() as stack:
        listener = stack.enter_context(create_listener(host, port))
        if media_directory is None and (is_in_memory or is_temporary):
            media_directory = Path(stack.enter_context(TemporaryDirectory(prefix="liftelier-media-")))
        app = prepare_app(
            stack,
            media_directory or DEFAULT_MEDIA_DIRECTORY,
            is_in_memory=is_in_memory,
            is_temporary=is_temporary,
        )

        database_name = "in memory" if is_in_memory else app.config["SQLALCHEMY_DATABASE_URI"].database
        click.echo(f"Liftelier API: http://{host}:{listener.getsockname()[1]} (database {database_name})")
        click.echo(f"Test logins: designer {TEST_LOGINS['designer']}, staff {TEST_LOGINS['staff']}")
        click.echo("Sign-in codes are printed here.")
        WSGIServer(listener, app, log=None, handler_class=WebSocketAwareHandler).serve_forever()


def prepare_app(stack: ExitStack, media_directory: Path, *, is_in_memory: bool, is_temporary: bool) -> Flask:
    if is_in_memory:
        config = build_dev_config(in_memory.DATABASE_URL, media_directory, in_memory.ENGINE_OPTIONS)
    elif is_temporary:
        config = build_dev_config(stack.enter_context(postgres.create_temporary_database()), media_directory)
    else:
        config = build_dev_config(postgres.ensure_database(), media_directory)

    app = create_dev_app(config)
    with app.app_context():
        if is_in_memory:
            in_memory.create_schema()
        else:
            apply_migrations()
        seed_database()
    return app


def create_listener(host: str, port: int) -> socket.socket:
    try:
        listener = socket.create_server(
            (host, port), family=socket.AF_INET6 if ":" in host else socket.AF_INET
        )
    except OSError as error:
        raise SystemExit(f"Cannot listen on {host}:{port} (API_HOST, API_PORT): {error.strerror}") from None
    # Accepted sockets inherit this. Without it, Nagle's algorithm delays response bodies by 40 ms.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def exit_on_signals() -> None:
    """Raise SystemExit in the main greenlet on the first SIGINT or SIGTERM, so that cleanup runs."""
    main_greenlet = gevent.getcurrent()
    # Process managers forward a signal that the process group has already received.
    is_stopping = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, is_stopping.set)

    def wait_for_signal() -> None:
        is_stopping.wait()
        gevent.kill(main_greenlet, SystemExit)

    gevent.spawn(wait_for_signal)
