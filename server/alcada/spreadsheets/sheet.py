"""The common representation of CSV and XLSX files: numbered rows of text."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from itertools import islice

from alcada.spreadsheets.errors import SpreadsheetError

MAX_FILE_BYTES = 25 * 1024**2
# 50,000 leads and their header.
MAX_FILLED_ROW_COUNT = 50_001


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]

    @property
    def last_filled_index(self) -> int:
        return max(index for index, cell in enumerate(self.cells) if cell)


@dataclass(frozen=True)
class Sheet:
    rows: list[Row]
    # None for a workbook.
    delimiter: str | None
    ignored_sheet_names: list[str] = field(default_factory=list)


def iterate_filled_rows(cell_rows: Iterable[Iterable[str]]) -> Iterator[Row]:
    """Skip blank rows, but count them, so that a row has the number that Excel shows for it."""
    for number, cells in enumerate(cell_rows, start=1):
        stripped_cells = [cell.strip() for cell in cells]
        if any(stripped_cells):
            yield Row(number, stripped_cells)


def check_row_count(filled_row_count: int) -> None:
    if filled_row_count > MAX_FILLED_ROW_COUNT:
        raise SpreadsheetError("too_many_rows")


def collect_rows(rows: Iterable[Row]) -> list[Row]:
    collected_rows = list(islice(rows, MAX_FILLED_ROW_COUNT + 1))
    check_row_count(len(collected_rows))
    return collected_rows
