"""Dependencies through which async routes call the synchronous OAuth server."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, TypeVar

from fastapi import Depends, Query, Request
from sqlalchemy.ext.asyncio import AsyncSession

from platen.auth.oauth_client import get_app_client
from platen.auth.oauth_server import OAuthServer
from platen.auth.schemas import AuthorizationQuery
from platen.auth.token_store import TokenStore
from platen.config import AppSettings
from platen.database import DatabaseSession
from platen.events import publish_events

Result = TypeVar("Result")


@dataclass(frozen=True)
class OAuthRunner:
    session: AsyncSession
    server: OAuthServer

    async def call_server(self, operation: Callable[[OAuthServer], Result]) -> Result:
        result = await self.session.run_sync(lambda _session: operation(self.server))
        await publish_events(self.session, *self.server.store.unpublished_events)
        return result


async def _create_oauth_runner(
    request: Request, session: DatabaseSession, settings: AppSettings
) -> OAuthRunner:
    store = TokenStore(session.sync_session, settings)
    server = OAuthServer(store, get_app_client(request), settings.public_url)
    return OAuthRunner(session, server)


OAuth = Annotated[OAuthRunner, Depends(_create_oauth_runner)]


async def _validate_authorization_query(
    oauth: OAuth, query: Annotated[AuthorizationQuery, Query()]
) -> AuthorizationQuery:
    """Raise OAuth2Error unless the client, redirect URI, state and PKCE are valid."""
    await oauth.call_server(lambda server: server.get_consent_grant(query))
    return query


ValidAuthorizationQuery = Annotated[
    AuthorizationQuery, Depends(_validate_authorization_query)
]
