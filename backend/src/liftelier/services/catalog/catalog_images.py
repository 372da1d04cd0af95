"""Reads and stores the images of catalog entries. An `owner_id` makes one private to a designer."""

from io import BytesIO
from uuid import UUID

from PIL import Image

from liftelier.clients.image_pool import run_in_image_pool
from liftelier.errors import InvalidFieldError, NotFoundError
from liftelier.models.base import db
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.services.accounts.identity import Identity
from liftelier.services.files import file_storage
from liftelier.services.files.images import EncodedImage, encode_jpeg
from liftelier.services.textures.color import compute_mean_color


def load_image(file_id: UUID) -> Image.Image:
    with Image.open(BytesIO(file_storage.read_file(file_id))) as image:
        return run_in_image_pool(image.convert, "RGB")


def store_image(image: Image.Image, owner_id: UUID | None = None) -> UUID:
    purpose = FilePurpose.MATERIAL_TEXTURE if owner_id else FilePurpose.CATALOG_TEXTURE
    return file_storage.store_image(run_in_image_pool(encode_jpeg, image), purpose, owner_id=owner_id).id


def compute_base_color(texture_file_id: UUID) -> str:
    return run_in_image_pool(compute_mean_color, load_image(texture_file_id))


def compute_upload_color(file_id: UUID) -> str:
    stored_file = db.session.get(StoredFile, file_id)
    if stored_file is None or stored_file.purpose is not FilePurpose.CATALOG_TEXTURE:
        raise NotFoundError("Catalog texture", file_id)
    return compute_base_color(file_id)


def publish_image(identity: Identity, file_id: UUID, field_name: str) -> UUID:
    """Return the id of a file that every user can read: `file_id`, or a copy of the caller's own texture."""
    stored_file = db.session.get(StoredFile, file_id, with_for_update={"read": True})
    match stored_file:
        case StoredFile(purpose=FilePurpose.CATALOG_TEXTURE):
            return file_id
        case StoredFile(purpose=FilePurpose.MATERIAL_TEXTURE, owner_id=identity.user_id):
            image = EncodedImage(file_storage.read_file(file_id), stored_file.width, stored_file.height)
            return file_storage.store_image(image, FilePurpose.CATALOG_TEXTURE).id
    message = f"{file_id} is neither a catalogTexture nor one of the caller's materialTexture files."
    raise InvalidFieldError(field_name, message)
