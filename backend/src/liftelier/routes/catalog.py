from http import HTTPStatus

from flask import Response

from liftelier.routes.blueprint import Blueprint
from liftelier.schemas.catalog import CatalogQuerySchema, CatalogSchema
from liftelier.services.catalog import catalog_listing
from liftelier.services.catalog.catalog_listing import Catalog

blueprint = Blueprint("catalog", __name__)


@blueprint.get("/catalog")
@blueprint.arguments(CatalogQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, CatalogSchema)
@blueprint.alt_response(204, description="`since` is the current revision.", success=True)
def get_catalog(since: int | None) -> Catalog | Response:
    """Get the whole catalog, retired options included."""
    return catalog_listing.get_catalog_if_changed(since) or Response(status=HTTPStatus.NO_CONTENT)
