import os
from dataclasses import dataclass
from http import HTTPStatus
from typing import IO
from uuid import UUID

from werkzeug.utils import secure_filename

from liftelier.clients.image_pool import run_in_image_pool
from liftelier.config import BYTES_PER_MEGABYTE
from liftelier.errors import ApiError, DuplicateIdError, ErrorCode, InvalidFieldError
from liftelier.models.base import db
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.models.projects import Project
from liftelier.services.accounts.identity import Identity, lock_user
from liftelier.services.catalog.catalog_revision import get_revision
from liftelier.services.database import transaction
from liftelier.services.files import file_storage
from liftelier.services.files.images import EncodedImage, normalize_image
from liftelier.services.projects import project_files, project_lifecycle

MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE
MAX_NAME_LENGTH = 100
MIN_PRINT_SIDE_PIXELS = 512
MAX_SIDE_PIXELS = 2048
MAX_TEXTURE_SIDE_PIXELS = 1024


@dataclass(frozen=True)
class NewFile:
    id: UUID
    stream: IO[bytes]
    name: str
    purpose: FilePurpose
    project_id: UUID | None
    catalog_revision: int | None


def upload_file(identity: Identity, new_file: NewFile) -> tuple[StoredFile, bool]:
    """Return the file and whether this call stored it."""
    is_catalog_file = new_file.purpose is FilePurpose.CATALOG_TEXTURE
    if is_catalog_file:
        identity.require_staff()
    is_texture = is_catalog_file or new_file.purpose is FilePurpose.MATERIAL_TEXTURE
    image = _read_image(new_file, MAX_TEXTURE_SIDE_PIXELS if is_texture else MAX_SIDE_PIXELS)
    owner_id = None if is_catalog_file else identity.user_id

    with transaction():
        lock_user(identity)
        if stored_file := db.session.get(StoredFile, new_file.id):
            if (stored_file.owner_id, stored_file.purpose) != (owner_id, new_file.purpose):
                raise DuplicateIdError("file")
            return stored_file, False
        if new_file.project_id:
            project = project_lifecycle.lock_project(identity, new_file.project_id)
            if new_file.purpose is FilePurpose.PROJECT_THUMBNAIL:
                # Checked under the project's lock, so a later catalog change finds and deletes this file.
                _validate_catalog_revision(new_file.catalog_revision)
                project_files.delete_unused_thumbnails(Project.id == project.id)
        stored_file = file_storage.store_image(
            image,
            new_file.purpose,
            file_id=new_file.id,
            owner_id=owner_id,
            project_id=new_file.project_id,
            original_name=secure_filename(new_file.name)[:MAX_NAME_LENGTH] or None,
        )
        return stored_file, True


def _validate_catalog_revision(revision: int | None) -> None:
    if revision not in (None, get_revision()):
        raise InvalidFieldError("catalog_revision", f"The catalog has changed since revision {revision}.")


def _read_image(new_file: NewFile, max_side_pixels: int) -> EncodedImage:
    size_bytes = new_file.stream.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        message = f"file has {size_bytes} bytes; the limit is {MAX_FILE_BYTES}."
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, ErrorCode.PAYLOAD_TOO_LARGE, message)
    new_file.stream.seek(0)

    image = run_in_image_pool(normalize_image, new_file.stream, max_side_pixels)
    short_side_pixels = min(image.width, image.height)
    if new_file.purpose is FilePurpose.CEILING_PRINT and short_side_pixels < MIN_PRINT_SIDE_PIXELS:
        message = (
            f"The stored short side would be {short_side_pixels} px; a print needs {MIN_PRINT_SIDE_PIXELS}."
        )
        raise InvalidFieldError("file", message, ErrorCode.IMAGE_TOO_SMALL)
    return image
