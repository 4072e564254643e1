from typing import Literal

from pydantic import Field

from alcada.accounts.schemas import OrganizationRecord, UserRecord
from alcada.core.schemas import ApiModel, Deletion
from alcada.leads.schemas import LeadRecord, StageChangeRecord


class SyncPage(ApiModel):
    cursor: str
    change_sequence: int = Field(description="The page covers every change up to this value.")
    has_more: bool
    organizations: list[OrganizationRecord]
    users: list[UserRecord]
    leads: list[LeadRecord]
    stage_changes: list[StageChangeRecord]
    deletions: list[Deletion]


class SocketCredentials(ApiModel):
    token: str


SocketEventType = Literal["ready", "changed", "heartbeat"]
