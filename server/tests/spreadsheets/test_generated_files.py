from hypothesis import given
from hypothesis import strategies as st

from alcada.core.i18n import Language, format_amount
from alcada.core.schemas import MAX_AMOUNT_CENTS
from alcada.spreadsheets.errors import SpreadsheetError
from alcada.spreadsheets.parser import parse_lead_file
from tests.support.spreadsheets import HEADER, build_csv, build_row, build_xlsx

WORKBOOK = build_xlsx(Leads=[HEADER, build_row()])
PORTUGUESE_WORDS = ["São", "JOÃO", "Açaí", "MAÇÃ", "Pão", "É", "à", "Ótica", "Grãos", "nº", "1ª", "Ipê", "–"]
cell_texts = st.text() | st.text("0123456789.,-+E R$") | st.text(min_size=201)
rows = st.tuples(*(st.just(cell) | cell_texts for cell in build_row()))


def list_outcomes(content):
    """Return the leads and messages that a user would see for `content`."""
    try:
        parsed_file = parse_lead_file(content)
    except SpreadsheetError as error:
        return [error.format_message(language) for language in Language]
    reasons = [reason for row in parsed_file.refused_rows for reason in row.reasons]
    return parsed_file.leads + [
        reason.format_message(language) for reason in reasons for language in Language
    ]


@given(st.sampled_from([b"", b"PK\x03\x04", b"\xff\xfe", build_csv([HEADER])]), st.binary())
def test_arbitrary_bytes_give_leads_or_a_message(prefix, content):
    assert list_outcomes(prefix + content)


@given(st.lists(rows, max_size=3))
def test_arbitrary_cells_give_leads_or_a_message(generated_rows):
    assert list_outcomes(build_csv([HEADER, *generated_rows]))


@given(st.integers(0, len(WORKBOOK)), st.binary(min_size=1, max_size=8))
def test_damaged_workbook_gives_leads_or_a_message(offset, replacement):
    assert list_outcomes(WORKBOOK[:offset] + replacement + WORKBOOK[offset + len(replacement) :])


@given(st.integers(1, MAX_AMOUNT_CENTS), st.sampled_from(Language))
def test_formatted_amount_is_read_back_exactly(amount_cents, language):
    content = build_csv([HEADER, build_row(requested_amount=format_amount(amount_cents, language))])

    assert parse_lead_file(content).leads[0].requested_amount == amount_cents


@given(
    st.lists(st.sampled_from(PORTUGUESE_WORDS), min_size=2, max_size=6), st.sampled_from(["cp1252", "utf-8"])
)
def test_short_file_keeps_its_accents(words, encoding):
    company_name = " ".join(words)
    content = f"Empresa;CPF;Valor;Produto\n{company_name};12345678909;1;CCB".encode(encoding)

    assert parse_lead_file(content).leads[0].company_name == company_name
