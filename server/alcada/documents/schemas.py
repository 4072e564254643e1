from pydantic import Field

from alcada.core.schemas import RecordId, RequiredShortText
from alcada.documents.models import DocumentCategory
from alcada.storage.schemas import StoredFileRecord
from alcada.uploads.schemas import UploadForm


class DocumentUpload(UploadForm):
    lead_id: RecordId
    category: DocumentCategory
    title: RequiredShortText


class DocumentRecord(StoredFileRecord):
    lead_id: str
    category: DocumentCategory
    title: str
    is_generated: bool = Field(description="True for a minutes extract, which nobody can delete.")
