import hashlib
import json
from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index, String, UniqueConstraint, cast, text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from alcada.core.changes import SyncedModel, build_change_index
from alcada.core.clock import get_current_time
from alcada.core.orm import Base, PrimaryKey
from alcada.leads.models import Decision, Lead, Product, Stage


class CommitteeStatus(StrEnum):
    SCHEDULED = "scheduled"
    IN_SESSION = "in_session"
    CLOSED = "closed"


class AgendaItemStatus(StrEnum):
    OPEN = "open"
    DECIDED = "decided"
    WITHDRAWN = "withdrawn"


class VoteChoice(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    ABSTAIN = "abstain"


class Committee(SyncedModel):
    """One meeting. A cancelled meeting has the status `closed`, a `cancelled_at` and no `closed_at`."""

    __tablename__ = "committees"
    __table_args__ = (build_change_index(), Index(None, "status", "scheduled_at"))

    id: Mapped[PrimaryKey] = mapped_column()
    scheduled_at: Mapped[datetime] = mapped_column()
    # Chronological and unique, as a page cursor must be. `id` is the column above, not the builtin.
    sort_key: Mapped[str] = column_property(cast(scheduled_at, String) + cast(id, String))  # noqa: A003
    status: Mapped[CommitteeStatus] = mapped_column(default=CommitteeStatus.SCHEDULED)
    secretary_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    minutes: Mapped[str] = mapped_column(default="")
    attendee_ids: Mapped[list[str]] = mapped_column(default=list)
    version: Mapped[int] = mapped_column(default=1)
    # Maps each editable field to the `version` at which it last changed.
    field_versions: Mapped[dict[str, int]] = mapped_column(JSON, default=dict)
    started_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    minutes_saved_at: Mapped[datetime | None]
    pending_media_ids: Mapped[list[str]] = mapped_column(default=list)
    quorum: Mapped[dict[str, Any] | None]
    # The meeting's local date when its agenda was mailed. Moving it to another day mails the agenda again.
    agenda_mailed_for: Mapped[date | None]


class AgendaItem(SyncedModel):
    __tablename__ = "agenda_items"
    __table_args__ = (
        build_change_index(),
        Index("uq_agenda_items_open_lead_id", "lead_id", unique=True, sqlite_where=text("status = 'open'")),
    )

    committee_id: Mapped[str] = mapped_column(ForeignKey("committees.id"), index=True)
    lead_id: Mapped[str] = mapped_column(ForeignKey("leads.id"), index=True)
    order: Mapped[int]
    status: Mapped[AgendaItemStatus] = mapped_column(default=AgendaItemStatus.OPEN, index=True)
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    withdrawn_at: Mapped[datetime | None]

    company_name: Mapped[str]
    document_number: Mapped[str]
    product: Mapped[Product]
    requested_amount: Mapped[int]

    evaluation: Mapped[dict[str, Any]]
    analyst_criteria: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    frozen_at: Mapped[datetime | None]

    decision: Mapped[Decision | None]
    reason: Mapped[str | None]
    justification: Mapped[str | None]
    terms: Mapped[dict[str, Any] | None]
    quorum: Mapped[dict[str, Any] | None]
    decided_at: Mapped[datetime | None]
    decided_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))

    # The lead's columns before it was sent, which withdrawing, postponing and reopening restore.
    previous_stage: Mapped[Stage]
    previous_lost_reason: Mapped[str | None]
    previous_won_at: Mapped[datetime | None]
    previous_approved_item_id: Mapped[str | None]
    previous_decision: Mapped[Decision | None]

    committee: Mapped[Committee] = relationship()
    lead: Mapped[Lead] = relationship()
    votes: Mapped[list["Vote"]] = relationship(lazy="selectin", order_by="Vote.cast_at")


class Vote(Base):
    __tablename__ = "votes"
    __table_args__ = (UniqueConstraint("agenda_item_id", "user_id"),)

    id: Mapped[PrimaryKey]
    agenda_item_id: Mapped[str] = mapped_column(ForeignKey("agenda_items.id"))
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    choice: Mapped[VoteChoice]
    comment: Mapped[str | None]
    conflict_of_interest: Mapped[bool]
    cast_at: Mapped[datetime]


class MeetingAttachment(Base):
    """A line of the minutes' list of attachments. The media package adds one with each meeting upload."""

    __tablename__ = "meeting_attachments"

    media_id: Mapped[str] = mapped_column(primary_key=True)
    committee_id: Mapped[str] = mapped_column(ForeignKey("committees.id"), index=True)
    is_recording: Mapped[bool]
    file_name: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    uploaded_at: Mapped[datetime] = mapped_column(default=get_current_time)


class FrozenMinutes(Base):
    """The record of a meeting as it stood at its close. `snapshot` is a `MinutesSnapshot`."""

    __tablename__ = "frozen_minutes"

    committee_id: Mapped[str] = mapped_column(ForeignKey("committees.id"), primary_key=True)
    snapshot: Mapped[dict[str, Any]]
    # When to attach the extracts and queue the mail. Null once that is done.
    publish_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def sha256(self) -> str:
        """Printed on the PDFs and logged at the close, so an auditor can match one against the other."""
        return hashlib.sha256(json.dumps(self.snapshot, sort_keys=True).encode()).hexdigest()
