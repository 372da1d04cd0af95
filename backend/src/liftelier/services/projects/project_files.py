"""The prints and thumbnails of a project. Every function runs under the project's row lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from liftelier.errors import InvalidFieldError
from liftelier.models.base import db
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.models.projects import Project
from liftelier.services.files import file_access, file_storage
from liftelier.services.projects.project_inputs import FieldValues, get_id

PRINT_FIELDS = ("ceiling_upload_id", "saved_print_id")


def resolve_files(project: Project, changes: FieldValues) -> FieldValues:
    """Validate the file ids in `changes`, and return it without a thumbnail that no longer exists."""
    validate_prints(project.owner_id, changes)
    resolved_changes = dict(changes)
    if thumbnail_id := get_id(changes, "thumbnail_file_id"):
        thumbnail = db.session.get(StoredFile, thumbnail_id)
        if thumbnail is None:
            # A newer upload or a catalog change has deleted it. The rest of the edit is still valid.
            del resolved_changes["thumbnail_file_id"]
        elif thumbnail.project_id != project.id or thumbnail.purpose is not FilePurpose.PROJECT_THUMBNAIL:
            raise InvalidFieldError(
                "thumbnail_file_id", f"{thumbnail_id} is not a thumbnail of this project."
            )
    return resolved_changes


def delete_unused_thumbnails(project_condition: ColumnElement[bool]) -> None:
    is_project_upload = StoredFile.project_id.in_(select(Project.id).where(project_condition))
    file_storage.delete_unlinked_files(
        is_project_upload & (StoredFile.purpose == FilePurpose.PROJECT_THUMBNAIL)
    )


def validate_prints(owner_id: UUID, values: FieldValues) -> None:
    for field in PRINT_FIELDS:
        if print_id := get_id(values, field):
            file_access.require_own_file(owner_id, print_id, FilePurpose.CEILING_PRINT, field)


def delete_project_with_files(project: Project) -> None:
    """Delete `project`, and those of its linked files and uploads that have no other link."""
    upload_ids = file_storage.list_file_ids(StoredFile.project_id == project.id)
    with file_storage.delete_newly_unlinked_files(project.owner_id):
        db.session.delete(project)
    file_storage.delete_unlinked_files(StoredFile.id.in_(upload_ids))
