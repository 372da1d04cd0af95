from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from liftelier.clients import media_store
from liftelier.errors import NotFoundError
from liftelier.models.base import db
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.models.tickets import Ticket
from liftelier.services.accounts.identity import Identity


@dataclass(frozen=True)
class Download:
    path: Path
    name: str
    purpose: FilePurpose


def get_download(identity: Identity, file_id: UUID) -> Download:
    stored_file = db.session.get(StoredFile, file_id)
    path = media_store.get_path(file_id)
    if stored_file is None or not _can_read_file(identity, stored_file) or not path.is_file():
        raise NotFoundError("File", file_id)
    name = Path(stored_file.original_name or path).stem + path.suffix
    return Download(path, name, stored_file.purpose)


def _can_read_file(identity: Identity, stored_file: StoredFile) -> bool:
    if stored_file.purpose is FilePurpose.CATALOG_TEXTURE:
        return True
    if stored_file.ticket_id:
        return identity.is_staff or _has_ticket(
            Ticket.id == stored_file.ticket_id, Ticket.owner_id == identity.user_id
        )
    if stored_file.owner_id == identity.user_id:
        return True
    if stored_file.project_id:
        return identity.is_staff and _has_ticket(Ticket.project_id == stored_file.project_id)
    return False


def _has_ticket(*conditions: ColumnElement[bool]) -> bool:
    return db.session.scalars(select(exists().where(*conditions))).one()
