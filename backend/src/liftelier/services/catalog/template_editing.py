"""Staff's changes to project templates."""

from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import func, select

from liftelier.errors import ErrorCode, InvalidFieldError, NotFoundError
from liftelier.models.base import db
from liftelier.models.catalog import SURFACES_BY_OPTION_FIELD, ProjectTemplate, Surface
from liftelier.models.project_fields import FieldKind
from liftelier.models.projects import PROJECT_FIELDS, Project
from liftelier.naming import to_camel_case
from liftelier.services.accounts.identity import Identity
from liftelier.services.catalog import catalog_listing
from liftelier.services.catalog.catalog_images import publish_image
from liftelier.services.catalog.catalog_inputs import UNSET, NewTemplate, TemplateEdit
from liftelier.services.catalog.catalog_revision import start_revision
from liftelier.services.database import transaction

DESIGN_FIELDS = [name for name, field in PROJECT_FIELDS.items() if field.kind is FieldKind.DESIGN]


@transaction()
def create_template(identity: Identity, new_template: NewTemplate) -> tuple[ProjectTemplate, bool]:
    """Copy the design of the caller's project. Return the template and whether this call created it."""
    start_revision()
    if template := db.session.get(ProjectTemplate, new_template.id):
        return template, False
    project = db.session.get(Project, new_template.project_id)
    if project is None or project.owner_id != identity.user_id:
        raise InvalidFieldError(
            "project_id", f"{new_template.project_id} is not one of the caller's projects."
        )
    _validate_name(new_template.name, new_template.id)
    template = ProjectTemplate(
        id=new_template.id,
        name=new_template.name,
        design=_copy_design(project),
        thumbnail_file_id=publish_image(identity, new_template.thumbnail_file_id, "thumbnail_file_id"),
        sort_order=(db.session.scalar(select(func.max(ProjectTemplate.sort_order))) or 0) + 1,
    )
    if not catalog_listing.has_available_parts(
        template, catalog_listing.list_options(), catalog_listing.list_finishes()
    ):
        raise InvalidFieldError("project_id", "Must not use an own material, or a retired option or finish.")
    db.session.add(template)
    return template, True


@transaction()
def edit_template(identity: Identity, template_id: UUID, edit: TemplateEdit) -> ProjectTemplate:
    start_revision()
    template = db.session.get(ProjectTemplate, template_id)
    if template is None:
        raise NotFoundError("Template", template_id)
    if edit.name is not UNSET:
        _validate_name(edit.name, template.id)
        template.name = edit.name
    if edit.thumbnail_file_id is not UNSET:
        template.thumbnail_file_id = publish_image(identity, edit.thumbnail_file_id, "thumbnail_file_id")
        template.is_thumbnail_stale = False
    if edit.active is not UNSET:
        template.active = edit.active
    return template


def is_name_taken(name: str, template_id: UUID) -> bool:
    other_names = db.session.scalars(select(ProjectTemplate.name).where(ProjectTemplate.id != template_id))
    return name.casefold() in {other_name.casefold() for other_name in other_names}


def _validate_name(name: str, template_id: UUID) -> None:
    if is_name_taken(name, template_id):
        raise InvalidFieldError("name", f"A template named {name} exists.", ErrorCode.DUPLICATE_VALUE)


def _copy_design(project: Project) -> dict[str, Any]:
    option_ids_by_surface = {
        surface: option_id
        for field, surface in SURFACES_BY_OPTION_FIELD.items()
        if (option_id := getattr(project, field))
    }
    # A custom print, which is private, leaves the ceiling without an option.
    if missing_surfaces := [surface for surface in Surface if surface not in option_ids_by_surface]:
        raise InvalidFieldError("project_id", f"Needs a catalog option for: {', '.join(missing_surfaces)}.")
    values = {to_camel_case(field): getattr(project, field) for field in DESIGN_FIELDS}
    # A project whose walls were all chosen one by one has no `wall_option_id`, which every template has.
    values["wallOptionId"] = project.wall_option_id or option_ids_by_surface[Surface.WALL]
    design: dict[str, Any] = orjson.loads(orjson.dumps(values))
    return design
