"""Keeps file rows and the media store consistent. Every function runs in the caller's transaction."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, case, delete, func, select

from liftelier.clients import media_store
from liftelier.config import get_config
from liftelier.errors import ApiError, ErrorCode
from liftelier.models.base import db
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.services.database import run_after_commit, run_after_rollback
from liftelier.services.files.file_links import is_linked
from liftelier.services.files.images import EncodedImage

# A smaller file counts as this size, so that the quota also bounds an account's rows and inodes.
MIN_QUOTA_BYTES_PER_FILE = 32 * 1024
MOUNT_CHECK_FILE_COUNT = 10

logger = logging.getLogger(__name__)


def store_image(
    image: EncodedImage,
    purpose: FilePurpose,
    *,
    file_id: UUID | None = None,
    owner_id: UUID | None = None,
    project_id: UUID | None = None,
    original_name: str | None = None,
) -> StoredFile:
    check_media_store()
    if owner_id:
        _check_quota(owner_id, len(image.content))
    stored_file = StoredFile(
        id=file_id or uuid4(),
        purpose=purpose,
        owner_id=owner_id,
        project_id=project_id,
        original_name=original_name,
        width=image.width,
        height=image.height,
        size_bytes=len(image.content),
        was_flattened=image.was_flattened,
    )
    db.session.add(stored_file)
    # Inserted first, so that a duplicate `file_id` fails before it overwrites the other file's bytes.
    db.session.flush()
    run_after_rollback(media_store.delete_file, stored_file.id)
    try:
        media_store.write_file(stored_file.id, image.content)
    except OSError as error:
        logger.error("Media write failed: %s", error)
        raise _build_outage_error("The media directory is not writable.") from error
    return stored_file


def read_file(file_id: UUID) -> bytes:
    try:
        return media_store.get_path(file_id).read_bytes()
    except OSError as error:
        logger.error("Media read failed: %s", error)
        raise _build_outage_error(f"File {file_id} cannot be read from the media directory.") from error


def check_media_store() -> None:
    """Raise unless the media directory is writable and has some of the database's files."""
    if not media_store.is_writable():
        raise _build_outage_error("The media directory is absent or not writable.")
    # A lost mount leaves an empty, writable directory.
    sample = select(StoredFile.id).order_by(StoredFile.id).limit(MOUNT_CHECK_FILE_COUNT)
    file_ids = db.session.scalars(sample).all()
    if file_ids and not any(media_store.has_file(file_id) for file_id in file_ids):
        raise _build_outage_error("The media directory lacks the database's files.")


def delete_files(condition: ColumnElement[bool]) -> None:
    for file_id in db.session.scalars(delete(StoredFile).where(condition).returning(StoredFile.id)):
        run_after_commit(media_store.delete_file, file_id)


def delete_unlinked_files(condition: ColumnElement[bool]) -> None:
    delete_files(condition & ~is_linked())


@contextmanager
def delete_newly_unlinked_files(owner_id: UUID) -> Iterator[None]:
    """Delete each file of `owner_id` whose last link the block removes, directly or by cascade."""
    is_owned = StoredFile.owner_id == owner_id
    previously_unlinked_ids = list_file_ids(is_owned & ~is_linked())
    yield
    delete_unlinked_files(is_owned & StoredFile.id.not_in(previously_unlinked_ids))


def list_file_ids(condition: ColumnElement[bool]) -> list[UUID]:
    return list(db.session.scalars(select(StoredFile.id).where(condition)))


def _build_outage_error(message: str) -> ApiError:
    return ApiError(HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.STORAGE_UNAVAILABLE, message)


def _check_quota(owner_id: UUID, size_bytes: int) -> None:
    added_bytes = max(size_bytes, MIN_QUOTA_BYTES_PER_FILE)
    is_tiny = StoredFile.size_bytes < MIN_QUOTA_BYTES_PER_FILE
    counted_bytes = case((is_tiny, MIN_QUOTA_BYTES_PER_FILE), else_=StoredFile.size_bytes)
    used_bytes = db.session.scalar(select(func.sum(counted_bytes)).where(StoredFile.owner_id == owner_id))
    quota_bytes = get_config().storage_quota_bytes
    if (used_bytes or 0) + added_bytes > quota_bytes:
        message = f"{added_bytes} more bytes would exceed the account's quota of {quota_bytes} bytes."
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.STORAGE_QUOTA_EXCEEDED, message)
