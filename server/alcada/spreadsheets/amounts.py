import re
from decimal import ROUND_HALF_UP, Decimal

from alcada.core.schemas import MAX_AMOUNT_CENTS
from alcada.leads.search_text import normalize_text
from alcada.spreadsheets.errors import SpreadsheetError

CURRENCY_PATTERN = re.compile(r"R\$|BRL", re.IGNORECASE)
MULTIPLIERS = {"k": 10**3, "mil": 10**3, "mi": 10**6, "mm": 10**6, "milhao": 10**6, "milhoes": 10**6}
SUFFIX_PATTERN = re.compile(r"[a-zãõ]{1,7}$", re.IGNORECASE)
# The separator of "1.234" or "1,234" may mark thousands or decimals. "1.2340" may be a typo for either.
AMBIGUOUS_PATTERN = re.compile(r"[0-9]+[.,][0-9]{3}|[0-9]{1,3}[.,][0-9]{4,}")
# With the currency symbol, a dot before three digits can only group thousands.
WHOLE_REAIS_PATTERN = re.compile(r"R\$ ?[1-9][0-9]{0,2}\.[0-9]{3}", re.IGNORECASE)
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


def split_multiplier(text: str) -> tuple[str, int]:
    """Split "1,5 mi" into "1,5" and 1_000_000."""
    match = SUFFIX_PATTERN.search(text)
    if match and (multiplier := MULTIPLIERS.get(normalize_text(match[0]))):
        return text[: match.start()].strip(), multiplier
    return text, 1


def parse_amount(text: str) -> int:
    """Return the cents in `text`, which has Brazilian or English separators."""
    number_text, multiplier = split_multiplier(CURRENCY_PATTERN.sub("", text).strip())
    if number_text.startswith("-"):
        raise SpreadsheetError("amount_out_of_range")
    if AMBIGUOUS_PATTERN.fullmatch(number_text) and not WHOLE_REAIS_PATTERN.fullmatch(text):
        raise SpreadsheetError("ambiguous_amount")
    amount_cents = (parse_decimal(number_text) * multiplier * 100).to_integral_value(ROUND_HALF_UP)
    if not 0 < amount_cents <= MAX_AMOUNT_CENTS:
        raise SpreadsheetError("amount_out_of_range")
    return int(amount_cents)
