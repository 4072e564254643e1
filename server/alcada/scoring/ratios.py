"""Computes the scorecard's inputs from financial statements."""

from collections.abc import Iterable
from enum import Enum

from alcada.scoring.ratio_definitions import RatioKey
from alcada.scoring.schemas import FinancialFigures, FinancialStatementRecord


class UnavailableReason(Enum):
    NO_SALES = "no_sales"
    NO_PREVIOUS_SALES = "no_previous_sales"
    NO_PREVIOUS_STATEMENT = "no_previous_statement"
    NO_CURRENT_LIABILITIES = "no_current_liabilities"
    NO_LIABILITIES = "no_liabilities"
    NO_ASSETS = "no_assets"


RatioValue = float | UnavailableReason
RatiosByYear = dict[int, dict[RatioKey, RatioValue]]


def compute_ratios_by_year(statements: Iterable[FinancialStatementRecord]) -> RatiosByYear:
    statements_by_year = {statement.fiscal_year: statement for statement in statements}
    return {
        year: compute_ratios(statements_by_year[year], statements_by_year.get(year - 1))
        for year in sorted(statements_by_year)
    }


def compute_ratios(
    statement: FinancialFigures, previous_statement: FinancialFigures | None
) -> dict[RatioKey, RatioValue]:
    cash_flow = statement.net_profit + statement.depreciation
    return {
        RatioKey.OPERATING_MARGIN: divide_amounts(
            statement.operating_profit, statement.net_sales, UnavailableReason.NO_SALES
        ),
        RatioKey.SALES_GROWTH: compute_sales_growth(statement, previous_statement),
        RatioKey.CURRENT_RATIO: divide_amounts(
            statement.current_assets, statement.current_liabilities, UnavailableReason.NO_CURRENT_LIABILITIES
        ),
        RatioKey.CASH_FLOW_TO_LIABILITIES: divide_amounts(
            cash_flow, statement.total_liabilities, UnavailableReason.NO_LIABILITIES
        ),
        RatioKey.RETAINED_EARNINGS_TO_ASSETS: divide_amounts(
            statement.retained_earnings, statement.total_assets, UnavailableReason.NO_ASSETS
        ),
        RatioKey.LIABILITIES_TO_ASSETS: divide_amounts(
            statement.total_liabilities,
            statement.total_assets,
            UnavailableReason.NO_ASSETS if statement.total_liabilities else UnavailableReason.NO_LIABILITIES,
        ),
    }


def compute_sales_growth(
    statement: FinancialFigures, previous_statement: FinancialFigures | None
) -> RatioValue:
    if previous_statement is None:
        return UnavailableReason.NO_PREVIOUS_STATEMENT
    sales_change = statement.net_sales - previous_statement.net_sales
    return divide_amounts(sales_change, previous_statement.net_sales, UnavailableReason.NO_PREVIOUS_SALES)


def divide_amounts(numerator: int, denominator: int, zero_reason: UnavailableReason) -> RatioValue:
    return numerator / denominator if denominator else zero_reason
