from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from alcada.core.changes import SyncedModel, build_change_index


class Priority(StrEnum):
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


class Task(SyncedModel):
    __tablename__ = "tasks"
    __table_args__ = (build_change_index(), Index(None, "owner_id", "id"))

    owner_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    lead_id: Mapped[str | None] = mapped_column(ForeignKey("leads.id"))
    title: Mapped[str]
    priority: Mapped[Priority]
    due_at: Mapped[datetime]
    done_at: Mapped[datetime | None]
    reminder: Mapped[bool]
    version: Mapped[int] = mapped_column(default=1)
    deleted_at: Mapped[datetime | None]

    @property
    def done(self) -> bool:
        return self.done_at is not None
