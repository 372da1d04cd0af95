from liftelier.routes.authentication import allow_anonymous
from liftelier.routes.blueprint import Blueprint
from liftelier.services import database
from liftelier.services.files import file_storage

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(204)
def check_health() -> None:
    """Check that the server, its database and its media directory are available."""
    database.check_connection()
    file_storage.check_media_store()
