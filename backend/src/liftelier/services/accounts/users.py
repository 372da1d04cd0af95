from dataclasses import dataclass
from typing import TypedDict
from uuid import UUID

from sqlalchemy import delete, select

from liftelier.errors import NotFoundError
from liftelier.models.accounts import AuthSession, DeletedUser, SignInCode, User
from liftelier.models.base import db
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.models.projects import Project
from liftelier.models.tickets import Ticket
from liftelier.services.accounts import auth_sessions
from liftelier.services.accounts.identity import Identity, lock_user
from liftelier.services.accounts.phone_numbers import normalize_phone
from liftelier.services.database import transaction
from liftelier.services.files import file_access, file_storage
from liftelier.services.projects import project_lifecycle
from liftelier.services.tickets import ticket_threads


@dataclass(frozen=True)
class AccountStatus:
    is_deleted: bool


class ProfileChanges(TypedDict, total=False):
    display_name: str | None
    company_name: str
    company_email: str
    company_phone: str
    company_address: str
    logo_file_id: UUID | None


def get_account_status(user_id: UUID) -> AccountStatus:
    return AccountStatus(is_deleted=db.session.get(DeletedUser, user_id) is not None)


def get_or_create_user(phone: str) -> User:
    user = _find_user(phone) or User(phone=phone)
    db.session.add(user)
    db.session.flush()
    return user


@transaction()
def update_profile(identity: Identity, changes: ProfileChanges) -> User:
    user = lock_user(identity)
    if logo_file_id := changes.get("logo_file_id"):
        file_access.require_own_file(user.id, logo_file_id, FilePurpose.COMPANY_LOGO, "logo_file_id")
    for name, value in changes.items():
        setattr(user, name, value)
    user.display_name = user.display_name or None
    return user


@transaction()
def set_staff_role(phone: str, *, is_staff: bool) -> User:
    phone = normalize_phone(phone)
    user = get_or_create_user(phone) if is_staff else _find_user(phone)
    if user is None:
        raise NotFoundError("Account", phone)
    if user.is_staff != is_staff:
        user.is_staff = is_staff
        # Access tokens carry the role.
        auth_sessions.revoke_sessions(AuthSession.user_id == user.id)
    return user


@transaction()
def delete_account(identity: Identity) -> None:
    """Delete the caller's data. Staff replies to other users' tickets stay, with their attachments."""
    user = lock_user(identity)
    # An edit locks its project before the project's files; the opposite order would deadlock with it.
    db.session.execute(project_lifecycle.build_lock_query(Project.owner_id == user.id))
    auth_sessions.revoke_sessions(AuthSession.user_id == user.id)
    ticket_threads.emit_changes_after_commit(Ticket.owner_id == user.id)
    file_storage.delete_files(StoredFile.ticket_id.in_(select(Ticket.id).where(Ticket.owner_id == user.id)))
    db.session.execute(delete(SignInCode).where(SignInCode.phone == user.phone))
    upload_ids = file_storage.list_file_ids(StoredFile.owner_id == user.id)
    db.session.delete(user)
    db.session.add(DeletedUser(id=user.id))
    file_storage.delete_unlinked_files(StoredFile.id.in_(upload_ids))


def _find_user(phone: str) -> User | None:
    # Locked, so that a sign-in cannot issue a token with a role that is being changed.
    return db.session.scalar(select(User).where(User.phone == phone).with_for_update(key_share=True))
