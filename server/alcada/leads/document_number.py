"""CPF and CNPJ, including the alphanumeric CNPJ of IN RFB 2.229/2024."""

import re

CPF_LENGTH = 11
CNPJ_LENGTH = 14
SEPARATOR_PATTERN = re.compile(r"[./\-\s]")
DOCUMENT_NUMBER_PATTERN = re.compile(r"[0-9]{11}|[0-9A-Za-z]{12}[0-9]{2}")
# Weights from right to left.
CPF_WEIGHTS = (2, 3, 4, 5, 6, 7, 8, 9, 10, 11)
CNPJ_WEIGHTS = (2, 3, 4, 5, 6, 7, 8, 9, 2, 3, 4, 5, 6)


def compute_check_digit(characters: str, weights: tuple[int, ...]) -> str:
    values = (ord(character) - ord("0") for character in reversed(characters))
    remainder = sum(value * weight for value, weight in zip(values, weights, strict=False)) % 11
    return str(0 if remainder < 2 else 11 - remainder)


def append_check_digits(base: str) -> str:
    """Complete the 9-character `base` of a CPF or the 12-character `base` of a CNPJ."""
    weights = CPF_WEIGHTS if len(base) == CPF_LENGTH - 2 else CNPJ_WEIGHTS
    with_first_digit = base + compute_check_digit(base, weights)
    return with_first_digit + compute_check_digit(with_first_digit, weights)


def parse_document_number(text: str) -> str:
    """Return `text` in upper case without separators, or raise `ValueError` with a message for users."""
    characters = SEPARATOR_PATTERN.sub("", text)
    # Matched before upper(), which maps some non-ASCII letters to ASCII ones.
    if not DOCUMENT_NUMBER_PATTERN.fullmatch(characters):
        raise ValueError("Enter a CPF with 11 digits or a CNPJ with 14 characters.")
    document_number = characters.upper()
    if len(set(document_number)) == 1 or append_check_digits(document_number[:-2]) != document_number:
        raise ValueError("The check digits do not match. Check the number.")
    return document_number


def format_document_number(document_number: str) -> str:
    mask = "###.###.###-##" if len(document_number) == CPF_LENGTH else "##.###.###/####-##"
    return mask.replace("#", "{}").format(*document_number)
