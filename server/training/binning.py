"""Monotone weight-of-evidence (WoE) binning of one ratio."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.special import logit
from sklearn.isotonic import isotonic_regression

FloatArray = NDArray[np.float64]

DECILES = np.arange(1, 10) / 10
# Pseudo-observations at the overall default rate, added to each bin so that a small bin stays near it.
SMOOTHING_COUNT = 20


@dataclass(frozen=True)
class Binning:
    """`edges[i]` is the inclusive lower bound of the bin with `woe[i + 1]`; `woe` never decreases."""

    edges: FloatArray
    woe: FloatArray

    def encode_values(self, values: FloatArray) -> FloatArray:
        # Missingness can leak the outcome, so a missing value carries no evidence.
        return np.where(np.isnan(values), 0.0, self.woe[np.digitize(values, self.edges)])


def fit_binning(values: FloatArray, defaulted: NDArray[np.bool_]) -> Binning:
    """Bin `values`, where higher is safer and NaN is missing."""
    is_present = ~np.isnan(values)
    values, defaulted = values[is_present], defaulted[is_present]
    if np.unique(defaulted).size < 2:
        return Binning(edges=np.empty(0), woe=np.zeros(1))

    # Each edge is an observed value above the minimum, so no bin is empty.
    edges = np.unique(np.quantile(values, DECILES, method="nearest"))
    edges = edges[edges > values.min()]
    bin_indices = np.digitize(values, edges)

    overall_rate = defaulted.mean()
    company_counts = np.bincount(bin_indices) + SMOOTHING_COUNT
    default_counts = np.bincount(bin_indices, weights=defaulted) + SMOOTHING_COUNT * overall_rate
    default_rates = isotonic_regression(
        default_counts / company_counts, sample_weight=company_counts, increasing=False
    )
    return Binning(edges=edges, woe=logit(overall_rate) - logit(default_rates))
