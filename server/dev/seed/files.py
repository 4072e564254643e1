from io import BytesIO
from pathlib import Path

from fastapi import UploadFile
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate, Table

from alcada.documents.models import DocumentCategory
from alcada.documents.schemas import DocumentUpload
from alcada.documents.service import create_document, inspect_document
from alcada.leads.models import Lead
from alcada.media.inspection import inspect_media
from alcada.media.models import MediaKind, MediaParentType
from alcada.media.schemas import MediaUpload
from alcada.media.service import create_media_item
from alcada.storage.files import generate_file_path, write_file_atomically
from dev.seed.context import SeedContext


def attach_photo(context: SeedContext, lead: Lead, visit_id: str, file_name: str, content: bytes) -> None:
    form = MediaUpload(
        parent_type=MediaParentType.VISIT,
        parent_id=visit_id,
        kind=MediaKind.PHOTO,
        file=UploadFile(BytesIO(content), filename=file_name),
    )
    path = store_file(context, content)
    create_media_item(context.db_session, context.get_owner(lead), form, inspect_media(form, path), path.name)


def attach_pdf(
    context: SeedContext,
    lead: Lead,
    category: DocumentCategory,
    title: str,
    table_rows: list[tuple[str, str]],
) -> None:
    output = BytesIO()
    heading = Paragraph(f"{title} (fictional sample)", getSampleStyleSheet()["Title"])
    SimpleDocTemplate(output, title=title).build(
        [heading, Table([("Company", lead.company_name), *table_rows])]
    )

    form = DocumentUpload(
        lead_id=lead.id, category=category, title=title, file=UploadFile(output, filename=f"{title}.pdf")
    )
    path = store_file(context, output.getvalue())
    create_document(
        context.db_session, context.get_owner(lead), form, inspect_document(form, path), path.name
    )


def store_file(context: SeedContext, content: bytes) -> Path:
    path = generate_file_path(context.settings)
    write_file_atomically(context.settings, path, content)
    return path
