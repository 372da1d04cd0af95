"""Renders the thumbnail of an option or door finish, and invalidates those of the designs that use it."""

from collections.abc import Callable, Iterable
from functools import partial
from uuid import UUID

from PIL import Image
from sqlalchemy import or_, select, update

from liftelier.clients.image_pool import run_in_image_pool
from liftelier.models.base import db
from liftelier.models.catalog import (
    FINISH_FIELDS,
    SURFACES_BY_OPTION_FIELD,
    CatalogOption,
    DoorFinish,
    ProjectTemplate,
)
from liftelier.models.projects import Project
from liftelier.services.catalog.catalog_images import load_image, store_image
from liftelier.services.database import run_after_commit, transaction
from liftelier.services.projects.project_files import delete_unused_thumbnails
from liftelier.services.projects.project_lifecycle import build_lock_query
from liftelier.services.thumbnails import render_finish_thumbnail, render_option_thumbnail

TEXTURE_FIELDS = {"texture_file_id", "texture_width_mm", "base_color", "repeat_mode"}
APPEARANCE_FIELDS = {*TEXTURE_FIELDS, "material", "layout"}


def refresh_option_thumbnails(option: CatalogOption, texture: Image.Image) -> None:
    invalidate_design_thumbnails(option)
    thumbnail = run_in_image_pool(build_thumbnail_renderer(option, texture))
    option.thumbnail_file_id = store_image(thumbnail, option.owner_id)


def invalidate_design_thumbnails(option: CatalogOption) -> None:
    # An option without a thumbnail is new, so no design uses it.
    if option.thumbnail_file_id:
        run_after_commit(_clear_project_thumbnails, SURFACES_BY_OPTION_FIELD, option.id)
        for template in db.session.scalars(select(ProjectTemplate)):
            template.is_thumbnail_stale |= option.id in template.option_ids


def build_thumbnail_renderer(option: CatalogOption, texture: Image.Image) -> Callable[[], Image.Image]:
    """Return a function that another thread can call, since it does not use the database session."""
    return partial(
        render_option_thumbnail,
        surface=option.surface,
        layout=option.layout,
        material=option.material,
        base_color=option.base_color,
        texture=texture,
        texture_width_mm=option.texture_width_mm,
    )


def refresh_finish_thumbnails(finish: DoorFinish) -> None:
    if finish.thumbnail_file_id:
        run_after_commit(_clear_project_thumbnails, FINISH_FIELDS, finish.name)
        for template in db.session.scalars(select(ProjectTemplate)):
            template.is_thumbnail_stale |= finish.name in template.finish_names
    thumbnail = run_in_image_pool(
        render_finish_thumbnail,
        material=finish.material,
        base_color=finish.base_color,
        texture=load_image(finish.texture_file_id) if finish.texture_file_id else None,
    )
    finish.thumbnail_file_id = store_image(thumbnail)


@transaction()
def _clear_project_thumbnails(fields: Iterable[str], value: UUID | str) -> None:
    """Make the app render a new thumbnail for each project that has `value` in one of `fields`.

    It is a separate transaction, because an import's would block edits of these projects until it ends.
    """
    has_value = or_(*(getattr(Project, field) == value for field in fields))
    db.session.execute(build_lock_query(has_value))
    # An upload whose edit has not arrived yet shows the previous appearance too.
    delete_unused_thumbnails(has_value)
    has_thumbnail = Project.thumbnail_file_id.is_not(None)
    db.session.execute(update(Project).where(has_value, has_thumbnail).values(thumbnail_file_id=None))
