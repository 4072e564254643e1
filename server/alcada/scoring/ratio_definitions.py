"""The six scorecard inputs. Training and serving share their direction and precision."""

from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum


class RatioKey(StrEnum):
    OPERATING_MARGIN = "operating_margin"
    SALES_GROWTH = "sales_growth"
    CURRENT_RATIO = "current_ratio"
    CASH_FLOW_TO_LIABILITIES = "cash_flow_to_liabilities"
    RETAINED_EARNINGS_TO_ASSETS = "retained_earnings_to_assets"
    LIABILITIES_TO_ASSETS = "liabilities_to_assets"

    @property
    def direction(self) -> int:
        """1 when a higher value is safer, -1 when a lower value is safer."""
        return -1 if self is RatioKey.LIABILITIES_TO_ASSETS else 1

    @property
    def is_percentage(self) -> bool:
        return self not in (RatioKey.CURRENT_RATIO, RatioKey.CASH_FLOW_TO_LIABILITIES)


def round_ratio(key: RatioKey, value: float) -> float:
    """Round `value` to its displayed precision (9.4%, 1.08), with ties away from zero.

    Ratios are binned after rounding, so a value displayed as equal to a threshold reaches it.
    """
    scale = 1000 if key.is_percentage else 100
    rounded_value = (Decimal(str(value)) * scale).to_integral_value(ROUND_HALF_UP) / scale
    # Negative zero would be displayed as "-0.0%".
    return 0.0 if rounded_value.is_zero() else float(rounded_value)
