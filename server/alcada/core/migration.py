from pathlib import Path

from alembic import command
from alembic.config import Config


def build_alembic_config(database_path: Path) -> Config:
    config = Config(attributes={"database_path": database_path})
    config.set_main_option("script_location", "alcada:migrations")
    return config


def migrate_database(database_path: Path) -> None:
    database_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    command.upgrade(build_alembic_config(database_path), "head")
