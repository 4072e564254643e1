from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from alcada.core.pagination import PageQuery
from alcada.core.schemas import (
    OMITTED,
    Amount,
    ApiModel,
    LongText,
    MediumText,
    RecordId,
    RequiredShortText,
    ShortText,
    SyncedRecord,
    UpdateModel,
)
from alcada.leads.document_number import parse_document_number
from alcada.leads.models import Decision, Product, Stage
from alcada.leads.phone_number import parse_phone_number

DocumentNumber = Annotated[ShortText, AfterValidator(parse_document_number)]
PhoneNumber = Annotated[ShortText, AfterValidator(parse_phone_number)]


class LeadCreate(ApiModel):
    id: RecordId | None = None
    company_name: RequiredShortText
    document_number: DocumentNumber
    contact_name: ShortText = ""
    contact_phone: PhoneNumber = ""
    requested_amount: Amount
    product: Product
    stage: Stage = Stage.PROSPECT
    lost_reason: MediumText | None = None
    notes: LongText = ""


class LeadUpdate(UpdateModel):
    company_name: RequiredShortText = OMITTED
    document_number: DocumentNumber = OMITTED
    contact_name: ShortText = OMITTED
    contact_phone: PhoneNumber = OMITTED
    requested_amount: Amount = OMITTED
    product: Product = OMITTED
    stage: Stage = OMITTED
    lost_reason: MediumText | None = None
    notes: LongText = OMITTED


class LeadSearchQuery(PageQuery):
    q: Annotated[str, StringConstraints(strip_whitespace=True, min_length=3, max_length=200)]
    limit: int = Field(default=50, ge=1, le=500)


class LeadRecord(SyncedRecord):
    org_id: str
    owner_id: str
    company_name: str
    document_number: str
    contact_name: str
    contact_phone: str
    requested_amount: int
    product: Product
    stage: Stage
    lost_reason: str | None
    notes: str
    version: int
    created_at: datetime
    updated_at: datetime
    won_at: datetime | None
    has_agenda_items: bool
    is_locked: bool = Field(
        description="True from sending to committee until withdrawal or the meeting's close."
    )
    latest_decision: Decision | None = Field(
        description="The latest approval or rejection; `postponed` only while there has been neither."
    )
    approved_item_id: str | None = Field(description="The agenda item behind the current win, if any.")


class StageChangeRecord(SyncedRecord):
    lead_id: str
    from_stage: Stage
    to_stage: Stage
    lost_reason: str | None
    changed_by: str
    changed_at: datetime
