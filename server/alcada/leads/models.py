from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from alcada.core.changes import SyncedModel, build_change_index


class Product(StrEnum):
    RECEIVABLES = "receivables"
    CCB = "CCB"
    CRI = "CRI"
    CRA = "CRA"
    FIDC = "FIDC"


class Stage(StrEnum):
    """Declared in funnel order."""

    PROSPECT = "prospect"
    QUALIFIED = "qualified"
    PROPOSAL = "proposal"
    COMMITTEE = "committee"
    WON = "won"
    LOST = "lost"
    CLIENT = "client"


class Decision(StrEnum):
    APPROVED = "approved"
    REJECTED = "rejected"
    POSTPONED = "postponed"


class Lead(SyncedModel):
    __tablename__ = "leads"
    __table_args__ = (
        build_change_index(),
        Index(None, "org_id", "document_number", unique=True, sqlite_where=text("deleted_at IS NULL")),
        Index(None, "org_id", "search_text", sqlite_where=text("deleted_at IS NULL")),
        Index(None, "org_id", "owner_id", sqlite_where=text("deleted_at IS NULL")),
    )

    owner_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    company_name: Mapped[str]
    document_number: Mapped[str]
    contact_name: Mapped[str]
    contact_phone: Mapped[str]
    requested_amount: Mapped[int]
    product: Mapped[Product]
    stage: Mapped[Stage]
    lost_reason: Mapped[str | None]
    notes: Mapped[str]
    search_text: Mapped[str]
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    won_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    # The committees package writes these, so that the lead rules need not import it.
    has_agenda_items: Mapped[bool] = mapped_column(default=False)
    is_locked: Mapped[bool] = mapped_column(default=False)
    latest_decision: Mapped[Decision | None]
    approved_item_id: Mapped[str | None]


class StageChange(SyncedModel):
    __tablename__ = "stage_changes"
    __table_args__ = (build_change_index(),)

    lead_id: Mapped[str] = mapped_column(ForeignKey("leads.id"))
    from_stage: Mapped[Stage]
    to_stage: Mapped[Stage]
    lost_reason: Mapped[str | None]
    changed_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    changed_at: Mapped[datetime]
