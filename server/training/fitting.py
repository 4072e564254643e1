"""Fits a scorecard: WoE bins, a non-negative logistic regression, then integer points."""

import hashlib

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize

from alcada.scoring.ratio_definitions import RatioKey, round_ratio
from alcada.scoring.scorecard import MAX_SCORE, Bin, DataSource, PointsTable, Scorecard, TrainingSummary
from training.binning import Binning, FloatArray, fit_binning
from training.dataset import Company, TrainingDataError

# The ridge penalty spreads weight across correlated ratios instead of letting one absorb it.
L2_PENALTY = 10.0
VERSION_LENGTH = 8


def fit_scorecard(companies: list[Company], source: DataSource = DataSource.ORGANIZATION) -> Scorecard:
    defaulted = np.array([company.defaulted for company in companies])
    columns = {key: build_column(companies, key) for key in RatioKey}
    binnings = {key: fit_binning(columns[key], defaulted) for key in RatioKey}
    features = np.column_stack([binnings[key].encode_values(columns[key]) for key in RatioKey])

    woe_ranges = np.array([np.ptp(binnings[key].woe) for key in RatioKey])
    allocated_points = allocate_points(fit_coefficients(features, defaulted) * woe_ranges)
    tables = [
        build_points_table(key, binnings[key], max_points)
        for key, max_points in zip(RatioKey, allocated_points, strict=True)
    ]
    summary = TrainingSummary(source=source, company_count=len(companies), default_count=int(defaulted.sum()))
    return Scorecard(format_version=1, version=compute_version(tables), training=summary, tables=tables)


def build_column(companies: list[Company], key: RatioKey) -> FloatArray:
    """Return the values of `key`, rounded as in serving and signed so that higher is safer."""
    values = [round_ratio(key, company.ratios.get(key, np.nan)) for company in companies]
    return np.array(values) * key.direction


def fit_coefficients(features: FloatArray, defaulted: NDArray[np.bool_]) -> FloatArray:
    """Fit the log-odds of survival. scikit-learn's LogisticRegression cannot bound coefficients."""
    outcome_signs = np.where(defaulted, -1, 1)

    def compute_loss(parameters: FloatArray) -> float:
        intercept, coefficients = parameters[0], parameters[1:]
        log_loss = np.logaddexp(0, -outcome_signs * (intercept + features @ coefficients)).sum()
        return float(log_loss + L2_PENALTY / 2 * np.square(coefficients).sum())

    # A negative coefficient would let a better ratio lower the score.
    bounds = [(-np.inf, np.inf)] + [(0.0, np.inf)] * features.shape[1]
    result = minimize(compute_loss, x0=np.zeros(len(bounds)), bounds=bounds, method="L-BFGS-B")
    if not result.success:
        raise TrainingDataError(f"the logistic regression did not converge: {result.message}")
    return np.asarray(result.x[1:])


def allocate_points(log_odds_ranges: FloatArray) -> list[int]:
    """Split MAX_SCORE in proportion to `log_odds_ranges`."""
    if np.isclose(log_odds_ranges.sum(), 0):
        raise TrainingDataError("no ratio predicts the outcome; check that defaulted=1 marks a default")
    # Rounding the cumulative sum, rather than each share, keeps the total exact.
    cumulative_points = np.rint(np.cumsum(log_odds_ranges) / log_odds_ranges.sum() * MAX_SCORE)
    return [int(points) for points in np.diff(cumulative_points, prepend=0)]


def build_points_table(key: RatioKey, binning: Binning, max_points: int) -> PointsTable:
    """Map WoE linearly onto 0..`max_points`, merging adjacent bins that earn the same points."""

    def convert_to_points(woe: float) -> int:
        return round(float(np.interp(woe, [binning.woe[0], binning.woe[-1]], [0, max_points])))

    bins = []
    previous_points = 0
    for edge, woe in zip(binning.edges, binning.woe[1:], strict=True):
        points = convert_to_points(woe)
        if points > previous_points:
            bins.append(Bin(threshold=edge * key.direction, points=points))
            previous_points = points
    return PointsTable(key=key, neutral_points=convert_to_points(0), bins=bins)


def compute_version(tables: list[PointsTable]) -> str:
    """Hash the tables, so that two models share a version only when they score alike."""
    content = "".join(table.model_dump_json() for table in tables)
    return hashlib.sha256(content.encode()).hexdigest()[:VERSION_LENGTH]
