from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from alcada.core.clock import get_current_time
from alcada.core.orm import Base


class AuditEvent(Base):
    """Database triggers refuse every UPDATE and DELETE on this table."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "org_id", "occurred_at"), Index(None, "org_id", "actor_id", "occurred_at"))

    id: Mapped[int] = mapped_column(primary_key=True)
    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    # Null for an action of the server's operator.
    actor_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    record_id: Mapped[str]
    lead_id: Mapped[str | None] = mapped_column(index=True)
    details: Mapped[dict[str, Any]]
    occurred_at: Mapped[datetime] = mapped_column(default=get_current_time)
