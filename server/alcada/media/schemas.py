from datetime import datetime
from typing import Self

from pydantic import Field, model_validator

from alcada.core.schemas import RecordId, Timestamp
from alcada.media.models import MediaKind, MediaParentType
from alcada.storage.schemas import StoredFileRecord
from alcada.uploads.schemas import UploadForm

KINDS_BY_PARENT_TYPE = {
    MediaParentType.VISIT: {MediaKind.PHOTO, MediaKind.VIDEO},
    MediaParentType.LEAD: {MediaKind.PHOTO, MediaKind.VIDEO},
    MediaParentType.MEETING: set(MediaKind),
}


class MediaUpload(UploadForm):
    parent_type: MediaParentType
    parent_id: RecordId
    kind: MediaKind
    duration_sec: float | None = Field(
        default=None,
        ge=0,
        allow_inf_nan=False,
        description="A video needs it unless its MP4 or MOV header states a duration, which overrides it.",
    )
    captured_at: Timestamp | None = None

    @model_validator(mode="after")
    def check_kind(self) -> Self:
        if self.kind not in KINDS_BY_PARENT_TYPE[self.parent_type]:
            raise ValueError(f"kind={self.kind} is not allowed with parentType={self.parent_type}.")
        return self


class MediaItemRecord(StoredFileRecord):
    parent_type: MediaParentType
    parent_id: str
    lead_id: str | None
    kind: MediaKind
    duration_sec: float | None
    captured_at: datetime = Field(description="The time of the upload, if the phone sent none.")
