"""Decides who may read a file and who may link it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select

from liftelier.errors import InvalidFieldError
from liftelier.models.base import db
from liftelier.models.catalog import CatalogOption
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.models.projects import Project
from liftelier.models.revisions import Revision, RevisionFile
from liftelier.models.tickets import Ticket
from liftelier.services.accounts.identity import Identity
from liftelier.services.projects.project_sharing import is_option_in_project, is_project_shared_by_ticket

PRINTABLE_PURPOSES = (FilePurpose.CEILING_PRINT, FilePurpose.COMPANY_LOGO, FilePurpose.MATERIAL_TEXTURE)


def find_readable_file(identity: Identity, file_id: UUID) -> StoredFile | None:
    return db.session.scalar(select(StoredFile).where(StoredFile.id == file_id, _can_read(identity)))


def require_printable_files(owner_id: UUID, file_ids: Collection[UUID], field_name: str) -> None:
    """Raise unless each file is the catalog's or a design image of `owner_id`. Lock them against deletion."""
    is_own = (StoredFile.owner_id == owner_id) & StoredFile.purpose.in_(PRINTABLE_PURPOSES)
    is_printable = is_own | (StoredFile.purpose == FilePurpose.CATALOG_TEXTURE)
    if refused_ids := set(file_ids) - _lock_files(file_ids, is_printable):
        message = f"{min(refused_ids)} is neither a catalog file nor the caller's print, logo or material."
        raise InvalidFieldError(field_name, message)


def require_own_file(owner_id: UUID, file_id: UUID, purpose: FilePurpose, field_name: str) -> None:
    """Raise unless `owner_id` uploaded the file for `purpose`, and lock it against deletion."""
    if not _lock_files([file_id], (StoredFile.owner_id == owner_id) & (StoredFile.purpose == purpose)):
        raise InvalidFieldError(field_name, f"{file_id} is not one of the caller's {purpose} files.")


def _can_read(identity: Identity) -> ColumnElement[bool]:
    conditions = [
        StoredFile.purpose == FilePurpose.CATALOG_TEXTURE,
        (StoredFile.owner_id == identity.user_id) & StoredFile.ticket_id.is_(None),
        exists().where(Ticket.id == StoredFile.ticket_id, Ticket.owner_id == identity.user_id),
    ]
    if identity.is_staff:
        conditions += [
            StoredFile.ticket_id.is_not(None),
            _is_in_project_of_open_ticket(),
            _is_in_material_of_open_ticket(),
            _is_in_sent_revision(),
        ]
    return or_(*conditions)


def _is_in_project_of_open_ticket() -> ColumnElement[bool]:
    return exists().where(
        (Project.ceiling_upload_id == StoredFile.id) | (Project.thumbnail_file_id == StoredFile.id),
        is_project_shared_by_ticket(),
    )


def _is_in_material_of_open_ticket() -> ColumnElement[bool]:
    return exists().where(
        (CatalogOption.texture_file_id == StoredFile.id) | (CatalogOption.thumbnail_file_id == StoredFile.id),
        is_option_in_project(),
        is_project_shared_by_ticket(),
    )


def _is_in_sent_revision() -> ColumnElement[bool]:
    return exists().where(
        RevisionFile.file_id == StoredFile.id,
        RevisionFile.revision_id == Revision.id,
        Revision.ticket_id.is_not(None),
    )


def _lock_files(file_ids: Collection[UUID], condition: ColumnElement[bool]) -> set[UUID]:
    statement = select(StoredFile.id).where(StoredFile.id.in_(file_ids), condition)
    return set(db.session.scalars(statement.with_for_update(read=True, key_share=True, of=StoredFile)))
