"""Unauthenticated routes for development and the app's tests."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Form, Request, Response
from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, PackageLoader
from sqlalchemy import func, update

from dev.accounts import load_sample_accounts
from dev.mail_previews import MAIL_PREVIEWS
from dev.mailbox import Mailbox, embed_logo
from platen.auth import pages
from platen.auth.accounts import lock_or_create_account
from platen.auth.models import Account, AuthSession
from platen.auth.oauth_runner import OAuth, ValidAuthorizationQuery
from platen.auth.schemas import EmailAddress, TokenResponse
from platen.database import DatabaseSession
from platen.errors import NotFoundError
from platen.events import SessionEnded, publish_events
from platen.mail.sender import Mail
from platen.users.schemas import OrganizationCreate
from platen.users.service import create_organization_with_admin

TEMPLATES = pages.TEMPLATES.overlay(
    loader=ChoiceLoader([PackageLoader("dev"), PackageLoader("platen.auth")])
)

EmailField = Annotated[EmailAddress, Body(embed=True)]

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.get("/sign-in")
async def show_accounts(request: Request, _query: ValidAuthorizationQuery) -> Response:
    template = TEMPLATES.get_template("sign_in.html")
    return HTMLResponse(
        template.render(query=request.query_params, accounts=load_sample_accounts())
    )


@router.post("/sign-in")
async def sign_in_without_code(
    session: DatabaseSession,
    oauth: OAuth,
    query: ValidAuthorizationQuery,
    email: Annotated[EmailAddress, Form()],
) -> Response:
    account = await lock_or_create_account(session, email)
    return await oauth.call_server(
        lambda server: server.authorize_account(query, account)
    )


@router.get("/mail")
def list_mail(request: Request, to: str | None = None) -> dict[str, list[Mail]]:
    mailbox: Mailbox = request.app.state.mail_sender
    mails = mailbox.list_mail()
    return {"items": [mail for mail in mails if to is None or mail.to == to.lower()]}


@router.get("/mail/previews/{name}")
async def preview_mail(name: str) -> Response:
    if name not in MAIL_PREVIEWS:
        raise NotFoundError("mail preview", name)
    return HTMLResponse(embed_logo(MAIL_PREVIEWS[name]).html)


@router.post("/tokens")
async def issue_tokens(
    session: DatabaseSession, oauth: OAuth, email: EmailField
) -> TokenResponse:
    account = await lock_or_create_account(session, email)
    return await oauth.call_server(lambda server: server.store.start_session(account))


@router.post("/organizations", status_code=201)
async def create_organization(
    session: DatabaseSession, body: OrganizationCreate
) -> dict[str, UUID]:
    organization = await create_organization_with_admin(session, body)
    return {"id": organization.id}


@router.post("/sessions/revoke", status_code=204)
async def revoke_sessions(session: DatabaseSession, email: EmailField) -> None:
    session_ids = await session.scalars(
        update(AuthSession)
        .where(AuthSession.account_id == Account.id, Account.email == email)
        .values(revoked_at=func.now())
        .returning(AuthSession.id)
    )
    events = [SessionEnded(session_id=session_id) for session_id in session_ids]
    await publish_events(session, *events)
