from http import HTTPStatus
from uuid import UUID

from liftelier.models.catalog import CatalogOption
from liftelier.routes.authentication import get_current_identity
from liftelier.routes.blueprint import Blueprint, get_creation_status
from liftelier.schemas.catalog import CatalogOptionSchema
from liftelier.schemas.materials import (
    MaterialChangesSchema,
    MaterialListSchema,
    NewMaterialSchema,
    NewTextureSchema,
    PreparedTextureSchema,
)
from liftelier.services.catalog import own_materials
from liftelier.services.catalog.catalog_inputs import NewOption, OptionValues
from liftelier.services.catalog.own_materials import MaterialList
from liftelier.services.textures import texture_creation
from liftelier.services.textures.texture_creation import NewTexture, StoredTexture

blueprint = Blueprint("materials", __name__)


@blueprint.post("/textures")
@blueprint.arguments(NewTextureSchema())
@blueprint.response(201, PreparedTextureSchema)
def create_texture(new_texture: NewTexture) -> StoredTexture:
    """Convert a photo of a rectangular sample to a texture that tiles."""
    return texture_creation.create_texture(get_current_identity(), new_texture)


@blueprint.get("/materials")
@blueprint.response(200, MaterialListSchema)
def list_materials() -> MaterialList:
    """List the caller's own materials, removed ones included."""
    return own_materials.list_materials(get_current_identity())


@blueprint.post("/materials")
@blueprint.arguments(NewMaterialSchema())
@blueprint.response(201, CatalogOptionSchema)
@blueprint.alt_response(200, schema=CatalogOptionSchema, description="`id` exists.", success=True)
def create_material(new_material: NewOption) -> tuple[CatalogOption, HTTPStatus]:
    """Create a private wall or floor option from a texture or a plain color."""
    material, is_created = own_materials.create_material(get_current_identity(), new_material)
    return material, get_creation_status(is_created)


@blueprint.patch("/materials/<uuid:material_id>")
@blueprint.arguments(MaterialChangesSchema(partial=True))
@blueprint.response(200, CatalogOptionSchema)
def edit_material(values: OptionValues, material_id: UUID) -> CatalogOption:
    """Edit or restore an own material."""
    return own_materials.edit_material(get_current_identity(), material_id, values)


@blueprint.delete("/materials/<uuid:material_id>")
@blueprint.response(204)
def remove_material(material_id: UUID) -> None:
    """Set an own material's `active` to false. Projects that use it are unchanged."""
    own_materials.remove_material(get_current_identity(), material_id)


@blueprint.get("/staff/tickets/<uuid:ticket_id>/materials")
@blueprint.response(200, MaterialListSchema)
def list_ticket_materials(ticket_id: UUID) -> MaterialList:
    """List the own materials in a ticket's linked project, while staff may see that project."""
    get_current_identity().require_staff()
    return own_materials.list_ticket_materials(ticket_id)
