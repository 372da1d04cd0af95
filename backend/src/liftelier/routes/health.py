from liftelier.routes.authentication import allow_anonymous
from liftelier.routes.blueprint import Blueprint
from liftelier.services import database

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(204)
def check_health() -> None:
    """Check that the server and its database answer."""
    database.check_connection()
