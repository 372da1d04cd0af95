"""Formats every exception as an `ApiError` body."""

import logging
from http import HTTPStatus
from typing import Any

from flask import Flask, Response, jsonify, request
from marshmallow import ValidationError
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, MethodNotAllowed, RequestEntityTooLarge

from liftelier.errors import ApiError, ErrorCode
from liftelier.schemas.errors import ApiErrorSchema

logger = logging.getLogger(__name__)
error_schema = ApiErrorSchema()


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, format_api_error)
    app.register_error_handler(HTTPException, format_http_exception)
    app.register_error_handler(RequestEntityTooLarge, format_oversized_body)
    app.register_error_handler(ValidationError, format_validation_error)
    app.register_error_handler(exc.IntegrityError, format_integrity_error)
    app.register_error_handler(exc.OperationalError, format_database_outage)
    app.register_error_handler(exc.TimeoutError, format_database_outage)


def format_api_error(error: ApiError) -> Response:
    response = jsonify(error_schema.dump(error))
    response.status_code = error.status
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.status is HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def format_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    # An unknown route is `bad_request` too: `not_found` tells the app that a resource was deleted.
    code = ErrorCode.INTERNAL_ERROR if status is HTTPStatus.INTERNAL_SERVER_ERROR else ErrorCode.BAD_REQUEST
    response = format_api_error(ApiError(status, code, error.description or status.phrase))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def format_oversized_body(_error: RequestEntityTooLarge) -> Response:
    message = f"The request body exceeds the limit of {request.max_content_length} bytes."
    return format_api_error(
        ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, ErrorCode.PAYLOAD_TOO_LARGE, message)
    )


def format_validation_error(error: ValidationError) -> Response:
    # webargs nests the messages under their location, such as "json" or "query".
    (messages,) = error.messages_dict.values()
    field_errors = flatten_messages(messages)
    message = f"Invalid fields: {', '.join(field_errors)}."
    return format_api_error(
        ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.VALIDATION_FAILED, message, field_errors=field_errors
        )
    )


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> dict[str, list[str]]:
    """Key marshmallow's nested messages by dotted path, such as `printTransform.zoom`."""
    if not isinstance(messages, dict):
        return {".".join(path): messages}
    field_errors: dict[str, list[str]] = {}
    for key, nested_messages in messages.items():
        field_errors |= flatten_messages(nested_messages, (*path, str(key)))
    return field_errors


def format_integrity_error(error: exc.IntegrityError) -> Response:
    # The lines after the first quote column values, which can be phone numbers.
    logger.warning("Constraint violation: %s", str(error.orig).splitlines()[0])
    message = "The request conflicts with a concurrent change."
    return format_api_error(ApiError(HTTPStatus.CONFLICT, ErrorCode.CONFLICT, message))


def format_database_outage(error: exc.SQLAlchemyError) -> Response:
    logger.error("Database unavailable: %s", error)
    message = "The database is unavailable."
    return format_api_error(ApiError(HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.DATABASE_UNAVAILABLE, message))
