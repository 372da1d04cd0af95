from dataclasses import dataclass
from uuid import UUID

from liftelier.errors import ForbiddenError, UnauthorizedError
from liftelier.models.accounts import User
from liftelier.models.base import db


@dataclass(frozen=True)
class Identity:
    """The caller, as stated by a verified access token."""

    user_id: UUID
    is_staff: bool
    auth_session_id: UUID

    def require_staff(self) -> None:
        if not self.is_staff:
            raise ForbiddenError("This operation requires a staff account.")


def get_user(identity: Identity) -> User:
    return _require_user(db.session.get(User, identity.user_id))


def lock_user(identity: Identity) -> User:
    """Serialize the caller's operations that check a limit or an id before inserting.

    To avoid deadlocks, take this lock before any project or ticket lock.
    """
    return _require_user(db.session.get(User, identity.user_id, with_for_update={"key_share": True}))


def _require_user(user: User | None) -> User:
    if user is None:
        raise UnauthorizedError("The account was deleted.")
    return user
