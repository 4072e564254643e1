from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from alcada.accounts.schemas import InvitationCreate, OrganizationUpdate
from alcada.accounts.service import DEFAULT_TIME_ZONE
from alcada.core.actor import Role
from alcada.core.commands import (
    CommandError,
    check_database_is_migrated,
    check_revision_is_known,
    format_error_message,
    load_settings,
    open_database,
)
from alcada.core.i18n import Language
from alcada.core.migration import migrate_database
from alcada.core.settings import Settings
from alcada.mail.smtp import SmtpSettings
from alcada.operations.accounts import create_recovery_link, provision_organization
from alcada.operations.backup import create_backup, restore_backup
from alcada.operations.server import ListenerSettings, run_server
from alcada.spreadsheets.command import run_import_leads_command

cli = typer.Typer(
    help="Run an Alçada server. Settings come from ALCADA_* environment variables or a .env file.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@cli.command("serve")
def run_serve_command() -> None:
    """Serve the API and the console over HTTPS."""
    settings = load_settings(Settings)
    check_database_is_migrated(settings)
    run_server(settings, load_settings(ListenerSettings), load_settings(SmtpSettings))


@cli.command("migrate")
def run_migrate_command() -> None:
    """Create the database, or upgrade it to this release."""
    settings = load_settings(Settings)
    try:
        check_revision_is_known(settings)
        migrate_database(settings.database_path)
    except OSError as error:
        raise CommandError(f"Cannot write to ALCADA_DATA_DIRECTORY: {error}") from error
    typer.echo(f"{settings.database_path} is up to date.")


@cli.command("create-organization")
def run_create_organization_command(
    name: Annotated[str, typer.Argument(help="The name that its members see.")],
    admin_email: Annotated[str, typer.Option(help="The email of its first admin.")],
    language: Annotated[Language, typer.Option(help="For mail and minutes.")] = Language.PORTUGUESE,
    time_zone: Annotated[str, typer.Option(help="An IANA time zone.")] = DEFAULT_TIME_ZONE,
) -> None:
    """Create an organization and print its first admin's invitation link."""
    try:
        payload = OrganizationUpdate(name=name, language=language, time_zone=time_zone)
        first_admin = InvitationCreate(email=admin_email, roles={Role.ADMIN})
    except ValidationError as error:
        detail = error.errors()[0]
        raise CommandError(f"Invalid value {detail['input']!r}: {format_error_message(detail)}") from error

    settings = load_settings(Settings)
    with open_database(settings) as database, database.begin_write() as db_session:
        url = provision_organization(db_session, settings, payload, first_admin)
    typer.echo(f"Created {payload.name}. Send this single-use link to {first_admin.email}:\n{url}")


@cli.command("recover-account")
def run_recover_account_command(email: str) -> None:
    """Print a new password reset or invitation link, for when no admin can sign in."""
    settings = load_settings(Settings)
    with open_database(settings) as database, database.begin_write() as db_session:
        url = create_recovery_link(db_session, settings, email)
    typer.echo(f"Send this single-use link to {email}:\n{url}")


@cli.command("backup")
def run_backup_command(output_directory: Path) -> None:
    """Copy the database and its files to a new directory. The server may keep running."""
    create_backup(load_settings(Settings), output_directory)
    typer.echo(f"Wrote the backup to {output_directory}.")


@cli.command("restore")
def run_restore_command(backup_directory: Path) -> None:
    """Copy a backup to an empty data directory. Phones then download their records again."""
    settings = load_settings(Settings)
    restore_backup(settings, backup_directory)
    typer.echo(f"Restored the backup to {settings.data_directory}.")


cli.command("import-leads")(run_import_leads_command)
