from datetime import datetime, timedelta
from itertools import islice

from sqlalchemy import ColumnElement, select, update

from liftelier.clients import media_store
from liftelier.clock import get_current_time
from liftelier.models.base import db
from liftelier.models.files import StoredFile
from liftelier.services.database import transaction
from liftelier.services.files import file_storage
from liftelier.services.files.file_links import is_linked

# Long enough for an upload in an unsent form, and for a replaced print that an offline phone still uses.
GRACE_PERIOD = timedelta(days=7)
BATCH_SIZE = 1000


def delete_orphaned_files() -> None:
    """Delete files that have had no link for GRACE_PERIOD, then bytes that a crash left without a row."""
    now = get_current_time()
    cutoff_time = now - GRACE_PERIOD
    _set_unlinked_time(None, StoredFile.unlinked_at.is_not(None) & is_linked())
    _set_unlinked_time(now, StoredFile.unlinked_at.is_(None) & ~is_linked())
    with transaction():
        file_storage.delete_unlinked_files(StoredFile.unlinked_at < cutoff_time)

    _delete_bytes_without_row(cutoff_time)


@transaction()
def _set_unlinked_time(unlinked_at: datetime | None, condition: ColumnElement[bool]) -> None:
    db.session.execute(update(StoredFile).where(condition).values(unlinked_at=unlinked_at))


def _delete_bytes_without_row(cutoff_time: datetime) -> None:
    file_ids = media_store.list_file_ids(modified_before=cutoff_time)
    while batch := set(islice(file_ids, BATCH_SIZE)):
        known_ids = set(db.session.scalars(select(StoredFile.id).where(StoredFile.id.in_(batch))))
        # A database that knows none of the files is new, half restored or another deployment's.
        if not known_ids:
            continue
        for file_id in batch - known_ids:
            media_store.delete_file(file_id)
