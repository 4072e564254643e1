"""Minutes extracts. As with an upload, the file is stored before the transaction that adds its row."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from alcada.core.actor import Actor
from alcada.core.orm import generate_id
from alcada.core.settings import Settings
from alcada.documents.models import Document, DocumentCategory
from alcada.documents.service import add_document
from alcada.storage.file_types import PDF_FORMAT
from alcada.storage.files import generate_file_path, write_file_atomically
from alcada.storage.metadata import FileMetadata, build_metadata, sanitize_file_name


@dataclass(frozen=True)
class GeneratedPdf:
    metadata: FileMetadata
    storage_path: str


def store_generated_pdf(settings: Settings, file_name: str, content: bytes) -> GeneratedPdf:
    file_path = generate_file_path(settings)
    write_file_atomically(settings, file_path, content)
    return GeneratedPdf(build_metadata(file_path, sanitize_file_name(file_name), PDF_FORMAT), file_path.name)


def attach_generated_pdf(
    db_session: Session, actor: Actor, pdf: GeneratedPdf, *, lead_id: str, title: str
) -> Document:
    document = Document(
        id=generate_id(), lead_id=lead_id, category=DocumentCategory.MINUTES, title=title, is_generated=True
    )
    document.set_file(actor, pdf.metadata, pdf.storage_path)
    return add_document(db_session, actor, document)
