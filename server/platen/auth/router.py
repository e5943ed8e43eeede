"""HTTP routes that issue, refresh and revoke tokens.

Authlib returns its errors as responses, so a revocation that accompanies one commits.
"""

from typing import Annotated

from fastapi import APIRouter, Form, Response

from platen.auth import sign_in_router
from platen.auth.oauth_runner import OAuth
from platen.auth.schemas import (
    LogoutRequest,
    OAuthErrorResponse,
    RefreshRequest,
    TokenRequest,
    TokenResponse,
)

token_router = APIRouter(prefix="/auth", responses={400: {"model": OAuthErrorResponse}})


@token_router.post("/token", response_model=TokenResponse)
async def exchange_code(
    oauth: OAuth, form: Annotated[TokenRequest, Form()]
) -> Response:
    return await oauth.call_server(lambda server: server.create_token_response(form))


@token_router.post("/refresh", response_model=TokenResponse)
async def refresh_tokens(
    oauth: OAuth, form: Annotated[RefreshRequest, Form()]
) -> Response:
    return await oauth.call_server(lambda server: server.create_token_response(form))


@token_router.post("/logout")
async def end_session(oauth: OAuth, form: Annotated[LogoutRequest, Form()]) -> Response:
    return await oauth.call_server(lambda server: server.create_logout_response(form))


router = APIRouter(tags=["auth"])
router.include_router(token_router)
router.include_router(sign_in_router.router)
