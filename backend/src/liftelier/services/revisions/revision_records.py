from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import defer

from liftelier.errors import ApiError, DuplicateIdError, ErrorCode, NotFoundError
from liftelier.models.base import db
from liftelier.models.files import StoredFile
from liftelier.models.projects import Project
from liftelier.models.revisions import Revision, RevisionFile, RevisionReason
from liftelier.naming import to_camel_case
from liftelier.services.accounts.identity import Identity, lock_user
from liftelier.services.database import transaction
from liftelier.services.files import file_access, file_links, file_storage
from liftelier.services.projects import project_lifecycle
from liftelier.services.tickets import ticket_lists

MAX_REVISIONS_PER_PROJECT = 200
MAX_REVISIONS_PER_ACCOUNT = 10_000


@dataclass(frozen=True, kw_only=True)
class NewRevision:
    id: UUID
    letter: str
    reason: RevisionReason
    issue_date: date
    changes: list[str]
    content: dict[str, Any]
    earlier_revisions: list[dict[str, Any]]


@dataclass(frozen=True)
class RevisionList:
    items: list[Revision]
    latest: Revision | None
    open_ticket_id: UUID | None


def list_revisions(identity: Identity, project_id: UUID) -> RevisionList:
    project = db.session.get(Project, project_id)
    if project is None or project.owner_id != identity.user_id:
        raise NotFoundError("Project", project_id)
    statement = (
        select(Revision)
        .where(Revision.project_id == project_id)
        .options(defer(Revision.content), defer(Revision.earlier_revisions))
        .order_by(func.length(Revision.letter).desc(), Revision.letter.desc(), Revision.created_at.desc())
    )
    revisions = list(db.session.scalars(statement))
    open_ticket = ticket_lists.find_open_quote_request(project_id)
    return RevisionList(
        revisions, revisions[0] if revisions else None, open_ticket.id if open_ticket else None
    )


def get_revision(identity: Identity, revision_id: UUID) -> Revision:
    can_read = Project.owner_id == identity.user_id
    if identity.is_staff:
        can_read |= Revision.ticket_id.is_not(None)
    revision = db.session.scalar(select(Revision).join(Project).where(Revision.id == revision_id, can_read))
    if revision is None:
        raise NotFoundError("Revision", revision_id)
    return revision


@transaction()
def create_revision(identity: Identity, project_id: UUID, new_revision: NewRevision) -> tuple[Revision, bool]:
    """Return the revision and whether this call created it."""
    lock_user(identity)
    project = project_lifecycle.lock_project(identity, project_id)
    if revision := db.session.get(Revision, new_revision.id):
        if revision.project_id != project.id:
            raise DuplicateIdError("revision")
        return revision, False
    _check_limits(project)

    revision = Revision(project_id=project.id, **vars(new_revision))
    db.session.add(revision)
    project.revision_count += 1
    _link_files(identity, revision)
    return revision, True


def _check_limits(project: Project) -> None:
    if project.revision_count >= MAX_REVISIONS_PER_PROJECT:
        message = f"A project can have at most {MAX_REVISIONS_PER_PROJECT} revisions."
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.REVISION_LIMIT_REACHED, message)
    statement = select(func.sum(Project.revision_count)).where(Project.owner_id == project.owner_id)
    if db.session.scalars(statement).one() >= MAX_REVISIONS_PER_ACCOUNT:
        message = f"An account can have at most {MAX_REVISIONS_PER_ACCOUNT} revisions."
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.STORAGE_QUOTA_EXCEEDED, message)


def _link_files(identity: Identity, revision: Revision) -> None:
    file_keys = {to_camel_case(column.name) for column in file_links.list_link_columns()}
    named_ids = set(_find_ids(revision.content, file_keys))
    # A file can be deleted while the phone is offline. The document is already issued, so its record is kept.
    file_ids = file_storage.list_file_ids(StoredFile.id.in_(named_ids))
    file_access.require_printable_files(identity.user_id, file_ids, "content")
    db.session.add_all(RevisionFile(revision_id=revision.id, file_id=file_id) for file_id in file_ids)


def _find_ids(json_value: object, keys: set[str]) -> Iterator[UUID]:
    """Yield the id under each of `keys`, at any depth of `json_value`."""
    if isinstance(json_value, list):
        for item in json_value:
            yield from _find_ids(item, keys)
    elif isinstance(json_value, dict):
        yield from (UUID(json_value[key]) for key in keys if json_value.get(key))
        yield from _find_ids(list(json_value.values()), keys)
