from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from liftelier.models.base import db
from liftelier.models.catalog import CatalogOption, DoorFinish, ProjectTemplate
from liftelier.services.catalog.catalog_revision import get_revision


@dataclass(frozen=True)
class Catalog:
    revision: int
    options: list[CatalogOption]
    door_finishes: list[DoorFinish]
    templates: list[ProjectTemplate]


@dataclass(frozen=True)
class TemplateList:
    items: list[ProjectTemplate]


def get_catalog_if_changed(known_revision: int | None) -> Catalog | None:
    # Read first: if an edit commits during this function, the older revision makes the app fetch again.
    revision = get_revision()
    if revision == known_revision:
        return None
    options, finishes = list_options(), list_finishes()
    templates = [
        template
        for template in list_templates().items
        if template.active and has_available_parts(template, options, finishes)
    ]
    return Catalog(revision, options, finishes, templates)


def list_options(owner_id: UUID | None = None) -> list[CatalogOption]:
    """Return the catalog's options, or the own materials of `owner_id`. Retired ones are included."""
    statement = select(CatalogOption).where(CatalogOption.owner_id == owner_id)
    return list(db.session.scalars(statement.order_by(CatalogOption.sort_order, CatalogOption.code)))


def list_finishes() -> list[DoorFinish]:
    return list(db.session.scalars(select(DoorFinish).order_by(DoorFinish.name)))


def list_templates() -> TemplateList:
    statement = select(ProjectTemplate).order_by(ProjectTemplate.sort_order, ProjectTemplate.name)
    return TemplateList(list(db.session.scalars(statement)))


def has_available_parts(
    template: ProjectTemplate, options: list[CatalogOption], finishes: list[DoorFinish]
) -> bool:
    active_options = {option.id: option for option in options if option.active}
    active_finish_names = {finish.name for finish in finishes if finish.active}
    if template.option_ids - active_options.keys() or template.finish_names - active_finish_names:
        return False
    door = active_options[UUID(template.design["doorOptionId"])]
    return template.design.get("doorFinish") in [None, *door.finishes]
