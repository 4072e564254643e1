from pathlib import Path
from typing import Annotated

import typer

from alcada.accounts.service import build_actor, find_membership
from alcada.core.actor import Actor, Role
from alcada.core.commands import CommandError, load_settings, open_database
from alcada.core.database import Database
from alcada.core.i18n import Language
from alcada.core.settings import Settings
from alcada.leads.schemas import LeadCreate
from alcada.spreadsheets.errors import SpreadsheetError
from alcada.spreadsheets.parser import ParsedFile, parse_lead_file
from alcada.spreadsheets.report import format_lead, iterate_warnings
from alcada.spreadsheets.service import import_leads
from alcada.spreadsheets.sheet import MAX_FILE_BYTES


def read_lead_file(file_path: Path) -> ParsedFile:
    with file_path.open("rb") as file:
        content = file.read(MAX_FILE_BYTES + 1)
    try:
        return parse_lead_file(content)
    except SpreadsheetError as error:
        raise CommandError(error.format_message(Language.ENGLISH)) from error


def load_owner(database: Database, email: str) -> Actor:
    with database.begin_read() as db_session:
        membership = find_membership(db_session, email)
    if membership is None or not membership.is_active or Role.AGENT not in membership.roles:
        raise CommandError(f"--owner must be the email of an active sales agent; received {email}.")
    return build_actor(membership)


def save_leads(leads: list[LeadCreate], owner_email: str) -> None:
    with open_database(load_settings(Settings)) as database:
        owner = load_owner(database, owner_email)
        added_count = import_leads(database, owner, leads, owner.user_id)
    typer.echo(f"Imported: {added_count}. Already registered: {len(leads) - added_count}.")


def run_import_leads_command(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")],
    owner: Annotated[str, typer.Option(help="The email of the sales agent who will own the leads.")] = "",
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Only print the leads as parsed.")] = False,
) -> None:
    """Import the valid rows of a spreadsheet. The exit status is 1 if any row was refused."""
    if not (owner or dry_run):
        raise CommandError("Pass --owner EMAIL to import the leads, or --dry-run to print them.")
    parsed_file = read_lead_file(file)
    if dry_run:
        for lead in parsed_file.leads:
            typer.echo(format_lead(lead))
    else:
        save_leads(parsed_file.leads, owner)
    for warning in iterate_warnings(parsed_file):
        typer.echo(warning, err=True)
    if parsed_file.refused_rows:
        raise typer.Exit(1)
