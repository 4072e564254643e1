import pytest

from alcada.scoring.grading import get_criterion_result, get_risk_band


@pytest.mark.parametrize(
    ("points", "expected_result"),
    [(170, "pass"), (119, "pass"), (118, "attention"), (68, "attention"), (67, "fail"), (0, "fail")],
)
def test_criterion_result_changes_at_70_and_40_percent(points, expected_result):
    assert get_criterion_result(points, max_points=170) == expected_result


@pytest.mark.parametrize(
    ("score", "expected_band"),
    [(800, "low"), (799, "moderate"), (600, "moderate"), (599, "high"), (400, "high"), (399, "very_high")],
)
def test_risk_band_changes_at_800_600_and_400(score, expected_band):
    assert get_risk_band(score) == expected_band
