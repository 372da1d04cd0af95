from typing import Any
from uuid import UUID

from flask import request

from liftelier.models.catalog import CatalogOption, DoorFinish
from liftelier.models.tickets import TicketStatus, TicketType
from liftelier.routes.authentication import get_current_identity
from liftelier.routes.blueprint import Blueprint
from liftelier.schemas.catalog import (
    CatalogOptionChangesSchema,
    CatalogOptionSchema,
    DoorFinishSchema,
    NewCatalogOptionSchema,
    NewDoorFinishSchema,
)
from liftelier.schemas.tickets import TicketPageSchema, TicketQueueQuerySchema
from liftelier.services.catalog import catalog_editing
from liftelier.services.tickets import ticket_lists
from liftelier.services.tickets.paging import Cursor, Page
from liftelier.services.tickets.ticket_views import TicketView

blueprint = Blueprint("staff", __name__)


@blueprint.before_request
def require_staff() -> None:
    if request.method != "OPTIONS":
        get_current_identity().require_staff()


@blueprint.get("/staff/tickets")
@blueprint.arguments(TicketQueueQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, TicketPageSchema)
def list_tickets(
    status: TicketStatus | None, ticket_type: TicketType | None, cursor: Cursor | None
) -> Page[TicketView]:
    """List every user's tickets, most recently updated first."""
    return ticket_lists.list_all_tickets(get_current_identity(), status, ticket_type, cursor)


@blueprint.post("/staff/catalog")
@blueprint.arguments(NewCatalogOptionSchema())
@blueprint.response(201, CatalogOptionSchema)
def create_option(values: dict[str, Any]) -> CatalogOption:
    """Create a catalog option and render its thumbnail."""
    return catalog_editing.create_option(values)


@blueprint.patch("/staff/catalog/<uuid:option_id>")
@blueprint.arguments(CatalogOptionChangesSchema(partial=True))
@blueprint.response(200, CatalogOptionSchema)
def update_option(changes: dict[str, Any], option_id: UUID) -> CatalogOption:
    """Edit or retire a catalog option."""
    return catalog_editing.update_option(option_id, changes)


@blueprint.post("/staff/door-finishes")
@blueprint.arguments(NewDoorFinishSchema())
@blueprint.response(201, DoorFinishSchema)
def create_door_finish(values: dict[str, Any]) -> DoorFinish:
    """Create a door finish and render its thumbnail."""
    return catalog_editing.create_door_finish(values)
