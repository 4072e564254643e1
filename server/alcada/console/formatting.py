from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel import dates, numbers

from alcada.core.i18n import Language, format_amount
from alcada.scoring.explanations import get_messages
from alcada.scoring.schemas import Ratio
from alcada.spreadsheets.labels import get_labels

DATE_PATTERNS = {Language.ENGLISH: "d MMM y", Language.PORTUGUESE: "dd/MM/y"}
MISSING_VALUE = "—"


@dataclass(frozen=True)
class Formatter:
    """Formats values in the reader's language and the organization's time zone."""

    language: Language
    time_zone: ZoneInfo

    def format_amount(self, amount_cents: int) -> str:
        return format_amount(amount_cents, self.language)

    def format_number(self, value: float, pattern: str = "#,##0") -> str:
        return numbers.format_decimal(value, pattern, locale=self.language.babel_locale)

    def format_ratio_name(self, key: str) -> str:
        return get_messages("ratio_names", self.language)[key]

    def format_ratio(self, ratio: Ratio) -> str:
        if ratio.value is None:
            return MISSING_VALUE
        return self.format_number(ratio.value, "#,##0.0%" if ratio.is_percentage else "#,##0.00")

    def format_date(self, value: date) -> str:
        return dates.format_date(value, DATE_PATTERNS[self.language], locale=self.language.babel_locale)

    def format_timestamp(self, value: datetime) -> str:
        local_time = value.astimezone(self.time_zone)
        return f"{self.format_date(local_time)}, {local_time:%H:%M}"

    def format_product(self, product: str) -> str:
        return get_labels("products", self.language)[product]

    def format_stage(self, stage: str) -> str:
        return get_labels("stages", self.language)[stage]
