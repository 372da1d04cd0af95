from flask import request

from liftelier.routes.authentication import allow_anonymous, get_current_identity
from liftelier.routes.blueprint import Blueprint
from liftelier.schemas.accounts import (
    AuthSessionSchema,
    CodeDeliverySchema,
    CodeRequestSchema,
    CodeVerificationSchema,
    RefreshRequestSchema,
)
from liftelier.services.accounts import auth_sessions, sign_in
from liftelier.services.accounts.auth_sessions import IssuedTokens
from liftelier.services.accounts.sign_in import CodeDelivery

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/request-code")
@allow_anonymous
@blueprint.arguments(CodeRequestSchema(), as_kwargs=True)
@blueprint.response(202, CodeDeliverySchema)
def request_code(phone: str) -> CodeDelivery:
    """Send a sign-in code by SMS."""
    return sign_in.request_code(phone, client_address=request.remote_addr or "")


@blueprint.post("/auth/verify")
@allow_anonymous
@blueprint.arguments(CodeVerificationSchema(), as_kwargs=True)
@blueprint.response(200, AuthSessionSchema)
def verify_code(phone: str, code: str) -> IssuedTokens:
    """Sign in with a code, creating the account on first use."""
    return sign_in.verify_code(phone, code, client_address=request.remote_addr or "")


@blueprint.post("/auth/refresh")
@allow_anonymous
@blueprint.arguments(RefreshRequestSchema(), as_kwargs=True)
@blueprint.response(200, AuthSessionSchema)
def refresh_tokens(refresh_token: str) -> IssuedTokens:
    """Exchange a refresh token for new tokens."""
    return auth_sessions.refresh_tokens(refresh_token)


@blueprint.post("/auth/logout")
@blueprint.response(204)
def log_out() -> None:
    """Revoke the caller's access and refresh tokens."""
    auth_sessions.log_out(get_current_identity())
