from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import URL, NullPool, create_engine


def build_alembic_config(database_path: Path) -> Config:
    config = Config(attributes={"database_path": database_path})
    config.set_main_option("script_location", "alcada:migrations")
    return config


def migrate_database(database_path: Path) -> None:
    database_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    # An existing data directory may be readable by other users.
    database_path.touch(mode=0o600)
    command.upgrade(build_alembic_config(database_path), "head")


def read_database_revision(database_path: Path) -> str | None:
    # Connecting would create the file.
    if not database_path.exists():
        return None
    engine = create_engine(URL.create("sqlite", database=str(database_path)), poolclass=NullPool)
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision()


def list_known_revisions(database_path: Path) -> list[str]:
    """List the revisions of this release, newest first."""
    scripts = ScriptDirectory.from_config(build_alembic_config(database_path))
    return [script.revision for script in scripts.walk_revisions()]
