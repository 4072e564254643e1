import errno
import logging
import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.exc import OperationalError

from alcada.core.errors import StorageFullError

logger = logging.getLogger(__name__)


@contextmanager
def translate_disk_full_errors() -> Iterator[None]:
    """Raise `StorageFullError` in place of the file system's or SQLite's error for a full disk."""
    try:
        yield
    except (OSError, OperationalError) as error:
        if not is_disk_full_error(error):
            raise
        logger.error("A write failed because the disk is full")
        raise StorageFullError from error


def is_disk_full_error(error: OSError | OperationalError) -> bool:
    if isinstance(error, OSError):
        return error.errno in (errno.ENOSPC, errno.EDQUOT)
    return isinstance(error.orig, sqlite3.Error) and error.orig.sqlite_errorcode == sqlite3.SQLITE_FULL
