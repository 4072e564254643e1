"""The content decides a file's format. Its name only chooses among the types that share that format."""

import codecs
import re
from collections.abc import Mapping
from pathlib import Path, PurePosixPath

import filetype

from alcada.storage.errors import UnsupportedFileTypeError

# Maps each extension of a format to its MIME type. The first entry is the format's default.
FileFormat = Mapping[str, str]

DOCX_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
LEGACY_OFFICE_TYPES = {".doc": "application/msword", ".xls": "application/vnd.ms-excel"}

PDF_FORMAT = {".pdf": "application/pdf"}
PKCS7_FORMAT = {".p7s": "application/pkcs7-signature", ".p7m": "application/pkcs7-mime"}
ZIP_FORMAT = {
    ".zip": "application/zip",
    ".docx": DOCX_TYPE,
    ".xlsx": XLSX_TYPE,
    ".xlsm": "application/vnd.ms-excel.sheet.macroEnabled.12",
    ".xlsb": "application/vnd.ms-excel.sheet.binary.macroEnabled.12",
    ".pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
    ".odt": "application/vnd.oasis.opendocument.text",
    ".ods": "application/vnd.oasis.opendocument.spreadsheet",
}
# Office wraps a password-protected .docx or .xlsx in an OLE container.
OLE_FORMAT = {**LEGACY_OFFICE_TYPES, ".docx": DOCX_TYPE, ".xlsx": XLSX_TYPE}
TEXT_FORMAT = {
    ".txt": "text/plain",
    ".csv": "text/csv",
    ".tsv": "text/tab-separated-values",
    ".xml": "application/xml",
    ".rtf": "application/rtf",
    # Bank statements and CNAB remittance and return files.
    ".ofx": "text/plain",
    ".rem": "text/plain",
    ".ret": "text/plain",
    # Banks and ERPs export markup under Office extensions, and a signature may be PEM-encoded.
    **LEGACY_OFFICE_TYPES,
    **PKCS7_FORMAT,
}
IMAGE_FORMATS = {
    "image/jpeg": {".jpg": "image/jpeg", ".jpeg": "image/jpeg"},
    "image/png": {".png": "image/png"},
    "image/webp": {".webp": "image/webp"},
    "image/gif": {".gif": "image/gif"},
    "image/bmp": {".bmp": "image/bmp"},
    "image/tiff": {".tif": "image/tiff", ".tiff": "image/tiff"},
    "image/heic": {".heic": "image/heic", ".heif": "image/heif"},
}

HEADER_SIZE_BYTES = 8192
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")
PKCS7_SIGNED_DATA_OID = bytes.fromhex("06092a864886f70d010702")
# PDF readers accept up to 1024 bytes before the signature.
PDF_SIGNATURE_PATTERN = re.compile(rb".{0,1024}%PDF-\d", re.DOTALL)
# The "binary data bytes" of WHATWG MIME Sniffing, except 0x1A, which ends a CNAB file.
BINARY_BYTE_PATTERN = re.compile(rb"[\x00-\x08\x0b\x0e-\x19\x1c-\x1f]")
# Exports of old ERPs hold a few such bytes. In compressed data their ratio is about 0.1.
MAX_BINARY_BYTE_RATIO = 0.02


def read_header(path: Path) -> bytes:
    with path.open("rb") as file:
        return file.read(HEADER_SIZE_BYTES)


def get_extension(file_name: str) -> str:
    return PurePosixPath(file_name).suffix.lower()


def detect_document_format(path: Path, file_name: str) -> FileFormat:
    header = read_header(path)
    extension = get_extension(file_name)
    # An archive or a signature can hold a PDF within its first bytes, so they are tested first.
    if header.startswith(ZIP_SIGNATURE):
        return ZIP_FORMAT
    if PKCS7_SIGNED_DATA_OID in header[:20]:
        return PKCS7_FORMAT
    if PDF_SIGNATURE_PATTERN.match(header):
        return PDF_FORMAT
    # Installers are OLE containers and scripts are text, so these two formats need a known extension.
    if header.startswith(OLE_SIGNATURE) and extension in OLE_FORMAT:
        return OLE_FORMAT
    if is_text(header) and extension in TEXT_FORMAT:
        return TEXT_FORMAT
    if image_format := IMAGE_FORMATS.get(filetype.guess_mime(header)):
        return image_format
    if is_text(header) and not extension:
        return TEXT_FORMAT
    raise UnsupportedFileTypeError(extension=extension)


def is_text(header: bytes) -> bool:
    is_utf16 = header.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    return is_utf16 or len(BINARY_BYTE_PATTERN.findall(header)) <= len(header) * MAX_BINARY_BYTE_RATIO
