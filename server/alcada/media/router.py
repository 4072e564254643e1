from typing import Annotated

from fastapi import APIRouter, File, Response
from fastapi.responses import FileResponse

from alcada.auth.dependencies import Reader
from alcada.core.dependencies import AppSettings
from alcada.media import queries, service
from alcada.media.errors import RecordingTooLargeError
from alcada.media.inspection import inspect_media
from alcada.media.photos import load_thumbnail
from alcada.media.schemas import MediaItemRecord, MediaUpload
from alcada.storage.downloads import DOWNLOAD_RESPONSES, build_download_response
from alcada.uploads.context import Uploader
from alcada.uploads.route import UploadRoute

router = APIRouter(prefix="/media", tags=["media"])


class MediaUploadRoute(UploadRoute):
    # The kind is unknown until the body is read, so the largest limit applies first.
    size_error = RecordingTooLargeError


async def upload_media(form: Annotated[MediaUpload, File()], uploader: Uploader) -> MediaItemRecord:
    return await uploader.store_upload(MediaItemRecord, form, inspect_media, service.create_media_item)


router.add_api_route(
    "", upload_media, methods=["POST"], status_code=201, route_class_override=MediaUploadRoute
)


@router.get("/{media_id}/content", response_class=FileResponse, responses=DOWNLOAD_RESPONSES)
def download_media(media_id: str, reader: Reader, settings: AppSettings) -> FileResponse:
    media_item = reader.call_service(MediaItemRecord, queries.get_media_item, media_id)
    return build_download_response(settings, media_item)


@router.get("/{media_id}/thumbnail", response_class=Response, responses={200: DOWNLOAD_RESPONSES[200]})
def download_thumbnail(media_id: str, reader: Reader, settings: AppSettings) -> Response:
    """Only a photo has a thumbnail."""
    media_item = reader.call_service(MediaItemRecord, queries.get_media_item, media_id)
    return Response(load_thumbnail(settings, media_item), media_type="image/jpeg")
