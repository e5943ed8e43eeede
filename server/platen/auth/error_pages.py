"""Exception handlers that answer the hosted sign-in routes with a page, not JSON."""

from collections.abc import AsyncIterator

from authlib.oauth2 import OAuth2Error
from fastapi import FastAPI, Request
from fastapi.responses import HTMLResponse

from platen.auth.pages import FormError, render_page
from platen.errors import DatabaseUnavailableError

UNAVAILABLE = FormError("Platen cannot sign you in right now.", 503)


class SignInUnavailableError(Exception):
    """The database was unavailable to a route that a browser displays."""


async def convert_database_error() -> AsyncIterator[None]:
    """A dependency that keeps a database outage from reaching the JSON handler."""
    try:
        yield
    except DatabaseUnavailableError as error:
        raise SignInUnavailableError from error


async def _render_unavailable_page(
    request: Request, _error: SignInUnavailableError
) -> HTMLResponse:
    return render_page(request, "unavailable.html", UNAVAILABLE)


async def _render_invalid_request_page(
    request: Request, error: OAuth2Error
) -> HTMLResponse:
    return render_page(request, "invalid_request.html", FormError(str(error)))


def add_error_page_handlers(app: FastAPI) -> None:
    app.exception_handler(OAuth2Error)(_render_invalid_request_page)
    app.exception_handler(SignInUnavailableError)(_render_unavailable_page)
