from fastapi import UploadFile
from pydantic import Field

from alcada.core.schemas import ApiModel, MediumText, RecordId
from alcada.storage.metadata import sanitize_file_name


class UploadForm(ApiModel):
    id: RecordId | None = None
    file_name: MediumText | None = Field(default=None, description="Overrides the name of the `file` part.")
    file: UploadFile

    def get_file_name(self) -> str:
        return sanitize_file_name(self.file_name or self.file.filename or "")
