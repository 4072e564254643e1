import pytest

from alcada.storage.errors import UnsupportedFileTypeError
from alcada.storage.file_types import DOCX_TYPE, XLSX_TYPE, detect_document_format
from alcada.storage.metadata import build_metadata
from tests.support.sample_files import EXECUTABLE_CONTENT, HTML_CONTENT, PDF_CONTENT, build_image, build_zip

CSV_TEXT = "Razão social;Valor\r\nAçúcar São João;1.234,56\r\n"
OLE_CONTENT = bytes.fromhex("d0cf11e0a1b11ae1") + bytes(504)
SIGNED_PDF_CONTENT = bytes.fromhex("308006092a864886f70d010702a080") + PDF_CONTENT

ACCEPTED_FILES = {
    "contract.pdf": (PDF_CONTENT, "application/pdf"),
    "leading-bytes.pdf": (b"\xef\xbb\xbf\r\n" + PDF_CONTENT, "application/pdf"),
    "scan.jpeg": (build_image("JPEG"), "image/jpeg"),
    "scan.png": (build_image("PNG"), "image/png"),
    "scan.webp": (build_image("WEBP"), "image/webp"),
    "scan.tiff": (build_image("TIFF"), "image/tiff"),
    "scan.heic": (b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", "image/heic"),
    "bylaws.docx": (build_zip("word/document.xml"), DOCX_TYPE),
    "bylaws.doc": (OLE_CONTENT, "application/msword"),
    "balance.xlsx": (build_zip("xl/workbook.xml"), XLSX_TYPE),
    "password-protected.xlsx": (OLE_CONTENT, XLSX_TYPE),
    "balance.xls": (OLE_CONTENT, "application/vnd.ms-excel"),
    "bank-export.xls": (b"<table><tr><td>1</td></tr></table>", "application/vnd.ms-excel"),
    "utf-8.csv": (CSV_TEXT.encode(), "text/csv"),
    "utf-8-bom.csv": (CSV_TEXT.encode("utf-8-sig"), "text/csv"),
    "windows-1252.csv": (CSV_TEXT.encode("cp1252"), "text/csv"),
    "stray-nul.csv": (CSV_TEXT.encode() * 2 + b"\x00", "text/csv"),
    "bitmap-prefix.csv": (b"BMG;318\r\n", "text/csv"),
    "windows-1252.txt": (CSV_TEXT.encode("cp1252"), "text/plain"),
    "utf-16.txt": (CSV_TEXT.encode("utf-16"), "text/plain"),
    "cnab.rem": (b"01REMESSA01COBRANCA\r\n\x1a", "text/plain"),
    "invoice.xml": (b'<?xml version="1.0"?><nfeProc versao="4.00"/>', "application/xml"),
    "contracts.zip": (build_zip("contract.pdf", PDF_CONTENT), "application/zip"),
    "contract.pdf.p7s": (SIGNED_PDF_CONTENT, "application/pkcs7-signature"),
    "pem.p7s": (b"-----BEGIN PKCS7-----\nMIAGCSqGSIb3DQEHAqCA\n", "application/pkcs7-signature"),
}


def inspect_content(directory, file_name, content):
    path = directory / "upload"
    path.write_bytes(content)
    metadata = build_metadata(path, file_name, detect_document_format(path, file_name))
    return metadata.file_name, metadata.mime_type


@pytest.mark.parametrize("file_name", ACCEPTED_FILES)
def test_lender_document_is_accepted(tmp_path, file_name):
    content, expected_type = ACCEPTED_FILES[file_name]

    assert inspect_content(tmp_path, file_name, content) == (file_name, expected_type)


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [("scan", "scan.pdf"), ("SCAN.PDF", "SCAN.pdf"), ("scan.html", "scan.html.pdf"), ("31.12", "31.12.pdf")],
)
def test_content_determines_the_extension(tmp_path, file_name, expected_name):
    assert inspect_content(tmp_path, file_name, PDF_CONTENT) == (expected_name, "application/pdf")


REFUSED_FILES = {
    "executable.pdf": EXECUTABLE_CONTENT,
    "executable.txt": EXECUTABLE_CONTENT,
    "page.pdf": HTML_CONTENT,
    "page.html": HTML_CONTENT,
    "logo.svg": b'<svg xmlns="http://www.w3.org/2000/svg"/>',
    "script.bat": b"@echo off\r\n",
    "installer.msi": OLE_CONTENT,
}


@pytest.mark.parametrize("file_name", REFUSED_FILES)
def test_other_content_is_refused(tmp_path, file_name):
    with pytest.raises(UnsupportedFileTypeError):
        inspect_content(tmp_path, file_name, REFUSED_FILES[file_name])
