from typing import Literal

from pydantic import BaseModel, Field

from alcada.accounts.schemas import OrganizationRecord, UserRecord
from alcada.core.schemas import ApiModel


class SessionProfile(ApiModel):
    user: UserRecord
    organization: OrganizationRecord


class Credentials(BaseModel):
    email: str = ""
    password: str = Field(default="", repr=False)


class AuthorizationQuery(BaseModel):
    response_type: Literal["code"]
    client_id: str
    # Authlib quotes a refused URI in its error description, and raises ValueError on any other character.
    redirect_uri: str = Field(pattern=r"^[\x21\x23-\x5b\x5d-\x7e]+$")
    state: str = Field(default="", max_length=1000)
    # Authlib alone would accept the "plain" method, and a request without a challenge.
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]
    ui_locales: str | None = Field(default=None, description="The language of the page: en or pt-BR.")


class TokenRequest(BaseModel):
    """A request that omits a field is refused with an OAuth error."""

    grant_type: str = ""
    client_id: str = ""
    code: str = ""
    redirect_uri: str = ""
    code_verifier: str = ""


class TokenResponse(BaseModel):
    access_token: str
    token_type: Literal["Bearer"]
    expires_in: int = Field(description="Seconds. The token also expires after 30 days without use.")


class TokenErrorBody(BaseModel):
    """Both the API's error body and that of RFC 6749, section 5.2."""

    code: str
    message: str
    error: str
    error_description: str = ""
