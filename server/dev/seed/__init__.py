"""Fictional data for development, written through the real services."""

from sqlalchemy import select

from alcada.accounts.models import Organization
from alcada.core.database import Database
from alcada.core.settings import Settings
from dev.seed.accounts import seed_accounts


def seed_empty_database(database: Database, settings: Settings) -> None:
    with database.begin_write() as db_session:
        if db_session.scalar(select(Organization)) is None:
            seed_accounts(db_session)
