import sqlite3
from contextlib import closing
from pathlib import Path

# Read from the database instead of the models, because a backup may predate a migration.
FILE_TABLES_QUERY = """
    SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND columns.name = 'storage_path'
"""


def read_storage_paths(database_path: Path) -> set[str]:
    """Return the name of every file that a row references, including the rows of deleted records."""
    with closing(sqlite3.connect(database_path)) as connection:
        return {
            storage_path
            for (table_name,) in connection.execute(FILE_TABLES_QUERY)
            for (storage_path,) in connection.execute(f'SELECT storage_path FROM "{table_name}"')
        }
