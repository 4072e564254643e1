from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from alcada.core.orm import Base


def test_migrations_match_the_models(database):
    with database.read_engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
