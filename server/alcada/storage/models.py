from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alcada.core.actor import Actor
from alcada.core.changes import SyncedModel
from alcada.core.clock import get_current_time
from alcada.storage.metadata import FileMetadata


class StoredFileModel(SyncedModel):
    __abstract__ = True

    # Relative to `Settings.files_directory`.
    storage_path: Mapped[str]
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    uploaded_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    uploaded_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def set_file(self, uploader: Actor, metadata: FileMetadata, storage_path: str) -> None:
        self.org_id = uploader.org_id
        self.uploaded_by = uploader.user_id
        self.storage_path = storage_path
        self.file_name = metadata.file_name
        self.mime_type = metadata.mime_type
        self.size_bytes = metadata.size_bytes
