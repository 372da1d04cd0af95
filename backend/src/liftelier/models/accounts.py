from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from liftelier.models.base import Base, DefaultNow, UuidPrimaryKey


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    company_name: Mapped[str] = mapped_column(default="", server_default="")
    company_email: Mapped[str] = mapped_column(default="", server_default="")
    company_phone: Mapped[str] = mapped_column(default="", server_default="")
    company_address: Mapped[str] = mapped_column(default="", server_default="")
    logo_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id", use_alter=True), index=True)
    is_staff: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[DefaultNow]

    @property
    def auth_subject(self) -> str:
        """The `sub` claim of this user's access tokens."""
        return str(self.id)


class DeletedUser(Base):
    """A tombstone, by which a phone tells a deleted account from one that a restored backup lacks."""

    __tablename__ = "deleted_users"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class SignInCode(Base):
    """The latest code that one client address requested for a phone."""

    __tablename__ = "sign_in_codes"

    phone: Mapped[str] = mapped_column(primary_key=True)
    address_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SmsRequest(Base):
    """One sent SMS, kept for rate limiting. Hashed, because it outlives a deleted account."""

    __tablename__ = "sms_requests"

    id: Mapped[UuidPrimaryKey]
    phone_hash: Mapped[str] = mapped_column(index=True)
    address_hash: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[DefaultNow] = mapped_column(index=True)


class FailedVerification(Base):
    """One refused sign-in code, kept for rate limiting."""

    __tablename__ = "failed_verifications"

    id: Mapped[UuidPrimaryKey]
    # Null if the phone had no code that the caller could try.
    phone_hash: Mapped[str | None] = mapped_column(index=True)
    address_hash: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[DefaultNow]


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_token_hash: Mapped[str | None]
    created_at: Mapped[DefaultNow]

    user: Mapped[User] = relationship()


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    predecessor_hash: Mapped[str | None]
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class SocketConnection(Base):
    """An open Socket.IO connection, recorded so that any process can close it."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[DefaultNow]
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
