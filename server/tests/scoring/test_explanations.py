import pytest

from alcada.core.i18n import Language
from alcada.scoring.scorecard import load_bundled_scorecard
from tests.scoring.factories import build_statement, evaluate_statements, get_criterion


@pytest.mark.parametrize(
    ("language", "expected_rationale"),
    [
        (
            Language.ENGLISH,
            "Operating margin is 9.4%, up from 7.8% in 2023. That earns 200 of 300 points. "
            "Reaching 10.0% would earn 100 more.",
        ),
        (
            Language.PORTUGUESE,
            "A margem operacional é de 9,4%, em alta ante 7,8% em 2023. Isso vale 200 de 300 pontos. "
            "Chegar a 10,0% renderia mais 100.",
        ),
    ],
)
def test_rationale_gives_value_trend_points_and_target(language, expected_rationale):
    statements = [build_statement(2023, operatingProfit=780_000_00), build_statement(2024)]

    evaluation = evaluate_statements(*statements, language=language)

    assert evaluation.criteria[0].rationale == expected_rationale


@pytest.mark.parametrize(
    ("earlier_statement", "expected_sentence"),
    [
        (build_statement(2023, operatingProfit=1_200_000_00), "is 9.4%, down from 12.0% in 2023."),
        (build_statement(2023, operatingProfit=940_001_00), "is 9.4%, the same as in 2023."),
        (build_statement(2021, operatingProfit=-300_000_00), "is 9.4%, up from -3.0% in 2021."),
        (build_statement(2023, netSales=0), "is 9.4%."),
    ],
)
def test_trend_compares_with_the_nearest_earlier_statement(earlier_statement, expected_sentence):
    evaluation = evaluate_statements(earlier_statement, build_statement(2024))

    assert expected_sentence in get_criterion(evaluation, "Profitability").rationale


def test_leverage_target_is_a_lower_value():
    criterion = get_criterion(evaluate_statements(build_statement()), "Leverage")

    assert criterion.rationale.endswith("Falling to 40.0% would earn 40 more.")


def test_best_bin_has_no_target():
    criterion = get_criterion(evaluate_statements(build_statement()), "Repayment capacity")

    assert criterion.rationale.endswith("That earns 100 of 100 points.")


def test_growth_rationale_names_the_missing_year():
    criterion = get_criterion(evaluate_statements(build_statement(2024)), "Growth")

    assert criterion.rationale == (
        "Growth cannot be calculated without the 2023 statement, so it earns a neutral 50 of 200 points."
    )


def test_zero_denominator_rationale_gives_the_cause():
    criterion = get_criterion(evaluate_statements(build_statement(currentLiabilities=0)), "Liquidity")

    assert criterion.rationale.startswith("There are no current liabilities to cover in 2024.")


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        (Language.ENGLISH, "4,064 Polish companies"),
        (Language.ENGLISH, "not been validated on Brazilian companies or on individuals"),
        (Language.ENGLISH, "The people on the committee make the decision"),
        (Language.PORTUGUESE, "4.064 empresas polonesas"),
        (Language.PORTUGUESE, "não foi validado com empresas brasileiras nem com pessoas físicas"),
        (Language.PORTUGUESE, "Quem decide são as pessoas do comitê"),
    ],
)
def test_methodology_states_the_data_and_its_limits(language, expected_text):
    evaluation = evaluate_statements(build_statement(), scorecard=load_bundled_scorecard(), language=language)

    assert expected_text in evaluation.methodology


def test_methodology_of_a_refitted_model_names_the_organizations_history():
    evaluation = evaluate_statements(build_statement())

    assert "1,200 companies from your organization’s own history" in evaluation.methodology
