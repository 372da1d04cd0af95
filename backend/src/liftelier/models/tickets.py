from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from liftelier.models.accounts import User
from liftelier.models.base import Base, DefaultNow, UuidPrimaryKey
from liftelier.models.projects import Project
from liftelier.models.revisions import Revision


class TicketType(StrEnum):
    SUPPORT = "Support"
    FEATURE_REQUEST = "FeatureRequest"
    QUOTE_REQUEST = "QuoteRequest"


class TicketStatus(StrEnum):
    OPEN = "Open"
    IN_PROGRESS = "InProgress"
    AWAITING_USER = "AwaitingUser"
    RESOLVED = "Resolved"
    CLOSED = "Closed"


class Ticket(Base):
    __tablename__ = "tickets"
    # One index for each paged list.
    __table_args__ = (
        Index(None, "updated_at", "id"),
        Index(None, "status", "updated_at", "id"),
        Index(None, "owner_id", "updated_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[TicketType]
    subject: Mapped[str]
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.OPEN)
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="SET NULL"), index=True
    )
    was_project_linked: Mapped[bool] = mapped_column(default=False)
    is_unread_by_owner: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Staff share one queue, so one of them reads a ticket for all.
    is_unread_by_staff: Mapped[bool] = mapped_column(default=False, server_default=false(), index=True)
    created_at: Mapped[DefaultNow]
    updated_at: Mapped[DefaultNow]

    owner: Mapped[User] = relationship()
    project: Mapped[Project | None] = relationship()

    @property
    def is_project_deleted(self) -> bool:
        return self.was_project_linked and self.project_id is None

    @hybrid_property
    def is_project_shared(self) -> bool:
        """Whether staff may read the live project. A quote request shares only its revisions."""
        return (self.status != TicketStatus.CLOSED) & (self.type != TicketType.QUOTE_REQUEST)


class TicketMessage(Base):
    __tablename__ = "ticket_messages"
    __table_args__ = (Index(None, "ticket_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    is_staff: Mapped[bool]
    body: Mapped[str]
    attachment_file_ids: Mapped[list[str]] = mapped_column(default=list)
    revision_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("revisions.id", ondelete="SET NULL"), index=True
    )
    revision_changes: Mapped[list[str]] = mapped_column(default=list, server_default="[]")
    # Committed with the message, so that its support mail outlives an outage of Redis or SMTP.
    is_mail_pending: Mapped[bool] = mapped_column(server_default=false(), index=True)
    created_at: Mapped[DefaultNow]

    ticket: Mapped[Ticket] = relationship()
    revision: Mapped[Revision | None] = relationship()
