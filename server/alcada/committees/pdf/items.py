"""The parts of the minutes that describe agenda items."""

from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Table

from alcada.committees.localizer import Localizer
from alcada.committees.pdf import styles
from alcada.committees.pdf.tables import (
    build_column_headings,
    build_column_table,
    build_field_table,
    build_item_heading,
)
from alcada.committees.pdf.text import build_paragraph, join_lines
from alcada.committees.snapshot import ItemSnapshot, MinutesSnapshot, VoteSnapshot
from alcada.committees.summaries import (
    Fields,
    build_decision_fields,
    build_fields,
    build_request_fields,
    format_outcome,
    format_quorum,
)
from alcada.core.i18n import format_amount


def build_agenda_table(snapshot: MinutesSnapshot) -> Table:
    localizer = snapshot.localizer
    headings = [
        *build_column_headings(localizer, "order", "client"),
        build_paragraph(localizer.translate("labels.request"), styles.AMOUNT_HEADING),
        *build_column_headings(localizer, "decision"),
    ]
    rows = [
        [
            build_paragraph(str(item.order), styles.MUTED),
            build_paragraph(join_lines(item.company_name)),
            build_paragraph(format_amount(item.requested_amount, snapshot.language), styles.AMOUNT),
            build_paragraph(format_outcome(localizer, item)),
        ]
        for item in snapshot.items
    ]
    return build_column_table(headings, rows, [12 * mm, None, 44 * mm, 24 * mm])


def build_item_summary(snapshot: MinutesSnapshot, item: ItemSnapshot) -> list[Flowable]:
    return [
        build_item_heading(snapshot.localizer, item, f"{item.order}. {item.company_name}"),
        build_field_table(build_item_fields(snapshot, item)),
    ]


def build_item_fields(snapshot: MinutesSnapshot, item: ItemSnapshot) -> Fields:
    localizer = snapshot.localizer
    fields = build_request_fields(localizer, item)
    fields += build_fields(localizer, {"score": format_score(localizer, item)})
    if item.decided_at is None or item.quorum is None:
        return fields

    decided_at = localizer.format_timestamp(item.decided_at, "date_time")
    audit_values = {
        "justification": item.justification,
        # Attendance can change between a decision and the close.
        "quorum": None if item.quorum == snapshot.quorum else format_quorum(localizer, item.quorum),
        "decided_by": f"{item.decided_by_name} · {decided_at}",
    }
    return fields + build_decision_fields(localizer, item) + build_fields(localizer, audit_values)


def format_score(localizer: Localizer, item: ItemSnapshot) -> str:
    if item.score is None:
        return localizer.translate("values.pending_evaluation")
    risk_band = localizer.translate(f"risk_bands.{item.risk_band}")
    return localizer.translate(
        "values.score", score=item.score, risk_band=risk_band, model_version=item.model_version
    )


def build_vote_table(snapshot: MinutesSnapshot, item: ItemSnapshot) -> Table:
    localizer = snapshot.localizer
    voter_ids = {vote.user_id for vote in item.votes}
    rows = [build_vote_row(localizer, vote) for vote in item.votes]
    rows += [
        [build_paragraph(attendee.name), build_paragraph(localizer.translate("values.no_vote"), styles.MUTED)]
        for attendee in snapshot.attendees
        if attendee.can_vote and attendee.user_id not in voter_ids
    ]
    headings = [
        # The table may start a page, away from its item's heading.
        build_paragraph(localizer.translate("minutes.votes", order=item.order), styles.COLUMN_HEADING),
        *build_column_headings(localizer, "vote", "time", "comment"),
    ]
    return build_column_table(headings, rows, [styles.LABEL_WIDTH, 25 * mm, 15 * mm, None])


def build_vote_row(localizer: Localizer, vote: VoteSnapshot) -> list[Flowable]:
    declaration = localizer.translate("values.conflict_of_interest") if vote.conflict_of_interest else ""
    return [
        build_paragraph(vote.voter_name),
        build_paragraph(localizer.translate(f"choices.{vote.choice}"), styles.STRONG),
        build_paragraph(localizer.format_timestamp(vote.cast_at, "time"), styles.MUTED),
        build_paragraph(f"{declaration}\n{vote.comment or ''}"),
    ]
