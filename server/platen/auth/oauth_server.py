"""Authlib's authorization server, adapted to FastAPI and the token store."""

from collections.abc import Mapping

from authlib.oauth2 import rfc6749, rfc7009, rfc7636
from authlib.oauth2.rfc6749.requests import BasicOAuth2Payload
from fastapi import Response
from fastapi.responses import JSONResponse

from platen.auth.models import Account, AuthorizationCode, AuthSession, RefreshToken
from platen.auth.oauth_client import AppClient
from platen.auth.schemas import AuthorizationQuery, OAuthParameters
from platen.auth.token_store import TokenStore

PUBLIC_CLIENT_AUTH_METHODS = ["none"]
CODE_CHALLENGE_METHODS = [AuthorizationCode.code_challenge_method]

OAuthRequest = rfc6749.OAuth2Request[AppClient, Account]


class ParsedRequest(OAuthRequest):
    """A request whose query or form FastAPI has already parsed."""

    def __init__(self, public_url: str, parameters: OAuthParameters) -> None:
        super().__init__("POST", public_url)
        self.payload = BasicOAuth2Payload(parameters.model_dump(exclude_none=True))

    @property
    def form(self) -> Mapping[str, str]:
        return self.payload.data


class OAuthServer(rfc6749.AuthorizationServer[AppClient, Account, Response]):
    """Serves one request, within the transaction of its store."""

    # An invalid request gets an error page at once, and never a redirect.
    defer_anonymous_errors = False

    def __init__(self, store: TokenStore, client: AppClient, public_url: str) -> None:
        super().__init__()
        self.store = store
        self.client = client
        self.public_url = public_url
        self.register_grant(CodeGrant, [S256CodeChallenge()])
        self.register_grant(RefreshGrant)
        self.register_endpoint(LogoutEndpoint(store))

    def authorize_account(
        self, query: AuthorizationQuery, account: Account
    ) -> Response:
        """Redirect to the app with an authorization code for the account."""
        grant = self.get_consent_grant(query, account)
        return self.create_authorization_response(query, account, grant)

    def create_logout_response(self, form: OAuthParameters) -> Response:
        return self.create_endpoint_response("revocation", form)

    def query_client(self, client_id: str) -> AppClient | None:
        return self.client if client_id == self.client.get_client_id() else None

    def create_oauth2_request(self, request: OAuthParameters) -> OAuthRequest:
        return ParsedRequest(self.public_url, request)

    def handle_response(
        self, status: int | None, body: object, headers: list[tuple[str, str]]
    ) -> Response:
        response_class = JSONResponse if isinstance(body, dict) else Response
        return response_class(body, status or 200, dict(headers))

    def save_token(self, token: Mapping[str, object], request: OAuthRequest) -> None:
        """Do nothing: the store saves tokens as it generates them."""

    def send_signal(self, name: str, *args: object, **kwargs: object) -> None:
        """Do nothing: Authlib's signals have no subscriber."""


class S256CodeChallenge(rfc7636.CodeChallenge):
    SUPPORTED_CODE_CHALLENGE_METHOD = CODE_CHALLENGE_METHODS


class CodeGrant(rfc6749.AuthorizationCodeGrant[AppClient, Account, AuthorizationCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = PUBLIC_CLIENT_AUTH_METHODS
    server: OAuthServer

    def validate_authorization_request(self) -> str:
        redirect_uri = super().validate_authorization_request()
        if not self.request.payload.state:
            raise rfc6749.InvalidRequestError("Missing 'state' in request.")
        return redirect_uri

    def save_authorization_code(self, code: str, request: OAuthRequest) -> None:
        query = request.payload.data
        self.server.store.save_authorization_code(
            code, request.user, query["redirect_uri"], query["code_challenge"]
        )

    def query_authorization_code(
        self, code: str, client: AppClient
    ) -> AuthorizationCode | None:
        return self.server.store.lock_authorization_code(code)

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        self.server.store.delete_authorization_code(authorization_code)

    def authenticate_user(self, authorization_code: AuthorizationCode) -> Account:
        return self.server.store.get_account(authorization_code.account_id)

    def generate_token(self, *args: object, **kwargs: object) -> dict[str, object]:
        return self.server.store.start_session(self.request.user).model_dump()


class RefreshGrant(rfc6749.RefreshTokenGrant[AppClient, Account, RefreshToken]):
    TOKEN_ENDPOINT_AUTH_METHODS = PUBLIC_CLIENT_AUTH_METHODS
    server: OAuthServer

    def authenticate_refresh_token(self, refresh_token: str) -> RefreshToken | None:
        return self.server.store.authenticate_refresh_token(refresh_token)

    def authenticate_user(self, refresh_token: RefreshToken) -> Account:
        return self.server.store.get_session_account(refresh_token.session_id)

    def issue_token(
        self, user: Account, refresh_token: RefreshToken
    ) -> dict[str, object]:
        return self.server.store.rotate_tokens(user, refresh_token).model_dump()

    def revoke_old_credential(self, refresh_token: RefreshToken) -> None:
        """Do nothing: the token stays valid until its successor is used."""


class LogoutEndpoint(rfc7009.RevocationEndpoint[AppClient, Account, AuthSession]):
    """Revoking either token of a session ends the whole session."""

    CLIENT_AUTH_METHODS = PUBLIC_CLIENT_AUTH_METHODS

    def __init__(self, store: TokenStore) -> None:
        super().__init__()
        self.store = store

    def query_token(
        self, token_string: str, token_type_hint: str
    ) -> AuthSession | None:
        if token_type_hint == "access_token":
            return self.store.lock_session_by_access_token(token_string)
        return self.store.lock_session_by_refresh_token(token_string)

    def revoke_token(self, token: AuthSession, request: OAuthRequest) -> None:
        self.store.revoke_session(token)
