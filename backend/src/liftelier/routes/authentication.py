from collections.abc import Callable
from typing import Any, TypeVar

from flask import current_app, g, request

from liftelier.errors import UnauthorizedError
from liftelier.routes.blueprint import Blueprint
from liftelier.services.accounts import auth_sessions
from liftelier.services.accounts.identity import Identity

View = TypeVar("View", bound=Callable[..., Any])

public_views: set[Callable[..., Any]] = set()


def allow_anonymous(view: View) -> View:
    """Exempt `view` from the access token that every route requires. Put it directly below the route."""
    documented_view = Blueprint.doc(security=[])(view)
    public_views.add(documented_view)
    return documented_view


def authenticate_request() -> None:
    view = current_app.view_functions.get(request.endpoint or "")
    if view is None or view in public_views or request.method == "OPTIONS":
        return
    # `request.authorization` raises ValueError for non-ASCII Basic credentials.
    scheme, _, access_token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise UnauthorizedError("The Authorization header must hold a bearer token.")
    g.identity = auth_sessions.authenticate_token(access_token)


def get_current_identity() -> Identity:
    identity: Identity = g.identity
    return identity
