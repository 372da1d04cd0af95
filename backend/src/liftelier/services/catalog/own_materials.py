"""A designer's private wall and floor options."""

from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import exists, func, select

from liftelier.errors import ApiError, ErrorCode, NotFoundError
from liftelier.models.base import db
from liftelier.models.catalog import CatalogOption
from liftelier.models.files import FilePurpose
from liftelier.models.tickets import Ticket
from liftelier.services.accounts.identity import Identity, lock_user
from liftelier.services.catalog.catalog_inputs import UNSET, NewOption, OptionValues
from liftelier.services.catalog.catalog_listing import list_options
from liftelier.services.catalog.catalog_thumbnails import APPEARANCE_FIELDS
from liftelier.services.catalog.option_rules import build_default_option, save_option
from liftelier.services.database import transaction
from liftelier.services.files import file_access
from liftelier.services.projects.project_sharing import is_option_in_project, is_project_shared_by_ticket
from liftelier.services.textures.texture_limits import record_texture_request

MAX_MATERIAL_COUNT = 200


@dataclass(frozen=True)
class MaterialList:
    items: list[CatalogOption]


def list_materials(identity: Identity) -> MaterialList:
    return MaterialList(list_options(identity.user_id))


def list_ticket_materials(ticket_id: UUID) -> MaterialList:
    """Return the own materials in the project that a ticket shares with staff."""
    is_shared = exists().where(Ticket.id == ticket_id, is_project_shared_by_ticket(), is_option_in_project())
    return MaterialList(
        list(db.session.scalars(select(CatalogOption).where(CatalogOption.owner_id.is_not(None), is_shared)))
    )


@transaction()
def create_material(identity: Identity, new_material: NewOption) -> tuple[CatalogOption, bool]:
    """Return the material and whether this call created it."""
    lock_user(identity)
    if db.session.get(CatalogOption, new_material.id):
        return _get_material(identity, new_material.id), False
    _check_material_limit(identity)
    material = build_default_option(new_material, identity.user_id)
    _save_material(identity, material, new_material.values)
    return material, True


@transaction()
def edit_material(identity: Identity, material_id: UUID, values: OptionValues) -> CatalogOption:
    lock_user(identity)
    material = _get_material(identity, material_id)
    if values.active is True and not material.active:
        _check_material_limit(identity)
    _save_material(identity, material, values)
    return material


@transaction()
def remove_material(identity: Identity, material_id: UUID) -> None:
    """Retire the material. Its row stays, because projects, undo and offline edits refer to it."""
    _get_material(identity, material_id).active = False


def _get_material(identity: Identity, material_id: UUID) -> CatalogOption:
    material = db.session.get(CatalogOption, material_id)
    if material is None or material.owner_id != identity.user_id:
        raise NotFoundError("Material", material_id)
    return material


def _save_material(identity: Identity, material: CatalogOption, values: OptionValues) -> None:
    if isinstance(values.texture_file_id, UUID):
        file_access.require_own_file(
            identity.user_id, values.texture_file_id, FilePurpose.MATERIAL_TEXTURE, "texture_file_id"
        )
    if any(getattr(values, field) is not UNSET for field in APPEARANCE_FIELDS):
        record_texture_request(identity.user_id)
    save_option(material, values)


def _check_material_limit(identity: Identity) -> None:
    statement = select(func.count()).where(CatalogOption.owner_id == identity.user_id, CatalogOption.active)
    if db.session.scalars(statement).one() >= MAX_MATERIAL_COUNT:
        message = f"An account can have at most {MAX_MATERIAL_COUNT} materials that are not removed."
        raise ApiError(HTTPStatus.CONFLICT, ErrorCode.MATERIAL_LIMIT_REACHED, message)
