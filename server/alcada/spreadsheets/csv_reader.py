import csv
import io
from collections.abc import Iterator

from charset_normalizer import from_bytes

from alcada.spreadsheets.errors import SpreadsheetError
from alcada.spreadsheets.header import count_missing_columns
from alcada.spreadsheets.sheet import Sheet, collect_rows, iterate_filled_rows

DELIMITERS = ",;\t|"
# The encodings of Excel in Brazil. Unrestricted, the library decodes short Portuguese files as Windows-1250.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Below the csv module's field size limit, so that no delimiter fails on the sample.
SAMPLE_LENGTH = 100_000


def decode_text(content: bytes) -> str:
    # The library scores samples as prose, and would rate a table full of punctuation or of "ÇÃ" as garbled.
    # With a one-character sample, validity in the encoding decides alone.
    match = from_bytes(content, cp_isolation=ENCODINGS, steps=1, chunk_size=1, threshold=float("inf")).best()
    if match is None:
        raise SpreadsheetError("unreadable_file")
    return str(match)


def split_cells(text: str, delimiter: str) -> Iterator[list[str]]:
    return csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)


def split_cells_checking_quotes(text: str, delimiter: str) -> Iterator[list[str]]:
    """Refuse an unclosed quote, which would otherwise absorb every later row into one cell.

    The csv module's strict mode is not used, because it also refuses a space after a closing quote.
    """
    row_count = 0
    cells: list[str] = []
    try:
        for cells in split_cells(text + "\n\n", delimiter):
            row_count += 1
            yield cells
    except csv.Error as error:
        raise SpreadsheetError("unclosed_quote", row_number=row_count + 1) from error
    # The appended blank line is the last row, unless a quoted cell absorbed it.
    if cells:
        raise SpreadsheetError("unclosed_quote", row_number=row_count)


def detect_delimiter(sample: str) -> str:
    return min(
        DELIMITERS,
        key=lambda delimiter: count_missing_columns(iterate_filled_rows(split_cells(sample, delimiter))),
    )


def read_csv_sheet(content: bytes) -> Sheet:
    text = decode_text(content)
    delimiter = detect_delimiter(text[:SAMPLE_LENGTH])
    cell_rows = split_cells_checking_quotes(text, delimiter)
    return Sheet(collect_rows(iterate_filled_rows(cell_rows)), delimiter)
