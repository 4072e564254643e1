import pytest

from tests.training.factories import build_companies
from training.cross_validation import cross_validate_scorecard

ALTMAN_ONLY_COLUMNS = ["working_capital_to_assets", "pretax_profit_to_assets", "equity_to_liabilities"]


@pytest.fixture(scope="module")
def report():
    return cross_validate_scorecard(build_companies())


def test_predictive_ratios_give_high_auc(report):
    assert report.mean_auc > 0.85


def test_default_rate_rises_from_low_to_very_high_risk(report):
    rates = {summary.band: summary.default_rate for summary in report.bands}

    assert rates["low"] < rates["high"] < rates["very_high"]


def test_baseline_is_omitted_without_altman_columns(report):
    assert report.baseline is None


def test_unrelated_ratios_give_chance_auc():
    # Bins fitted outside the folds would leak the outcome and raise this AUC.
    report = cross_validate_scorecard(build_companies(count=600, separation=0))

    assert report.mean_auc == pytest.approx(0.5, abs=0.05)


def test_baseline_skips_rows_without_altman_inputs():
    altman_companies = build_companies(noise_columns=ALTMAN_ONLY_COLUMNS)
    for company in altman_companies:
        company.ratios["equity_to_liabilities"] = -100 if company.defaulted else 100

    report = cross_validate_scorecard(altman_companies + build_companies(random_seed=1))

    assert report.baseline.altman_auc == pytest.approx(1)
