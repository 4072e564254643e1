"""The model file's format, and the lookup from ratios to points."""

import math
from collections.abc import Mapping
from enum import StrEnum
from functools import cache
from itertools import pairwise
from pathlib import Path
from typing import Literal, Self

from pydantic import BaseModel, FiniteFloat, NonNegativeInt, PositiveInt, ValidationError, model_validator

from alcada.scoring.ratio_definitions import RatioKey, round_ratio

MAX_SCORE = 1000
BUNDLED_MODEL_PATH = Path(__file__).with_name("scorecard.json")


class ScorecardLoadError(Exception):
    """The model file is unreadable or is not a valid scorecard."""


class DataSource(StrEnum):
    POLISH_BANKRUPTCY = "polish-bankruptcy"
    ORGANIZATION = "organization"


class TrainingSummary(BaseModel, frozen=True):
    source: DataSource
    company_count: PositiveInt
    default_count: PositiveInt


class Bin(BaseModel, frozen=True):
    """A ratio at `threshold`, or safer, earns at least `points`."""

    threshold: FiniteFloat
    points: PositiveInt


class PointsTable(BaseModel, frozen=True):
    """The bins of one ratio, riskiest first. A value that reaches no bin earns 0 points."""

    key: RatioKey
    neutral_points: NonNegativeInt
    bins: list[Bin]

    @model_validator(mode="after")
    def validate_points(self) -> Self:
        for riskier, safer in pairwise(self.bins):
            threshold_gap = (safer.threshold - riskier.threshold) * self.key.direction
            if threshold_gap <= 0 or safer.points <= riskier.points:
                raise ValueError(f"bins of {self.key} are not monotone at threshold={safer.threshold}")
        if self.neutral_points > self.max_points:
            raise ValueError(f"neutral_points of {self.key} exceeds its maximum of {self.max_points}")
        return self

    @property
    def max_points(self) -> int:
        return self.bins[-1].points if self.bins else 0

    def get_points(self, value: float | None) -> int:
        if value is None or math.isnan(value):
            return self.neutral_points
        rounded_value = round_ratio(self.key, value)
        return max(
            (bin_.points for bin_ in self.bins if (rounded_value - bin_.threshold) * self.key.direction >= 0),
            default=0,
        )

    def find_next_bin(self, points: int) -> Bin | None:
        """Return the nearest bin that earns more than `points`."""
        return next((bin_ for bin_ in self.bins if bin_.points > points), None)


class Scorecard(BaseModel, frozen=True):
    format_version: Literal[1]
    version: str
    training: TrainingSummary
    tables: list[PointsTable]

    @model_validator(mode="after")
    def validate_tables(self) -> Self:
        if sorted(table.key for table in self.tables) != sorted(RatioKey):
            raise ValueError(f"tables must have exactly one entry for each of {', '.join(RatioKey)}")
        total_points = sum(table.max_points for table in self.tables)
        if total_points != MAX_SCORE:
            raise ValueError(f"maximum points must sum to {MAX_SCORE}; received {total_points}")
        return self

    def compute_score(self, ratios: Mapping[str, float | None]) -> int:
        return sum(table.get_points(ratios.get(table.key)) for table in self.tables)


def load_scorecard(model_path: Path) -> Scorecard:
    try:
        return Scorecard.model_validate_json(model_path.read_bytes())
    except (OSError, ValidationError) as error:
        raise ScorecardLoadError(f"cannot load a scorecard from model_path={model_path}: {error}") from error


@cache
def load_bundled_scorecard() -> Scorecard:
    return load_scorecard(BUNDLED_MODEL_PATH)


def compute_score(ratios: Mapping[str, float | None]) -> int:
    """Score `ratios`, keyed by `RatioKey` values, with the bundled model: 0 to 1000, higher is safer.

    An absent, None or NaN ratio earns neutral points; an infinite one falls in the outermost bin.
    """
    return load_bundled_scorecard().compute_score(ratios)
