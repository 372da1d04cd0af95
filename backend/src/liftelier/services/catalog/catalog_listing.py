from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from liftelier.models.base import db
from liftelier.models.catalog import SURFACES_BY_OPTION_FIELD, CatalogOption, DoorFinish, ProjectTemplate
from liftelier.models.counters import Counter, CounterName


@dataclass(frozen=True)
class Catalog:
    revision: int
    options: list[CatalogOption]
    door_finishes: list[DoorFinish]
    templates: list[ProjectTemplate]


def get_catalog_if_changed(known_revision: int | None) -> Catalog | None:
    # Read first: if an edit commits during this function, the older revision makes the app fetch again.
    revision = db.session.get_one(Counter, CounterName.CATALOG_REVISION).value
    if revision == known_revision:
        return None
    templates = db.session.scalars(select(ProjectTemplate).order_by(ProjectTemplate.sort_order)).all()
    options = list(
        db.session.scalars(select(CatalogOption).order_by(CatalogOption.sort_order, CatalogOption.code))
    )
    active_options = {option.id: option for option in options if option.active}
    return Catalog(
        revision=revision,
        options=options,
        door_finishes=list(db.session.scalars(select(DoorFinish).order_by(DoorFinish.name))),
        templates=[template for template in templates if _is_available(template, active_options)],
    )


def _is_available(template: ProjectTemplate, active_options: dict[UUID, CatalogOption]) -> bool:
    option_ids = {getattr(template, field) for field in SURFACES_BY_OPTION_FIELD} - {None}
    return (
        option_ids <= active_options.keys()
        and template.door_finish in active_options[template.door_option_id].finishes
    )
