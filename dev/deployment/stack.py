"""Starts the processes of docs/deployment.md on free ports, with a database and a Redis of their own."""

import os
import secrets
import subprocess
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol, TypeVar

from dev.deployment.clients import ApiClient
from dev.deployment.processes import LOOPBACK_HOST, TIMEOUT_SECONDS, BackgroundProcess, find_free_port
from dev.deployment.stand_ins import KANNEL_PASSWORD, KANNEL_USERNAME, KannelStandIn, SmtpReceiver
from dev.server.postgres import create_temporary_database, format_connection_string

# The rest of the caller's environment could point the server at a real service.
INHERITED_VARIABLE_PREFIXES = ("PATH", "HOME", "PG")
# Every client has the same address. The limits per phone keep their defaults.
SHARED_SMS_LIMIT = 1_000_000
GUNICORN_VARIABLES = ["MALLOC_MMAP_THRESHOLD_=1100000", "MALLOC_TRIM_THRESHOLD_=4200000"]


class Service(Protocol):
    def start(self) -> None: ...
    def stop(self) -> None: ...


AnyService = TypeVar("AnyService", bound=Service)


@dataclass(frozen=True)
class ApiServer:
    url: str
    gunicorn: BackgroundProcess


class Deployment:
    def __init__(self, exit_stack: ExitStack, directory: Path, scripts_directory: Path) -> None:
        self.exit_stack = exit_stack
        self.directory = directory
        self.scripts_directory = scripts_directory
        self.media_directory = directory / "media"
        self.database_url = format_connection_string(exit_stack.enter_context(create_temporary_database()))
        self.environment = {
            name: value for name, value in os.environ.items() if name.startswith(INHERITED_VARIABLE_PREFIXES)
        }
        self.kannel = self._start_service(KannelStandIn())
        self.smtp = self._start_service(SmtpReceiver())
        redis_port = find_free_port()
        self.redis = self._start_process(
            "redis",
            ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(redis_port), "--save", ""],
            ready_text="Ready to accept connections",
        )
        self.environment |= {
            "TMPDIR": str(directory),
            "FLASK_APP": "liftelier.wsgi",
            "DATABASE_URL": self.database_url,
            "SECRET_KEY": secrets.token_hex(32),
            "MEDIA_DIRECTORY": str(self.media_directory),
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}/0",
            "TRUSTED_PROXY_COUNT": "1",
            "KANNEL_URL": f"http://{LOOPBACK_HOST}:{self.kannel.port}",
            "KANNEL_USERNAME": KANNEL_USERNAME,
            "KANNEL_PASSWORD": KANNEL_PASSWORD,
            "KANNEL_SENDER": "Liftelier",
            "SMS_LIMIT_PER_ADDRESS_PER_HOUR": str(SHARED_SMS_LIMIT),
            "SMS_LIMIT_PER_ADDRESS_PER_DAY": str(SHARED_SMS_LIMIT),
            "SMS_LIMIT_TOTAL_PER_DAY": str(SHARED_SMS_LIMIT),
            "TICKET_MESSAGES_PER_HOUR": "1000000",
            "SUPPORT_EMAIL": "support@liftelier.example",
            "SUPPORT_MAIL_RETRY_SECONDS": "2",
            "MAIL_DEFAULT_SENDER": "server@liftelier.example",
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(self.smtp.port),
        }

    def run_script(self, name: str, *arguments: str) -> None:
        subprocess.run(
            [self.scripts_directory / name, *arguments],
            env=self.environment,
            cwd=self.directory,
            timeout=TIMEOUT_SECONDS,
            check=True,
        )

    def start_api_server(self, *arguments: str) -> ApiServer:
        """Start gunicorn with the extra `arguments`, and wait until a worker answers."""
        port = find_free_port()
        options = ["--config=python:liftelier.gunicorn_config", f"--bind={LOOPBACK_HOST}:{port}", *arguments]
        gunicorn = self._start_process(
            f"gunicorn-{port}",
            ["env", *GUNICORN_VARIABLES, self.scripts_directory / "gunicorn", *options],
            ready_text="Listening at",
        )
        server = ApiServer(f"http://{LOOPBACK_HOST}:{port}", gunicorn)
        with ApiClient(server.url) as client:
            client.fetch_json("GET", "/health")
        return server

    def start_celery(self) -> None:
        command: list[str | Path] = [self.scripts_directory / "celery", "--app=liftelier.worker"]
        self._start_process("beat", [*command, "beat", "--loglevel=INFO"], ready_text="beat: Starting")
        self._start_process(
            "worker", [*command, "worker", "--concurrency=2", "--loglevel=INFO"], ready_text=" ready."
        )

    def read_logs(self) -> str:
        return "".join(path.read_text() for path in self.directory.glob("*.log"))

    def _start_process(self, name: str, command: list[str | Path], *, ready_text: str) -> BackgroundProcess:
        log_path = self.directory / f"{name}.log"
        return self._start_service(BackgroundProcess(command, self.environment, log_path, ready_text))

    def _start_service(self, service: AnyService) -> AnyService:
        service.start()
        self.exit_stack.callback(service.stop)
        return service


@contextmanager
def create_deployment(directory: Path, scripts_directory: Path) -> Iterator[Deployment]:
    """Yield a deployment with an empty database. `directory` receives its media and logs."""
    with ExitStack() as exit_stack:
        yield Deployment(exit_stack, directory, scripts_directory)
