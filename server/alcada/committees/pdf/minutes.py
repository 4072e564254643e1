import textwrap
from math import ceil

from babel.numbers import format_decimal
from reportlab.lib.units import mm
from reportlab.platypus import CondPageBreak, Flowable, HRFlowable, KeepTogether, Spacer, Table

from alcada.committees.localizer import Localizer
from alcada.committees.pdf import styles
from alcada.committees.pdf.document import PdfFile, build_title_block, render_document
from alcada.committees.pdf.items import build_agenda_table, build_item_summary, build_vote_table
from alcada.committees.pdf.tables import build_column_headings, build_column_table, build_field_table
from alcada.committees.pdf.text import build_paragraph, join_lines, split_printable_lines
from alcada.committees.snapshot import AttachmentSummary, MeetingRecord, MinutesSnapshot
from alcada.committees.summaries import Fields, build_fields, format_quorum

# Fits a section's heading and the first lines of its content.
MIN_SECTION_HEIGHT = 35 * mm
# About one page. ReportLab lays out the rest of a paragraph again on each page, which takes quadratic time.
MAX_PARAGRAPH_LENGTH = 4000
SIGNATURE_COLUMN_COUNT = 3


def render_minutes(record: MeetingRecord) -> PdfFile:
    snapshot = record.snapshot
    title = snapshot.localizer.translate("minutes.title")
    flowables = [
        *build_title_block(snapshot, title),
        build_field_table(build_meeting_fields(snapshot)),
        *build_agenda_section(snapshot),
        *build_deliberation_section(snapshot),
        *build_text_section(snapshot),
        *build_attachment_section(record),
        build_signature_section(snapshot),
    ]
    file_name = snapshot.localizer.translate("minutes.file_name", date=snapshot.meeting_date)
    return PdfFile(file_name, render_document(record, title, flowables))


def build_meeting_fields(snapshot: MinutesSnapshot) -> Fields:
    localizer = snapshot.localizer
    attendees = snapshot.attendees
    values = {
        "scheduled_at": localizer.format_timestamp(snapshot.scheduled_at, "date_time"),
        "started_at": localizer.format_timestamp(snapshot.started_at, "date_time"),
        "closed_at": localizer.format_timestamp(snapshot.closed_at, "date_time"),
        "time_zone": snapshot.time_zone,
        "secretary": snapshot.secretary_name,
        "voting_attendees": ", ".join(attendee.name for attendee in attendees if attendee.can_vote),
        "other_attendees": ", ".join(attendee.name for attendee in attendees if not attendee.can_vote),
        "quorum": format_quorum(localizer, snapshot.quorum),
    }
    return build_fields(localizer, values)


def build_heading(snapshot: MinutesSnapshot, key: str) -> Flowable:
    return build_paragraph(snapshot.localizer.translate(key), styles.SECTION_HEADING)


def build_note(snapshot: MinutesSnapshot, key: str, **parameters: object) -> Flowable:
    return build_paragraph(snapshot.localizer.translate(key, **parameters), styles.NOTE)


def build_section(snapshot: MinutesSnapshot, heading_key: str, content: list[Flowable]) -> list[Flowable]:
    return [CondPageBreak(MIN_SECTION_HEIGHT), build_heading(snapshot, heading_key), *content]


def build_agenda_section(snapshot: MinutesSnapshot) -> list[Flowable]:
    """Build the overview of the items, which a single item does not need."""
    if len(snapshot.items) == 1:
        return []
    content = build_agenda_table(snapshot) if snapshot.items else build_note(snapshot, "minutes.no_items")
    return build_section(snapshot, "minutes.agenda", [content])


def build_deliberation_section(snapshot: MinutesSnapshot) -> list[Flowable]:
    flowables = []
    for index, item in enumerate(snapshot.items):
        section_heading = [build_heading(snapshot, "minutes.items")] if index == 0 else []
        flowables.append(KeepTogether([*section_heading, *build_item_summary(snapshot, item)]))
        if item.votes:
            flowables += [Spacer(0, 8), KeepTogether(build_vote_table(snapshot, item))]
    return flowables


def build_text_section(snapshot: MinutesSnapshot) -> list[Flowable]:
    paragraphs = [
        build_paragraph(text, styles.PROSE)
        for line in split_printable_lines(snapshot.minutes)
        for text in textwrap.wrap(line, MAX_PARAGRAPH_LENGTH, break_on_hyphens=False)
    ]
    return build_section(snapshot, "minutes.text", paragraphs or [build_note(snapshot, "minutes.no_text")])


def build_attachment_section(record: MeetingRecord) -> list[Flowable]:
    snapshot = record.snapshot
    content = []
    if record.attachments:
        headings = build_column_headings(snapshot.localizer, "file", "received_at")
        rows = [build_attachment_row(snapshot.localizer, attachment) for attachment in record.attachments]
        content.append(build_column_table(headings, rows, [None, 36 * mm]))
    if record.pending_attachment_count:
        content.append(
            build_note(snapshot, "minutes.pending_attachments", count=record.pending_attachment_count)
        )
    return build_section(
        snapshot, "minutes.attachments", content or [build_note(snapshot, "minutes.no_attachments")]
    )


def build_attachment_row(localizer: Localizer, attachment: AttachmentSummary) -> list[Flowable]:
    kind = localizer.translate("labels.recording" if attachment.is_recording else "labels.file")
    size_kilobytes = format_decimal(
        ceil(attachment.size_bytes / 1024), locale=localizer.language.babel_locale
    )
    description = [
        build_paragraph(f"{attachment.file_name} · {kind} · {size_kilobytes} KB"),
        build_paragraph(f"SHA-256: {attachment.sha256}", styles.CAPTION),
    ]
    return [description, build_paragraph(localizer.format_timestamp(attachment.uploaded_at, "date_time"))]


def build_signature_section(snapshot: MinutesSnapshot) -> Flowable:
    localizer = snapshot.localizer
    cells = [build_signature_line(snapshot.secretary_name, localizer.translate("labels.secretary"))]
    cells += [
        build_signature_line(attendee.name, localizer.translate("labels.voter"))
        for attendee in snapshot.attendees
        if attendee.can_vote and attendee.user_id != snapshot.secretary_id
    ]
    rows = [
        cells[index : index + SIGNATURE_COLUMN_COUNT]
        for index in range(0, len(cells), SIGNATURE_COLUMN_COUNT)
    ]
    table = Table(
        rows,
        styles.CONTENT_WIDTH / SIGNATURE_COLUMN_COUNT,
        style=[("VALIGN", (0, 0), (-1, -1), "TOP"), ("LEFTPADDING", (0, 0), (-1, -1), 0)],
        hAlign="LEFT",
    )
    return KeepTogether([build_heading(snapshot, "minutes.signatures"), table])


def build_signature_line(name: str, role: str) -> list[Flowable]:
    return [
        Spacer(0, 13 * mm),
        HRFlowable(width="94%", thickness=0.5, color=styles.TEXT_COLOR, hAlign="LEFT", spaceAfter=3),
        build_paragraph(join_lines(name), styles.STRONG),
        build_paragraph(role, styles.MUTED),
    ]
