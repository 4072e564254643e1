from reportlab.platypus import KeepInFrame

from alcada.committees.pdf import styles
from alcada.committees.pdf.document import PdfFile, build_title_block, render_document
from alcada.committees.pdf.tables import build_field_table, build_item_heading
from alcada.committees.pdf.text import build_paragraph
from alcada.committees.snapshot import ItemSnapshot, MeetingRecord
from alcada.committees.summaries import build_decision_fields, build_request_fields


def render_extract(record: MeetingRecord, item: ItemSnapshot) -> PdfFile:
    """Render one page about `item`. Agents read it, so it names no person and no other client."""
    snapshot = record.snapshot
    localizer = snapshot.localizer
    title = localizer.translate("extract.title")
    flowables = [
        *build_title_block(snapshot, title),
        build_item_heading(localizer, item, item.company_name),
        build_field_table(build_request_fields(localizer, item) + build_decision_fields(localizer, item)),
        build_paragraph(localizer.translate("extract.note", order=item.order), styles.NOTE),
    ]
    page = KeepInFrame(styles.CONTENT_WIDTH, styles.CONTENT_HEIGHT, flowables, mode="shrink")
    file_name = localizer.translate("extract.file_name", date=snapshot.meeting_date)
    return PdfFile(file_name, render_document(record, title, [page]))
