import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice

from alcada.spreadsheets.cells import clean_cell
from alcada.spreadsheets.errors import MissingColumnsError, SpreadsheetError
from alcada.spreadsheets.labels import normalize_label
from alcada.spreadsheets.sheet import Row

HEADER_SEARCH_ROW_COUNT = 30
REQUIRED_FIELDS = ("company_name", "document_number", "requested_amount", "product")
# When a file has several titles of one field, such as "Valor" and "Valor solicitado", the earlier one wins.
COLUMN_TITLES = {
    "company_name": (
        "Company name",
        "Razão social",
        "Nome/Razão social",
        "Nome da empresa",
        "Company",
        "Empresa",
        "Client",
        "Cliente",
        "Nome do cliente",
        "Nome fantasia",
        "Nome",
    ),
    "document_number": (
        "Document number",
        "CNPJ/CPF",
        "CPF/CNPJ",
        "CNPJ ou CPF",
        "CPF ou CNPJ",
        "CNPJ",
        "CPF",
        "Número do documento",
        "Document",
        "Documento",
    ),
    "contact_name": ("Contact name", "Nome do contato", "Contact", "Contato"),
    "contact_phone": (
        "Contact phone",
        "Telefone do contato",
        "Phone",
        "Telefone",
        "Fone",
        "Tel",
        "Celular",
        "WhatsApp",
    ),
    "requested_amount": (
        "Requested amount",
        "Valor solicitado",
        "Vlr solicitado",
        "Valor pleiteado",
        "Valor da operação",
        "Valor do crédito",
        "Amount",
        "Valor",
    ),
    "product": ("Product", "Produto"),
    "stage": ("Stage", "Etapa", "Etapa do funil", "Estágio", "Fase"),
    "lost_reason": ("Lost reason", "Motivo da perda"),
    "notes": ("Notes", "Observações", "Observação", "Obs"),
}
# As in "Valores em R$ mil" or "in thousands".
SCALE_NOTE_PATTERN = re.compile(
    r"(R\$|\bem|\bin)\s*(mil|milhares|milh[õo]es|mi|mm|thousands|millions)\b", re.IGNORECASE
)


@dataclass(frozen=True)
class Header:
    row: Row
    column_indexes: dict[str, list[int]]

    @property
    def missing_fields(self) -> list[str]:
        return [name for name in REQUIRED_FIELDS if name not in self.column_indexes]

    @property
    def ignored_titles(self) -> list[str]:
        used_indexes = {index for indexes in self.column_indexes.values() for index in indexes}
        return [title for index, title in enumerate(self.row.cells) if title and index not in used_indexes]

    def read_cell(self, row: Row, field_name: str) -> str:
        is_multiline = field_name == "notes"
        for index in self.column_indexes[field_name]:
            if index < len(row.cells) and (text := clean_cell(row.cells[index], is_multiline=is_multiline)):
                return text
        return ""


def parse_header(row: Row) -> Header:
    indexes_by_title = {normalize_label(cell): index for index, cell in enumerate(row.cells)}
    column_indexes = {}
    for field_name, titles in COLUMN_TITLES.items():
        known_titles = map(normalize_label, titles)
        if indexes := [indexes_by_title[title] for title in known_titles if title in indexes_by_title]:
            # Many files have one column for CNPJ and another for CPF, and fill one of the two.
            column_indexes[field_name] = indexes if field_name == "document_number" else indexes[:1]
    return Header(row, column_indexes)


def find_best_header(rows: Iterable[Row]) -> Header:
    """Return the leading row that names the most required columns, which skips any title rows."""
    headers = map(parse_header, islice(rows, HEADER_SEARCH_ROW_COUNT))
    return min(headers, key=lambda header: len(header.missing_fields), default=Header(Row(0, []), {}))


def count_missing_columns(rows: Iterable[Row]) -> int:
    return len(find_best_header(rows).missing_fields)


def check_amounts_are_unscaled(rows: list[Row], header: Header) -> None:
    """Refuse a scale note in a title row, or in the title of an unrecognized amount column."""
    checked_rows = rows[: rows.index(header.row)]
    if "requested_amount" in header.missing_fields:
        checked_rows.append(header.row)
    for row in checked_rows:
        if match := SCALE_NOTE_PATTERN.search(";".join(row.cells)):
            raise SpreadsheetError("scaled_amounts", row_number=row.number, note=match[0])


def check_header(rows: list[Row], header: Header) -> None:
    if len(header.missing_fields) == len(REQUIRED_FIELDS):
        raise SpreadsheetError("no_header")
    check_amounts_are_unscaled(rows, header)
    if header.missing_fields:
        raise MissingColumnsError(header.missing_fields)
    titles = [normalize_label(cell) for cell in header.row.cells]
    for first_index, *_ in header.column_indexes.values():
        if titles.count(titles[first_index]) > 1:
            raise SpreadsheetError("repeated_column", title=header.row.cells[first_index])
