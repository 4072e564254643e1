from datetime import datetime

from pydantic import Field

from alcada.core.schemas import SyncedRecord


class StoredFileRecord(SyncedRecord):
    storage_path: str
    file_name: str = Field(description="Has no directory part, and an extension that matches `mimeType`.")
    mime_type: str
    size_bytes: int
    uploaded_by: str
    uploaded_at: datetime
