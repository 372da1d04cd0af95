"""The exceptions that services raise. `routes.error_handlers` formats them."""

from enum import StrEnum, auto
from http import HTTPStatus

from liftelier.naming import to_camel_case


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    CODE_INVALID = auto()
    CODE_LOCKED = auto()
    CODE_EXPIRED = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    CONFLICT = auto()
    TICKET_CLOSED = auto()
    PROJECT_LIMIT_REACHED = auto()
    REVISION_LIMIT_REACHED = auto()
    STORAGE_QUOTA_EXCEEDED = auto()
    MATERIAL_LIMIT_REACHED = auto()
    PAYLOAD_TOO_LARGE = auto()
    IMAGE_TYPE_UNSUPPORTED = auto()
    VALIDATION_FAILED = auto()
    DUPLICATE_VALUE = auto()
    PHONE_INVALID = auto()
    PHONE_REGION_UNSUPPORTED = auto()
    IMAGE_CORRUPT = auto()
    IMAGE_TOO_MANY_PIXELS = auto()
    IMAGE_TOO_SMALL = auto()
    CORNERS_INVALID = auto()
    SAMPLE_TOO_SMALL = auto()
    SAMPLE_TOO_NARROW = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SMS_UNAVAILABLE = auto()
    STORAGE_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()


class ApiError(Exception):
    def __init__(
        self,
        status: HTTPStatus,
        code: ErrorCode,
        message: str,
        *,
        field_errors: dict[str, list[str]] | None = None,
        retry_after_seconds: int | None = None,
        attempts_remaining: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.retry_after_seconds = retry_after_seconds
        self.attempts_remaining = attempts_remaining


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, ErrorCode.UNAUTHORIZED, message)


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, ErrorCode.FORBIDDEN, message)


class NotFoundError(ApiError):
    """The resource does not exist or belongs to another user."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} not found."
        )


class RateLimitError(ApiError):
    def __init__(self, limit_name: str, wait_seconds: int) -> None:
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            ErrorCode.RATE_LIMITED,
            f"{limit_name} limit reached; retry in {wait_seconds} s.",
            retry_after_seconds=wait_seconds,
        )


class InvalidFieldError(ApiError):
    def __init__(self, field_name: str, message: str, code: ErrorCode = ErrorCode.VALIDATION_FAILED) -> None:
        key = to_camel_case(field_name)
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY, code, f"{key}: {message}", field_errors={key: [message]}
        )


class DuplicateIdError(InvalidFieldError):
    """A client-chosen `id` names a resource that the request does not repeat."""

    def __init__(self, resource_name: str) -> None:
        super().__init__("id", f"Another {resource_name} has this id.", ErrorCode.DUPLICATE_VALUE)
