import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import TypeVar

import psutil

LOOPBACK_HOST = "127.0.0.1"
# Only a failure waits this long, so it can allow for a slow machine.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05

Result = TypeVar("Result")


def wait_until(condition: Callable[[], Result], description: str) -> Result:
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s for {description}.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


class BackgroundProcess:
    """A restartable command that runs in the directory of `log_path` and appends its output there."""

    def __init__(
        self, command: Sequence[str | Path], environment: Mapping[str, str], log_path: Path, ready_text: str
    ) -> None:
        self.command = command
        self.environment = environment
        self.log_path = log_path
        self.ready_text = ready_text

    def start(self) -> None:
        """Start the command and wait until it logs `ready_text`."""
        with self.log_path.open("ab") as log_file:
            log_offset = log_file.tell()
            self.process = subprocess.Popen(
                self.command, env=self.environment, cwd=self.log_path.parent, stdout=log_file, stderr=log_file
            )
        try:
            wait_until(lambda: self._is_ready(log_offset), f"{self.ready_text!r} in {self.log_path}")
        except TimeoutError:
            self.stop()
            raise

    def stop(self) -> None:
        if self.process.poll() is not None:
            return
        children = self.list_children()
        self.process.kill()
        self.process.wait()
        for child in children:
            with suppress(psutil.NoSuchProcess):
                child.kill()

    def list_children(self) -> list[psutil.Process]:
        return psutil.Process(self.process.pid).children()

    def _is_ready(self, log_offset: int) -> bool:
        has_exited = self.process.poll() is not None
        output = self.log_path.read_bytes()[log_offset:].decode(errors="replace")
        if has_exited:
            raise ChildProcessError(f"{self.command[0]} exited with {self.process.returncode}:\n{output}")
        return self.ready_text in output
