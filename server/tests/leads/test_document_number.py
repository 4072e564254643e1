import pytest

from alcada.leads.document_number import format_document_number, parse_document_number


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("123.456.789-09", "12345678909"),
        (" 123 456 789 09 ", "12345678909"),
        ("11.222.333/0001-81", "11222333000181"),
        ("12.abc.345/01de-35", "12ABC34501DE35"),
    ],
)
def test_valid_number_is_normalized(text, expected_number):
    assert parse_document_number(text) == expected_number


@pytest.mark.parametrize("text", ["", "123", "123456789012", "12345678909_", "ABCDEFGH\u0131JKL80"])
def test_malformed_number_is_refused(text):
    with pytest.raises(ValueError, match="11 digits"):
        parse_document_number(text)


@pytest.mark.parametrize("text", ["12345678900", "11222333000182", "12ABC34501DE34", "11111111111"])
def test_wrong_check_digits_are_refused(text):
    with pytest.raises(ValueError, match="check digits"):
        parse_document_number(text)


@pytest.mark.parametrize("formatted_number", ["123.456.789-09", "12.ABC.345/01DE-35"])
def test_formatting_restores_the_punctuation(formatted_number):
    assert format_document_number(parse_document_number(formatted_number)) == formatted_number
