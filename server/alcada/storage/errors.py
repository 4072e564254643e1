from typing import ClassVar

from alcada.core.errors import ApiError

MEGABYTE = 1024 * 1024


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"
    message = "This file is larger than the 25 MB limit."
    max_size_bytes: ClassVar[int] = 25 * MEGABYTE


class EmptyFileError(ApiError):
    status_code = 422
    code = "empty_file"
    message = "This file is empty."


class UnsupportedFileTypeError(ApiError):
    status_code = 415
    code = "unsupported_file_type"
    message = "This type of file is not accepted. Use PDF, an image, Word, Excel, CSV, text, XML, ZIP or P7S."
