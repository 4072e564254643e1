from alcada.core.i18n import Language
from alcada.scoring.evaluation import build_evaluation
from alcada.scoring.schemas import FinancialFigures, FinancialStatementRecord
from alcada.scoring.scorecard import Bin, PointsTable, Scorecard, TrainingSummary
from tests.support.statements import STATEMENT_FIGURES


def build_table(key, points_by_threshold, neutral_points=50):
    bins = [Bin(threshold=threshold, points=points) for threshold, points in points_by_threshold.items()]
    return PointsTable(key=key, neutral_points=neutral_points, bins=bins)


# Fixed, so that refitting the bundled model changes no expected value.
SCORECARD = Scorecard(
    format_version=1,
    version="test-model",
    training=TrainingSummary(source="organization", company_count=1200, default_count=90),
    tables=[
        build_table("operating_margin", {0: 200, 0.1: 300}),
        build_table("sales_growth", {0: 120, 0.1: 200}),
        build_table("current_ratio", {1: 90, 1.3: 200}),
        build_table("cash_flow_to_liabilities", {0.2: 100}),
        build_table("retained_earnings_to_assets", {0.1: 30, 0.3: 100}),
        build_table("liabilities_to_assets", {0.7: 60, 0.4: 100}),
    ],
)


def build_statement(fiscal_year=2024, **overrides):
    return FinancialStatementRecord(
        id=f"statement-{fiscal_year}",
        change_sequence=1,
        lead_id="lead-1",
        fiscal_year=fiscal_year,
        version=1,
        entered_by="user-1",
        entered_at="2025-03-01T12:00:00Z",
        **FinancialFigures(**STATEMENT_FIGURES | overrides).model_dump(),
    )


def evaluate_statements(*statements, scorecard=SCORECARD, language=Language.ENGLISH):
    return build_evaluation(list(statements), scorecard, language)


def get_criterion(evaluation, name):
    return next(criterion for criterion in evaluation.criteria if criterion.name == name)
