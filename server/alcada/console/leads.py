from pathlib import Path
from uuid import UUID, uuid4

from fastapi import Depends, Request, Response
from starlette.datastructures import UploadFile

from alcada.console.context import Console, create_section_router
from alcada.console.rendering import build_redirect, renderer
from alcada.core.clock import get_current_time
from alcada.core.dependencies import AppSettings
from alcada.leads.reassignment import count_leads_by_owner, list_active_agents
from alcada.spreadsheets.errors import SpreadsheetError
from alcada.spreadsheets.export import build_template, export_leads, record_export
from alcada.spreadsheets.parser import ParsedFile, parse_lead_file
from alcada.spreadsheets.service import filter_new_leads, import_leads
from alcada.storage.errors import FileTooLargeError
from alcada.storage.file_types import XLSX_TYPE
from alcada.storage.files import write_file_atomically
from alcada.uploads.route import receive_form

router = create_section_router("leads")


def render_leads_page(console: Console, error: SpreadsheetError | None = None) -> Response:
    context = {
        "lead_count": sum(console.run_query(count_leads_by_owner).values()),
        "max_file_bytes": FileTooLargeError.max_size_bytes,
        "file_error": error.format_message(console.language) if error else "",
    }
    return console.render_page("leads.html", context, 422 if error else 200)


def build_workbook_response(content: bytes, file_stem: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file_stem}.xlsx"'}
    return Response(content, headers=headers, media_type=XLSX_TYPE)


def get_upload_path(console: Console, settings: AppSettings, upload_id: UUID) -> Path:
    """Return the path that stores the file from preview to import. The cleanup job removes stale files."""
    return settings.temporary_directory / f"import-{console.actor.user_id}-{upload_id}"


def parse_upload(upload_path: Path) -> ParsedFile:
    try:
        return parse_lead_file(upload_path.read_bytes())
    except FileNotFoundError as error:
        raise SpreadsheetError("upload_expired") from error


async def receive_upload(request: Request) -> None:
    await receive_form(request, FileTooLargeError)


@router.get("")
def show_leads(console: Console) -> Response:
    return render_leads_page(console)


@router.get("/template")
def download_template(console: Console) -> Response:
    file_stem = renderer.translate(console.language, "leads.template_file_stem")
    return build_workbook_response(build_template(console.language), file_stem)


@router.get("/export")
def download_leads(console: Console) -> Response:
    local_date = get_current_time().astimezone(console.formatter.time_zone).date()
    content = console.run_query(export_leads, console.language)
    console.run_command(record_export)
    return build_workbook_response(content, f"leads-{local_date}")


@router.post("", dependencies=[Depends(receive_upload)])
def upload_file(console: Console, settings: AppSettings) -> Response:
    upload = console.form_data.get("file")
    if not isinstance(upload, UploadFile):
        return render_leads_page(console, SpreadsheetError("unreadable_file"))
    upload_id = uuid4()
    write_file_atomically(settings, get_upload_path(console, settings, upload_id), upload.file.read())
    return build_redirect(f"{router.prefix}/imports/{upload_id}")


@router.get("/imports/{upload_id}")
def show_preview(console: Console, settings: AppSettings, upload_id: UUID) -> Response:
    try:
        parsed_file = parse_upload(get_upload_path(console, settings, upload_id))
    except SpreadsheetError as error:
        return render_leads_page(console, error)
    context = {
        "parsed_file": parsed_file,
        "new_leads": console.run_query(filter_new_leads, parsed_file.leads),
        "agents": console.run_query(list_active_agents),
    }
    return console.render_page("import_preview.html", context)


@router.post("/imports/{upload_id}")
def confirm_import(console: Console, settings: AppSettings, upload_id: UUID) -> Response:
    upload_path = get_upload_path(console, settings, upload_id)
    try:
        parsed_file = parse_upload(upload_path)
    except SpreadsheetError as error:
        return render_leads_page(console, error)
    owner_id = str(console.form_data.get("owner_id"))
    added_count = import_leads(console.database, console.actor, parsed_file.leads, owner_id)
    upload_path.unlink(missing_ok=True)
    return console.render_page("import_result.html", {"parsed_file": parsed_file, "added_count": added_count})
