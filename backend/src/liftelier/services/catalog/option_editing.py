"""Staff's changes to catalog options."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from liftelier.errors import InvalidFieldError, NotFoundError
from liftelier.models.base import db
from liftelier.models.catalog import CatalogOption
from liftelier.services.accounts.identity import Identity
from liftelier.services.catalog.catalog_images import publish_image
from liftelier.services.catalog.catalog_inputs import NewOption, OptionEdit, OptionValues
from liftelier.services.catalog.catalog_revision import start_revision
from liftelier.services.catalog.option_rules import SORT_ORDER_STEP, build_default_option, save_option
from liftelier.services.database import transaction


@transaction()
def create_option(identity: Identity, new_option: NewOption) -> tuple[CatalogOption, bool]:
    """Return the option and whether this call created it."""
    start_revision()
    if db.session.get(CatalogOption, new_option.id):
        return _get_option(new_option.id), False
    option = build_default_option(new_option)
    save_option(option, _publish_texture(identity, new_option.values))
    return option, True


@transaction()
def edit_option(identity: Identity, option_id: UUID, edit: OptionEdit) -> CatalogOption:
    start_revision()
    option = _get_option(option_id)
    values = _publish_texture(identity, edit.values)
    if edit.added_finishes or edit.removed_finishes or edit.default_finish:
        names = dict.fromkeys([*option.finishes, *edit.added_finishes])
        finishes = [name for name in names if name not in edit.removed_finishes]
        values = replace(values, finishes=sorted(finishes, key=lambda name: name != edit.default_finish))
    save_option(option, values)
    return option


@transaction()
def move_option(option_id: UUID, before_option_id: UUID | None) -> None:
    """Move an option in front of another of its surface, or to the end, and renumber that surface."""
    start_revision()
    option = _get_option(option_id)
    siblings = list(
        db.session.scalars(
            select(CatalogOption)
            .where(
                CatalogOption.owner_id.is_(None),
                CatalogOption.surface == option.surface,
                CatalogOption.id != option.id,
            )
            .order_by(CatalogOption.sort_order, CatalogOption.code)
        )
    )
    sibling_ids = [sibling.id for sibling in siblings]
    if before_option_id and before_option_id not in sibling_ids:
        raise InvalidFieldError(
            "before_option_id", f"{before_option_id} is not another {option.surface} option."
        )
    siblings.insert(sibling_ids.index(before_option_id) if before_option_id else len(siblings), option)
    for index, sibling in enumerate(siblings, start=1):
        sibling.sort_order = index * SORT_ORDER_STEP


def _get_option(option_id: UUID) -> CatalogOption:
    option = db.session.get(CatalogOption, option_id)
    if option is None or option.owner_id:
        raise NotFoundError("Catalog option", option_id)
    return option


def _publish_texture(identity: Identity, values: OptionValues) -> OptionValues:
    if not isinstance(values.texture_file_id, UUID):
        return values
    return replace(values, texture_file_id=publish_image(identity, values.texture_file_id, "texture_file_id"))
