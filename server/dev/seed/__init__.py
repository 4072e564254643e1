"""Fictional data for development, written through the real services."""

from sqlalchemy import select

from alcada.accounts.models import Organization
from alcada.core.database import Database
from alcada.core.settings import Settings
from dev.seed.accounts import seed_accounts
from dev.seed.context import SeedContext
from dev.seed.leads import seed_leads, seed_tasks
from dev.seed.meetings import seed_meetings
from dev.seed.visits import seed_visits


def seed_empty_database(database: Database, settings: Settings) -> None:
    with database.begin_write() as db_session:
        if db_session.scalar(select(Organization)) is not None:
            return
        context = SeedContext(db_session, settings, seed_accounts(db_session))
        seed_leads(context)
        seed_tasks(context)
        seed_visits(context)
        seed_meetings(context)
