from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

from alcada.leads.models import Decision
from alcada.pages.assets import FONTS_DIRECTORY

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 20 * mm
BOTTOM_MARGIN = 26 * mm
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
CONTENT_HEIGHT = PAGE_HEIGHT - MARGIN - BOTTOM_MARGIN
LABEL_WIDTH = 40 * mm

BRAND_COLOR = HexColor("#0B6E58")
TEXT_COLOR = HexColor("#0F1D33")
MUTED_COLOR = HexColor("#495872")
BORDER_COLOR = HexColor("#D9E0EA")
FILL_COLOR = HexColor("#F3F6FA")
# Text and background colors. The key None stands for a withdrawn item.
OUTCOME_COLORS = {
    Decision.APPROVED: (HexColor("#14753A"), HexColor("#E4F5EA")),
    Decision.REJECTED: (HexColor("#B92F43"), HexColor("#FCEBEE")),
    Decision.POSTPONED: (HexColor("#8A5700"), HexColor("#FDF1D8")),
    None: (MUTED_COLOR, HexColor("#EBEFF5")),
}

REGULAR_FONT = "Inter-Regular"
SEMIBOLD_FONT = "Inter-SemiBold"
for font_name in (REGULAR_FONT, SEMIBOLD_FONT):
    registerFont(TTFont(font_name, FONTS_DIRECTORY / f"{font_name}.ttf"))

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=13, textColor=TEXT_COLOR)
PROSE = ParagraphStyle("prose", BODY, fontSize=9.5, leading=15, spaceAfter=6, allowWidows=False)
STRONG = ParagraphStyle("strong", BODY, fontName=SEMIBOLD_FONT)
MUTED = ParagraphStyle("muted", BODY, textColor=MUTED_COLOR)
NOTE = ParagraphStyle("note", MUTED, spaceBefore=8)
AMOUNT = ParagraphStyle("amount", BODY, alignment=TA_RIGHT, rightIndent=12)
CAPTION = ParagraphStyle("caption", MUTED, fontSize=7, leading=10)
PAGE_NUMBER = ParagraphStyle("page_number", CAPTION, alignment=TA_RIGHT)
COLUMN_HEADING = ParagraphStyle("column_heading", STRONG, fontSize=8, leading=12, textColor=MUTED_COLOR)
AMOUNT_HEADING = ParagraphStyle("amount_heading", COLUMN_HEADING, alignment=TA_RIGHT, rightIndent=12)
BADGE = ParagraphStyle("badge", STRONG, fontSize=8, leading=10, alignment=TA_CENTER)
ITEM_HEADING = ParagraphStyle("item_heading", STRONG, fontSize=11, leading=16)
SECTION_HEADING = ParagraphStyle(
    "section_heading", STRONG, fontSize=13, leading=18, textColor=BRAND_COLOR, spaceBefore=22, spaceAfter=8
)
OVERLINE = ParagraphStyle("overline", STRONG, fontSize=10, leading=14, textColor=BRAND_COLOR, spaceAfter=4)
TITLE = ParagraphStyle("title", STRONG, fontSize=22, leading=29)
SUBTITLE = ParagraphStyle("subtitle", MUTED, fontSize=12, leading=17)
