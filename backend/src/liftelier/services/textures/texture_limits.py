from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from liftelier.clock import get_current_time
from liftelier.config import get_config
from liftelier.errors import RateLimitError
from liftelier.models.base import db
from liftelier.models.catalog import TextureRequest
from liftelier.services.sliding_window import compute_wait_seconds

# Bounds the time for which one account's burst can occupy a worker's texture thread.
MAX_REQUESTS_PER_MINUTE = 20
MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)


def record_texture_request(owner_id: UUID) -> None:
    """Count a request for image processing, or refuse it above the limits. Call it under the user's lock."""
    is_owned = TextureRequest.owner_id == owner_id
    wait_seconds = max(
        compute_wait_seconds(TextureRequest.created_at, is_owned, MAX_REQUESTS_PER_MINUTE, MINUTE),
        compute_wait_seconds(TextureRequest.created_at, is_owned, get_config().textures_per_hour, HOUR),
    )
    if wait_seconds > 0:
        raise RateLimitError("Texture", wait_seconds)
    db.session.execute(
        delete(TextureRequest).where(is_owned, TextureRequest.created_at < get_current_time() - HOUR)
    )
    db.session.add(TextureRequest(owner_id=owner_id))
