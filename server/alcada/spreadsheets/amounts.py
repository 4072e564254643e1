import re
from decimal import ROUND_HALF_UP, Decimal

from alcada.core.schemas import MAX_AMOUNT_CENTS
from alcada.spreadsheets.errors import SpreadsheetError

CURRENCY_PATTERN = re.compile(r"R\$|BRL", re.IGNORECASE)
# "1.234" is 1234 in Brazil and a little over 1 in English, and "1,234" is the reverse.
AMBIGUOUS_PATTERN = re.compile(r"[0-9]+[.,][0-9]{3}")
# With the currency symbol, a dot before three digits can only group thousands.
WHOLE_REAIS_PATTERN = re.compile(r"R\$ ?[1-9][0-9]{0,2}\.[0-9]{3}")
NUMBER_PATTERNS = (
    re.compile(r"(?P<whole>[1-9][0-9]{0,2}(?:[. ][0-9]{3})+|[0-9]+)(?:,(?P<fraction>[0-9]+))?"),
    re.compile(r"(?P<whole>[1-9][0-9]{0,2}(?:[, ][0-9]{3})+|[0-9]+)(?:\.(?P<fraction>[0-9]+))?"),
)


def parse_decimal(number_text: str) -> Decimal:
    for pattern in NUMBER_PATTERNS:
        if match := pattern.fullmatch(number_text):
            whole_digits = re.sub(r"[., ]", "", match["whole"])
            return Decimal(f"{whole_digits}.{match['fraction'] or 0}")
    raise SpreadsheetError("invalid_amount")


def parse_amount(text: str) -> int:
    """Return the cents in `text`, which has Brazilian or English separators."""
    number_text = CURRENCY_PATTERN.sub("", text).strip()
    if number_text.startswith("-"):
        raise SpreadsheetError("amount_out_of_range")
    if AMBIGUOUS_PATTERN.fullmatch(number_text) and not WHOLE_REAIS_PATTERN.fullmatch(text):
        raise SpreadsheetError("ambiguous_amount")
    amount_cents = (parse_decimal(number_text) * 100).to_integral_value(ROUND_HALF_UP)
    if not 0 < amount_cents <= MAX_AMOUNT_CENTS:
        raise SpreadsheetError("amount_out_of_range")
    return int(amount_cents)
