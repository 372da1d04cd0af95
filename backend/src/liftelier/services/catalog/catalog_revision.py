from liftelier.clients import events
from liftelier.clock import get_current_time
from liftelier.models.base import db
from liftelier.models.counters import Counter, CounterName
from liftelier.services.database import run_last_after_commit


def get_revision() -> int:
    return db.session.get_one(Counter, CounterName.CATALOG_REVISION).value


def start_revision() -> None:
    """Advance the revision. Its lock serializes catalog transactions, and so their uniqueness checks."""
    counter = db.session.get_one(
        Counter, CounterName.CATALOG_REVISION, with_for_update=True, populate_existing=True
    )
    # Following the clock keeps a restored backup from repeating a revision that phones already hold.
    counter.value = max(counter.value + 1, int(get_current_time().timestamp()))
    # Phones refetch their projects on this event, so outdated thumbnails must be cleared before it.
    run_last_after_commit(events.emit_catalog_changed, counter.value)
