from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from alcada.committees.models import CommitteeStatus
from alcada.core.schemas import OMITTED, ApiModel, RecordId, RecordIds, SyncedRecord, Timestamp, UpdateModel

# Not trimmed: the app autosaves during typing, so the response must equal the request.
MinutesText = Annotated[str, StringConstraints(max_length=100_000)]


class Quorum(ApiModel):
    present_count: int = Field(description="Attendees with voting rights.")
    required_count: int
    is_met: bool


class CommitteeCreate(ApiModel):
    id: RecordId | None = None
    scheduled_at: Timestamp


class CommitteeUpdate(UpdateModel):
    """Conflicts only when one of the fields sent was changed after `version`."""

    scheduled_at: Timestamp = OMITTED
    minutes: MinutesText = OMITTED
    attendee_ids: RecordIds = OMITTED


class CommitteeClose(ApiModel):
    pending_media_ids: RecordIds = Field(
        default_factory=list, description="Recordings and files that may be uploaded after the close."
    )


class CommitteeRecord(SyncedRecord):
    org_id: str
    scheduled_at: datetime
    status: CommitteeStatus = Field(description="A cancelled meeting is `closed` and has no `closedAt`.")
    secretary_id: str = Field(description="Who last scheduled, started or closed the meeting.")
    minutes: str | None = Field(description="Null for a reader without access to deliberations.")
    attendee_ids: list[str]
    version: int
    started_at: datetime | None
    closed_at: datetime | None
    cancelled_at: datetime | None
    minutes_saved_at: datetime | None
    pending_media_ids: list[str]
    quorum: Quorum | None = Field(description="Set at the close.")
