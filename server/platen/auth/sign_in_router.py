"""HTTP routes of the hosted sign-in page: the email form, then the code form."""

import logging
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Request, Response
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError

from platen.auth import pages, sign_in_codes
from platen.auth.error_pages import convert_database_error
from platen.auth.models import AuthorizationRequest
from platen.auth.oauth_runner import OAuth, ValidAuthorizationQuery
from platen.auth.rate_limits import RateLimitError
from platen.auth.schemas import EmailAddress
from platen.config import AppSettings
from platen.database import DatabaseSession
from platen.mail.messages import build_sign_in_code_mail
from platen.mail.sender import MailError, MailSender

EMAIL_ADAPTER = TypeAdapter[str](EmailAddress)
HTML_CONTENT = {"text/html": {"schema": {"type": "string"}}}

logger = logging.getLogger(__name__)
router = APIRouter(
    prefix="/auth",
    default_response_class=HTMLResponse,
    dependencies=[Depends(convert_database_error, scope="function")],
    responses={
        400: {"description": "The page, with an error", "content": HTML_CONTENT},
        429: {"description": "The page, with Retry-After", "content": HTML_CONTENT},
        503: {"description": "Database unavailable", "content": HTML_CONTENT},
    },
)


@router.get("/authorize")
async def show_email_form(
    request: Request, _query: ValidAuthorizationQuery
) -> Response:
    return pages.render_email_page(request)


@router.post("/authorize")
async def request_sign_in_code(
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
    query: ValidAuthorizationQuery,
    email: Annotated[str, Form()] = "",
) -> Response:
    try:
        email = EMAIL_ADAPTER.validate_python(email)
        pending_request, code = await sign_in_codes.issue_code(
            session, settings, query, email, _get_client_ip(request)
        )
    except ValidationError:
        return pages.render_email_page(request, email, pages.MALFORMED_EMAIL)
    except RateLimitError as error:
        form_error = pages.build_rate_limit_error(error.retry_after)
        return pages.render_email_page(request, email, form_error)
    background_tasks.add_task(_send_code, request, pending_request, code)
    return pages.render_code_page(request, pending_request)


@router.post("/resend")
async def resend_sign_in_code(
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
    query: ValidAuthorizationQuery,
    request_id: Annotated[UUID, Form()],
) -> Response:
    previous_request = await sign_in_codes.lock_request(session, request_id)
    if previous_request is None:
        return pages.render_email_page(request, error=pages.UNUSABLE_CODE)
    try:
        pending_request, code = await sign_in_codes.issue_code(
            session, settings, query, previous_request.email, _get_client_ip(request)
        )
    except RateLimitError as error:
        form_error = pages.build_rate_limit_error(error.retry_after)
        return pages.render_code_page(request, previous_request, form_error)
    await session.delete(previous_request)
    background_tasks.add_task(_send_code, request, pending_request, code)
    return pages.render_code_page(request, pending_request, is_resend=True)


@router.post("/verify", status_code=303)
async def verify_sign_in_code(
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    oauth: OAuth,
    query: ValidAuthorizationQuery,
    request_id: Annotated[UUID, Form()],
    code: Annotated[str, Form()] = "",
) -> Response:
    pending_request = await sign_in_codes.lock_request(session, request_id)
    if pending_request is None:
        return pages.render_email_page(request, error=pages.UNUSABLE_CODE)
    digits = sign_in_codes.parse_code(code)
    if digits is None:
        return pages.render_code_page(request, pending_request, pages.MALFORMED_CODE)
    try:
        account = await sign_in_codes.redeem_code(
            session, settings, query, pending_request, digits
        )
    except RateLimitError as error:
        form_error = pages.build_rate_limit_error(error.retry_after)
        return pages.render_code_page(request, pending_request, form_error)
    if account is None:
        return pages.render_refused_code_page(request, pending_request)
    return await oauth.call_server(
        lambda server: server.authorize_account(query, account)
    )


def _get_client_ip(request: Request) -> str:
    # A connection over a Unix socket has no client address.
    return request.client.host if request.client else "unknown"


async def _send_code(
    request: Request, pending_request: AuthorizationRequest, code: str
) -> None:
    """Mail the code after the response, whose timing must not reveal an account."""
    if pending_request.account_id is None:
        return
    mail_sender: MailSender = request.app.state.mail_sender
    mail = build_sign_in_code_mail(
        pending_request.email, code, sign_in_codes.CODE_LIFETIME
    )
    try:
        await mail_sender.send(mail)
    except MailError as error:
        logger.error(
            "sign-in code not sent: account_id=%s error=%s",
            pending_request.account_id,
            error,
        )
