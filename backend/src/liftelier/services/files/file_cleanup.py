from datetime import datetime, timedelta
from itertools import islice

from sqlalchemy import and_, exists, select

from liftelier.clients import media_store
from liftelier.clock import get_current_time
from liftelier.models.base import db
from liftelier.models.catalog import CatalogOption, DoorFinish, ProjectTemplate
from liftelier.models.files import StoredFile
from liftelier.services.database import transaction
from liftelier.services.files import file_storage

# Long enough for an upload in a form that has not been sent yet.
GRACE_PERIOD = timedelta(days=7)
BATCH_SIZE = 1000
CATALOG_FILE_COLUMNS = (
    CatalogOption.texture_file_id,
    CatalogOption.thumbnail_file_id,
    DoorFinish.texture_file_id,
    DoorFinish.thumbnail_file_id,
    ProjectTemplate.thumbnail_file_id,
)


def delete_orphaned_files() -> None:
    """Delete files that nothing refers to, then bytes that a crash left without a row."""
    cutoff_time = get_current_time() - GRACE_PERIOD
    with transaction():
        file_storage.delete_files(
            and_(
                StoredFile.created_at < cutoff_time,
                StoredFile.project_id.is_(None),
                StoredFile.ticket_id.is_(None),
                *(~exists().where(column == StoredFile.id) for column in CATALOG_FILE_COLUMNS),
            )
        )

    _delete_bytes_without_row(cutoff_time)


def _delete_bytes_without_row(cutoff_time: datetime) -> None:
    file_ids = media_store.list_file_ids(modified_before=cutoff_time)
    while batch := set(islice(file_ids, BATCH_SIZE)):
        known_ids = set(db.session.scalars(select(StoredFile.id).where(StoredFile.id.in_(batch))))
        # A database that knows none of the files is new, half restored or another deployment's.
        if not known_ids:
            continue
        for file_id in batch - known_ids:
            media_store.delete_file(file_id)
