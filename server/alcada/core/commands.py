"""Settings loading, database access and error reporting for CLI commands."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import TypeVar

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsError

from alcada.core.database import Database
from alcada.core.migration import list_known_revisions, read_database_revision
from alcada.core.settings import Settings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class CommandError(SystemExit):
    """Ends a command with its message on stderr, exit status 1 and no traceback."""


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, and then `.env` in the working directory."""
    try:
        return settings_class(_env_file=".env")
    except SettingsError as error:
        raise CommandError(f"Invalid settings: {error}. A list must be written as JSON.") from error
    except ValidationError as error:
        env_prefix = settings_class.model_config["env_prefix"]
        lines = [format_setting_error(env_prefix, detail) for detail in error.errors()]
        raise CommandError("\n  ".join(["Invalid settings (see .env.example):", *lines])) from error


def format_error_message(detail: ErrorDetails) -> str:
    return detail["msg"].removeprefix("Value error, ")


def format_setting_error(env_prefix: str, detail: ErrorDetails) -> str:
    message = format_error_message(detail)
    if not detail["loc"]:
        return message
    return f"{env_prefix}{str(detail['loc'][0]).upper()}: {message}"


def check_database_is_migrated(settings: Settings) -> None:
    check_revision_is_known(settings)
    if read_database_revision(settings.database_path) != list_known_revisions(settings.database_path)[0]:
        raise CommandError(f"{settings.database_path} is not migrated. Run: python -m alcada migrate")


def check_revision_is_known(settings: Settings) -> None:
    revision = read_database_revision(settings.database_path)
    if revision is not None and revision not in list_known_revisions(settings.database_path):
        raise CommandError(
            f"{settings.database_path} is at revision {revision}, which needs a newer release."
        )


@contextmanager
def open_database(settings: Settings) -> Iterator[Database]:
    check_database_is_migrated(settings)
    with closing(Database(settings.database_path)) as database:
        yield database
