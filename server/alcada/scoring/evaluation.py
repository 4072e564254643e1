"""Turns a lead's financial statements into ratios, criteria and a score."""

import logging
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from alcada.accounts.models import Organization
from alcada.core.i18n import Language
from alcada.leads.models import Lead
from alcada.scoring.explanations import build_methodology, build_rationale, get_messages
from alcada.scoring.grading import get_criterion_result, get_risk_band
from alcada.scoring.models import FinancialStatement
from alcada.scoring.ratios import RatiosByYear, RatioValue, UnavailableReason, compute_ratios_by_year
from alcada.scoring.schemas import (
    Criterion,
    CriterionSource,
    Evaluation,
    FinancialStatementRecord,
    PendingReason,
    Ratio,
)
from alcada.scoring.scorecard import (
    BUNDLED_MODEL_PATH,
    MAX_SCORE,
    PointsTable,
    Scorecard,
    ScorecardLoadError,
    load_scorecard,
)

logger = logging.getLogger(__name__)


def evaluate_lead(db_session: Session, lead: Lead, scorecard_path: Path | None) -> Evaluation:
    """Evaluate `lead` with the model at `scorecard_path`, or with the bundled model if that is None.

    The file is read on each call, so a repaired or refitted model applies without a restart.
    """
    language = db_session.get_one(Organization, lead.org_id).language
    statements = list_statements(db_session, lead)
    if not statements:
        return build_pending_evaluation(statements, PendingReason.NO_STATEMENTS, language)
    try:
        scorecard = load_scorecard(scorecard_path or BUNDLED_MODEL_PATH)
    except ScorecardLoadError as error:
        logger.error("evaluation of lead_id=%s is pending: %s", lead.id, error)
        return build_pending_evaluation(statements, PendingReason.MODEL_UNAVAILABLE, language)
    return build_evaluation(statements, scorecard, language)


def list_statements(db_session: Session, lead: Lead) -> list[FinancialStatementRecord]:
    query = select(FinancialStatement).filter_by(lead_id=lead.id).order_by(FinancialStatement.fiscal_year)
    return [FinancialStatementRecord.model_validate(row) for row in db_session.scalars(query)]


def build_evaluation(
    statements: list[FinancialStatementRecord], scorecard: Scorecard, language: Language
) -> Evaluation:
    ratios_by_year = compute_ratios_by_year(statements)
    # A refitted model gives no points to a ratio that predicts nothing; that ratio has no criterion.
    criteria = [
        build_criterion(table, ratios_by_year, language) for table in scorecard.tables if table.max_points
    ]
    score = sum(criterion.points for criterion in criteria)
    return Evaluation(
        statements=statements,
        ratios=build_ratios(ratios_by_year, language),
        score=score,
        risk_band=get_risk_band(score),
        criteria=criteria,
        methodology=build_methodology(scorecard, max(ratios_by_year), language),
        model_version=scorecard.version,
        pending_reason=None,
    )


def build_pending_evaluation(
    statements: list[FinancialStatementRecord], reason: PendingReason, language: Language
) -> Evaluation:
    return Evaluation(
        statements=statements,
        ratios=build_ratios(compute_ratios_by_year(statements), language),
        score=None,
        risk_band=None,
        criteria=[],
        methodology="",
        model_version=None,
        pending_reason=reason,
    )


def build_ratios(ratios_by_year: RatiosByYear, language: Language) -> list[Ratio]:
    return [
        Ratio(
            key=key,
            name=get_messages("ratio_names", language)[key],
            value=None if isinstance(value, UnavailableReason) else value,
            period=str(fiscal_year),
            is_percentage=key.is_percentage,
            is_higher_safer=key.direction > 0,
        )
        for fiscal_year, ratios in ratios_by_year.items()
        for key, value in ratios.items()
    ]


def build_criterion(table: PointsTable, ratios_by_year: RatiosByYear, language: Language) -> Criterion:
    latest_ratios = ratios_by_year[max(ratios_by_year)]
    points = compute_points(table, latest_ratios[table.key])
    return Criterion(
        name=get_messages("criterion_names", language)[table.key],
        result=get_criterion_result(points, table.max_points),
        weight=table.max_points / MAX_SCORE,
        rationale=build_rationale(table, ratios_by_year, points, language),
        source=CriterionSource.AI,
        points=points,
        max_points=table.max_points,
    )


def compute_points(table: PointsTable, value: RatioValue) -> int:
    match value:
        case UnavailableReason.NO_LIABILITIES | UnavailableReason.NO_CURRENT_LIABILITIES:
            return table.max_points
        case UnavailableReason.NO_PREVIOUS_STATEMENT:
            return table.neutral_points
        case UnavailableReason.NO_SALES | UnavailableReason.NO_PREVIOUS_SALES | UnavailableReason.NO_ASSETS:
            return 0
        case _:
            return table.get_points(value)
