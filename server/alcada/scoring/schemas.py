from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from alcada.core.schemas import ApiModel, RecordId, SyncedRecord, Version
from alcada.scoring.grading import CriterionResult, RiskBand
from alcada.scoring.ratio_definitions import RatioKey

# R$ 10 trillion, which is still a safe integer in JavaScript.
MAX_FIGURE_CENTS = 10**15

Figure = Annotated[int, Field(strict=True, ge=0, le=MAX_FIGURE_CENTS)]
SignedFigure = Annotated[int, Field(strict=True, ge=-MAX_FIGURE_CENTS, le=MAX_FIGURE_CENTS)]


class FinancialFigures(ApiModel):
    """Cents of BRL."""

    net_sales: Figure
    operating_profit: SignedFigure
    net_profit: SignedFigure
    depreciation: Figure
    current_assets: Figure
    total_assets: Figure
    current_liabilities: Figure
    total_liabilities: Figure = Field(description="Current and non-current liabilities, without equity.")
    retained_earnings: SignedFigure


class FinancialStatementInput(FinancialFigures):
    id: RecordId | None = Field(default=None, description="Used only when the statement is new.")
    version: Version | None = Field(
        default=None, description="The expected version: 0 for a new statement, null to skip the check."
    )


class FinancialStatementRecord(FinancialFigures, SyncedRecord):
    lead_id: str
    fiscal_year: int
    version: int
    entered_by: str = Field(description="The user who last changed the figures.")
    entered_at: datetime


class Ratio(ApiModel):
    key: RatioKey
    name: str
    value: float | None = Field(description="0.094 is 9.4%. Null when the ratio cannot be calculated.")
    period: str = Field(description="The fiscal year.")
    is_percentage: bool
    is_higher_safer: bool


class CriterionSource(StrEnum):
    AI = "ai"
    ANALYST = "analyst"


class Criterion(ApiModel):
    name: str
    result: CriterionResult
    weight: float = Field(description="The share of the 1000 points, from 0 to 1.")
    rationale: str
    source: CriterionSource
    points: int
    max_points: int = Field(description="0 for an analyst's criterion.")


class PendingReason(StrEnum):
    NO_STATEMENTS = "no_statements"
    MODEL_UNAVAILABLE = "model_unavailable"


class Evaluation(ApiModel):
    statements: list[FinancialStatementRecord] = Field(description="The inputs, oldest first.")
    ratios: list[Ratio] = Field(description="Every ratio of every statement, oldest first.")
    score: int | None
    risk_band: RiskBand | None
    criteria: list[Criterion]
    methodology: str = Field(description="Paragraphs separated by a blank line. Empty while pending.")
    model_version: str | None
    pending_reason: PendingReason | None = Field(description="Set exactly when `score` is null.")
