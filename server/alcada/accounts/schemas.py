from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from alcada.core.actor import Role
from alcada.core.i18n import Language
from alcada.core.schemas import ApiModel, RequiredShortText, SyncedRecord

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 128


def check_time_zone(time_zone: str) -> str:
    if time_zone not in available_timezones():
        raise ValueError("Use an IANA time zone, such as America/Sao_Paulo.")
    return time_zone


def check_email_is_ascii(email: str) -> str:
    """A browser's email field refuses other characters, so such an account could never sign in."""
    if not email.isascii():
        raise ValueError("Use an email address without accents.")
    return email


NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]


class OrganizationRecord(SyncedRecord):
    name: str
    language: Language
    time_zone: str
    quorum: int | None = Field(description="Null means more than half of the active voters.")


class UserRecord(SyncedRecord):
    org_id: str
    name: str
    email: str
    roles: list[Role]
    can_vote: bool
    is_active: bool


class OrganizationUpdate(ApiModel):
    name: RequiredShortText
    language: Language
    time_zone: Annotated[str, AfterValidator(check_time_zone)]
    quorum: int | None = Field(default=None, ge=1, le=1000)


class MemberPermissions(ApiModel):
    roles: set[Role] = Field(min_length=1)
    can_vote: bool = False


class InvitationCreate(MemberPermissions):
    email: Annotated[EmailStr, AfterValidator(check_email_is_ascii)]


class InvitationAcceptance(ApiModel):
    name: RequiredShortText
    password: NewPassword


class PasswordUpdate(ApiModel):
    password: NewPassword
