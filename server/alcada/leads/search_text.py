"""The normalization behind lead search. The app mirrors it to search offline."""

import re
import unicodedata

# After NFKD decomposition this also matches accents. "%" and "_" are searchable characters.
PUNCTUATION_PATTERN = re.compile(r"[^\w%\s]")
TERM_SEPARATOR_PATTERN = re.compile(r"[-/,]")


def normalize_text(text: str) -> str:
    return PUNCTUATION_PATTERN.sub("", unicodedata.normalize("NFKD", text).lower())


def build_search_text(company_name: str, document_number: str) -> str:
    return normalize_text(f"{company_name} {document_number}")


def parse_search_terms(query_text: str) -> list[str]:
    return normalize_text(TERM_SEPARATOR_PATTERN.sub(" ", query_text)).split()
