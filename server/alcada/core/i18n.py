import tomllib
from decimal import Decimal
from enum import StrEnum
from functools import cache
from importlib.resources import files
from typing import Any

from babel.numbers import format_decimal


class Language(StrEnum):
    ENGLISH = "en"
    PORTUGUESE = "pt-BR"

    @property
    def babel_locale(self) -> str:
        return self.value.replace("-", "_")


@cache
def load_messages(package: str, language: Language) -> dict[str, Any]:
    """Load `locales/<language>.toml` from `package`."""
    return tomllib.loads((files(package) / "locales" / f"{language}.toml").read_text(encoding="utf-8"))


def format_amount(amount_cents: int, language: Language) -> str:
    return format_decimal(Decimal(amount_cents) / 100, "R$\u00a0#,##0.00", locale=language.babel_locale)
