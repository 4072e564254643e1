import json
import math
import subprocess
import sys

import pytest
from hypothesis import given
from hypothesis import strategies as st

from alcada.scoring.ratio_definitions import RatioKey, round_ratio
from alcada.scoring.scorecard import (
    BUNDLED_MODEL_PATH,
    Bin,
    PointsTable,
    ScorecardLoadError,
    compute_score,
    load_bundled_scorecard,
    load_scorecard,
)

ratio_mappings = st.dictionaries(st.sampled_from([key.value for key in RatioKey]), st.none() | st.floats())
# Most arbitrary floats lie beyond the outermost thresholds, so a narrow range is mixed in.
ratio_values = st.floats(-1, 3) | st.floats(allow_nan=False)
ascending_pairs = st.tuples(ratio_values, ratio_values).map(sorted)


@given(ratios=ratio_mappings)
def test_score_is_an_integer_from_0_to_1000(ratios):
    score = compute_score(ratios)

    assert isinstance(score, int)
    assert 0 <= score <= 1000


@pytest.mark.parametrize("key", [key for key in RatioKey if key != "liabilities_to_assets"])
@given(ratios=ratio_mappings, values=ascending_pairs)
def test_higher_ratio_never_lowers_score(key, ratios, values):
    lower_value, higher_value = values

    assert compute_score({**ratios, key: higher_value}) >= compute_score({**ratios, key: lower_value})


@given(ratios=ratio_mappings, values=ascending_pairs)
def test_higher_leverage_never_raises_score(ratios, values):
    lower_value, higher_value = values
    key = "liabilities_to_assets"

    assert compute_score({**ratios, key: higher_value}) <= compute_score({**ratios, key: lower_value})


@pytest.mark.parametrize(("value", "expected_score"), [(math.inf, 1000), (-math.inf, 0)])
def test_infinite_ratios_reach_the_ends_of_the_scale(value, expected_score):
    assert compute_score({key: value * key.direction for key in RatioKey}) == expected_score


@pytest.mark.parametrize(
    "ratios", [{}, dict.fromkeys(RatioKey), dict.fromkeys(RatioKey, math.nan), {"quick_ratio": 2.0}]
)
def test_missing_ratios_earn_neutral_points(ratios):
    expected_score = sum(table.neutral_points for table in load_bundled_scorecard().tables)

    assert compute_score(ratios) == expected_score


def test_every_bundled_criterion_carries_at_least_five_percent():
    assert min(table.max_points for table in load_bundled_scorecard().tables) >= 50


@pytest.mark.parametrize(
    ("key", "value", "expected_points"),
    [
        ("operating_margin", 0.4994, 0),
        ("operating_margin", 0.4995, 10),
        ("operating_margin", 0.5, 10),
        ("liabilities_to_assets", 0.5, 10),
        ("liabilities_to_assets", 0.5004, 10),
        ("liabilities_to_assets", 0.5005, 0),
    ],
)
def test_value_displayed_as_the_threshold_reaches_it(key, value, expected_points):
    table = PointsTable(key=key, neutral_points=5, bins=[Bin(threshold=0.5, points=10)])

    assert table.get_points(value) == expected_points


@pytest.mark.parametrize(("value", "expected"), [(1.125, "1.13"), (-1.125, "-1.13"), (-0.001, "0.0")])
def test_ratio_is_rounded_as_displayed(value, expected):
    assert str(round_ratio(RatioKey.CURRENT_RATIO, value)) == expected


@pytest.mark.parametrize(
    ("corrupt_model", "expected_message"),
    [
        (lambda model: model.update(format_version=2), "format_version"),
        (lambda model: model["tables"].pop(), "exactly one entry"),
        (lambda model: model["tables"][0]["bins"].pop(), "must sum to 1000"),
        (lambda model: model["tables"][0]["bins"].reverse(), "not monotone"),
        (lambda model: model["tables"][0]["bins"][0].update(threshold=math.nan), "finite number"),
        (lambda model: model["tables"][0].update(neutral_points=1001), "exceeds its maximum"),
    ],
)
def test_inconsistent_model_is_rejected(tmp_path, corrupt_model, expected_message):
    model = json.loads(BUNDLED_MODEL_PATH.read_text())
    corrupt_model(model)
    model_path = tmp_path / "scorecard.json"
    model_path.write_text(json.dumps(model))

    with pytest.raises(ScorecardLoadError, match=expected_message):
        load_scorecard(model_path)


def test_serving_imports_no_training_library(pytestconfig):
    script = "import sys, alcada.scoring.scorecard; print(*sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=pytestconfig.rootpath, text=True)

    assert {"numpy", "scipy", "sklearn"}.isdisjoint(output.split())
