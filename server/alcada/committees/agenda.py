from pathlib import Path

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from alcada.committees.agenda_schemas import AgendaItemCreate, AgendaItemRecord, AgendaItemUpdate
from alcada.committees.audit import record_item_event
from alcada.committees.errors import (
    LeadAlreadyInCommitteeError,
    NoScheduledCommitteeError,
    SecretaryRequiredError,
)
from alcada.committees.evaluations import evaluate_item
from alcada.committees.lead_effects import move_lead_to_committee, restore_lead
from alcada.committees.models import AgendaItem, AgendaItemStatus, Committee, CommitteeStatus
from alcada.committees.queries import (
    find_next_committee,
    get_agenda_item,
    list_agenda_items,
    read_agenda_item,
)
from alcada.committees.records import build_agenda_item_record
from alcada.committees.status_checks import check_committee_is_not_closed, check_item_is_open
from alcada.core.actor import Actor, Role, require_role
from alcada.core.clock import get_current_time
from alcada.core.errors import VersionConflictError
from alcada.core.records import FieldChange, allocate_record_id
from alcada.leads.queries import get_lead
from alcada.leads.stages import require_owner
from alcada.scoring.service import request_evaluation


def send_to_committee(
    db_session: Session, actor: Actor, payload: AgendaItemCreate, scorecard_path: Path | None
) -> AgendaItemRecord:
    lead = get_lead(db_session, actor, payload.lead_id)
    require_role(actor, Role.AGENT)
    if lead.is_locked:
        raise LeadAlreadyInCommitteeError(lead_id=lead.id)
    committee = find_next_committee(db_session, actor)
    if committee is None:
        raise NoScheduledCommitteeError(org_id=actor.org_id)

    agenda_item = AgendaItem(
        id=allocate_record_id(db_session, AgendaItem, payload.id),
        lead=lead,
        previous_stage=lead.stage,
        previous_lost_reason=lead.lost_reason,
        previous_won_at=lead.won_at,
        previous_approved_item_id=lead.approved_item_id,
        previous_decision=lead.latest_decision,
    )
    evaluate_item(db_session, agenda_item, scorecard_path)
    append_agenda_item(db_session, actor, committee, agenda_item)
    move_lead_to_committee(db_session, actor, agenda_item)
    return read_agenda_item(db_session, actor, agenda_item.id)


def carry_over_item(
    db_session: Session, actor: Actor, postponed_item: AgendaItem, next_committee: Committee
) -> None:
    agenda_item = AgendaItem(
        lead=postponed_item.lead,
        evaluation=postponed_item.evaluation,
        analyst_criteria=postponed_item.analyst_criteria,
        previous_stage=postponed_item.previous_stage,
        previous_lost_reason=postponed_item.previous_lost_reason,
        previous_won_at=postponed_item.previous_won_at,
        previous_approved_item_id=postponed_item.previous_approved_item_id,
        previous_decision=postponed_item.lead.latest_decision,
    )
    append_agenda_item(db_session, actor, next_committee, agenda_item)
    # The statements may have changed since the copied evaluation was frozen.
    request_evaluation(db_session, postponed_item.lead_id)


def append_agenda_item(
    db_session: Session, actor: Actor, committee: Committee, agenda_item: AgendaItem
) -> None:
    """Complete the new `agenda_item` from its lead, and insert it at the end of the agenda."""
    lead = agenda_item.lead
    item_count = db_session.scalars(select(func.count()).where(AgendaItem.committee_id == committee.id)).one()
    agenda_item.org_id = committee.org_id
    agenda_item.committee_id = committee.id
    agenda_item.order = item_count + 1
    agenda_item.company_name = lead.company_name
    agenda_item.document_number = lead.document_number
    agenda_item.product = lead.product
    agenda_item.requested_amount = lead.requested_amount
    db_session.add(agenda_item)
    db_session.flush()
    details = {"committee_id": committee.id, "requested_amount": lead.requested_amount}
    record_item_event(db_session, actor, "agenda_item.created", agenda_item, details)


def move_agenda_item(
    db_session: Session, actor: Actor, agenda_item_id: str, payload: AgendaItemUpdate
) -> AgendaItemRecord:
    agenda_item = get_agenda_item(db_session, actor, agenda_item_id)
    require_role(actor, Role.SECRETARY)
    check_committee_is_not_closed(agenda_item.committee)
    if payload.version != agenda_item.version:
        raise VersionConflictError(build_agenda_item_record(actor, agenda_item))

    previous_order = agenda_item.order
    current_items = list_agenda_items(db_session, agenda_item.committee_id)
    reordered_items = [item for item in current_items if item is not agenda_item]
    reordered_items.insert(min(payload.order - 1, len(reordered_items)), agenda_item)
    for order, item in enumerate(reordered_items, start=1):
        item.order = order
    agenda_item.version += 1
    details = {"order": FieldChange(old=previous_order, new=agenda_item.order)}
    record_item_event(db_session, actor, "agenda_item.moved", agenda_item, details)
    return read_agenda_item(db_session, actor, agenda_item.id)


def withdraw_agenda_item(db_session: Session, actor: Actor, agenda_item_id: str) -> AgendaItemRecord:
    agenda_item = get_agenda_item(db_session, actor, agenda_item_id)
    check_withdrawal_is_permitted(actor, agenda_item)
    check_committee_is_not_closed(agenda_item.committee)
    check_item_is_open(agenda_item)
    agenda_item.status = AgendaItemStatus.WITHDRAWN
    agenda_item.withdrawn_at = get_current_time()
    agenda_item.version += 1
    record_item_event(db_session, actor, "agenda_item.withdrawn", agenda_item)
    restore_lead(db_session, actor, agenda_item)
    return read_agenda_item(db_session, actor, agenda_item.id)


def check_withdrawal_is_permitted(actor: Actor, agenda_item: AgendaItem) -> None:
    require_role(actor, Role.SECRETARY, Role.AGENT)
    if actor.has_role(Role.SECRETARY):
        return
    require_owner(actor, agenda_item.lead)
    if agenda_item.committee.status is CommitteeStatus.IN_SESSION:
        raise SecretaryRequiredError(user_id=actor.user_id)
