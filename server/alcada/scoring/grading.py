"""Cut-offs that turn points into a criterion's result and a score into a risk band."""

from enum import StrEnum

PASS_PERCENT = 70
ATTENTION_PERCENT = 40


class CriterionResult(StrEnum):
    PASS = "pass"
    ATTENTION = "attention"
    FAIL = "fail"


class RiskBand(StrEnum):
    LOW = "low"
    MODERATE = "moderate"
    HIGH = "high"
    VERY_HIGH = "very_high"


MIN_SCORE_BY_BAND = {RiskBand.LOW: 800, RiskBand.MODERATE: 600, RiskBand.HIGH: 400, RiskBand.VERY_HIGH: 0}


def get_criterion_result(points: int, max_points: int) -> CriterionResult:
    earned_percent = 100 * points / max_points
    if earned_percent >= PASS_PERCENT:
        return CriterionResult.PASS
    if earned_percent >= ATTENTION_PERCENT:
        return CriterionResult.ATTENTION
    return CriterionResult.FAIL


def get_risk_band(score: int) -> RiskBand:
    return next(band for band, min_score in MIN_SCORE_BY_BAND.items() if score >= min_score)
