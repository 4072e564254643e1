"""Turns the text of one cell into the value of a lead's field."""

import re
import unicodedata
from collections.abc import Callable

from alcada.leads.document_number import CNPJ_LENGTH, CPF_LENGTH, parse_document_number
from alcada.leads.models import Product, Stage
from alcada.leads.phone_number import parse_phone_number
from alcada.spreadsheets.amounts import parse_amount
from alcada.spreadsheets.errors import SpreadsheetError
from alcada.spreadsheets.labels import build_label_index, normalize_label

# Control and zero-width characters, except those that are whitespace.
INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1b\x7f\u200b\u200e\u200f\u202a-\u202e\ufeff]")
# Exports write ="0123" or '0123 to stop Excel from dropping leading zeros.
TEXT_GUARD_CHARACTERS = "=\"'"
FORMULA_ERROR_PATTERN = re.compile(r"#(N/[AD]|(REF|VALUE|VALOR|DIV/0|NUM|NÚM)!|(NAME|NOME)\?)")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?[Ee]\+[0-9]{1,3}")
# A value such as 9.87654E+13, reformatted as the integer 98765400000000.
ROUNDED_DOCUMENT_NUMBER_PATTERN = re.compile(r"[0-9]{6,8}0{6}")
WHOLE_NUMBER_PATTERN = re.compile(r"(?P<digits>[0-9]+)(\.0|,00?)?")
PLACEHOLDERS = {"-", "–", "—", "n/a", "n/d"}


def clean_cell(text: str, *, is_multiline: bool) -> str:
    visible_text = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text)).strip()
    if visible_text.lower() in PLACEHOLDERS:
        return ""
    return visible_text if is_multiline else " ".join(visible_text.split())


def is_valid_document_number(text: str) -> bool:
    try:
        parse_document_number(text)
    except ValueError:
        return False
    return True


def restore_leading_zeros(digits: str) -> str:
    if is_valid_document_number(digits):
        return digits
    candidates = set(filter(is_valid_document_number, (digits.zfill(CPF_LENGTH), digits.zfill(CNPJ_LENGTH))))
    if len(candidates) > 1:
        raise SpreadsheetError("ambiguous_document_number")
    return candidates.pop() if candidates else digits


def parse_document_cell(text: str) -> str:
    text = text.strip(TEXT_GUARD_CHARACTERS)
    if ROUNDED_DOCUMENT_NUMBER_PATTERN.fullmatch(text):
        raise SpreadsheetError("rounded_number")
    if match := WHOLE_NUMBER_PATTERN.fullmatch(text):
        text = restore_leading_zeros(match["digits"])
    try:
        return parse_document_number(text)
    except ValueError as error:
        raise SpreadsheetError("invalid_document_number") from error


def parse_phone_cell(text: str) -> str:
    try:
        return parse_phone_number(text.strip(TEXT_GUARD_CHARACTERS))
    except ValueError as error:
        raise SpreadsheetError("invalid_phone") from error


def parse_product(text: str) -> Product:
    product_name = build_label_index("products").get(normalize_label(text))
    if product_name is None:
        raise SpreadsheetError("unknown_product")
    return Product(product_name)


def parse_stage(text: str) -> Stage:
    stage_name = build_label_index("stages").get(normalize_label(text))
    if stage_name is None:
        raise SpreadsheetError("unknown_stage")
    # The committee stage needs an agenda item, so such a lead enters at the stage before it.
    return Stage.PROPOSAL if stage_name == Stage.COMMITTEE else Stage(stage_name)


CELL_PARSERS: dict[str, Callable[[str], object]] = {
    "document_number": parse_document_cell,
    "contact_phone": parse_phone_cell,
    "requested_amount": parse_amount,
    "product": parse_product,
    "stage": parse_stage,
}


def parse_cell(field_name: str, text: str) -> object:
    if FORMULA_ERROR_PATTERN.fullmatch(text):
        raise SpreadsheetError("formula_error")
    if field_name not in CELL_PARSERS:
        return text
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise SpreadsheetError("rounded_number")
    return CELL_PARSERS[field_name](text)
