"""Reads and validates a training CSV."""

import csv
import math
import re
import statistics
from dataclasses import dataclass
from pathlib import Path

import charset_normalizer

from alcada.scoring.ratio_definitions import RatioKey

OUTCOME_COLUMN = "defaulted"
OUTCOME_PATTERN = re.compile(r"[01]([.,]0+)?")
REQUIRED_COLUMNS = (*RatioKey, OUTCOME_COLUMN)
# Optional columns: the Altman Z'' baseline is reported only for rows that have all four.
ALTMAN_COEFFICIENTS = {
    "working_capital_to_assets": 6.56,
    "retained_earnings_to_assets": 3.26,
    "pretax_profit_to_assets": 6.72,
    "equity_to_liabilities": 1.05,
}
KNOWN_COLUMNS = frozenset([*REQUIRED_COLUMNS, *ALTMAN_COEFFICIENTS])
DELIMITERS = ",;\t"
MIN_COMPANIES_PER_OUTCOME = 30
# A median above 200% means that the column holds 9.4 where 0.094 is expected.
MAX_MEDIAN_FRACTION = 2


class TrainingDataError(Exception):
    """The training data cannot produce a scorecard; the message names the cause."""


@dataclass(frozen=True)
class Company:
    ratios: dict[str, float]  # A missing value has no entry.
    defaulted: bool


def read_companies(csv_path: Path) -> list[Company]:
    decoded_text = charset_normalizer.from_path(csv_path).best()
    if decoded_text is None:
        raise TrainingDataError("the file is not text; export it as CSV")
    try:
        rows_by_line = read_rows(str(decoded_text).splitlines())
    except csv.Error as error:
        raise TrainingDataError(f"the file is not valid CSV: {error}") from error
    validate_decimal_separator(rows_by_line)
    companies = [parse_company(row, line_number) for line_number, row in rows_by_line.items()]
    validate_outcome_counts(companies)
    for key in RatioKey:
        validate_ratio_column(companies, key)
    return companies


def find_header(lines: list[str]) -> tuple[int, str, list[str]]:
    """Return the line number, delimiter and column names of the first line that names a required column."""
    for line_number, line in enumerate(lines, start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter))
            columns = ["_".join(cell.lower().split()) for cell in cells]
            if any(column in REQUIRED_COLUMNS for column in columns):
                return line_number, delimiter, columns
    raise TrainingDataError(
        f"no header row; expected {', '.join(REQUIRED_COLUMNS)}, separated by commas, semicolons or tabs"
    )


def validate_header(columns: list[str]) -> None:
    if missing_columns := [column for column in REQUIRED_COLUMNS if column not in columns]:
        raise TrainingDataError(f"missing columns: {', '.join(missing_columns)}")
    if duplicate_columns := sorted(column for column in KNOWN_COLUMNS if columns.count(column) > 1):
        raise TrainingDataError(f"duplicate columns: {', '.join(duplicate_columns)}")


def read_rows(lines: list[str]) -> dict[int, dict[str, str]]:
    """Return the known cells of each non-empty data row, keyed by line number."""
    header_line_number, delimiter, columns = find_header(lines)
    validate_header(columns)
    reader = csv.reader(lines[header_line_number:], delimiter=delimiter, strict=True)
    rows_by_line = {}
    for raw_cells in reader:
        line_number = header_line_number + reader.line_num
        cells = [cell.strip() for cell in raw_cells]
        if not any(cells):
            continue
        if len(cells) != len(columns):
            raise TrainingDataError(f"line {line_number}: expected {len(columns)} cells; found {len(cells)}")
        rows_by_line[line_number] = {
            column: cell for column, cell in zip(columns, cells, strict=True) if column in KNOWN_COLUMNS
        }
    return rows_by_line


def validate_decimal_separator(rows_by_line: dict[int, dict[str, str]]) -> None:
    """Reject a file with both separators, where one may group thousands and 1,234 is ambiguous."""
    examples: dict[str, str] = {}
    for line_number, row in rows_by_line.items():
        for cell in row.values():
            for separator in {".", ","}.intersection(cell):
                examples.setdefault(separator, f"{cell!r} on line {line_number}")
    if len(examples) > 1:
        raise TrainingDataError(
            f"numbers contain both a point ({examples['.']}) and a comma ({examples[',']}); "
            "use one decimal separator and no thousands separator"
        )


def parse_company(row: dict[str, str], line_number: int) -> Company:
    outcome = row[OUTCOME_COLUMN]
    if not OUTCOME_PATTERN.fullmatch(outcome):
        raise TrainingDataError(f"line {line_number}: {OUTCOME_COLUMN} must be 0 or 1; found {outcome!r}")
    ratios = {
        column: parse_number(cell, column, line_number)
        for column, cell in row.items()
        if cell and column != OUTCOME_COLUMN
    }
    return Company(ratios=ratios, defaulted=outcome.startswith("1"))


def parse_number(cell: str, column: str, line_number: int) -> float:
    message = f"line {line_number}: {column} must be a finite number, or empty if unknown; found {cell!r}"
    try:
        value = float(cell.removesuffix("%").replace(",", "."))
    except ValueError as error:
        raise TrainingDataError(message) from error
    if not math.isfinite(value):
        raise TrainingDataError(message)
    return value / 100 if cell.endswith("%") else value


def validate_outcome_counts(companies: list[Company]) -> None:
    for outcome in (1, 0):
        company_count = sum(company.defaulted == outcome for company in companies)
        if company_count < MIN_COMPANIES_PER_OUTCOME:
            raise TrainingDataError(
                f"at least {MIN_COMPANIES_PER_OUTCOME} rows with {OUTCOME_COLUMN}={outcome} are required; "
                f"found {company_count}"
            )


def validate_ratio_column(companies: list[Company], key: RatioKey) -> None:
    magnitudes = [abs(company.ratios[key]) for company in companies if key in company.ratios]
    if not magnitudes:
        raise TrainingDataError(f"{key} is empty in every row")
    median = statistics.median(magnitudes)
    if key.is_percentage and median > MAX_MEDIAN_FRACTION:
        raise TrainingDataError(f"{key} has a median magnitude of {median:g}; write 9.4% as 0.094 or 9.4%")
