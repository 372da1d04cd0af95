from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from liftelier.models.base import Base, DefaultNow, UuidPrimaryKey


class FilePurpose(StrEnum):
    CEILING_PRINT = "ceilingPrint"
    PROJECT_THUMBNAIL = "projectThumbnail"
    TICKET_ATTACHMENT = "ticketAttachment"
    COMPANY_LOGO = "companyLogo"
    CATALOG_TEXTURE = "catalogTexture"
    MATERIAL_PHOTO = "materialPhoto"
    # The texture or thumbnail of a designer's own material.
    MATERIAL_TEXTURE = "materialTexture"


class StoredFile(Base):
    """The metadata of a normalized JPEG. `id` is also its handle in the media store."""

    __tablename__ = "files"

    mime_type = "image/jpeg"

    id: Mapped[UuidPrimaryKey]
    purpose: Mapped[FilePurpose]
    # The account whose quota the file uses; null for catalog files.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    # The project that the file was uploaded for. Not a link; see services.files.file_links.
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="SET NULL"), index=True
    )
    ticket_id: Mapped[UUID | None] = mapped_column(ForeignKey("tickets.id", ondelete="CASCADE"), index=True)
    original_name: Mapped[str | None]
    width: Mapped[int]
    height: Mapped[int]
    size_bytes: Mapped[int]
    was_flattened: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[DefaultNow]
    # When the cleanup task first found the file without a link.
    unlinked_at: Mapped[datetime | None]

    @property
    def url(self) -> str:
        return f"/files/{self.id}"
