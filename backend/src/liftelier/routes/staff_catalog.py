from http import HTTPStatus
from uuid import UUID

from liftelier.models.catalog import CatalogOption, DoorFinish, ProjectTemplate
from liftelier.routes.authentication import get_current_identity
from liftelier.routes.blueprint import Blueprint, get_creation_status
from liftelier.routes.staff import require_staff
from liftelier.schemas.catalog import (
    CatalogOptionChangesSchema,
    CatalogOptionSchema,
    DoorFinishChangesSchema,
    DoorFinishSchema,
    NewCatalogOptionSchema,
    NewDoorFinishSchema,
    OptionPositionSchema,
    TextureColorSchema,
)
from liftelier.schemas.templates import (
    NewTemplateSchema,
    ProjectTemplateSchema,
    TemplateChangesSchema,
    TemplateListSchema,
)
from liftelier.services.catalog import (
    catalog_images,
    catalog_listing,
    finish_editing,
    option_editing,
    template_editing,
)
from liftelier.services.catalog.catalog_inputs import (
    FinishValues,
    NewDoorFinish,
    NewOption,
    NewTemplate,
    OptionEdit,
    TemplateEdit,
)
from liftelier.services.catalog.catalog_listing import TemplateList

blueprint = Blueprint("staff_catalog", __name__)
blueprint.before_request(require_staff)


@blueprint.post("/staff/catalog")
@blueprint.arguments(NewCatalogOptionSchema())
@blueprint.response(201, CatalogOptionSchema)
@blueprint.alt_response(200, schema=CatalogOptionSchema, description="`id` exists.", success=True)
def create_option(new_option: NewOption) -> tuple[CatalogOption, HTTPStatus]:
    """Create a catalog option and render its thumbnail."""
    option, is_created = option_editing.create_option(get_current_identity(), new_option)
    return option, get_creation_status(is_created)


@blueprint.patch("/staff/catalog/<uuid:option_id>")
@blueprint.arguments(CatalogOptionChangesSchema(partial=True))
@blueprint.response(200, CatalogOptionSchema)
def edit_option(edit: OptionEdit, option_id: UUID) -> CatalogOption:
    """Edit or retire a catalog option."""
    return option_editing.edit_option(get_current_identity(), option_id, edit)


@blueprint.put("/staff/catalog/<uuid:option_id>/position")
@blueprint.arguments(OptionPositionSchema(), as_kwargs=True)
@blueprint.response(204)
def move_option(option_id: UUID, before_option_id: UUID | None) -> None:
    """Move a catalog option among the options of its surface."""
    option_editing.move_option(option_id, before_option_id)


@blueprint.get("/staff/textures/<uuid:file_id>/color")
@blueprint.response(200, TextureColorSchema)
def get_texture_color(file_id: UUID) -> dict[str, str]:
    """Compute the base color that an option would get from an uploaded catalogTexture."""
    return {"base_color": catalog_images.compute_upload_color(file_id)}


@blueprint.post("/staff/door-finishes")
@blueprint.arguments(NewDoorFinishSchema())
@blueprint.response(201, DoorFinishSchema)
@blueprint.alt_response(200, schema=DoorFinishSchema, description="`id` exists.", success=True)
def create_door_finish(new_finish: NewDoorFinish) -> tuple[DoorFinish, HTTPStatus]:
    """Create a door finish and render its thumbnail."""
    finish, is_created = finish_editing.create_finish(get_current_identity(), new_finish)
    return finish, get_creation_status(is_created)


@blueprint.patch("/staff/door-finishes/<uuid:finish_id>")
@blueprint.arguments(DoorFinishChangesSchema())
@blueprint.response(200, DoorFinishSchema)
def edit_door_finish(values: FinishValues, finish_id: UUID) -> DoorFinish:
    """Edit or retire a door finish."""
    return finish_editing.edit_finish(get_current_identity(), finish_id, values)


@blueprint.get("/staff/templates")
@blueprint.response(200, TemplateListSchema)
def list_templates() -> TemplateList:
    """List every template, including those that the catalog omits."""
    return catalog_listing.list_templates()


@blueprint.post("/staff/templates")
@blueprint.arguments(NewTemplateSchema())
@blueprint.response(201, ProjectTemplateSchema)
@blueprint.alt_response(200, schema=ProjectTemplateSchema, description="`id` exists.", success=True)
def create_template(new_template: NewTemplate) -> tuple[ProjectTemplate, HTTPStatus]:
    """Save the design of one of the caller's projects as a template."""
    template, is_created = template_editing.create_template(get_current_identity(), new_template)
    return template, get_creation_status(is_created)


@blueprint.patch("/staff/templates/<uuid:template_id>")
@blueprint.arguments(TemplateChangesSchema())
@blueprint.response(200, ProjectTemplateSchema)
def edit_template(edit: TemplateEdit, template_id: UUID) -> ProjectTemplate:
    """Rename or retire a template, or replace its thumbnail."""
    return template_editing.edit_template(get_current_identity(), template_id, edit)
