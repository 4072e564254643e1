"""Every string enters a PDF through `build_paragraph`, so ReportLab never parses user text as markup."""

import unicodedata
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import getFont
from reportlab.platypus import Paragraph

from alcada.committees.pdf import styles

REPLACEMENT_GLYPH = "□"
SUPPORTED_CODE_POINTS = frozenset(getFont(styles.REGULAR_FONT).face.charToGlyph)
# Controls, format characters such as joiners, and combining marks such as variation selectors.
ZERO_WIDTH_CATEGORIES = {"Cc", "Cf", "Mn"}


def build_paragraph(text: str, style: ParagraphStyle = styles.BODY) -> Paragraph:
    return Paragraph("<br/>".join(escape(line) for line in split_printable_lines(text)), style)


def split_printable_lines(text: str) -> list[str]:
    """Return the lines of `text` that are not blank, reduced to characters that the font can draw."""
    lines = unicodedata.normalize("NFC", text).splitlines()
    printable_lines = ("".join(map(replace_unsupported_character, line)).strip() for line in lines)
    return [line for line in printable_lines if line]


def replace_unsupported_character(character: str) -> str:
    if character.isspace():
        return character
    if unicodedata.category(character) in ZERO_WIDTH_CATEGORIES:
        return ""
    return character if ord(character) in SUPPORTED_CODE_POINTS else REPLACEMENT_GLYPH


def join_lines(text: str) -> str:
    return " ".join(text.splitlines())
