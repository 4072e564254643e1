from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from alcada.core.changes import SyncedModel, build_change_index

MAX_VISIT_MEDIA_COUNT = 20


class VisitSyncState(StrEnum):
    """The states "local" and "failed" exist only on the author's phone."""

    UPLOADING = "uploading"
    SYNCED = "synced"


class Visit(SyncedModel):
    __tablename__ = "visits"
    __table_args__ = (
        build_change_index(),
        Index(None, "org_id", "id"),
        Index(None, "org_id", "lead_id", "id"),
    )

    lead_id: Mapped[str] = mapped_column(ForeignKey("leads.id"))
    author_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    visited_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_meters: Mapped[float | None]
    address: Mapped[str | None]
    purpose: Mapped[str]
    findings: Mapped[str]
    next_steps: Mapped[str]
    media_ids: Mapped[list[str]]
    pending_media_ids: Mapped[list[str]]
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
    corrected_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def sync_state(self) -> VisitSyncState:
        return VisitSyncState.UPLOADING if self.pending_media_ids else VisitSyncState.SYNCED
