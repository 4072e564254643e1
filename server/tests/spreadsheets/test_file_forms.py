import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from alcada.core.i18n import Language
from alcada.leads.schemas import LeadCreate
from alcada.spreadsheets.errors import SpreadsheetError
from alcada.spreadsheets.parser import parse_lead_file
from tests.support.spreadsheets import HEADER, build_csv, build_row, build_xlsx

ROW = build_row()
TABLE = [HEADER, ROW]
ENGLISH_HEADER = ["companyName", "document_number", "Contact name", "PHONE", "Amount (R$)", "Product"]
EXPECTED_LEAD = LeadCreate(
    company_name="Grãos, Óleos & Cia",
    document_number="00987654990118",
    contact_name="Inês Araújo",
    contact_phone="+5511912340001",
    requested_amount=1_234_56,
    product="receivables",
)
EQUIVALENT_FILES = {
    "commas": build_csv(TABLE, delimiter=","),
    "tabs": build_csv(TABLE, delimiter="\t"),
    "Windows-1252": build_csv(TABLE, encoding="cp1252"),
    "byte-order mark": build_csv(TABLE, encoding="utf-8-sig"),
    "UTF-16": build_csv(TABLE, delimiter="\t", encoding="utf-16"),
    "carriage returns": build_csv(TABLE, line_terminator="\r"),
    "separator line": b"sep=;\r\n" + build_csv(TABLE),
    "English header": build_csv([ENGLISH_HEADER, ROW]),
    "title and blank rows": build_csv([["Carteira, janeiro"], [], HEADER, [""] * 6, ROW, []]),
    "repeated header": build_csv([HEADER, ROW, HEADER]),
    "total row": build_csv([HEADER, ROW, ["", "TOTAL GERAL:", "", "", "R$ 1.234,56", ""]]),
    "trailing delimiter": build_csv([HEADER, [*ROW, ""]]),
    "end-of-file character": build_csv(TABLE) + b"\x1a",
    "amount in the title": build_csv([["Leads até R$ 500 mil"], *TABLE]),
    "scaled extra column": build_csv([[*HEADER, "Faturamento (R$ mil)"], [*ROW, "900"]]),
    "reversed columns": build_csv([HEADER[::-1], ROW[::-1]]),
    "extra columns": build_csv([["Valor", *HEADER, "Cidade"], ["7", *ROW, "Goiânia"]]),
    "numbered blank rows": build_csv([["Nº", *HEADER], ["1", *ROW], ["2"]]),
    "CNPJ and CPF columns": build_csv(
        [["CPF", "CNPJ", HEADER[0], *HEADER[2:]], ["-", ROW[1], ROW[0], *ROW[2:]]]
    ),
    "stray spaces": build_csv([[f" {cell.replace(' ', '  ')}\u00a0" for cell in row] for row in TABLE]),
    "text cells": build_xlsx(Leads=TABLE),
    "numeric cells": build_xlsx(
        Leads=[
            HEADER,
            build_row(document_number=987654990118, contact_phone=11912340001, requested_amount=1234.56),
        ]
    ),
    "cover sheet": build_xlsx(Capa=[["Carteira"]], Leads=TABLE),
}
UNUSABLE_FILES = {
    "empty file": (b"", "no_header"),
    "CSV pasted into one column": (build_xlsx(Leads=[[";".join(row)] for row in TABLE]), "no_header"),
    "scale in a title row": (build_csv([["Valores em R$ mil"], *TABLE]), "scaled_amounts"),
    "scale in the header": (build_csv([[*HEADER[:4], "Valor (R$ mil)", "Produto"], ROW]), "scaled_amounts"),
    "header only": (build_csv([HEADER]), "no_rows"),
    "repeated column": (build_csv([[*HEADER, "Produto"], ROW]), "repeated_column"),
    "unclosed quote": (build_csv(TABLE) + b'"Alfa;1\r\n' + build_csv([ROW]), "unclosed_quote"),
    "xls": (b"\xd0\xcf\x11\xe0" + bytes(100), "unsupported_workbook"),
    "truncated xlsx": (build_xlsx(Leads=TABLE)[:500], "unreadable_file"),
}


def get_file_error(content):
    with pytest.raises(SpreadsheetError) as exception_info:
        parse_lead_file(content)
    return exception_info.value


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_each_form_of_a_file_gives_the_same_lead(content):
    parsed_file = parse_lead_file(content)

    assert (parsed_file.leads, parsed_file.refused_rows) == ([EXPECTED_LEAD], [])


@pytest.mark.parametrize(("content", "expected_code"), UNUSABLE_FILES.values(), ids=UNUSABLE_FILES)
def test_unusable_file_is_refused_with_its_cause(content, expected_code):
    assert get_file_error(content).code == expected_code


def test_missing_columns_are_named():
    error = get_file_error(build_csv([HEADER[:4], ROW[:4]]))

    assert "Valor solicitado, Produto." in error.format_message(Language.PORTUGUESE)


def test_unused_columns_are_reported():
    assert parse_lead_file(EQUIVALENT_FILES["extra columns"]).ignored_columns == ["Valor", "Cidade"]


def test_unused_sheets_are_reported():
    assert parse_lead_file(build_xlsx(Janeiro=TABLE, Fevereiro=TABLE)).ignored_sheet_names == ["Fevereiro"]


def test_file_above_25_megabytes_is_refused():
    assert get_file_error(bytes(25 * 1024**2 + 1)).code == "file_too_large"


def test_csv_above_50_000_rows_is_refused():
    assert get_file_error(build_csv([HEADER]) + b"x\n" * 50_001).code == "too_many_rows"


def test_xlsx_above_50_000_rows_is_refused():
    assert get_file_error(build_xlsx(Leads=[HEADER, *[[1]] * 50_001])).code == "too_many_rows"


def test_small_archive_with_oversized_content_is_refused():
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(101 * 1024**2))

    assert get_file_error(output.getvalue()).code == "workbook_too_large"
