import math
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute

from liftelier.clock import get_current_time
from liftelier.models.base import db


def compute_wait_seconds(
    time_column: InstrumentedAttribute[datetime], scope: ColumnElement[bool], limit: int, window: timedelta
) -> int:
    """Return the time until fewer than `limit` rows of `scope` lie in the sliding `window`."""
    window_start = get_current_time() - window
    limiting_time = db.session.scalar(
        select(time_column)
        .where(scope, time_column > window_start)
        .order_by(time_column.desc())
        .offset(limit - 1)
        .limit(1)
    )
    return math.ceil((limiting_time - window_start).total_seconds()) if limiting_time else 0
