"""Exception handlers that give every error the ErrorResponse shape."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from platen.errors import (
    STATUS_CODES,
    ApiError,
    ErrorCode,
    ErrorResponse,
    ValidationFailedError,
)
from platen.schemas import NO_NUL_PATTERN

# FastAPI raises any other status for a body that it cannot parse.
FRAMEWORK_ERROR_CODES = {
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code, message=error.message, field_errors=error.field_errors
    )
    return JSONResponse(
        body.model_dump(exclude_none=True), STATUS_CODES[error.code], error.headers
    )


async def _handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.VALIDATION_FAILED)
    return await _handle_api_error(
        request, ApiError(code, error.detail, headers=error.headers)
    )


async def _handle_validation_error(
    request: Request, error: RequestValidationError
) -> JSONResponse:
    field_errors = {
        _format_field_path(detail["loc"]): _format_field_error(detail)
        for detail in error.errors()
    }
    return await _handle_api_error(request, ValidationFailedError(field_errors))


def _format_field_error(detail: ErrorDetails) -> str:
    if detail["type"] == "json_invalid":
        return f"invalid JSON at offset {detail['loc'][-1]}: {detail['ctx']['error']}"
    # FastAPI leaves a body unparsed unless its Content-Type is JSON.
    if isinstance(detail["input"], bytes):
        return "Content-Type must be application/json"
    if detail.get("ctx", {}).get("pattern") == NO_NUL_PATTERN:
        return "must not contain a NUL character"
    return detail["msg"]


def _format_field_path(location: tuple[str | int, ...]) -> str:
    """Format ("body", "trays", 0) as "trays.0", and a whole-body error as "body"."""
    source, *path = location
    # A JSON syntax error is located by a character offset instead of a field.
    if not path or isinstance(path[0], int):
        return str(source)
    return ".".join(map(str, path))


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
