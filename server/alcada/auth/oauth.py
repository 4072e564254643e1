"""Adapts Authlib's authorization code grant, which has no FastAPI integration, to this server."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from authlib.oauth2.rfc6749 import AuthorizationCodeGrant, AuthorizationServer, ClientMixin, OAuth2Request
from authlib.oauth2.rfc6749.requests import BasicOAuth2Payload
from authlib.oauth2.rfc7636 import CodeChallenge
from pydantic import BaseModel
from sqlalchemy.orm import Session

from alcada.accounts.single_use_tokens import find_unexpired_token
from alcada.auth.models import AuthorizationCode
from alcada.auth.schemas import TokenResponse
from alcada.auth.sessions import APP_SESSION_LIFETIME, issue_token
from alcada.core.settings import Settings

APP_CLIENT_ID = "alcada-app"
AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class OAuthResponse:
    status_code: int
    body: Any
    headers: dict[str, str]


class OAuthRequest(OAuth2Request):
    def __init__(self, settings: Settings, parameters: BaseModel) -> None:
        super().__init__("POST", settings.public_url)
        self._parameters = parameters.model_dump()
        self.payload = BasicOAuth2Payload(self._parameters)

    @property
    def form(self) -> dict[str, Any]:
        return self._parameters


@dataclass(frozen=True)
class AppClient(ClientMixin):
    """The phone app: a public client, so it has no secret."""

    redirect_uris: Sequence[str]

    def get_allowed_scope(self, _scope: str | None) -> str:
        return ""

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in self.redirect_uris

    def check_endpoint_auth_method(self, method: str, _endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type == "authorization_code"


class AppGrant(AuthorizationCodeGrant):
    TOKEN_ENDPOINT_AUTH_METHODS = ("none",)

    def save_authorization_code(self, code: str, request: OAuthRequest) -> None:
        authorization_code = AuthorizationCode(
            user_id=request.user,
            redirect_uri=request.form["redirect_uri"],
            code_challenge=request.form["code_challenge"],
        )
        authorization_code.set_token(code, AUTHORIZATION_CODE_LIFETIME)
        self.server.db_session.add(authorization_code)

    def query_authorization_code(self, code: str, _client: AppClient) -> AuthorizationCode | None:
        return find_unexpired_token(self.server.db_session, AuthorizationCode, code)

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        self.server.db_session.delete(authorization_code)

    def authenticate_user(self, authorization_code: AuthorizationCode) -> str:
        return authorization_code.user_id


class OAuthServer(AuthorizationServer):
    """Scoped to one transaction. Write transactions are serial, so a code is exchanged at most once."""

    def __init__(self, db_session: Session, settings: Settings) -> None:
        super().__init__()
        self.db_session = db_session
        self._settings = settings
        self.register_grant(AppGrant, [CodeChallenge(required=True)])
        self.register_token_generator("default", self._issue_access_token)

    def query_client(self, client_id: str) -> AppClient | None:
        return AppClient(self._settings.redirect_uris) if client_id == APP_CLIENT_ID else None

    def create_oauth2_request(self, parameters: BaseModel) -> OAuthRequest:
        return OAuthRequest(self._settings, parameters)

    def handle_response(self, status: int, body: object, headers: list[tuple[str, str]]) -> OAuthResponse:
        return OAuthResponse(status, body, dict(headers))

    def save_token(self, _token: object, _request: OAuthRequest) -> None:
        """`issue_token` has already stored the session."""

    def send_signal(self, _name: str, **_arguments: object) -> None:
        """Nothing subscribes to Authlib's signals."""

    def _issue_access_token(self, user: str, **_grant_details: object) -> dict[str, Any]:
        return TokenResponse(
            access_token=issue_token(self.db_session, self._settings, user_id=user),
            token_type="Bearer",
            expires_in=int(APP_SESSION_LIFETIME.total_seconds()),
        ).model_dump()
