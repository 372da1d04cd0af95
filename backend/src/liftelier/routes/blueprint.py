from http import HTTPStatus
from typing import Any, NoReturn

import flask_smorest
from flask import Request
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser

from liftelier.errors import ApiError, ErrorCode
from liftelier.services import database


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        body = req.get_json(silent=True)
        if not isinstance(body, dict):
            message = "The request body must be a JSON object with Content-Type application/json."
            raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.VALIDATION_FAILED, message)
        return body

    def load_querystring(self, req: Request, schema: Schema) -> Any:
        """Accept a DELETE's parameters as a JSON body too. Ignoring a condition would delete too much."""
        if req.method == "DELETE" and req.content_length:
            return {**req.args.to_dict(), **self.load_json(req, schema)}
        return super().load_querystring(req, schema)

    def load_files(self, req: Request, schema: Schema) -> Any:
        """Load text parts too, so that one schema describes the whole multipart body."""
        # A slow upload must not hold the connection that authenticated it.
        database.release_connection()
        return {**req.form.to_dict(), **req.files.to_dict()}

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        raise error


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = RequestParser()


def get_creation_status(is_created: bool) -> HTTPStatus:
    """Return the status of an idempotent POST."""
    return HTTPStatus.CREATED if is_created else HTTPStatus.OK
