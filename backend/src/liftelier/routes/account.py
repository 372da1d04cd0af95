from uuid import UUID

from liftelier.models.accounts import User
from liftelier.routes.authentication import allow_anonymous, get_current_identity
from liftelier.routes.blueprint import Blueprint
from liftelier.schemas.accounts import AccountStatusSchema, UserChangesSchema, UserSchema
from liftelier.services.accounts import identity, users

blueprint = Blueprint("account", __name__)


@blueprint.get("/me")
@blueprint.response(200, UserSchema)
def get_user() -> User:
    """Get the caller's profile."""
    return identity.get_user(get_current_identity())


@blueprint.patch("/me")
@blueprint.arguments(UserChangesSchema())
@blueprint.response(200, UserSchema)
def update_user(changes: users.ProfileChanges) -> User:
    """Set the caller's display name or company details. An omitted field keeps its value."""
    return users.update_profile(get_current_identity(), changes)


@blueprint.delete("/me")
@blueprint.response(204)
def delete_account() -> None:
    """Delete the caller's account with its projects, uploads and tickets."""
    users.delete_account(get_current_identity())


@blueprint.get("/accounts/<uuid:user_id>/status")
@allow_anonymous
@blueprint.response(200, AccountStatusSchema)
def get_account_status(user_id: UUID) -> users.AccountStatus:
    """Tell a phone whose session has ended whether its account was deleted."""
    return users.get_account_status(user_id)
