import pytest

from alcada.core.i18n import Language
from alcada.spreadsheets.parser import parse_lead_file
from tests.support.spreadsheets import HEADER, build_csv, build_row


def parse_row(*, stage="", **overrides):
    return parse_lead_file(build_csv([[*HEADER, "Etapa"], build_row(**overrides, stage=stage)]))


def list_reason_codes(parsed_file):
    return [reason.code for row in parsed_file.refused_rows for reason in row.reasons]


@pytest.mark.parametrize(
    ("field_name", "text", "expected"),
    [
        ("requested_amount", "1,12", 1_12),
        ("requested_amount", "1.5", 1_50),
        ("requested_amount", "80000", 80_000_00),
        ("requested_amount", "R$ 80.000", 80_000_00),
        ("requested_amount", "R$1.234,5", 1_234_50),
        ("requested_amount", "150 mil", 150_000_00),
        ("requested_amount", "1,5 mi", 1_500_000_00),
        ("requested_amount", "R$ 2 MILHÕES", 2_000_000_00),
        ("requested_amount", "2.400.000", 2_400_000_00),
        ("requested_amount", "2,400,000.50", 2_400_000_50),
        ("requested_amount", "2\u00a0400\u00a0000,50 BRL", 2_400_000_50),
        ("requested_amount", "1234.5599999", 1_234_56),
        ("requested_amount", "1.000.000.000,00", 1_000_000_000_00),
        ("document_number", "12.abc.345/01de-35", "12ABC34501DE35"),
        ("document_number", "1234567890", "01234567890"),
        ("document_number", "987654990118.0", "00987654990118"),
        ("document_number", '="00987654990118"', "00987654990118"),
        ("contact_phone", "-", ""),
        ("company_name", "Sa\u0303o\u200b Jose\u0301", "São José"),
        ("company_name", "Total", "Total"),
        ("product", "fidc", "FIDC"),
        ("stage", "QUALIFICADO", "qualified"),
        ("stage", "Comitê", "proposal"),
    ],
)
def test_cell_is_parsed(field_name, text, expected):
    (lead,) = parse_row(**{field_name: text}).leads

    assert getattr(lead, field_name) == expected


@pytest.mark.parametrize(
    ("field_name", "text", "expected_code"),
    [
        ("requested_amount", "1.234", "ambiguous_amount"),
        ("requested_amount", "R$ 1,234", "ambiguous_amount"),
        ("requested_amount", "1.23.456", "invalid_amount"),
        ("requested_amount", "150.0000", "ambiguous_amount"),
        ("requested_amount", "R$ 1.500 mi", "ambiguous_amount"),
        ("requested_amount", "2 M", "invalid_amount"),
        ("requested_amount", "1 milhão e meio", "invalid_amount"),
        ("requested_amount", "US$ 10.00", "invalid_amount"),
        ("requested_amount", "2,4E+06", "rounded_number"),
        ("requested_amount", "0,00", "amount_out_of_range"),
        ("requested_amount", "-R$ 5,00", "amount_out_of_range"),
        ("requested_amount", "1.000.000.000,01", "amount_out_of_range"),
        ("document_number", "1,23E+13", "rounded_number"),
        ("document_number", "98765400000000", "rounded_number"),
        ("document_number", "191", "ambiguous_document_number"),
        ("document_number", "123.456.789-00", "invalid_document_number"),
        ("company_name", "", "required"),
        ("company_name", "#N/D", "formula_error"),
        ("company_name", "A" * 201, "text_too_long"),
        ("contact_phone", "91234-0001", "invalid_phone"),
        ("product", "Leasing", "unknown_product"),
        ("stage", "Frio", "unknown_stage"),
        ("stage", "Perdido", "lost_reason_required"),
    ],
)
def test_cell_is_refused(field_name, text, expected_code):
    assert list_reason_codes(parse_row(**{field_name: text})) == [expected_code]


def test_row_lists_each_of_its_errors():
    assert list_reason_codes(parse_row(company_name="", product="?")) == ["required", "unknown_product"]


@pytest.mark.parametrize(
    "content",
    [
        b"Company,CPF,Product,Amount,Notes\nAlfa,12345678909,CCB,1,12,",
        b"Company,CPF,Product,Amount,Notes\nAlfa,12345678909,CCB,1,12",
        b"Company,CPF,Product,Amount,Contact\nAlfa,12345678909,CCB,150,000.00",
        b"Company,CPF,Product,Amount,,\nAlfa,12345678909,CCB,1,12",
        b"CPF;Product;Amount;Company\n12345678909;CCB;1;Alfa; Beta",
    ],
)
def test_unquoted_delimiter_does_not_truncate_a_value(content):
    assert list_reason_codes(parse_lead_file(content)) == ["too_many_cells"]


def test_row_number_counts_title_and_blank_rows():
    parsed_file = parse_lead_file(build_csv([["Carteira"], [], HEADER, [], build_row(product="")]))

    assert parsed_file.refused_rows[0].number == 5


def test_repeated_document_number_names_the_first_row():
    (refused_row,) = parse_lead_file(build_csv([HEADER, build_row(), build_row()])).refused_rows

    assert refused_row.reasons[0].format_message(Language.ENGLISH) == "Row 2 has the same document number."


@pytest.mark.parametrize(
    ("language", "expected_prefix"),
    [
        (Language.ENGLISH, "Document number “1,23E+13”: Excel turned"),
        (Language.PORTUGUESE, "CNPJ/CPF “1,23E+13”: O Excel converteu"),
    ],
)
def test_reason_names_the_column_the_value_and_the_cause(language, expected_prefix):
    (refused_row,) = parse_row(document_number="1,23E+13").refused_rows

    assert refused_row.reasons[0].format_message(language).startswith(expected_prefix)
