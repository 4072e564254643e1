from contextlib import suppress
from io import BytesIO
from pathlib import Path
from threading import BoundedSemaphore

import filetype
from PIL import ExifTags, Image, ImageOps

from alcada.core.errors import NotFoundError, StorageFullError
from alcada.core.settings import Settings
from alcada.media.errors import PhotoResolutionError, UnsupportedPhotoError
from alcada.media.models import MediaKind
from alcada.media.schemas import MediaItemRecord
from alcada.storage.file_types import IMAGE_FORMATS, FileFormat, read_header
from alcada.storage.files import write_file_atomically

PILLOW_FORMATS = ("JPEG", "PNG", "WEBP")
THUMBNAIL_SIZE = (480, 480)
# A progressive JPEG holds all its coefficients in memory, even when it is decoded at a reduced scale.
MAX_PIXEL_COUNT = 52_000_000
MAX_DECODED_PIXEL_COUNT = 16_000_000

# A gallery requests many thumbnails at once, and each decoder holds a bitmap.
decoder_semaphore = BoundedSemaphore(2)


def detect_photo_format(path: Path) -> FileFormat:
    """Decode the whole photo, so that a damaged one is refused while the phone still has the original."""
    photo_format = IMAGE_FORMATS.get(filetype.guess_mime(read_header(path)))
    if photo_format is None:
        raise UnsupportedPhotoError
    try:
        render_thumbnail(path)
    except Image.DecompressionBombError as error:
        raise PhotoResolutionError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedPhotoError from error
    return photo_format


def load_thumbnail(settings: Settings, media_item: MediaItemRecord) -> bytes:
    """Thumbnails are a cache: backups omit them, and a failed cache write still returns the image."""
    if media_item.kind is not MediaKind.PHOTO:
        raise NotFoundError(media_id=media_item.id, kind=media_item.kind)
    thumbnail_path = settings.thumbnails_directory / media_item.storage_path
    if thumbnail_path.exists():
        return thumbnail_path.read_bytes()
    content = render_thumbnail(settings.files_directory / media_item.storage_path)
    with suppress(StorageFullError):
        write_file_atomically(settings, thumbnail_path, content)
    return content


def render_thumbnail(photo_path: Path) -> bytes:
    with decoder_semaphore, Image.open(photo_path, formats=PILLOW_FORMATS) as photo:
        check_pixel_count(photo, MAX_PIXEL_COUNT)
        # Only a JPEG can be decoded at a reduced scale; other formats keep their size.
        photo.draft("RGB", THUMBNAIL_SIZE)
        check_pixel_count(photo, MAX_DECODED_PIXEL_COUNT)
        photo.thumbnail(THUMBNAIL_SIZE)
        foreground = photo.convert("RGBA")
        orientation = photo.getexif().get(ExifTags.Base.Orientation)

    thumbnail = Image.new("RGB", foreground.size, "white")
    thumbnail.paste(foreground, mask=foreground)
    # `exif_transpose` re-encodes every tag and fails on a malformed one, so it gets only the orientation.
    thumbnail.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(thumbnail, in_place=True)
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=80)
    return output.getvalue()


def check_pixel_count(photo: Image.Image, max_pixel_count: int) -> None:
    if photo.width * photo.height > max_pixel_count:
        raise PhotoResolutionError(width=photo.width, height=photo.height)
