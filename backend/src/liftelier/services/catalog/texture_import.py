"""Reads and stores the texture files that the rows of an import name."""

import hashlib
from collections.abc import Iterable
from concurrent.futures import Executor, Future
from pathlib import Path
from uuid import UUID

from PIL import Image

from liftelier.clients import media_store
from liftelier.errors import ApiError, InvalidFieldError
from liftelier.models.catalog import CatalogOption
from liftelier.models.files import FilePurpose
from liftelier.services.catalog import catalog_images
from liftelier.services.catalog.starter_entries import compute_file_hash
from liftelier.services.files import file_storage
from liftelier.services.files.images import EncodedImage, decode_image, encode_jpeg
from liftelier.services.files.uploads import MAX_FILE_BYTES, MAX_TEXTURE_SIDE_PIXELS


class TextureImporter:
    """Stores each distinct texture once, recognizing those that the catalog has by their content."""

    def __init__(self, options: list[CatalogOption]) -> None:
        paths = {option.texture_file_id: media_store.get_path(option.texture_file_id) for option in options}
        self.hashes_by_id = {
            file_id: compute_file_hash(path) for file_id, path in paths.items() if path.is_file()
        }
        self.ids_by_hash = {content_hash: file_id for file_id, content_hash in self.hashes_by_id.items()}
        # These two hold only the current batch.
        self.futures_by_path: dict[Path, Future[tuple[Image.Image, EncodedImage]]] = {}
        self.images_by_id: dict[UUID, Image.Image] = {}

    def start_batch(self, paths: Iterable[Path], executor: Executor) -> None:
        """Release the previous batch's images, and start reading the unknown files among `paths`."""
        self.images_by_id = {}
        self.futures_by_path = {
            path: executor.submit(_read_texture, path)
            for path in dict.fromkeys(paths)
            if compute_file_hash(path) not in self.ids_by_hash
        }

    def import_texture(self, path: Path, option: CatalogOption) -> UUID:
        """Return the id of a file with the image at `path`, preferring the texture of `option`."""
        content_hash = compute_file_hash(path)
        if content_hash not in self.ids_by_hash:
            self.ids_by_hash[content_hash] = self._store_texture(*self.futures_by_path[path].result())
        file_id = self.ids_by_hash[content_hash]
        is_unchanged = self.hashes_by_id[file_id] == self.hashes_by_id.get(option.texture_file_id)
        return option.texture_file_id if is_unchanged else file_id

    def load_texture(self, file_id: UUID) -> Image.Image:
        if file_id not in self.images_by_id:
            self.images_by_id[file_id] = catalog_images.load_image(file_id)
        return self.images_by_id[file_id]

    def _store_texture(self, image: Image.Image, encoded_image: EncodedImage) -> UUID:
        content_hash = hashlib.sha256(encoded_image.content).hexdigest()
        if content_hash not in self.ids_by_hash:
            file_id = file_storage.store_image(encoded_image, FilePurpose.CATALOG_TEXTURE).id
            self.ids_by_hash[content_hash] = file_id
            self.hashes_by_id[file_id] = content_hash
            self.images_by_id[file_id] = image
        return self.ids_by_hash[content_hash]


def _read_texture(path: Path) -> tuple[Image.Image, EncodedImage]:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise InvalidFieldError("texture", f"{path.name} exceeds the limit of {MAX_FILE_BYTES} bytes.")
    try:
        with path.open("rb") as stream:
            image, _was_flattened = decode_image(stream, MAX_TEXTURE_SIDE_PIXELS)
    except ApiError as error:
        raise InvalidFieldError("texture", f"{path.name}: {error.message.removeprefix('file: ')}") from error
    return image, encode_jpeg(image)
