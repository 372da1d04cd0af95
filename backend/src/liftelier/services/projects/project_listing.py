from dataclasses import dataclass

from sqlalchemy import Text, bindparam, cast, select

from liftelier.models.base import db
from liftelier.models.projects import DeletedProject, Project
from liftelier.services.accounts.identity import Identity
from liftelier.services.hashing import compute_hash

# A phone that misses an older deletion sends the project again, and its tombstone refuses it.
MAX_DELETION_COUNT = 1000
# Built once, since every return to the foreground runs them. Text needs no conversion to Python values.
PROJECT_TEXT_STATEMENT = (
    select(*(cast(column, Text) for column in Project.__table__.columns))
    .where(Project.owner_id == bindparam("owner_id"))
    .order_by(Project.id)
)
TOMBSTONE_ID_STATEMENT = (
    select(cast(DeletedProject.id, Text))
    .where(DeletedProject.owner_id == bindparam("owner_id"))
    .order_by(DeletedProject.id)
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
    projects = db.session.scalars(
        select(Project)
        .where(Project.owner_id == identity.user_id)
        .order_by(Project.updated_at.desc(), Project.id)
    ).all()
    deletions = db.session.scalars(
        select(DeletedProject)
        .where(DeletedProject.owner_id == identity.user_id)
        .order_by(DeletedProject.deleted_at.desc().nulls_last())
        .limit(MAX_DELETION_COUNT)
    ).all()
    return ProjectList(list(projects), list(deletions), version)


def _compute_version(identity: Identity) -> str:
    """Hash the rows' content. A counter would repeat its values after a backup is restored."""
    parameters = {"owner_id": identity.user_id}
    rows = db.session.execute(PROJECT_TEXT_STATEMENT, parameters)
    # Without them, creating and then deleting a project would restore the earlier version.
    tombstone_ids = db.session.scalars(TOMBSTONE_ID_STATEMENT, parameters)
    return compute_hash(repr([*tombstone_ids, *map(tuple, rows)]))
