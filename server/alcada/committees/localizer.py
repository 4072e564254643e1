from dataclasses import dataclass
from datetime import date, datetime, time
from typing import Literal
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_datetime
from sqlalchemy.orm import Session

from alcada.accounts.models import Organization
from alcada.core.clock import get_current_time
from alcada.core.i18n import Language, load_messages

TimestampFormat = Literal["time", "date_time", "schedule"]


@dataclass(frozen=True)
class Localizer:
    """Dates and text in an organization's time zone and language."""

    language: Language
    time_zone: str

    def translate(self, key: str, **parameters: object) -> str:
        """`key` has the form "table.name"."""
        table_name, message_name = key.split(".")
        message: str = load_messages("alcada.committees", self.language)[table_name][message_name]
        return message.format(**parameters)

    def get_local_date(self, timestamp: datetime) -> date:
        return timestamp.astimezone(ZoneInfo(self.time_zone)).date()

    def get_start_of_today(self) -> datetime:
        return datetime.combine(self.get_local_date(get_current_time()), time.min, ZoneInfo(self.time_zone))

    def format_date(self, value: date) -> str:
        return format_date(value, self.translate("formats.date"), self.language.babel_locale)

    def format_timestamp(self, timestamp: datetime, format_name: TimestampFormat) -> str:
        pattern = self.translate(f"formats.{format_name}")
        return format_datetime(timestamp, pattern, ZoneInfo(self.time_zone), self.language.babel_locale)


def load_localizer(db_session: Session, org_id: str) -> Localizer:
    organization = db_session.get_one(Organization, org_id)
    return Localizer(organization.language, organization.time_zone)
