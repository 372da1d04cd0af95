from flask import request

from liftelier.models.tickets import TicketStatus, TicketType
from liftelier.routes.authentication import get_current_identity
from liftelier.routes.blueprint import Blueprint
from liftelier.schemas.tickets import TicketPageSchema, TicketQueueQuerySchema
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
