from datetime import datetime
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from alcada.core.pagination import PageQuery
from alcada.core.schemas import (
    OMITTED,
    ApiModel,
    LongText,
    MediumText,
    RecordId,
    RecordIds,
    RequiredShortText,
    SyncedRecord,
    Timestamp,
    UpdateModel,
)
from alcada.visits.models import MAX_VISIT_MEDIA_COUNT, VisitSyncState

Address = Annotated[MediumText | None, AfterValidator(lambda address: address or None)]


class VisitCreate(ApiModel):
    id: RecordId | None = None
    lead_id: RecordId
    visited_at: Timestamp
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)
    accuracy_meters: float | None = Field(default=None, ge=0, allow_inf_nan=False)
    address: Address = None
    purpose: RequiredShortText
    findings: LongText = ""
    next_steps: LongText = ""
    media_ids: RecordIds = Field(
        default_factory=list,
        description=f"The ids of at most {MAX_VISIT_MEDIA_COUNT} files that will follow, in display order.",
    )

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be sent together.")
        return self


class VisitUpdate(UpdateModel):
    address: Address = None
    purpose: RequiredShortText = OMITTED
    findings: LongText = OMITTED
    next_steps: LongText = OMITTED
    discarded_media_ids: RecordIds = Field(
        default_factory=list,
        exclude=True,
        description="Announced files that will not be uploaded. Sent alone, it ignores and keeps `version`.",
    )


class VisitQuery(PageQuery):
    lead_id: RecordId | None = None


class VisitRecord(SyncedRecord):
    lead_id: str
    author_id: str
    visited_at: datetime
    lat: float | None
    lng: float | None
    accuracy_meters: float | None
    address: str | None
    purpose: str
    findings: str
    next_steps: str
    media_ids: list[str] = Field(description="Stored and pending files, in display order.")
    pending_media_ids: list[str]
    sync_state: VisitSyncState
    version: int = Field(description="Counts corrections of the text; files do not change it.")
    created_at: datetime
    corrected_at: datetime | None
