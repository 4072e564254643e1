"""A job that attaches a closed meeting's extracts and queues its mail, outside the close transaction."""

import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from alcada.accounts.models import Membership
from alcada.accounts.service import build_actor, list_active_members
from alcada.committees.frozen_minutes import load_meeting_record
from alcada.committees.mail_content import build_mail_content
from alcada.committees.models import FrozenMinutes
from alcada.committees.pdf.document import PDF_MEDIA_TYPE, PdfFile
from alcada.committees.pdf.extract import render_extract
from alcada.committees.pdf.minutes import render_minutes
from alcada.committees.snapshot import ItemSnapshot, MinutesSnapshot
from alcada.committees.summaries import build_decision_fields, format_outcome
from alcada.core.clock import get_current_time
from alcada.core.database import Database
from alcada.core.settings import Settings
from alcada.documents.generated import attach_generated_pdf, store_generated_pdf
from alcada.leads.models import Lead
from alcada.mail.content import MailAttachment
from alcada.mail.queue import queue_mail

RETRY_DELAY = timedelta(minutes=1)

logger = logging.getLogger(__name__)


def publish_closed_meetings(database: Database, settings: Settings) -> None:
    with database.begin_read() as db_session:
        committee_ids = db_session.scalars(
            select(FrozenMinutes.committee_id).where(FrozenMinutes.publish_at <= get_current_time())
        ).all()

    for committee_id in committee_ids:
        try:
            publish_meeting(database, settings, committee_id)
        # An exception for one `committee_id` must not stop the remaining publications.
        except Exception:
            logger.exception("Publication failed: committee_id=%s", committee_id)
            with database.begin_write() as db_session:
                db_session.get_one(FrozenMinutes, committee_id).publish_at = get_current_time() + RETRY_DELAY


def publish_meeting(database: Database, settings: Settings, committee_id: str) -> None:
    """Write the files without the write lock, then all rows in one transaction, so a retry is idempotent."""
    with database.begin_read() as db_session:
        record = load_meeting_record(db_session, committee_id)
    snapshot = record.snapshot
    minutes = render_minutes(record)
    extracts = [(item, render_extract(record, item)) for item in snapshot.items if item.decision]
    stored_pdfs = [
        store_generated_pdf(settings, extract.file_name, extract.content) for _, extract in extracts
    ]

    with database.begin_write() as db_session:
        secretary = build_actor(db_session.get_one(Membership, snapshot.secretary_id))
        title = snapshot.localizer.translate("extract.document_title", date=snapshot.format_meeting_date())
        for (item, extract), stored_pdf in zip(extracts, stored_pdfs, strict=True):
            attach_generated_pdf(db_session, secretary, stored_pdf, lead_id=item.lead_id, title=title)
            queue_outcome_mail(db_session, snapshot, item, extract)
        queue_minutes_mail(db_session, secretary.org_id, snapshot, minutes)
        db_session.get_one(FrozenMinutes, committee_id).publish_at = None


def queue_outcome_mail(
    db_session: Session, snapshot: MinutesSnapshot, item: ItemSnapshot, extract: PdfFile
) -> None:
    owner = db_session.get_one(Membership, db_session.get_one(Lead, item.lead_id).owner_id)
    if not owner.is_active:
        return
    content = build_mail_content(
        snapshot.localizer,
        "outcome_mail",
        build_decision_fields(snapshot.localizer, item),
        organization_name=snapshot.organization_name,
        date=snapshot.format_meeting_date(),
        company_name=item.company_name,
        outcome=format_outcome(snapshot.localizer, item),
    )
    queue_mail(db_session, owner.email, content, build_attachment(extract))


def queue_minutes_mail(db_session: Session, org_id: str, snapshot: MinutesSnapshot, minutes: PdfFile) -> None:
    content = build_mail_content(
        snapshot.localizer,
        "minutes_mail",
        organization_name=snapshot.organization_name,
        date=snapshot.format_meeting_date(),
    )
    attendee_ids = {attendee.user_id for attendee in snapshot.attendees}
    for member in list_active_members(db_session, org_id):
        if member.id in attendee_ids and build_actor(member).can_read_deliberations:
            queue_mail(db_session, member.email, content, build_attachment(minutes))


def build_attachment(pdf_file: PdfFile) -> MailAttachment:
    return MailAttachment(pdf_file.file_name, PDF_MEDIA_TYPE, pdf_file.content)
