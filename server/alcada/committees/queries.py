from collections.abc import Sequence

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from alcada.committees.agenda_schemas import AgendaItemRecord
from alcada.committees.localizer import load_localizer
from alcada.committees.models import (
    AgendaItem,
    AgendaItemStatus,
    Committee,
    CommitteeStatus,
    MeetingAttachment,
)
from alcada.committees.records import build_agenda_item_record, build_committee_record
from alcada.committees.schemas import CommitteeRecord
from alcada.core.actor import Actor
from alcada.core.pagination import PageQuery, RowPage, fetch_page
from alcada.core.records import get_one

IS_EVALUATION_MUTABLE = (AgendaItem.status == AgendaItemStatus.OPEN) & AgendaItem.frozen_at.is_(None)


def select_committees(actor: Actor) -> Select[Committee]:
    return select(Committee).where(Committee.org_id == actor.org_id)


def select_agenda_items(actor: Actor) -> Select[AgendaItem]:
    return select(AgendaItem).where(AgendaItem.org_id == actor.org_id)


def get_committee(db_session: Session, actor: Actor, committee_id: str) -> Committee:
    return get_one(db_session, select_committees(actor).where(Committee.id == committee_id))


def get_agenda_item(db_session: Session, actor: Actor, agenda_item_id: str) -> AgendaItem:
    return get_one(db_session, select_agenda_items(actor).where(AgendaItem.id == agenda_item_id))


def list_agenda_items(db_session: Session, committee_id: str) -> Sequence[AgendaItem]:
    return db_session.scalars(
        select(AgendaItem)
        .where(AgendaItem.committee_id == committee_id)
        .options(joinedload(AgendaItem.lead))
        .order_by(AgendaItem.order)
    ).all()


def list_attachments(db_session: Session, committee_id: str) -> Sequence[MeetingAttachment]:
    return db_session.scalars(
        select(MeetingAttachment)
        .where(MeetingAttachment.committee_id == committee_id)
        .order_by(MeetingAttachment.uploaded_at)
    ).all()


def find_next_committee(db_session: Session, actor: Actor) -> Committee | None:
    """Find the earliest meeting still scheduled for the organization's current day or later."""
    return db_session.scalar(
        select_committees(actor)
        .where(
            Committee.status == CommitteeStatus.SCHEDULED,
            Committee.scheduled_at >= load_localizer(db_session, actor.org_id).get_start_of_today(),
        )
        .order_by(Committee.sort_key)
        .limit(1)
    )


def read_committee(db_session: Session, actor: Actor, committee_id: str) -> CommitteeRecord:
    return build_committee_record(actor, get_committee(db_session, actor, committee_id))


def read_agenda_item(db_session: Session, actor: Actor, agenda_item_id: str) -> AgendaItemRecord:
    return build_agenda_item_record(actor, get_agenda_item(db_session, actor, agenda_item_id))


def list_committees(db_session: Session, actor: Actor, query: PageQuery) -> RowPage[CommitteeRecord]:
    page = fetch_page(db_session, select_committees(actor), Committee.sort_key, query)
    return RowPage([build_committee_record(actor, committee) for committee in page.items], page.next_cursor)
