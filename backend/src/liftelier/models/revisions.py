from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from liftelier.models.base import Base, DefaultNow, UuidPrimaryKey


class RevisionReason(StrEnum):
    EXPORT = "export"
    QUOTE_REQUEST = "quoteRequest"


class Revision(Base):
    """Everything that a project's documents printed at one time. Only `ticket_id` ever changes."""

    __tablename__ = "revisions"

    id: Mapped[UuidPrimaryKey]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"), index=True)
    # The last quote request that carried this revision. Staff can read the revision once it is set.
    ticket_id: Mapped[UUID | None] = mapped_column(ForeignKey("tickets.id", ondelete="SET NULL"), index=True)
    letter: Mapped[str]
    reason: Mapped[RevisionReason]
    issue_date: Mapped[date]
    changes: Mapped[list[str]]
    # These two hold the API's JSON, so a new project field or option field needs no migration.
    content: Mapped[dict[str, Any]] = mapped_column(JSON)
    earlier_revisions: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    created_at: Mapped[DefaultNow]


class RevisionFile(Base):
    """Keeps an image of a revision alive after the project, the profile or the catalog replaces it."""

    __tablename__ = "revision_files"

    revision_id: Mapped[UUID] = mapped_column(
        ForeignKey("revisions.id", ondelete="CASCADE"), primary_key=True
    )
    file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id"), primary_key=True, index=True)
