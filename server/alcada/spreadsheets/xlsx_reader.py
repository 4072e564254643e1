from collections.abc import Iterator
from contextlib import closing
from io import BytesIO
from itertools import islice
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet

from alcada.spreadsheets.errors import SpreadsheetError
from alcada.spreadsheets.header import count_missing_columns
from alcada.spreadsheets.sheet import Row, Sheet, check_row_count, collect_rows, iterate_filled_rows

MAX_UNCOMPRESSED_BYTES = 100 * 1024**2
MAX_COLUMN_COUNT = 256
EXCEL_LAST_ROW_NUMBER = 1_048_576
ESCAPED_CARRIAGE_RETURN = "_x000D_"


def check_archive_limits(content: bytes) -> None:
    """Refuse an oversized workbook from its raw XML, since parsing 50,000 rows takes several seconds."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise SpreadsheetError("workbook_too_large")
        for name in archive.namelist():
            if name.startswith("xl/worksheets/"):
                row_elements = archive.read(name).split(b"</row>")
                check_row_count(sum(b"</v>" in element or b"</is>" in element for element in row_elements))


def format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, float):
        # Excel keeps 15 significant digits; any further ones are binary rounding error.
        return f"{value:.15g}"
    return str(value).replace(ESCAPED_CARRIAGE_RETURN, "")


def iterate_worksheet_rows(worksheet: Worksheet) -> Iterator[Row]:
    # Some programs declare a smaller range than they fill.
    worksheet.reset_dimensions()
    value_rows = islice(worksheet.iter_rows(values_only=True), EXCEL_LAST_ROW_NUMBER)
    return iterate_filled_rows(map(format_cell, values[:MAX_COLUMN_COUNT]) for values in value_rows)


def read_lead_worksheet(content: bytes) -> Sheet:
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        worksheets = [worksheet for worksheet in workbook.worksheets if worksheet.sheet_state == "visible"]
        lead_worksheet = min(
            worksheets, key=lambda worksheet: count_missing_columns(iterate_worksheet_rows(worksheet))
        )
        return Sheet(
            collect_rows(iterate_worksheet_rows(lead_worksheet)),
            delimiter=None,
            ignored_sheet_names=[
                worksheet.title for worksheet in worksheets if worksheet is not lead_worksheet
            ],
        )


def read_xlsx_sheet(content: bytes) -> Sheet:
    try:
        check_archive_limits(content)
        return read_lead_worksheet(content)
    except SpreadsheetError:
        raise
    # For a damaged file, openpyxl passes on whatever zipfile, zlib, the XML parser or its own models raise.
    except Exception as error:
        raise SpreadsheetError("unreadable_file") from error
