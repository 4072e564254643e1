"""A closed meeting's record, with names in place of ids, so that later edits cannot alter its minutes."""

from datetime import date, datetime

from pydantic import BaseModel

from alcada.committees.agenda_schemas import Tally, Terms
from alcada.committees.localizer import Localizer
from alcada.committees.models import VoteChoice
from alcada.committees.schemas import Quorum
from alcada.core.i18n import Language
from alcada.leads.models import Decision, Product
from alcada.scoring.grading import RiskBand


class AttendeeSnapshot(BaseModel):
    user_id: str
    name: str
    can_vote: bool


class VoteSnapshot(BaseModel):
    user_id: str
    voter_name: str
    choice: VoteChoice
    comment: str | None
    conflict_of_interest: bool
    cast_at: datetime


class ItemSnapshot(BaseModel):
    lead_id: str
    order: int
    company_name: str
    document_number: str
    product: Product
    requested_amount: int
    score: int | None
    risk_band: RiskBand | None
    model_version: str | None
    tally: Tally
    votes: list[VoteSnapshot]
    # None for a withdrawn item, as are the fields below.
    decision: Decision | None
    reason: str | None
    justification: str | None
    terms: Terms | None
    quorum: Quorum | None
    decided_at: datetime | None
    decided_by_name: str | None


class MinutesSnapshot(BaseModel):
    organization_name: str
    language: Language
    time_zone: str
    scheduled_at: datetime
    started_at: datetime
    closed_at: datetime
    secretary_id: str
    secretary_name: str
    attendees: list[AttendeeSnapshot]
    quorum: Quorum
    items: list[ItemSnapshot]
    minutes: str

    @property
    def localizer(self) -> Localizer:
        return Localizer(self.language, self.time_zone)

    @property
    def meeting_date(self) -> date:
        return self.localizer.get_local_date(self.started_at)

    def format_meeting_date(self) -> str:
        return self.localizer.format_date(self.meeting_date)


class AttachmentSummary(BaseModel, from_attributes=True):
    is_recording: bool
    file_name: str
    size_bytes: int
    sha256: str
    uploaded_at: datetime


class MeetingRecord(BaseModel):
    """What the PDFs print. Attachments are outside the snapshot because announced ones arrive after it."""

    snapshot: MinutesSnapshot
    sha256: str
    attachments: list[AttachmentSummary]
    pending_attachment_count: int
