from dataclasses import dataclass
from io import BytesIO
from uuid import UUID

from PIL import Image

from liftelier.clients.image_pool import run_in_texture_pool
from liftelier.models.files import FilePurpose
from liftelier.services.accounts.identity import Identity, lock_user
from liftelier.services.database import transaction
from liftelier.services.files import file_access, file_storage
from liftelier.services.files.images import EncodedImage, encode_jpeg
from liftelier.services.textures.preparation import SampleSettings, Texture, prepare_texture
from liftelier.services.textures.texture_limits import record_texture_request


@dataclass(frozen=True)
class NewTexture:
    photo_file_id: UUID
    settings: SampleSettings


@dataclass(frozen=True)
class StoredTexture:
    texture_file_id: UUID
    texture_width_mm: int
    base_color: str
    sample_height_mm: int


def create_texture(identity: Identity, new_texture: NewTexture) -> StoredTexture:
    with transaction():
        lock_user(identity)
        file_access.require_own_file(
            identity.user_id, new_texture.photo_file_id, FilePurpose.MATERIAL_PHOTO, "photo_file_id"
        )
        record_texture_request(identity.user_id)
        photo_content = file_storage.read_file(new_texture.photo_file_id)

    # Between the transactions, the request holds no database connection and no lock.
    texture, image = run_in_texture_pool(_convert_photo, photo_content, new_texture.settings)

    with transaction():
        lock_user(identity)
        stored_file = file_storage.store_image(image, FilePurpose.MATERIAL_TEXTURE, owner_id=identity.user_id)
    return StoredTexture(stored_file.id, texture.width_mm, texture.base_color, texture.sample_height_mm)


def _convert_photo(content: bytes, settings: SampleSettings) -> tuple[Texture, EncodedImage]:
    texture = prepare_texture(Image.open(BytesIO(content)), settings)
    return texture, encode_jpeg(texture.image)
