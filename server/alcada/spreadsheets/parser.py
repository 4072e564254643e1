import re
from dataclasses import dataclass, field
from typing import Any

from pydantic import ValidationError

from alcada.core.i18n import Language
from alcada.leads.models import Stage
from alcada.leads.schemas import LeadCreate
from alcada.spreadsheets.cells import parse_cell
from alcada.spreadsheets.csv_reader import read_csv_sheet
from alcada.spreadsheets.errors import SpreadsheetError
from alcada.spreadsheets.header import REQUIRED_FIELDS, Header, check_header, find_best_header
from alcada.spreadsheets.labels import get_labels, normalize_label
from alcada.spreadsheets.sheet import MAX_FILE_BYTES, Row, Sheet
from alcada.spreadsheets.xlsx_reader import read_xlsx_sheet

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both an .xls file and a password-protected .xlsx file.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
MAX_QUOTED_LENGTH = 40
AMOUNT_FRAGMENT_PATTERN = re.compile(r"\d{1,3}(\.\d+)?")
TOTAL_LABELS = {"total", "totais", "totalgeral", "subtotal", "soma", "grandtotal"}


@dataclass(frozen=True)
class RefusalReason:
    code: str
    field_name: str | None = None
    cell_text: str = ""
    first_row_number: int | None = None

    def format_message(self, language: Language) -> str:
        message = get_labels("errors", language)[self.code].format(row_number=self.first_row_number)
        if self.field_name is None:
            return message
        column = get_labels("columns", language)[self.field_name]
        if 0 < len(self.cell_text) <= MAX_QUOTED_LENGTH:
            return f"{column} “{self.cell_text}”: {message}"
        return f"{column}: {message}"


@dataclass(frozen=True)
class RefusedRow:
    number: int
    company_name: str
    reasons: list[RefusalReason]


@dataclass(frozen=True)
class ParsedFile:
    ignored_columns: list[str]
    ignored_sheet_names: list[str]
    leads: list[LeadCreate] = field(default_factory=list)
    refused_rows: list[RefusedRow] = field(default_factory=list)


class RowRefusedError(Exception):
    def __init__(self, *reasons: RefusalReason) -> None:
        self.reasons = list(reasons)


def read_sheet(content: bytes) -> Sheet:
    if len(content) > MAX_FILE_BYTES:
        raise SpreadsheetError("file_too_large")
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise SpreadsheetError("unsupported_workbook")
    return read_xlsx_sheet(content) if content.startswith(ZIP_SIGNATURE) else read_csv_sheet(content)


def is_total_row(header: Header, row: Row) -> bool:
    if any(character.isdigit() for character in header.read_cell(row, "document_number")):
        return False
    return any(normalize_label(cell) in TOTAL_LABELS for cell in row.cells)


def is_data_row(header: Header, row: Row) -> bool:
    # Printed reports repeat their header on each page.
    if row.number <= header.row.number or row.cells == header.row.cells:
        return False
    if is_total_row(header, row):
        return False
    # An ignored column, such as a row counter, is often filled past the last lead.
    return any(header.read_cell(row, field_name) for field_name in header.column_indexes)


def parse_field_values(header: Header, row: Row) -> dict[str, Any]:
    field_values = {}
    reasons = []
    for field_name in header.column_indexes:
        text = header.read_cell(row, field_name)
        if text:
            try:
                field_values[field_name] = parse_cell(field_name, text)
            except SpreadsheetError as error:
                reasons.append(RefusalReason(error.code, field_name, text))
        elif field_name in REQUIRED_FIELDS:
            reasons.append(RefusalReason("required", field_name))
    if field_values.get("stage") is Stage.LOST and "lost_reason" not in field_values:
        reasons.append(RefusalReason("lost_reason_required", "lost_reason"))
    if reasons:
        raise RowRefusedError(*reasons)
    return field_values


def has_split_cell(sheet: Sheet, header: Header, row: Row) -> bool:
    """Return whether an unquoted delimiter has shifted the cells of `row`."""
    if sheet.delimiter is None:
        return False
    extra_cells = row.cells[len(header.row.cells) :]
    if sheet.delimiter != ",":
        return any(extra_cells)
    # An unquoted 1,12 becomes two cells and would be read as 1, so even an empty extra cell is refused.
    if extra_cells or row.last_filled_index > header.row.last_filled_index:
        return True
    return has_amount_fragment(header, row)


def has_amount_fragment(header: Header, row: Row) -> bool:
    """Return whether the field after the amount holds only digits that could be the rest of that amount."""
    next_index = header.column_indexes["requested_amount"][0] + 1
    return any(
        AMOUNT_FRAGMENT_PATTERN.fullmatch(header.read_cell(row, field_name))
        for field_name, indexes in header.column_indexes.items()
        if next_index in indexes
    )


def parse_lead(sheet: Sheet, header: Header, row: Row) -> LeadCreate:
    if has_split_cell(sheet, header, row):
        raise RowRefusedError(RefusalReason("too_many_cells"))
    try:
        return LeadCreate(**parse_field_values(header, row))
    except ValidationError as error:
        # The cell parsers have checked every rule except the lengths of free text.
        reasons = (RefusalReason("text_too_long", str(detail["loc"][0])) for detail in error.errors())
        raise RowRefusedError(*reasons) from error


def parse_lead_file(content: bytes) -> ParsedFile:
    """Parse a CSV or XLSX file. Raises `SpreadsheetError` only when the whole file is unusable."""
    sheet = read_sheet(content)
    header = find_best_header(sheet.rows)
    check_header(sheet.rows, header)
    rows = [row for row in sheet.rows if is_data_row(header, row)]
    if not rows:
        raise SpreadsheetError("no_rows")

    parsed_file = ParsedFile(header.ignored_titles, sheet.ignored_sheet_names)
    first_row_numbers: dict[str, int] = {}
    for row in rows:
        try:
            lead = parse_lead(sheet, header, row)
            first_row_number = first_row_numbers.setdefault(lead.document_number, row.number)
            if first_row_number != row.number:
                raise RowRefusedError(RefusalReason("repeated_lead", first_row_number=first_row_number))
            parsed_file.leads.append(lead)
        except RowRefusedError as error:
            company_name = header.read_cell(row, "company_name")
            parsed_file.refused_rows.append(RefusedRow(row.number, company_name, error.reasons))
    return parsed_file
