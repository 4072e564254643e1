from dataclasses import dataclass
from functools import partial
from io import BytesIO
from threading import Lock

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, HRFlowable, PageTemplate, Table
from reportlab.platypus.flowables import CallerMacro

from alcada.committees.pdf import styles
from alcada.committees.pdf.tables import resolve_column_widths
from alcada.committees.pdf.text import build_paragraph, join_lines
from alcada.committees.snapshot import MeetingRecord, MinutesSnapshot

PDF_MEDIA_TYPE = "application/pdf"
# Documents share the registered fonts, and ReportLab subsets a font through one file position.
RENDER_LOCK = Lock()


@dataclass(frozen=True)
class PdfFile:
    file_name: str
    content: bytes


def build_title_block(snapshot: MinutesSnapshot, title: str) -> list[Flowable]:
    return [
        build_paragraph(join_lines(snapshot.organization_name), styles.OVERLINE),
        build_paragraph(title, styles.TITLE),
        build_paragraph(snapshot.format_meeting_date(), styles.SUBTITLE),
        HRFlowable(width="100%", thickness=1.5, color=styles.BRAND_COLOR, spaceBefore=10, spaceAfter=6),
    ]


def render_document(record: MeetingRecord, title: str, flowables: list[Flowable]) -> bytes:
    padding = dict.fromkeys(("leftPadding", "rightPadding", "topPadding", "bottomPadding"), 0)
    frame = Frame(styles.MARGIN, styles.BOTTOM_MARGIN, styles.CONTENT_WIDTH, styles.CONTENT_HEIGHT, **padding)
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame], onPageEnd=draw_footer_reference)],
        title=title,
        author=record.snapshot.organization_name,
        subject=record.snapshot.format_meeting_date(),
        creator="Alçada",
        lang=record.snapshot.language.value,
        initialFontName=styles.REGULAR_FONT,
        # The same record always gives the same bytes.
        invariant=True,
    )
    with RENDER_LOCK:
        document.build([*flowables, CallerMacro(partial(define_footers, record))])
    return output.getvalue()


def draw_footer_reference(canvas: Canvas, _document: BaseDocTemplate) -> None:
    """The page count is unknown until the end, so each page refers to a form that is defined then."""
    canvas.doForm(f"footer{canvas.getPageNumber()}")


def define_footers(record: MeetingRecord, last_flowable: Flowable) -> None:
    canvas = last_flowable.canv
    page_count = canvas.getPageNumber()
    for page_number in range(1, page_count + 1):
        footer = build_footer(record, page_number, page_count)
        _, height = footer.wrapOn(canvas, styles.CONTENT_WIDTH, styles.BOTTOM_MARGIN)
        canvas.beginForm(f"footer{page_number}")
        footer.drawOn(canvas, styles.MARGIN, styles.MARGIN - height)
        canvas.endForm()


def build_footer(record: MeetingRecord, page_number: int, page_count: int) -> Table:
    snapshot = record.snapshot
    source = f"{join_lines(snapshot.organization_name)} · {snapshot.format_meeting_date()}"
    digest = snapshot.localizer.translate("footer.digest", sha256=record.sha256)
    page = snapshot.localizer.translate("footer.page", page_number=page_number, page_count=page_count)
    return Table(
        [[build_paragraph(f"{source}\n{digest}", styles.CAPTION), build_paragraph(page, styles.PAGE_NUMBER)]],
        resolve_column_widths([None, 30 * mm]),
        style=[
            ("VALIGN", (0, 0), (-1, 0), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, 0), 0),
            ("RIGHTPADDING", (0, 0), (-1, 0), 0),
            ("TOPPADDING", (0, 0), (-1, 0), 5),
            ("LINEABOVE", (0, 0), (-1, 0), 0.4, styles.BORDER_COLOR),
        ],
    )
