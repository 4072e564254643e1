import re

SEPARATOR_PATTERN = re.compile(r"[().\-\s]")
E164_PATTERN = re.compile(r"\+[1-9][0-9]{6,14}")
# An optional country code, or trunk prefix with an optional carrier code; then area code and subscriber.
BRAZILIAN_PATTERN = re.compile(r"(?:55|0|0[0-9]{2})?(?P<national_number>[1-9][0-9]{9,10})")
BRAZILIAN_E164_PATTERN = re.compile(r"\+55(?P<area_code>[0-9]{2})(?P<prefix>[0-9]{4,5})(?P<suffix>[0-9]{4})")


def parse_phone_number(text: str) -> str:
    """Return `text` as E.164, or "" if it is blank. A number without "+" is read as Brazilian."""
    characters = SEPARATOR_PATTERN.sub("", text)
    if not characters or E164_PATTERN.fullmatch(characters):
        return characters
    if match := BRAZILIAN_PATTERN.fullmatch(characters):
        return f"+55{match['national_number']}"
    raise ValueError("Enter one phone number with its area code.")


def format_phone_number(phone_number: str) -> str:
    """Return a Brazilian `phone_number` in its national format, and any other unchanged."""
    if match := BRAZILIAN_E164_PATTERN.fullmatch(phone_number):
        return f"({match['area_code']}) {match['prefix']}-{match['suffix']}"
    return phone_number
