from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alcada.core.changes import build_change_index
from alcada.storage.models import StoredFileModel


class DocumentCategory(StrEnum):
    CONTRACT = "contract"
    FINANCIALS = "financials"
    REGISTRATION = "registration"
    GUARANTEE = "guarantee"
    MINUTES = "minutes"
    OTHER = "other"


class Document(StoredFileModel):
    __tablename__ = "documents"
    __table_args__ = (build_change_index(),)

    lead_id: Mapped[str] = mapped_column(ForeignKey("leads.id"), index=True)
    category: Mapped[DocumentCategory]
    title: Mapped[str]
    is_generated: Mapped[bool]
    deleted_at: Mapped[datetime | None]
