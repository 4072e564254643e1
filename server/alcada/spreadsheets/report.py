"""Describes a parsed file as plain text, for the command line."""

from collections.abc import Iterator

from alcada.core.i18n import Language, format_amount
from alcada.leads.document_number import format_document_number
from alcada.leads.schemas import LeadCreate
from alcada.spreadsheets.parser import ParsedFile


def format_lead(lead: LeadCreate) -> str:
    cells = (
        lead.company_name,
        format_document_number(lead.document_number),
        lead.contact_name,
        lead.contact_phone,
        format_amount(lead.requested_amount, Language.ENGLISH),
        lead.product,
        lead.stage,
        lead.lost_reason or "",
        lead.notes,
    )
    return "\t".join(" ".join(cell.split()) for cell in cells).rstrip()


def iterate_warnings(parsed_file: ParsedFile) -> Iterator[str]:
    if parsed_file.ignored_sheet_names:
        yield f"Ignored sheets: {', '.join(parsed_file.ignored_sheet_names)}"
    if parsed_file.ignored_columns:
        yield f"Ignored columns: {', '.join(parsed_file.ignored_columns)}"
    for row in parsed_file.refused_rows:
        for reason in row.reasons:
            yield f"Row {row.number}: {reason.format_message(Language.ENGLISH)}"
