"""The API's error codes, their response body, and the exception that carries them."""

from collections.abc import Mapping
from enum import StrEnum, auto

from pydantic import ConfigDict
from pydantic.json_schema import SkipJsonSchema

from platen.schemas import ApiModel


class ErrorCode(StrEnum):
    UNAUTHENTICATED = auto()
    NOT_AUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    TASK_ALREADY_CLAIMED = auto()
    VERSION_CONFLICT = auto()
    TASK_CLOSED = auto()
    INVALID_TRANSITION = auto()
    ISSUE_NOT_OPEN = auto()
    DUPLICATE_SERIAL = auto()
    EMAIL_IN_USE = auto()
    PRINTER_HAS_OPEN_TASKS = auto()
    PRINTER_RETIRED = auto()
    LAST_ADMIN = auto()
    ID_CONFLICT = auto()
    PAYLOAD_TOO_LARGE = auto()
    TASK_LIMIT_REACHED = auto()
    VALIDATION_FAILED = auto()
    QUOTA_EXCEEDED = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_CODES = {
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.NOT_AUTHORIZED: 403,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.TASK_ALREADY_CLAIMED: 409,
    ErrorCode.VERSION_CONFLICT: 409,
    ErrorCode.TASK_CLOSED: 409,
    ErrorCode.INVALID_TRANSITION: 409,
    ErrorCode.ISSUE_NOT_OPEN: 409,
    ErrorCode.DUPLICATE_SERIAL: 409,
    ErrorCode.EMAIL_IN_USE: 409,
    ErrorCode.PRINTER_HAS_OPEN_TASKS: 409,
    ErrorCode.PRINTER_RETIRED: 409,
    ErrorCode.LAST_ADMIN: 409,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.TASK_LIMIT_REACHED: 422,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.QUOTA_EXCEEDED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: ErrorCode
    message: str
    field_errors: dict[str, str] | SkipJsonSchema[None] = None


class ApiError(Exception):
    """Rolls back the request's transaction and becomes an ErrorResponse."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_errors: dict[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.headers = headers


class NotFoundError(ApiError):
    """The record does not exist, or the caller must not learn that it does."""

    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__(
            ErrorCode.NOT_FOUND, f"{record_type} not found: id={record_id}"
        )


class UnauthenticatedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(
            ErrorCode.UNAUTHENTICATED, message, headers={"WWW-Authenticate": "Bearer"}
        )


class ValidationFailedError(ApiError):
    def __init__(self, field_errors: dict[str, str]) -> None:
        message = "; ".join(f"{name}: {error}" for name, error in field_errors.items())
        super().__init__(
            ErrorCode.VALIDATION_FAILED, message, field_errors=field_errors
        )


class DatabaseUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, "database unavailable")
