import pytest
from hypothesis import given
from hypothesis import strategies as st

from alcada.core.i18n import Language
from alcada.scoring.schemas import MAX_FIGURE_CENTS
from alcada.scoring.scorecard import load_bundled_scorecard
from tests.scoring.factories import (
    SCORECARD,
    build_statement,
    build_table,
    evaluate_statements,
    get_criterion,
)
from tests.support.statements import STATEMENT_FIGURES

SIGNED_FIELDS = ["operatingProfit", "netProfit", "retainedEarnings"]
NO_LIABILITIES = {"currentLiabilities": 0, "totalLiabilities": 0}
NO_ASSETS = {"currentAssets": 0, "totalAssets": 0}

amounts = st.just(0) | st.integers(0, 1000) | st.integers(0, MAX_FIGURE_CENTS)
signed_amounts = st.integers(-1000, 1000) | st.integers(-MAX_FIGURE_CENTS, MAX_FIGURE_CENTS)
figure_sets = st.fixed_dictionaries(
    {name: signed_amounts if name in SIGNED_FIELDS else amounts for name in STATEMENT_FIGURES}
)


def get_ratio_values(evaluation, period="2024"):
    return {ratio.key: ratio.value for ratio in evaluation.ratios if ratio.period == period}


@pytest.fixture
def evaluation():
    return evaluate_statements(build_statement(2023, netSales=8_000_000_00), build_statement(2024))


def test_ratios_follow_their_formulas(evaluation):
    assert get_ratio_values(evaluation) == {
        "operating_margin": 0.094,
        "sales_growth": 0.25,
        "current_ratio": 1.08,
        "cash_flow_to_liabilities": 0.22,
        "retained_earnings_to_assets": 0.12,
        "liabilities_to_assets": 0.61,
    }


def test_earlier_year_has_its_own_ratios(evaluation):
    assert get_ratio_values(evaluation, "2023")["operating_margin"] == 0.1175


def test_criteria_grade_the_latest_year(evaluation):
    assert [(item.name, item.points, item.weight, item.result) for item in evaluation.criteria] == [
        ("Profitability", 200, 0.3, "attention"),
        ("Growth", 200, 0.2, "pass"),
        ("Liquidity", 90, 0.2, "attention"),
        ("Repayment capacity", 100, 0.1, "pass"),
        ("Retained earnings", 30, 0.1, "fail"),
        ("Leverage", 60, 0.1, "attention"),
    ]


def test_score_sets_the_risk_band(evaluation):
    assert (evaluation.score, evaluation.risk_band) == (680, "moderate")


@pytest.mark.parametrize(
    ("figures", "key", "criterion_name", "expected_points"),
    [
        ({"netSales": 0}, "operating_margin", "Profitability", 0),
        (NO_LIABILITIES, "current_ratio", "Liquidity", 200),
        (NO_LIABILITIES, "cash_flow_to_liabilities", "Repayment capacity", 100),
        (NO_ASSETS, "retained_earnings_to_assets", "Retained earnings", 0),
        (NO_ASSETS, "liabilities_to_assets", "Leverage", 0),
        (NO_ASSETS | NO_LIABILITIES, "liabilities_to_assets", "Leverage", 100),
    ],
)
def test_zero_denominator_is_scored_without_a_ratio(figures, key, criterion_name, expected_points):
    evaluation = evaluate_statements(build_statement(**figures))

    assert get_ratio_values(evaluation)[key] is None
    assert get_criterion(evaluation, criterion_name).points == expected_points


@pytest.mark.parametrize("fiscal_years", [[2024], [2022, 2024]])
def test_growth_without_the_previous_year_earns_neutral_points(fiscal_years):
    evaluation = evaluate_statements(*map(build_statement, fiscal_years))

    assert get_criterion(evaluation, "Growth").points == 50


def test_growth_after_a_year_without_sales_earns_no_points():
    evaluation = evaluate_statements(build_statement(2023, netSales=0), build_statement(2024))

    assert get_criterion(evaluation, "Growth").points == 0


def test_ratio_without_points_has_no_criterion():
    tables = [build_table("operating_margin", {0: 1000}), build_table("sales_growth", {}, neutral_points=0)]

    evaluation = evaluate_statements(
        build_statement(), scorecard=SCORECARD.model_copy(update={"tables": tables})
    )

    assert [criterion.name for criterion in evaluation.criteria] == ["Profitability"]


@given(previous_figures=figure_sets, figures=figure_sets, language=st.sampled_from(Language))
def test_points_add_up_to_the_score(previous_figures, figures, language):
    statements = [build_statement(2023, **previous_figures), build_statement(2024, **figures)]

    evaluation = evaluate_statements(*statements, scorecard=load_bundled_scorecard(), language=language)

    assert sum(criterion.points for criterion in evaluation.criteria) == evaluation.score


@given(
    figures=figure_sets,
    field_name=st.sampled_from(SIGNED_FIELDS),
    profits=st.tuples(signed_amounts, signed_amounts).map(sorted),
)
def test_higher_profit_never_lowers_the_score(figures, field_name, profits):
    scorecard = load_bundled_scorecard()
    statements = [build_statement(**figures | {field_name: profit}) for profit in profits]

    lower_profit_score, higher_profit_score = (
        evaluate_statements(statement, scorecard=scorecard).score for statement in statements
    )

    assert higher_profit_score >= lower_profit_score
