import re
from collections.abc import Iterable, Mapping
from decimal import Decimal
from io import BytesIO
from zoneinfo import ZoneInfo

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation
from openpyxl.worksheet.worksheet import Worksheet
from sqlalchemy.orm import Session

from alcada.accounts.models import Organization, User
from alcada.audit.service import record_event
from alcada.core.actor import Actor, Role, require_role
from alcada.core.i18n import Language
from alcada.leads.document_number import format_document_number
from alcada.leads.models import Lead
from alcada.leads.queries import select_leads
from alcada.spreadsheets.header import COLUMN_TITLES
from alcada.spreadsheets.labels import get_labels
from alcada.spreadsheets.sheet import MAX_FILLED_ROW_COUNT

TEMPLATE_FIELDS = tuple(COLUMN_TITLES)
EXPORT_FIELDS = (*TEMPLATE_FIELDS, "owner", "created_at")
TEXT_FORMAT = "@"
NUMBER_FORMATS = {"requested_amount": '"R$" #,##0.00', "created_at": "dd/mm/yyyy hh:mm"}
DEFAULT_COLUMN_WIDTH = 22
COLUMN_WIDTHS = {"company_name": 42, "product": 14, "stage": 14, "notes": 50}
CHOICE_SECTIONS = {"product": "products", "stage": "stages"}
XML_ILLEGAL_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def build_cell(worksheet: Worksheet, field_name: str, value: object) -> Cell:
    if isinstance(value, str):
        cell = WriteOnlyCell(worksheet, XML_ILLEGAL_PATTERN.sub("", value))
        # openpyxl would store text that starts with "=" as a formula.
        cell.data_type = "s"
    else:
        cell = WriteOnlyCell(worksheet, value)
    cell.number_format = NUMBER_FORMATS.get(field_name, TEXT_FORMAT)
    return cell


def build_header_cell(worksheet: Worksheet, title: str) -> Cell:
    cell = WriteOnlyCell(worksheet, title)
    cell.font = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
    cell.fill = PatternFill("solid", fgColor="0B6E58")
    return cell


def format_column(worksheet: Worksheet, letter: str, field_name: str, language: Language) -> None:
    column = worksheet.column_dimensions[letter]
    column.width = COLUMN_WIDTHS.get(field_name, DEFAULT_COLUMN_WIDTH)
    # In a text column, Excel keeps the leading zeros of a document number that is typed later.
    column.number_format = NUMBER_FORMATS.get(field_name, TEXT_FORMAT)
    if section := CHOICE_SECTIONS.get(field_name):
        choices = ",".join(get_labels(section, language).values())
        cell_range = f"{letter}2:{letter}{MAX_FILLED_ROW_COUNT}"
        worksheet.data_validations.append(
            DataValidation(type="list", formula1=f'"{choices}"', sqref=cell_range)
        )


def build_workbook(
    field_names: tuple[str, ...], rows: Iterable[Mapping[str, object]], language: Language
) -> bytes:
    workbook = Workbook(write_only=True)
    worksheet = workbook.create_sheet("Leads")
    worksheet.freeze_panes = "A2"
    for column_number, field_name in enumerate(field_names, start=1):
        format_column(worksheet, get_column_letter(column_number), field_name, language)
    titles = get_labels("columns", language)
    worksheet.append([build_header_cell(worksheet, titles[name]) for name in field_names])
    for row in rows:
        worksheet.append(
            [build_cell(worksheet, name, row[name]) if row[name] else None for name in field_names]
        )
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_template(language: Language) -> bytes:
    return build_workbook(TEMPLATE_FIELDS, [], language)


def build_lead_row(lead: Lead, owner_name: str, language: Language, time_zone: ZoneInfo) -> dict[str, object]:
    return {
        "company_name": lead.company_name,
        "document_number": format_document_number(lead.document_number),
        "contact_name": lead.contact_name,
        "contact_phone": lead.contact_phone,
        "requested_amount": Decimal(lead.requested_amount) / 100,
        "product": get_labels("products", language)[lead.product],
        "stage": get_labels("stages", language)[lead.stage],
        "lost_reason": lead.lost_reason,
        "notes": lead.notes,
        "owner": owner_name,
        # XLSX has no time zones.
        "created_at": lead.created_at.astimezone(time_zone).replace(tzinfo=None),
    }


def export_leads(db_session: Session, actor: Actor, language: Language) -> bytes:
    require_role(actor, Role.ADMIN)
    time_zone = ZoneInfo(db_session.get_one(Organization, actor.org_id).time_zone)
    statement = (
        select_leads(actor)
        .add_columns(User.name)
        .join(User, User.id == Lead.owner_id)
        .order_by(Lead.search_text)
        .execution_options(yield_per=1000)
    )
    rows = (
        build_lead_row(lead, owner_name, language, time_zone)
        for lead, owner_name in db_session.execute(statement)
    )
    return build_workbook(EXPORT_FIELDS, rows, language)


def record_export(db_session: Session, actor: Actor) -> None:
    """Separate from `export_leads`, which is too slow to hold the write connection."""
    record_event(db_session, actor, "organization.leads_exported", actor.org_id)
