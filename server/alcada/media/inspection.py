import re
from pathlib import Path

import filetype

from alcada.core.errors import FieldValidationError
from alcada.media.errors import (
    RecordingTooLargeError,
    UnsupportedAudioError,
    UnsupportedVideoError,
    VideoTooLongError,
)
from alcada.media.models import MediaKind
from alcada.media.mp4 import read_duration_sec
from alcada.media.photos import detect_photo_format
from alcada.media.schemas import MediaUpload
from alcada.storage.errors import FileTooLargeError
from alcada.storage.file_types import FileFormat, detect_document_format, read_header
from alcada.storage.metadata import FileMetadata, build_metadata, check_file_size

# A camera that stops at 60 s still writes a few more frames.
REFUSED_VIDEO_DURATION_SEC = 61

# `filetype` recognizes only a few MP4 brands, and reports Android's M4A recordings as video.
MP4_SIGNATURE = re.compile(rb".{4}ftyp", re.DOTALL)
QUICKTIME_SIGNATURE = re.compile(rb".{4}ftypqt  ", re.DOTALL)
WEBM_SIGNATURE = re.compile(rb"\x1a\x45\xdf\xa3")
OGG_SIGNATURE = re.compile(rb"OggS")
ADTS_SIGNATURE = re.compile(rb"\xff[\xf0\xf1\xf8\xf9]")

VIDEO_FORMATS: dict[re.Pattern[bytes], FileFormat] = {
    QUICKTIME_SIGNATURE: {".mov": "video/quicktime"},
    MP4_SIGNATURE: {".mp4": "video/mp4"},
    WEBM_SIGNATURE: {".webm": "video/webm"},
}
AUDIO_FORMATS: dict[re.Pattern[bytes], FileFormat] = {
    MP4_SIGNATURE: {".m4a": "audio/mp4"},
    ADTS_SIGNATURE: {".aac": "audio/aac"},
    WEBM_SIGNATURE: {".webm": "audio/webm"},
    OGG_SIGNATURE: {".ogg": "audio/ogg"},
}


def inspect_media(form: MediaUpload, path: Path) -> FileMetadata:
    is_recording = form.kind in (MediaKind.VIDEO, MediaKind.AUDIO)
    check_file_size(path, RecordingTooLargeError if is_recording else FileTooLargeError)
    file_name = form.get_file_name()
    match form.kind:
        case MediaKind.PHOTO:
            return build_metadata(path, file_name, detect_photo_format(path))
        case MediaKind.FILE:
            return build_metadata(path, file_name, detect_document_format(path, file_name))
        case MediaKind.VIDEO:
            return inspect_video(path, file_name, form.duration_sec)
        case MediaKind.AUDIO:
            return inspect_audio(path, file_name, form.duration_sec)


def inspect_video(path: Path, file_name: str, declared_duration_sec: float | None) -> FileMetadata:
    video_format = find_recording_format(path, VIDEO_FORMATS)
    if video_format is None:
        raise UnsupportedVideoError
    duration_sec = read_duration_sec(path) or declared_duration_sec
    if duration_sec is None:
        raise FieldValidationError({"durationSec": "Required when the video does not state its duration."})
    if duration_sec >= REFUSED_VIDEO_DURATION_SEC:
        raise VideoTooLongError(duration_sec=duration_sec)
    return build_metadata(path, file_name, video_format, duration_sec)


def inspect_audio(path: Path, file_name: str, declared_duration_sec: float | None) -> FileMetadata:
    """Check only the signature, because a recording truncated by a crash may be the only copy."""
    audio_format = find_recording_format(path, AUDIO_FORMATS)
    if audio_format is None:
        raise UnsupportedAudioError
    return build_metadata(path, file_name, audio_format, declared_duration_sec)


def find_recording_format(path: Path, formats: dict[re.Pattern[bytes], FileFormat]) -> FileFormat | None:
    header = read_header(path)
    # HEIC and AVIF images have the MP4 signature too.
    if filetype.is_image(header):
        return None
    return next((formats[signature] for signature in formats if signature.match(header)), None)
