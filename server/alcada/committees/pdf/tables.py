from collections.abc import Sequence

from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Table

from alcada.committees.localizer import Localizer
from alcada.committees.pdf import styles
from alcada.committees.pdf.text import build_paragraph, join_lines
from alcada.committees.snapshot import ItemSnapshot
from alcada.committees.summaries import Fields, format_outcome

BADGE_WIDTH = 24 * mm
ROW_COMMANDS = [
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LINEBELOW", (0, 0), (-1, -1), 0.4, styles.BORDER_COLOR),
]


def build_field_table(fields: Fields) -> Table:
    rows = [[build_paragraph(label, styles.MUTED), build_paragraph(value)] for label, value in fields]
    # splitInRow lets a value that is taller than a page continue on the next one.
    return Table(rows, resolve_column_widths([styles.LABEL_WIDTH, None]), style=ROW_COMMANDS, splitInRow=True)


def build_column_table(
    headings: Sequence[Flowable], rows: Sequence[Sequence[Flowable]], column_widths: Sequence[float | None]
) -> Table:
    return Table(
        [headings, *rows],
        resolve_column_widths(column_widths),
        style=[*ROW_COMMANDS, ("BACKGROUND", (0, 0), (-1, 0), styles.FILL_COLOR)],
        repeatRows=1,
        splitInRow=True,
    )


def build_column_headings(localizer: Localizer, *label_keys: str) -> list[Flowable]:
    return [
        build_paragraph(localizer.translate(f"labels.{key}"), styles.COLUMN_HEADING) for key in label_keys
    ]


def build_item_heading(localizer: Localizer, item: ItemSnapshot, title: str) -> Table:
    outcome = format_outcome(localizer, item)
    text_color, background_color = styles.OUTCOME_COLORS[item.decision]
    badge = Table(
        [[build_paragraph(outcome, styles.BADGE.clone("outcome", textColor=text_color))]],
        [BADGE_WIDTH],
        style=[("BACKGROUND", (0, 0), (0, 0), background_color)],
        cornerRadii=[8] * 4,
    )
    return Table(
        [[build_paragraph(join_lines(title), styles.ITEM_HEADING), badge]],
        resolve_column_widths([None, BADGE_WIDTH]),
        style=[
            ("VALIGN", (0, 0), (-1, 0), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, 0), 0),
            ("RIGHTPADDING", (1, 0), (1, 0), 0),
            ("BOTTOMPADDING", (0, 0), (-1, 0), 5),
            ("LINEBELOW", (0, 0), (-1, 0), 0.8, styles.TEXT_COLOR),
        ],
        spaceBefore=16,
    )


def resolve_column_widths(column_widths: Sequence[float | None]) -> list[float]:
    """Give the one column whose width is None the rest of the content width."""
    remaining_width = styles.CONTENT_WIDTH - sum(width or 0 for width in column_widths)
    return [width or remaining_width for width in column_widths]
