from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from alcada.committees.models import AgendaItemStatus, VoteChoice
from alcada.committees.schemas import Quorum
from alcada.core.schemas import Amount, ApiModel, MediumText, RecordId, SyncedRecord, UpdateModel
from alcada.leads.models import Decision, Product
from alcada.scoring.schemas import Evaluation

MonthlyRate = Annotated[int, Field(strict=True, ge=0, le=100_00, description="185 is 1.85% a month.")]
TermMonths = Annotated[int, Field(strict=True, ge=1, le=600)]


class AgendaItemCreate(ApiModel):
    id: RecordId | None = None
    lead_id: RecordId


class AgendaItemUpdate(UpdateModel):
    order: int = Field(strict=True, ge=1, description="A value past the last item moves the item to the end.")


class VoteCreate(ApiModel):
    choice: VoteChoice
    comment: MediumText | None = None
    conflict_of_interest: bool = Field(default=False, description="Allowed only with an abstention.")


class TermsInput(ApiModel):
    approved_amount: Amount | None = Field(default=None, description="Defaults to the requested amount.")
    monthly_rate_basis_points: MonthlyRate | None = None
    term_months: TermMonths | None = None
    guarantees: MediumText | None = None
    conditions: MediumText | None = None
    valid_until: date | None = None


class DecisionInput(ApiModel):
    decision: Decision
    reason: MediumText | None = Field(default=None, description="Required for a rejection.")
    justification: MediumText | None = Field(
        default=None,
        description="Required to approve or reject without quorum, on a tie or against the majority.",
    )
    terms: TermsInput | None = Field(default=None, description="Kept only for an approval.")


class Terms(ApiModel):
    approved_amount: int
    monthly_rate_basis_points: int | None
    term_months: int | None
    guarantees: str | None
    conditions: str | None
    valid_until: date | None


class Tally(ApiModel):
    approve: int
    reject: int
    abstain: int


class VoteRecord(ApiModel):
    id: str
    agenda_item_id: str
    user_id: str
    choice: VoteChoice
    comment: str | None
    conflict_of_interest: bool
    cast_at: datetime


class AgendaItemColumns(SyncedRecord):
    """The fields of `AgendaItemRecord` that are stored as they are sent."""

    committee_id: str
    lead_id: str
    order: int = Field(description="Starts at 1. A withdrawn item keeps its position.")
    status: AgendaItemStatus
    version: int = Field(description="Votes, evaluations and the moves of other items do not change it.")
    created_at: datetime
    withdrawn_at: datetime | None
    company_name: str
    document_number: str
    product: Product
    requested_amount: int
    frozen_at: datetime | None = Field(
        description="When the first vote or the decision froze the evaluation."
    )
    decision: Decision | None
    reason: str | None
    justification: str | None
    terms: Terms | None
    quorum: Quorum | None = Field(description="The quorum at the time of the decision.")
    decided_at: datetime | None
    decided_by: str | None


class AgendaItemRecord(AgendaItemColumns, Evaluation):
    tally: Tally
    votes: list[VoteRecord] | None = Field(description="Null for a reader without access to deliberations.")
