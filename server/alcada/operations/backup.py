"""A backup has the layout of a data directory, so backup and restore share `copy_data`."""

import shutil
import sqlite3
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

from alcada.core.commands import CommandError
from alcada.core.orm import generate_id
from alcada.core.settings import Settings
from alcada.storage.files import flush_to_disk, move_file_durably
from alcada.storage.references import read_storage_paths


def create_backup(settings: Settings, output_directory: Path) -> None:
    copy_data(source=settings, target=replace_data_directory(settings, output_directory))


def restore_backup(settings: Settings, backup_directory: Path) -> None:
    copy_data(source=replace_data_directory(settings, backup_directory), target=settings)


def replace_data_directory(settings: Settings, data_directory: Path) -> Settings:
    return settings.model_copy(update={"data_directory": data_directory})


def copy_data(*, source: Settings, target: Settings) -> None:
    if not source.database_path.is_file():
        raise CommandError(f"{source.database_path} does not exist.")
    if has_data(target):
        raise CommandError(f"{target.data_directory} already holds data. Move it or use another directory.")

    try:
        target.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        with TemporaryDirectory(prefix="incomplete-", dir=target.data_directory) as staging_directory:
            staging = replace_data_directory(target, Path(staging_directory))
            snapshot_database(source.database_path, staging.database_path)
            replace_sync_epoch(staging.database_path)
            copy_referenced_files(source, staging)
            move_file_durably(staging.files_directory, target.files_directory)
            # The database moves last, so its presence implies a complete copy.
            move_file_durably(staging.database_path, target.database_path)
    except (OSError, sqlite3.Error) as error:
        raise CommandError(
            f"Cannot copy {source.data_directory} to {target.data_directory}: {error}"
        ) from error


def has_data(settings: Settings) -> bool:
    # The pattern includes a leftover write-ahead log, which SQLite would apply to the restored database.
    database_files = settings.data_directory.glob(f"{settings.database_path.name}*")
    return any(database_files) or any(settings.files_directory.glob("*"))


def snapshot_database(database_path: Path, snapshot_path: Path) -> None:
    """VACUUM INTO reads in one transaction, which does not block writers, and omits deleted content."""
    snapshot_path.touch(mode=0o600)
    with closing(sqlite3.connect(database_path)) as connection:
        connection.execute("VACUUM INTO ?", [str(snapshot_path)])


def replace_sync_epoch(database_path: Path) -> None:
    """Expire every cursor, because phones may hold changes that are newer than this copy."""
    with closing(sqlite3.connect(database_path)) as connection, connection:
        connection.execute("UPDATE sync_states SET sync_epoch = ?", [generate_id()])


def copy_referenced_files(source: Settings, target: Settings) -> None:
    """Files are immutable and precede their rows, so `source` has every file that `target` references."""
    target.files_directory.mkdir(mode=0o700)
    for storage_path in read_storage_paths(target.database_path):
        shutil.copyfile(source.files_directory / storage_path, target.files_directory / storage_path)
        flush_to_disk(target.files_directory / storage_path)
