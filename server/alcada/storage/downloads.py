from typing import Any

from fastapi.responses import FileResponse

from alcada.core.settings import Settings
from alcada.storage.schemas import StoredFileRecord

BINARY_CONTENT = {"*/*": {"schema": {"type": "string", "format": "binary"}}}
DOWNLOAD_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The whole file.", "content": BINARY_CONTENT},
    206: {"description": "The bytes that the Range header selects.", "content": BINARY_CONTENT},
}


def build_download_response(settings: Settings, record: StoredFileRecord) -> FileResponse:
    """XML can contain scripts, so every file is sent as an attachment with a sandbox policy."""
    return FileResponse(
        settings.files_directory / record.storage_path,
        filename=record.file_name,
        headers={
            # Passed as `media_type`, a text type would be labelled UTF-8 whatever its encoding.
            "Content-Type": record.mime_type,
            "Content-Security-Policy": "default-src 'none'; sandbox",
        },
    )
