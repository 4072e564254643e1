"""Removes the files that a killed process or a rolled-back transaction left behind."""

from contextlib import suppress
from datetime import timedelta
from pathlib import Path

from alcada.core.clock import get_current_time
from alcada.core.settings import Settings
from alcada.storage.references import read_storage_paths

MAX_PENDING_FILE_AGE = timedelta(hours=1)


def remove_abandoned_files(settings: Settings) -> None:
    for temporary_path in list_expired_paths(settings.temporary_directory):
        temporary_path.unlink(missing_ok=True)
    remove_unreferenced_files(settings)


def remove_unreferenced_files(settings: Settings) -> None:
    """Check only the files that have a marker, so that a wrong `database_path` deletes no older files."""
    marker_paths = list_expired_paths(settings.markers_directory)
    referenced_names = read_storage_paths(settings.database_path)
    for marker_path in marker_paths:
        if marker_path.name not in referenced_names:
            (settings.files_directory / marker_path.name).unlink(missing_ok=True)
        marker_path.unlink()


def list_expired_paths(directory: Path) -> list[Path]:
    cutoff_timestamp = (get_current_time() - MAX_PENDING_FILE_AGE).timestamp()
    expired_paths = []
    for path in directory.glob("*"):
        # A running upload may rename its file between the listing and `stat`.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_timestamp:
                expired_paths.append(path)
    return expired_paths
