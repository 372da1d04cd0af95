"""The prints and thumbnails of a project. Every function runs under the project's row lock."""

from uuid import UUID

from sqlalchemy import select

from liftelier.clients import media_store
from liftelier.errors import InvalidFieldError
from liftelier.models.base import db
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.models.projects import Project
from liftelier.services.files import file_storage
from liftelier.services.files.images import EncodedImage
from liftelier.services.projects.project_inputs import FieldValues, get_id


def resolve_files(project: Project, changes: FieldValues) -> FieldValues:
    """Return `changes` with file ids that all belong to `project`."""
    resolved_changes = dict(changes)
    if print_id := get_id(changes, "ceiling_upload_id"):
        resolved_changes["ceiling_upload_id"] = resolve_print(project, print_id)
    if thumbnail_id := get_id(changes, "thumbnail_file_id"):
        thumbnail = db.session.get(StoredFile, thumbnail_id)
        if thumbnail is None:
            # Another phone's upload has replaced it. The rest of the edit is still valid.
            del resolved_changes["thumbnail_file_id"]
        elif thumbnail.project_id != project.id or thumbnail.purpose is not FilePurpose.PROJECT_THUMBNAIL:
            raise InvalidFieldError(
                "thumbnail_file_id", f"{thumbnail_id} is not a thumbnail of this project."
            )
    return resolved_changes


def delete_unused_thumbnails(project: Project) -> None:
    file_storage.delete_files(
        (StoredFile.project_id == project.id)
        & (StoredFile.purpose == FilePurpose.PROJECT_THUMBNAIL)
        & StoredFile.id.is_distinct_from(project.thumbnail_file_id)
    )


def resolve_print(project: Project, print_id: UUID) -> UUID:
    """Return the id of `project`'s own copy of the print, making the copy if it has none.

    Edits queued behind an offline duplicate keep naming the source's print, even after the source
    project is deleted, so a copy also answers to the id that it was requested by.
    """
    print_file = db.session.scalar(
        select(StoredFile)
        .where(
            StoredFile.owner_id == project.owner_id,
            StoredFile.purpose == FilePurpose.CEILING_PRINT,
            (StoredFile.id == print_id) | (StoredFile.source_file_id == print_id),
        )
        .order_by((StoredFile.project_id == project.id).desc())
        .limit(1)
        # Keeps a concurrent deletion of the source from unlinking the bytes during the copy.
        .with_for_update(read=True)
    )
    # A restored backup can lack the bytes. A 500 would block the phone's queue, which retries it forever.
    if print_file is None or not media_store.get_path(print_file.id).is_file():
        raise InvalidFieldError("ceiling_upload_id", f"{print_id} is not one of the caller's prints.")
    if print_file.project_id == project.id:
        return print_file.id

    content = media_store.get_path(print_file.id).read_bytes()
    copy = file_storage.store_image(
        EncodedImage(content, print_file.width, print_file.height),
        FilePurpose.CEILING_PRINT,
        owner_id=project.owner_id,
        project_id=project.id,
        original_name=print_file.original_name,
    )
    copy.source_file_id = print_id
    return copy.id
