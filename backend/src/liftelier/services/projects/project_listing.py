from dataclasses import dataclass

from sqlalchemy import Text, bindparam, cast, select

from liftelier.models.base import db
from liftelier.models.projects import DeletedProject, Project
from liftelier.services.accounts.identity import Identity
from liftelier.services.hashing import compute_hash

# A phone that misses an older deletion sends the project again, and its tombstone refuses it.
MAX_DELETION_COUNT = 1000
# Built once, since every return to the foreground runs them.
PROJECT_STATEMENT = (
    select(Project)
    .where(Project.owner_id == bindparam("owner_id"))
    .order_by(Project.updated_at.desc(), Project.id)
)
# Text needs no conversion to Python values.
PROJECT_TEXT_STATEMENT = PROJECT_STATEMENT.with_only_columns(
    *(cast(column, Text) for column in Project.__table__.columns)
)
DELETION_STATEMENT = (
    select(DeletedProject)
    .where(DeletedProject.owner_id == bindparam("owner_id"))
    .order_by(DeletedProject.deleted_at.desc().nulls_last(), DeletedProject.id)
    .limit(MAX_DELETION_COUNT)
)


@dataclass(frozen=True)
class ProjectList:
    items: list[Project]
    deletions: list[DeletedProject]
    version: str


def list_projects(identity: Identity, since: str | None) -> ProjectList | None:
    """Return the caller's projects, or None if `since` is still their version."""
    # Read before the projects, so that a concurrent edit makes the version stale rather than the projects.
    version = _compute_version(identity)
    if version == since:
        return None
    projects = list(db.session.scalars(PROJECT_STATEMENT, {"owner_id": identity.user_id}))
    return ProjectList(projects, _list_deletions(identity), version)


def _list_deletions(identity: Identity) -> list[DeletedProject]:
    return list(db.session.scalars(DELETION_STATEMENT, {"owner_id": identity.user_id}))


def _compute_version(identity: Identity) -> str:
    """Hash the rows' content. A counter would repeat its values after a backup is restored."""
    rows = db.session.execute(PROJECT_TEXT_STATEMENT, {"owner_id": identity.user_id})
    # Without them, creating and then deleting a project would restore the earlier version.
    deleted_ids = [deletion.id for deletion in _list_deletions(identity)]
    return compute_hash(repr([deleted_ids, *map(tuple, rows)]))
