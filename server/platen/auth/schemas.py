"""Schemas of the OAuth routes, whose field names RFC 6749 and RFC 7009 fix.

Request fields are optional, so that Authlib reports a missing one in OAuth's format.
"""

from typing import Annotated, Literal
from urllib.parse import urlencode

from email_validator import SPECIAL_USE_DOMAIN_NAMES
from pydantic import AfterValidator, BaseModel, EmailStr

from platen.auth.oauth_client import CLIENT_ID

# An installation's own SMTP server can deliver to these private domains.
SPECIAL_USE_DOMAIN_NAMES.remove("local")
SPECIAL_USE_DOMAIN_NAMES.remove("test")

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class OAuthParameters(BaseModel):
    client_id: str | None = None


class AuthorizationQuery(OAuthParameters):
    response_type: str | None = None
    redirect_uri: str | None = None
    state: str | None = None
    code_challenge: str | None = None
    code_challenge_method: str | None = None

    def encode_query_string(self) -> str:
        return urlencode(self.model_dump(exclude_none=True))


class TokenRequest(OAuthParameters):
    grant_type: str | None = None
    code: str | None = None
    code_verifier: str | None = None
    redirect_uri: str | None = None


class SessionRequest(OAuthParameters):
    """The token identifies the client, so client_id can be omitted."""

    client_id: str | None = CLIENT_ID


class RefreshRequest(SessionRequest):
    grant_type: str | None = None
    refresh_token: str | None = None


class LogoutRequest(SessionRequest):
    token: str | None = None


class TokenResponse(BaseModel):
    access_token: str
    refresh_token: str
    token_type: Literal["Bearer"]
    expires_in: int


class OAuthErrorResponse(BaseModel):
    error: str
    error_description: str | None = None
