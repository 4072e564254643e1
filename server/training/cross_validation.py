"""Measures ranking quality on companies that the fitted scorecard has not seen."""

import statistics
from dataclasses import dataclass

from sklearn.metrics import roc_auc_score
from sklearn.model_selection import RepeatedStratifiedKFold

from alcada.scoring.grading import RiskBand, get_risk_band
from training.dataset import ALTMAN_COEFFICIENTS, Company
from training.fitting import fit_scorecard

FOLD_COUNT = 5
REPEAT_COUNT = 5
RANDOM_SEED = 0


@dataclass(frozen=True)
class Prediction:
    defaulted: bool
    score: int
    altman_score: float | None


@dataclass(frozen=True)
class BaselineComparison:
    """Mean AUCs over the held-out companies that have every Altman Z'' input."""

    scorecard_auc: float
    altman_auc: float


@dataclass(frozen=True)
class BandSummary:
    band: RiskBand
    company_share: float
    default_rate: float


@dataclass(frozen=True)
class ValidationReport:
    mean_auc: float
    auc_standard_deviation: float
    baseline: BaselineComparison | None
    bands: list[BandSummary]


def cross_validate_scorecard(companies: list[Company]) -> ValidationReport:
    folds = predict_folds(companies)
    fold_aucs = [compute_scorecard_auc(fold) for fold in folds]
    return ValidationReport(
        mean_auc=statistics.mean(fold_aucs),
        auc_standard_deviation=statistics.stdev(fold_aucs),
        baseline=compare_with_altman(folds),
        bands=summarize_bands([prediction for fold in folds for prediction in fold]),
    )


def predict_folds(companies: list[Company]) -> list[list[Prediction]]:
    """Refit bins, coefficients and points in each fold, and score its held-out rows as the server does."""
    splitter = RepeatedStratifiedKFold(n_splits=FOLD_COUNT, n_repeats=REPEAT_COUNT, random_state=RANDOM_SEED)
    outcomes = [company.defaulted for company in companies]
    folds = []
    for train_indices, test_indices in splitter.split(companies, outcomes):
        scorecard = fit_scorecard([companies[index] for index in train_indices])
        test_companies = [companies[index] for index in test_indices]
        predictions = [
            Prediction(company.defaulted, scorecard.compute_score(company.ratios), compute_altman(company))
            for company in test_companies
        ]
        folds.append(predictions)
    return folds


def compute_altman(company: Company) -> float | None:
    if any(column not in company.ratios for column in ALTMAN_COEFFICIENTS):
        return None
    return sum(coefficient * company.ratios[column] for column, coefficient in ALTMAN_COEFFICIENTS.items())


def compute_scorecard_auc(fold: list[Prediction]) -> float:
    return float(roc_auc_score([not row.defaulted for row in fold], [row.score for row in fold]))


def compute_altman_auc(fold: list[Prediction]) -> float:
    return float(roc_auc_score([not row.defaulted for row in fold], [row.altman_score for row in fold]))


def compare_with_altman(folds: list[list[Prediction]]) -> BaselineComparison | None:
    altman_folds = [[row for row in fold if row.altman_score is not None] for fold in folds]
    # AUC is undefined for a fold that lacks either outcome.
    comparable_folds = [fold for fold in altman_folds if {row.defaulted for row in fold} == {True, False}]
    if not comparable_folds:
        return None
    return BaselineComparison(
        scorecard_auc=statistics.mean(compute_scorecard_auc(fold) for fold in comparable_folds),
        altman_auc=statistics.mean(compute_altman_auc(fold) for fold in comparable_folds),
    )


def summarize_bands(predictions: list[Prediction]) -> list[BandSummary]:
    summaries = []
    for band in RiskBand:
        outcomes = [row.defaulted for row in predictions if get_risk_band(row.score) is band]
        if outcomes:
            summaries.append(BandSummary(band, len(outcomes) / len(predictions), statistics.fmean(outcomes)))
    return summaries
