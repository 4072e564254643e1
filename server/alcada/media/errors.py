from alcada.core.errors import ApiError
from alcada.storage.errors import MEGABYTE, FileTooLargeError, UnsupportedFileTypeError


class RecordingTooLargeError(FileTooLargeError):
    code = "recording_too_large"
    message = "This video or recording is larger than the 100 MB limit."
    max_size_bytes = 100 * MEGABYTE


class VideoTooLongError(ApiError):
    status_code = 422
    code = "video_too_long"
    message = "This video is longer than the 60-second limit."


class PhotoResolutionError(ApiError):
    status_code = 422
    code = "photo_resolution_too_high"
    message = "This photo's resolution is too high. Reduce its size and try again."


class UnsupportedPhotoError(UnsupportedFileTypeError):
    code = "unsupported_photo"
    message = "This photo is damaged, or is not a JPEG, PNG or WebP image."


class UnsupportedVideoError(UnsupportedFileTypeError):
    code = "unsupported_video"
    message = "This file is not an MP4, MOV or WebM video."


class UnsupportedAudioError(UnsupportedFileTypeError):
    code = "unsupported_audio"
    message = "This file is not an M4A, AAC, WebM or Ogg recording."
