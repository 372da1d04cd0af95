from liftelier.clients import events
from liftelier.models.counters import CounterName
from liftelier.services.database import increment_counter, run_after_commit


def start_revision() -> None:
    """Increment the revision. Its lock serializes catalog transactions, and so their uniqueness checks."""
    run_after_commit(events.emit_catalog_changed, increment_counter(CounterName.CATALOG_REVISION))
