"""Stores each file's bytes in the media directory under the file's id."""

import os
from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

from liftelier.config import get_config


def get_path(file_id: UUID) -> Path:
    return get_config().media_directory / f"{file_id}.jpg"


def is_writable() -> bool:
    return os.access(get_config().media_directory, os.W_OK)


def has_file(file_id: UUID) -> bool:
    # Unlike Path.is_file, this does not raise for a stale mount.
    return os.access(get_path(file_id), os.R_OK)


def write_file(file_id: UUID, content: bytes) -> None:
    with get_path(file_id).open("wb") as file:
        file.write(content)
        # The row is committed next; after a power loss it must not refer to an empty file.
        file.flush()
        os.fsync(file.fileno())


def delete_file(file_id: UUID) -> None:
    get_path(file_id).unlink(missing_ok=True)


def list_file_ids(*, modified_before: datetime) -> Iterator[UUID]:
    for path in get_config().media_directory.glob("*.jpg"):
        # Skips names that this module did not write, and files deleted since the listing.
        with suppress(ValueError, FileNotFoundError):
            if path.stat().st_mtime < modified_before.timestamp():
                yield UUID(path.stem)
