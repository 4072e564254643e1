from pydantic import Field

from alcada.core.actor import Role
from alcada.core.i18n import Language
from alcada.core.schemas import SyncedRecord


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
