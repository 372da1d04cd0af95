"""Keeps file rows and the media store consistent. Every function runs in the caller's transaction."""

import logging
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, select

from liftelier.clients import media_store
from liftelier.config import get_config
from liftelier.errors import ApiError, ErrorCode
from liftelier.models.base import db
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.services.database import run_after_commit, run_after_rollback
from liftelier.services.files.images import EncodedImage

logger = logging.getLogger(__name__)


def store_image(
    image: EncodedImage,
    purpose: FilePurpose,
    *,
    owner_id: UUID | None = None,
    project_id: UUID | None = None,
    original_name: str | None = None,
) -> StoredFile:
    if owner_id:
        _check_quota(owner_id, len(image.content))
    stored_file = StoredFile(
        id=uuid4(),
        purpose=purpose,
        owner_id=owner_id,
        project_id=project_id,
        original_name=original_name,
        width=image.width,
        height=image.height,
        size_bytes=len(image.content),
    )
    run_after_rollback(media_store.delete_file, stored_file.id)
    try:
        media_store.write_file(stored_file.id, image.content)
    except OSError as error:
        logger.error("Media write failed: %s", error)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.STORAGE_UNAVAILABLE, "The media store is not writable."
        ) from error
    db.session.add(stored_file)
    db.session.flush()
    return stored_file


def delete_files(condition: ColumnElement[bool]) -> None:
    for file_id in db.session.scalars(delete(StoredFile).where(condition).returning(StoredFile.id)):
        run_after_commit(media_store.delete_file, file_id)


def _check_quota(owner_id: UUID, added_bytes: int) -> None:
    used_bytes = db.session.scalar(
        select(func.sum(StoredFile.size_bytes)).where(StoredFile.owner_id == owner_id)
    )
    quota_bytes = get_config().storage_quota_bytes
    if (used_bytes or 0) + added_bytes > quota_bytes:
        message = f"{added_bytes} more bytes would exceed the account's quota of {quota_bytes} bytes."
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.STORAGE_QUOTA_EXCEEDED, message)
