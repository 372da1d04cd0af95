"""Accepts a file part without a filename, which RFC 7578 allows but Werkzeug decodes as UTF-8 text."""

from typing import IO

from flask import Request
from werkzeug.datastructures import FileStorage, Headers, MultiDict
from werkzeug.formparser import FormDataParser, MultiPartParser

# Maps each byte to one character, so encoding the text restores the part.
LOSSLESS_CHARSET = "iso-8859-1"


class LosslessMultiPartParser(MultiPartParser):
    def get_part_charset(self, headers: Headers) -> str:
        return LOSSLESS_CHARSET


class UploadFormParser(FormDataParser):
    def parse(
        self,
        stream: IO[bytes],
        mimetype: str,
        content_length: int | None,
        options: dict[str, str] | None = None,
    ) -> tuple[IO[bytes], MultiDict[str, str], MultiDict[str, FileStorage]]:
        parser = LosslessMultiPartParser(self.stream_factory, max_form_parts=self.max_form_parts)
        boundary = (options or {}).get("boundary", "")
        try:
            form, files = parser.parse(stream, boundary.encode(), content_length)
        except ValueError:
            # As in Werkzeug, a malformed body is an empty form, whose missing fields the schema reports.
            return stream, MultiDict(), MultiDict()
        if "file" in form:
            # Spooled to disk like a named file, so that uploads waiting to be decoded hold no memory.
            file_stream = self.stream_factory(content_length, None, None)
            file_stream.write(form.pop("file").encode(LOSSLESS_CHARSET))
            file_stream.seek(0)
            files.add("file", FileStorage(file_stream, filename=""))
        return stream, form, files


def read_upload_form(request: Request) -> dict[str, str | FileStorage]:
    request.form_data_parser_class = UploadFormParser
    return {**request.form.to_dict(), **request.files.to_dict()}
