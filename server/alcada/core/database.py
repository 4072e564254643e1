import sqlite3
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path

from sqlalchemy import URL, Connection, Engine, create_engine, event
from sqlalchemy.orm import Session, sessionmaker

from alcada.core.changes import assign_change_sequences, get_changed_org_ids
from alcada.core.disk_space import translate_disk_full_errors

COMMON_PRAGMAS = ("busy_timeout=30000", "journal_mode=WAL", "synchronous=FULL")
UNBOUNDED = -1


def create_sqlite_engine(
    database_path: Path, *, begin_statement: str, pragma: str, pool_size: int = 1, max_overflow: int = 0
) -> Engine:
    engine = create_engine(
        URL.create("sqlite", database=str(database_path)),
        # By default sqlite3 begins a transaction only at the first write, which loses concurrent updates.
        connect_args={"isolation_level": None},
        pool_size=pool_size,
        max_overflow=max_overflow,
        pool_use_lifo=True,
        # Statement parameters hold client data, and exception messages reach the log.
        hide_parameters=True,
    )

    @event.listens_for(engine, "connect")
    def set_pragmas(connection: sqlite3.Connection, _connection_record: object) -> None:
        for assignment in (*COMMON_PRAGMAS, pragma):
            connection.execute(f"PRAGMA {assignment}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql(begin_statement)

    return engine


class Database:
    """One write connection, on which writers queue, and any number of read connections."""

    def __init__(self, database_path: Path) -> None:
        self.read_engine = create_sqlite_engine(
            database_path,
            begin_statement="BEGIN",
            pragma="query_only=ON",
            pool_size=16,
            max_overflow=UNBOUNDED,
        )
        self.write_engine = create_sqlite_engine(
            database_path, begin_statement="BEGIN IMMEDIATE", pragma="foreign_keys=ON"
        )
        self._write_session_factory = sessionmaker(self.write_engine, expire_on_commit=False)
        self._change_listeners: list[Callable[[str], None]] = []
        event.listen(self._write_session_factory, "before_flush", assign_change_sequences)

    def add_change_listener(self, listener: Callable[[str], None]) -> None:
        """Call `listener(org_id)` after each commit that changed a synced row of that organization."""
        self._change_listeners.append(listener)

    @contextmanager
    def begin_read(self) -> Iterator[Session]:
        with Session(self.read_engine, autoflush=False) as db_session:
            yield db_session

    @contextmanager
    def begin_write(self) -> Iterator[Session]:
        """Commit on exit. Enter it in the endpoint: in a dependency it deadlocks the thread pool."""
        with translate_disk_full_errors(), self._write_session_factory.begin() as db_session:
            yield db_session
        for org_id in get_changed_org_ids(db_session):
            for listener in self._change_listeners:
                listener(org_id)

    def close(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()
