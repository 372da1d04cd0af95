from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from liftelier.clients import media_store
from liftelier.errors import NotFoundError
from liftelier.models.files import FilePurpose
from liftelier.services.accounts.identity import Identity
from liftelier.services.files import file_access, file_storage


@dataclass(frozen=True)
class Download:
    path: Path
    name: str
    purpose: FilePurpose


def get_download(identity: Identity, file_id: UUID) -> Download:
    stored_file = file_access.find_readable_file(identity, file_id)
    if stored_file is None:
        raise NotFoundError("File", file_id)
    if not media_store.has_file(file_id):
        file_storage.check_media_store()
        raise NotFoundError("File", file_id)
    path = media_store.get_path(file_id)
    name = Path(stored_file.original_name or path).stem + path.suffix
    return Download(path, name, stored_file.purpose)
