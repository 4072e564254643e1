from collections.abc import Iterator, Mapping
from functools import cache
from typing import Any

from alcada.core.i18n import Language, load_messages

PAGES_PACKAGE = "alcada.pages"


@cache
def load_page_messages(package: str, language: Language) -> dict[str, str]:
    """Return the shared messages, overridden by those of `package`, under keys such as "errors.title"."""
    shared_messages = dict(flatten_table(load_messages(PAGES_PACKAGE, language)))
    return shared_messages | dict(flatten_table(load_messages(package, language)))


def flatten_table(table: Mapping[str, Any], key_prefix: str = "") -> Iterator[tuple[str, str]]:
    for key, value in table.items():
        if isinstance(value, Mapping):
            yield from flatten_table(value, f"{key_prefix}{key}.")
        else:
            yield key_prefix + key, value
