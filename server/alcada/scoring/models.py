from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from alcada.core.changes import SyncedModel, build_change_index
from alcada.core.orm import Base


class FinancialStatement(SyncedModel):
    __tablename__ = "financial_statements"
    __table_args__ = (build_change_index(), UniqueConstraint("lead_id", "fiscal_year"))

    lead_id: Mapped[str] = mapped_column(ForeignKey("leads.id"))
    fiscal_year: Mapped[int]
    version: Mapped[int]
    entered_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    entered_at: Mapped[datetime]

    net_sales: Mapped[int]
    operating_profit: Mapped[int]
    net_profit: Mapped[int]
    depreciation: Mapped[int]
    current_assets: Mapped[int]
    total_assets: Mapped[int]
    current_liabilities: Mapped[int]
    total_liabilities: Mapped[int]
    retained_earnings: Mapped[int]


class EvaluationRequest(Base):
    """Marks a lead's evaluation as stale. A job in the committees package consumes it from `due_at` on."""

    __tablename__ = "evaluation_requests"

    lead_id: Mapped[str] = mapped_column(ForeignKey("leads.id"), primary_key=True)
    due_at: Mapped[datetime]
