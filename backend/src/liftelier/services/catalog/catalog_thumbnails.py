from uuid import UUID

from PIL import Image

from liftelier.clients import media_store
from liftelier.clients.image_pool import run_in_image_pool
from liftelier.models.catalog import CatalogOption, DoorFinish
from liftelier.models.files import FilePurpose
from liftelier.services.files import file_storage
from liftelier.services.files.images import encode_jpeg
from liftelier.services.thumbnails import render_finish_thumbnail, render_option_thumbnail


def create_option_thumbnail(option: CatalogOption) -> UUID:
    thumbnail = run_in_image_pool(
        render_option_thumbnail,
        surface=option.surface,
        layout=option.layout,
        material=option.material,
        base_color=option.base_color,
        texture=_load_texture(option.texture_file_id),
        texture_width_mm=option.texture_width_mm,
    )
    return _store_thumbnail(thumbnail)


def create_finish_thumbnail(finish: DoorFinish) -> UUID:
    thumbnail = run_in_image_pool(
        render_finish_thumbnail,
        material=finish.material,
        base_color=finish.base_color,
        texture=_load_texture(finish.texture_file_id) if finish.texture_file_id else None,
    )
    return _store_thumbnail(thumbnail)


def _load_texture(file_id: UUID) -> Image.Image:
    with Image.open(media_store.get_path(file_id)) as texture:
        return run_in_image_pool(texture.convert, "RGB")


def _store_thumbnail(thumbnail: Image.Image) -> UUID:
    return file_storage.store_image(run_in_image_pool(encode_jpeg, thumbnail), FilePurpose.CATALOG_TEXTURE).id
