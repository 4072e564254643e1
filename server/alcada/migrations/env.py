from pathlib import Path

from alembic import context

import alcada.app  # noqa: F401 (importing the application registers every model on Base.metadata)
from alcada.core.database import create_sqlite_engine
from alcada.core.orm import Base

config = context.config
database_path = config.attributes.get("database_path") or config.get_section_option("alcada", "database_path")
# Batch mode drops and recreates tables, which enforced foreign keys would refuse.
engine = create_sqlite_engine(
    Path(str(database_path)), begin_statement="BEGIN IMMEDIATE", pragma="foreign_keys=OFF"
)

with engine.begin() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_as_batch=True, transactional_ddl=True)
    context.run_migrations()
engine.dispose()
