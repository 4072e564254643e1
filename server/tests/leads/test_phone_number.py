import pytest

from alcada.leads.phone_number import format_phone_number, parse_phone_number


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("", ""),
        ("(11) 91234-0001", "+5511912340001"),
        ("(55) 3222-0002", "+555532220002"),
        ("(55) 99222-0002", "+5555992220002"),
        ("55 11 91234-0001", "+5511912340001"),
        ("011 91234-0001", "+5511912340001"),
        ("0 21 11 91234-0001", "+5511912340001"),
        ("+1 202 555 0143", "+12025550143"),
    ],
)
def test_phone_number_becomes_e164(text, expected_number):
    assert parse_phone_number(text) == expected_number


@pytest.mark.parametrize("text", ["91234-0001", "call me", "(11) 91234-0001 / (11) 91234-0002"])
def test_incomplete_phone_number_is_refused(text):
    with pytest.raises(ValueError, match="area code"):
        parse_phone_number(text)


@pytest.mark.parametrize(
    ("phone_number", "expected_text"),
    [
        ("+5511912340001", "(11) 91234-0001"),
        ("+555532220002", "(55) 3222-0002"),
        ("+12025550143", "+12025550143"),
    ],
)
def test_only_a_brazilian_number_gets_the_national_format(phone_number, expected_text):
    assert format_phone_number(phone_number) == expected_text
