"""Mail to the committee's members before a meeting."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from alcada.accounts.models import Organization
from alcada.accounts.service import list_active_members
from alcada.committees.localizer import load_localizer
from alcada.committees.mail_content import build_mail_content
from alcada.committees.models import AgendaItem, AgendaItemStatus, Committee, CommitteeStatus
from alcada.committees.queries import list_agenda_items
from alcada.committees.summaries import Fields, format_request
from alcada.core.actor import Role
from alcada.core.clock import get_current_time
from alcada.core.database import Database
from alcada.mail.queue import queue_mail

AGENDA_NOTICE_PERIOD = timedelta(hours=24)


def queue_due_agendas(database: Database) -> None:
    with database.begin_read() as db_session:
        if not list_due_committees(db_session):
            return
    with database.begin_write() as db_session:
        for committee in list_due_committees(db_session):
            queue_agenda(db_session, committee)


def list_due_committees(db_session: Session) -> list[Committee]:
    """List the meetings within the notice period whose agenda is neither empty nor already mailed."""
    current_time = get_current_time()
    committees = db_session.scalars(
        select(Committee).where(
            Committee.status == CommitteeStatus.SCHEDULED,
            Committee.scheduled_at.between(current_time, current_time + AGENDA_NOTICE_PERIOD),
            Committee.id.in_(select(AgendaItem.committee_id).filter_by(status=AgendaItemStatus.OPEN)),
        )
    ).all()
    return [
        committee
        for committee in committees
        if committee.agenda_mailed_for
        != load_localizer(db_session, committee.org_id).get_local_date(committee.scheduled_at)
    ]


def queue_agenda(db_session: Session, committee: Committee) -> None:
    localizer = load_localizer(db_session, committee.org_id)
    rows = [
        (f"{item.order}. {item.lead.company_name}", format_request(localizer, item))
        for item in list_agenda_items(db_session, committee.id)
        if item.status is AgendaItemStatus.OPEN
    ]
    queue_notice(db_session, committee, "agenda_mail", rows)
    committee.agenda_mailed_for = localizer.get_local_date(committee.scheduled_at)


def queue_rescheduling_notice(db_session: Session, committee: Committee, previous_time: datetime) -> None:
    previous_schedule = load_localizer(db_session, committee.org_id).format_timestamp(
        previous_time, "schedule"
    )
    queue_notice(db_session, committee, "rescheduling_mail", previous_schedule=previous_schedule)


def queue_cancellation_notice(db_session: Session, committee: Committee) -> None:
    queue_notice(db_session, committee, "cancellation_mail")


def queue_notice(
    db_session: Session, committee: Committee, table_name: str, rows: Fields | None = None, **parameters: str
) -> None:
    localizer = load_localizer(db_session, committee.org_id)
    content = build_mail_content(
        localizer,
        table_name,
        rows,
        organization_name=db_session.get_one(Organization, committee.org_id).name,
        schedule=localizer.format_timestamp(committee.scheduled_at, "schedule"),
        **parameters,
    )
    for member in list_active_members(db_session, committee.org_id):
        if member.can_vote or Role.MEMBER in member.roles:
            queue_mail(db_session, member.email, content)
