from typing import Literal

from pydantic import Field

from alcada.accounts.schemas import OrganizationRecord, UserRecord
from alcada.committees.agenda_schemas import AgendaItemRecord
from alcada.committees.schemas import CommitteeRecord
from alcada.core.schemas import ApiModel, Deletion
from alcada.documents.schemas import DocumentRecord
from alcada.leads.schemas import LeadRecord, StageChangeRecord
from alcada.media.schemas import MediaItemRecord
from alcada.scoring.schemas import FinancialStatementRecord
from alcada.tasks.schemas import TaskRecord
from alcada.visits.schemas import VisitRecord


class SyncPage(ApiModel):
    cursor: str
    change_sequence: int = Field(description="The page covers every change up to this value.")
    has_more: bool
    organizations: list[OrganizationRecord]
    users: list[UserRecord]
    leads: list[LeadRecord]
    stage_changes: list[StageChangeRecord]
    tasks: list[TaskRecord]
    visits: list[VisitRecord]
    documents: list[DocumentRecord]
    media_items: list[MediaItemRecord]
    financial_statements: list[FinancialStatementRecord]
    committees: list[CommitteeRecord]
    agenda_items: list[AgendaItemRecord]
    deletions: list[Deletion]


class SocketCredentials(ApiModel):
    token: str


SocketEventType = Literal["ready", "changed", "heartbeat"]
