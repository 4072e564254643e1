import hashlib
import re
import unicodedata
from dataclasses import dataclass
from pathlib import Path, PurePosixPath

from alcada.storage.errors import EmptyFileError, FileTooLargeError
from alcada.storage.file_types import FileFormat, get_extension

DEFAULT_FILE_STEM = "file"
# Phones save a download under its name, and their file systems allow 255 bytes.
MAX_STEM_BYTES = 200
RESERVED_CHARACTER_PATTERN = re.compile(r'[<>:"|?*]')


@dataclass(frozen=True)
class FileMetadata:
    file_name: str
    mime_type: str
    size_bytes: int
    sha256: str
    duration_sec: float | None


def build_metadata(
    path: Path, file_name: str, file_format: FileFormat, duration_sec: float | None = None
) -> FileMetadata:
    """Append the default extension of `file_format` unless `file_name` has one: viewers rely on it."""
    stem, extension = PurePosixPath(file_name).stem, get_extension(file_name)
    if extension not in file_format:
        stem, extension = file_name, next(iter(file_format))
    truncated_stem = stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore")
    return FileMetadata(
        file_name=truncated_stem + extension,
        mime_type=file_format[extension],
        size_bytes=path.stat().st_size,
        sha256=compute_sha256(path),
        duration_sec=duration_sec,
    )


def compute_sha256(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def sanitize_file_name(file_name: str) -> str:
    base_name = re.split(r"[/\\]", file_name)[-1]
    # iOS sends accents as combining characters.
    composed_name = unicodedata.normalize("NFC", " ".join(base_name.split()))
    printable_name = "".join(filter(str.isprintable, composed_name))
    return RESERVED_CHARACTER_PATTERN.sub("_", printable_name).strip(". ") or DEFAULT_FILE_STEM


def check_file_size(path: Path, size_error: type[FileTooLargeError]) -> None:
    size_bytes = path.stat().st_size
    if size_bytes == 0:
        raise EmptyFileError
    if size_bytes > size_error.max_size_bytes:
        raise size_error(size_bytes=size_bytes)
