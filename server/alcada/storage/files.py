"""A file is flushed before a row references it, and is immutable afterwards. Backup relies on both."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alcada.core.disk_space import translate_disk_full_errors
from alcada.core.orm import generate_id
from alcada.core.settings import Settings


def generate_file_path(settings: Settings) -> Path:
    """Return an unused path. Its marker makes the cleanup job remove the file if no row references it."""
    storage_name = generate_id()
    with translate_disk_full_errors():
        settings.markers_directory.mkdir(mode=0o700, exist_ok=True)
        (settings.markers_directory / storage_name).touch()
    return settings.files_directory / storage_name


@contextmanager
def reserve_temporary_path(settings: Settings) -> Iterator[Path]:
    """Yield an unused path on the volume of the stored files, and remove what is left there on exit."""
    temporary_path = settings.temporary_directory / generate_id()
    try:
        with translate_disk_full_errors():
            settings.temporary_directory.mkdir(mode=0o700, exist_ok=True)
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
