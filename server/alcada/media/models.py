from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alcada.core.changes import build_change_index
from alcada.storage.models import StoredFileModel


class MediaParentType(StrEnum):
    VISIT = "visit"
    LEAD = "lead"
    MEETING = "meeting"


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"
    AUDIO = "audio"
    FILE = "file"


class MediaItem(StoredFileModel):
    __tablename__ = "media_items"
    __table_args__ = (build_change_index(),)

    parent_type: Mapped[MediaParentType]
    parent_id: Mapped[str] = mapped_column(index=True)
    # Null for the media of a meeting.
    lead_id: Mapped[str | None] = mapped_column(ForeignKey("leads.id"))
    kind: Mapped[MediaKind]
    duration_sec: Mapped[float | None]
    captured_at: Mapped[datetime]
