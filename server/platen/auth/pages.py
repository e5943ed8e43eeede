"""Renders the hosted sign-in pages, with their messages and security headers."""

import math
from dataclasses import dataclass, field
from datetime import timedelta
from urllib.parse import urlsplit

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from platen.auth.models import AuthorizationRequest
from platen.auth.oauth_client import get_app_client
from platen.auth.sign_in_codes import CODE_LIFETIME, count_remaining_attempts

TEMPLATES = Environment(
    loader=PackageLoader("platen.auth"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class FormError:
    message: str
    status_code: int = 400
    headers: dict[str, str] = field(default_factory=dict)


MALFORMED_EMAIL = FormError("Enter an email address, like name@company.com.")
MALFORMED_CODE = FormError("Enter the six digits from the email.")
UNUSABLE_CODE = FormError("That code no longer works. Send a new one to try again.")


def build_rate_limit_error(retry_after: timedelta) -> FormError:
    seconds = math.ceil(retry_after.total_seconds())
    delay = (
        _format_quantity(math.ceil(seconds / 3600), "hour")
        if seconds > 3600
        else _format_quantity(math.ceil(seconds / 60), "minute")
    )
    return FormError(
        f"Too many attempts. Try again in {delay}.", 429, {"Retry-After": str(seconds)}
    )


def _format_quantity(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def render_email_page(
    request: Request, email: str = "", error: FormError | None = None
) -> HTMLResponse:
    return render_page(request, "email.html", error, email=email)


def render_code_page(
    request: Request,
    pending_request: AuthorizationRequest,
    error: FormError | None = None,
    *,
    is_resend: bool = False,
) -> HTMLResponse:
    return render_page(
        request,
        "code.html",
        error,
        email=pending_request.email,
        request_id=pending_request.id,
        lifetime_minutes=CODE_LIFETIME // timedelta(minutes=1),
        is_resend=is_resend,
    )


def render_refused_code_page(
    request: Request, pending_request: AuthorizationRequest
) -> HTMLResponse:
    """Ask for the code again or, if it is expired or exhausted, offer a new one."""
    remaining_attempts = count_remaining_attempts(pending_request)
    if remaining_attempts == 0:
        return render_email_page(request, pending_request.email, UNUSABLE_CODE)
    remaining = _format_quantity(remaining_attempts, "attempt")
    error = FormError(f"That code is not right. {remaining} left.")
    return render_code_page(request, pending_request, error)


def render_page(
    request: Request, template_name: str, error: FormError | None, **values: object
) -> HTMLResponse:
    html = TEMPLATES.get_template(template_name).render(
        query=request.query_params, error=error, **values
    )
    headers = _build_security_headers(request)
    if error is None:
        return HTMLResponse(html, headers=headers)
    return HTMLResponse(html, error.status_code, headers | error.headers)


def _build_security_headers(request: Request) -> dict[str, str]:
    # Browsers apply form-action to the redirect that follows a submission too.
    redirect_sources = map(_build_csp_source, get_app_client(request).redirect_uris)
    directives = [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "font-src 'self'",
        "img-src 'self'",
        f"form-action 'self' {' '.join(redirect_sources)}",
        "frame-ancestors 'none'",
        "base-uri 'none'",
    ]
    return {
        "Content-Security-Policy": "; ".join(directives),
        "Cache-Control": "no-store",
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
    }


def _build_csp_source(redirect_uri: str) -> str:
    url = urlsplit(redirect_uri)
    is_web_url = url.scheme in {"http", "https"}
    return f"{url.scheme}://{url.netloc}" if is_web_url else f"{url.scheme}:"
