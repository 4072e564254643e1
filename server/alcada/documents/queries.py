from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from alcada.core.actor import Actor
from alcada.core.records import get_one
from alcada.documents.models import Document
from alcada.leads.queries import exclude_deleted_leads


def select_documents(actor: Actor) -> Select[Document]:
    return select(Document).where(
        Document.org_id == actor.org_id,
        Document.deleted_at.is_(None),
        exclude_deleted_leads(Document.lead_id),
    )


def get_document(db_session: Session, actor: Actor, document_id: str) -> Document:
    return get_one(db_session, select_documents(actor).where(Document.id == document_id))
