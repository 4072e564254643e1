import pytest

from alcada.scoring.ratio_definitions import RatioKey
from tests.training.factories import build_companies
from training.dataset import TrainingDataError
from training.fitting import fit_scorecard


def get_table(scorecard, key):
    return next(table for table in scorecard.tables if table.key == key)


def test_every_predictive_ratio_receives_points():
    scorecard = fit_scorecard(build_companies(count=2000))

    assert min(table.max_points for table in scorecard.tables) > 100


@pytest.mark.parametrize("random_seed", range(10))
def test_best_ratios_score_exactly_1000(random_seed):
    scorecard = fit_scorecard(build_companies(count=120, random_seed=random_seed))

    assert scorecard.compute_score({key: 100 * key.direction for key in RatioKey}) == 1000


def test_same_data_gives_same_model():
    assert fit_scorecard(build_companies()) == fit_scorecard(build_companies())


def test_different_data_gives_different_version():
    first_scorecard = fit_scorecard(build_companies(random_seed=1))

    second_scorecard = fit_scorecard(build_companies(random_seed=2))

    assert first_scorecard.version != second_scorecard.version


def test_ratio_missing_only_for_defaults_earns_no_points():
    companies = build_companies()
    for company in companies:
        if company.defaulted:
            del company.ratios["sales_growth"]

    assert get_table(fit_scorecard(companies), "sales_growth").max_points == 0


def test_constant_ratio_earns_no_points():
    companies = build_companies()
    for company in companies:
        company.ratios["current_ratio"] = 1.0

    assert get_table(fit_scorecard(companies), "current_ratio").max_points == 0


def test_inverted_outcome_is_rejected():
    with pytest.raises(TrainingDataError, match="defaulted=1 marks a default"):
        fit_scorecard(build_companies(separation=-2))
