from http import HTTPStatus
from uuid import UUID

from flask import Response, request, send_file

from liftelier.models.files import FilePurpose, StoredFile
from liftelier.routes.authentication import get_current_identity
from liftelier.routes.blueprint import Blueprint, get_creation_status
from liftelier.schemas.files import NewFileSchema, StoredFileSchema
from liftelier.services.files import downloads, uploads
from liftelier.services.files.uploads import NewFile

MULTIPART_OVERHEAD_BYTES = 16 * 1024
CATALOG_CACHE_CONTROL = "private, max-age=31536000, immutable"
USER_CACHE_CONTROL = "private, no-cache"

blueprint = Blueprint("files", __name__)


@blueprint.before_request
def prepare_upload() -> None:
    if request.method == "POST":
        request.max_content_length = uploads.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/files")
@blueprint.arguments(NewFileSchema(), location="files")
@blueprint.response(201, StoredFileSchema)
@blueprint.alt_response(200, schema=StoredFileSchema, description="The file already exists.", success=True)
def upload_file(new_file: NewFile) -> tuple[StoredFile, HTTPStatus]:
    """Upload a JPEG or PNG image, which is stored as a normalized JPEG."""
    stored_file, is_created = uploads.upload_file(get_current_identity(), new_file)
    return stored_file, get_creation_status(is_created)


@blueprint.get("/files/<uuid:file_id>")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type=StoredFile.mime_type)
@blueprint.alt_response(304, description="If-None-Match holds the file's ETag.", success=True)
def download_file(file_id: UUID) -> Response:
    """Download an image."""
    download = downloads.get_download(get_current_identity(), file_id)
    response = send_file(download.path, StoredFile.mime_type, download_name=download.name, etag=file_id.hex)
    is_catalog_file = download.purpose is FilePurpose.CATALOG_TEXTURE
    response.headers["Cache-Control"] = CATALOG_CACHE_CONTROL if is_catalog_file else USER_CACHE_CONTROL
    return response
