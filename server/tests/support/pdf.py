from io import BytesIO

from pypdf import PdfReader


def read_pdf_pages(content):
    """Return the text of each page, with every run of whitespace reduced to one space."""
    return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(content)).pages]


def read_pdf_text(content):
    return " ".join(read_pdf_pages(content))
