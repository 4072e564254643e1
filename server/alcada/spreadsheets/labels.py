import re
from functools import cache

from alcada.core.i18n import Language, load_messages
from alcada.leads.search_text import normalize_text

IGNORED_LABEL_PATTERN = re.compile(r"R\$|\bBRL\b|[\s_]")


def get_labels(section: str, language: Language) -> dict[str, str]:
    labels: dict[str, str] = load_messages("alcada.spreadsheets", language)[section]
    return labels


def normalize_label(label: str) -> str:
    """Drop case, accents, punctuation, spaces and the currency, as in "Valor solicitado (R$)"."""
    return normalize_text(IGNORED_LABEL_PATTERN.sub("", label))


@cache
def build_label_index(section: str) -> dict[str, str]:
    """Map the normalized labels of `section`, in every language, to their keys."""
    return {
        normalize_label(label): key
        for language in Language
        for key, label in get_labels(section, language).items()
    }
