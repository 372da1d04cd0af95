from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, bindparam, delete, func, select

from liftelier.clock import get_current_time
from liftelier.errors import ApiError, ErrorCode, NotFoundError
from liftelier.models.base import db
from liftelier.models.files import StoredFile
from liftelier.models.projects import DeletedProject, Project
from liftelier.models.tickets import Ticket
from liftelier.services.accounts.identity import Identity, lock_user
from liftelier.services.database import transaction
from liftelier.services.files import file_storage
from liftelier.services.projects import project_files, project_merge
from liftelier.services.projects.project_inputs import NewProject, ProjectDeletion, ProjectEdit
from liftelier.services.projects.project_options import resolve_options
from liftelier.services.tickets import ticket_threads

MAX_PROJECT_COUNT = 1000
# Per account. Beyond it, a phone that still caches a deleted project creates it again.
MAX_TOMBSTONE_COUNT = 10_000
# Responses truncate times, and a delete may carry the project's own `updatedAt`.
API_TIME_RESOLUTION = timedelta(milliseconds=1)
# Built once, since every edit runs it.
PROJECT_LOCK_STATEMENT = (
    select(Project)
    .where(Project.id == bindparam("id"), Project.owner_id == bindparam("owner_id"))
    .with_for_update()
)


@transaction()
def create_project(identity: Identity, new_project: NewProject) -> tuple[Project, bool]:
    """Return the project and whether this call created it."""
    lock_user(identity)
    project_id = new_project.id or uuid4()
    if project := db.session.get(Project, project_id):
        if project.owner_id != identity.user_id:
            raise NotFoundError("Project", project_id)
        return project, False
    if tombstone := db.session.get(DeletedProject, project_id):
        if tombstone.owner_id != identity.user_id or not _is_superseded(tombstone, new_project.updated_at):
            raise NotFoundError("Project", project_id)
        db.session.delete(tombstone)
    _check_project_limit(identity)
    project_files.validate_prints(identity.user_id, new_project.values)

    now = get_current_time()
    created_at = min(new_project.created_at or now, now).astimezone(UTC)
    server_values = {
        "id": project_id,
        "owner_id": identity.user_id,
        "created_at": created_at,
        "updated_at": created_at,
    }
    project = Project(**resolve_options(identity.user_id, new_project.values) | server_values)
    db.session.add(project)
    return project, True


@transaction()
def edit_project(identity: Identity, project_id: UUID, edit: ProjectEdit) -> Project:
    if any(edit.changes.get(field) for field in project_files.PRINT_FIELDS):
        # Serializes the new link with the deletion of the print's other projects.
        lock_user(identity)
    project = lock_project(identity, project_id)
    edit_time = project_merge.resolve_edit_time(project, edit)
    if edit_time is None:
        return project
    changes = project_merge.select_newer_changes(project, edit.changes, edit_time)
    changes = project_files.resolve_files(project, resolve_options(identity.user_id, changes))

    previous_thumbnail_id = project.thumbnail_file_id
    project_merge.apply_changes(project, changes, edit_time)
    if previous_thumbnail_id not in (None, project.thumbnail_file_id):
        file_storage.delete_unlinked_files(StoredFile.id == previous_thumbnail_id)
    return project


@transaction()
def delete_project(identity: Identity, project_id: UUID, deletion: ProjectDeletion) -> None:
    """Delete the project unless it was edited after `deletion`."""
    lock_user(identity)
    project = lock_project(identity, project_id)
    updated_at = project_merge.resolve_deletion_time(deletion)
    if updated_at and project.updated_at - updated_at >= API_TIME_RESOLUTION:
        message = f"Project {project_id} was edited after updatedAt={updated_at.isoformat()}."
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.CONFLICT, message)
    ticket_threads.emit_changes_after_commit(Ticket.project_id == project.id)
    project_files.delete_project_with_files(project)
    _delete_excess_tombstones(project.owner_id)
    deleted_at = min(updated_at, get_current_time()) if updated_at else None
    db.session.add(DeletedProject(id=project.id, owner_id=project.owner_id, deleted_at=deleted_at))


def lock_project(identity: Identity, project_id: UUID) -> Project:
    project = db.session.scalar(PROJECT_LOCK_STATEMENT, {"id": project_id, "owner_id": identity.user_id})
    if project is None:
        raise NotFoundError("Project", project_id)
    return project


def build_lock_query(condition: ColumnElement[bool]) -> Select[UUID]:
    """Return a query that locks projects in the order of their ids, so that two of them cannot deadlock."""
    return select(Project.id).where(condition).order_by(Project.id).with_for_update()


def _is_superseded(tombstone: DeletedProject, edit_time: datetime | None) -> bool:
    return tombstone.deleted_at is not None and edit_time is not None and edit_time > tombstone.deleted_at


def _delete_excess_tombstones(owner_id: UUID) -> None:
    excess_ids = (
        select(DeletedProject.id)
        .where(DeletedProject.owner_id == owner_id)
        .order_by(DeletedProject.deleted_at.desc().nulls_last())
        # Leaves room for a new tombstone.
        .offset(MAX_TOMBSTONE_COUNT - 1)
    )
    db.session.execute(delete(DeletedProject).where(DeletedProject.id.in_(excess_ids)))


def _check_project_limit(identity: Identity) -> None:
    project_count = db.session.scalars(select(func.count()).where(Project.owner_id == identity.user_id)).one()
    if project_count >= MAX_PROJECT_COUNT:
        message = f"An account can have at most {MAX_PROJECT_COUNT} projects."
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.PROJECT_LIMIT_REACHED, message)
