from pathlib import Path

from sqlalchemy.orm import Session

from alcada.audit.service import record_event
from alcada.core.actor import Actor, Role, require_role
from alcada.core.changes import Tombstone, add_tombstone
from alcada.core.clock import get_current_time
from alcada.core.records import allocate_record_id
from alcada.documents.errors import DocumentLockedError, GeneratedDocumentError, UploaderRequiredError
from alcada.documents.models import Document
from alcada.documents.queries import get_document
from alcada.documents.schemas import DocumentUpload
from alcada.leads.queries import get_lead
from alcada.storage.errors import FileTooLargeError
from alcada.storage.file_types import detect_document_format
from alcada.storage.metadata import FileMetadata, build_metadata, check_file_size


def inspect_document(form: DocumentUpload, path: Path) -> FileMetadata:
    check_file_size(path, FileTooLargeError)
    file_name = form.get_file_name()
    return build_metadata(path, file_name, detect_document_format(path, file_name))


def create_document(
    db_session: Session, actor: Actor, form: DocumentUpload, metadata: FileMetadata, storage_path: str
) -> Document:
    lead = get_lead(db_session, actor, form.lead_id)
    require_role(actor, Role.AGENT)
    document = Document(
        id=allocate_record_id(db_session, Document, form.id),
        lead_id=lead.id,
        category=form.category,
        title=form.title,
        is_generated=False,
    )
    document.set_file(actor, metadata, storage_path)
    return add_document(db_session, actor, document)


def add_document(db_session: Session, actor: Actor, document: Document) -> Document:
    db_session.add(document)
    record_document_event(db_session, actor, "document.created", document)
    return document


def delete_document(db_session: Session, actor: Actor, document_id: str) -> Tombstone:
    document = get_document(db_session, actor, document_id)
    require_role(actor, Role.AGENT)
    if document.is_generated:
        raise GeneratedDocumentError(document_id=document.id)
    if document.uploaded_by != actor.user_id:
        raise UploaderRequiredError(document_id=document.id, user_id=actor.user_id)
    if get_lead(db_session, actor, document.lead_id).is_locked:
        raise DocumentLockedError(document_id=document.id)
    document.deleted_at = get_current_time()
    record_document_event(db_session, actor, "document.deleted", document)
    return add_tombstone(db_session, document)


def record_document_event(db_session: Session, actor: Actor, action: str, document: Document) -> None:
    details = {"title": document.title, "category": document.category, "file_name": document.file_name}
    record_event(db_session, actor, action, document.id, lead_id=document.lead_id, details=details)
