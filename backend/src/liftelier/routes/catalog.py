from http import HTTPStatus

from flask import Response

from liftelier.routes.blueprint import Blueprint
from liftelier.schemas.catalog import CatalogQuerySchema, CatalogSchema
from liftelier.services import catalog
from liftelier.services.catalog import Catalog

blueprint = Blueprint("catalog", __name__)


@blueprint.get("/catalog")
@blueprint.arguments(CatalogQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, CatalogSchema)
@blueprint.alt_response(204, description="`since` is the current revision.", success=True)
def get_catalog(since: int | None) -> Catalog | Response:
    """Get the whole catalog, retired options included."""
    return catalog.get_catalog_if_changed(since) or Response(status=HTTPStatus.NO_CONTENT)
