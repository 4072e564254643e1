"""A file reaches the disk before a row names it, and from then on never changes. Backup relies on both."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path

from alcada.core.clock import get_current_time
from alcada.core.orm import generate_id
from alcada.core.settings import Settings

MAX_TEMPORARY_FILE_AGE = timedelta(hours=1)


def generate_file_path(settings: Settings) -> Path:
    return settings.files_directory / generate_id()


@contextmanager
def reserve_temporary_path(settings: Settings) -> Iterator[Path]:
    """Yield an unused path on the volume of the stored files, and remove what is left there on exit."""
    settings.temporary_directory.mkdir(mode=0o700, exist_ok=True)
    temporary_path = settings.temporary_directory / generate_id()
    try:
        yield temporary_path
    finally:
        temporary_path.unlink(missing_ok=True)


def move_file_durably(source_path: Path, target_path: Path) -> None:
    if not target_path.parent.exists():
        target_path.parent.mkdir(mode=0o700, exist_ok=True)
        flush_to_disk(target_path.parent.parent)
    flush_to_disk(source_path)
    source_path.replace(target_path)
    flush_to_disk(target_path.parent)


def write_file_atomically(settings: Settings, target_path: Path, content: bytes) -> None:
    with reserve_temporary_path(settings) as temporary_path:
        temporary_path.write_bytes(content)
        move_file_durably(temporary_path, target_path)


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def remove_abandoned_files(settings: Settings) -> None:
    """Remove the temporary files that a killed process left behind."""
    cutoff_timestamp = (get_current_time() - MAX_TEMPORARY_FILE_AGE).timestamp()
    for path in settings.temporary_directory.glob("*"):
        # A running upload may rename its file between the listing and `stat`.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_timestamp:
                path.unlink()
