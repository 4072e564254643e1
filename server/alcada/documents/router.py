from typing import Annotated

from fastapi import APIRouter, File
from fastapi.responses import FileResponse

from alcada.auth.dependencies import Reader, Writer
from alcada.core.dependencies import AppSettings
from alcada.core.schemas import Deletion
from alcada.documents import queries, service
from alcada.documents.models import Document
from alcada.documents.schemas import DocumentRecord, DocumentUpload
from alcada.storage.downloads import DOWNLOAD_RESPONSES, build_download_response
from alcada.uploads.context import Uploader
from alcada.uploads.route import UploadRoute

router = APIRouter(prefix="/documents", tags=["documents"])


async def upload_document(form: Annotated[DocumentUpload, File()], uploader: Uploader) -> DocumentRecord:
    return await uploader.store_upload(
        DocumentRecord, form, service.inspect_document, service.create_document
    )


router.add_api_route("", upload_document, methods=["POST"], status_code=201, route_class_override=UploadRoute)


@router.get("/{document_id}/content", response_class=FileResponse, responses=DOWNLOAD_RESPONSES)
def download_document(document_id: str, reader: Reader, settings: AppSettings) -> FileResponse:
    document = reader.call_service(DocumentRecord, queries.get_document, document_id)
    return build_download_response(settings, document)


@router.delete("/{document_id}")
def delete_document(document_id: str, writer: Writer) -> Deletion:
    return writer.delete_record(Document, service.delete_document, document_id)
