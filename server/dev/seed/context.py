import csv
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, time, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

import time_machine
from sqlalchemy.orm import Session

from alcada.accounts.service import DEFAULT_TIME_ZONE
from alcada.core.actor import Actor
from alcada.core.clock import get_current_time
from alcada.core.settings import Settings
from alcada.leads.models import Lead

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass
class SeedContext:
    db_session: Session
    settings: Settings
    # Keyed by the local part of the email address.
    actors: dict[str, Actor]
    # Keyed by company name.
    leads: dict[str, Lead] = field(default_factory=dict)
    start_time: datetime = field(default_factory=get_current_time)

    def get_owner(self, lead: Lead) -> Actor:
        return next(actor for actor in self.actors.values() if actor.user_id == lead.owner_id)

    def compute_time(self, day_offset: int, local_time: str = "10:00") -> datetime:
        time_zone = ZoneInfo(DEFAULT_TIME_ZONE)
        local_date = self.start_time.astimezone(time_zone).date() + timedelta(days=day_offset)
        return datetime.combine(local_date, time.fromisoformat(local_time), time_zone).astimezone(UTC)

    @contextmanager
    def backdate_writes(self, write_time: datetime) -> Iterator[None]:
        with time_machine.travel(write_time):
            yield
            # Default timestamps are read at the flush.
            self.db_session.flush()


def read_rows(file_name: str) -> list[dict[str, str]]:
    return list(csv.DictReader((DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()))
