from datetime import date
from typing import Any

from sqlalchemy.orm import Session

from alcada.committees.agenda_schemas import AgendaItemRecord, DecisionInput, Tally, Terms, TermsInput
from alcada.committees.attendance import compute_quorum
from alcada.committees.audit import record_item_event
from alcada.committees.errors import AgendaItemNotDecidedError
from alcada.committees.evaluations import freeze_evaluation
from alcada.committees.lead_effects import apply_decision_to_lead, move_lead_to_committee
from alcada.committees.localizer import load_localizer
from alcada.committees.models import AgendaItem, AgendaItemStatus
from alcada.committees.queries import get_agenda_item, read_agenda_item
from alcada.committees.records import count_votes
from alcada.committees.schemas import Quorum
from alcada.committees.status_checks import check_committee_is_in_session, check_item_is_open
from alcada.core.actor import Actor, Role, require_role
from alcada.core.clock import get_current_time
from alcada.core.errors import FieldValidationError
from alcada.leads.models import Decision

DECISION_COLUMNS = ("decision", "reason", "justification", "terms", "quorum", "decided_at", "decided_by")


def decide_agenda_item(
    db_session: Session, actor: Actor, agenda_item_id: str, payload: DecisionInput
) -> AgendaItemRecord:
    agenda_item = get_agenda_item(db_session, actor, agenda_item_id)
    require_role(actor, Role.SECRETARY)
    check_committee_is_in_session(agenda_item.committee)
    check_item_is_open(agenda_item)
    quorum = compute_quorum(db_session, agenda_item.committee)
    current_date = load_localizer(db_session, actor.org_id).get_start_of_today().date()
    validate_decision(payload, count_votes(agenda_item), quorum, current_date)
    record_decision(db_session, actor, agenda_item, payload, quorum)
    return read_agenda_item(db_session, actor, agenda_item.id)


def reopen_agenda_item(db_session: Session, actor: Actor, agenda_item_id: str) -> AgendaItemRecord:
    """Remove the decision. The votes and the frozen evaluation remain."""
    agenda_item = get_agenda_item(db_session, actor, agenda_item_id)
    require_role(actor, Role.SECRETARY)
    check_committee_is_in_session(agenda_item.committee)
    if agenda_item.status is not AgendaItemStatus.DECIDED:
        raise AgendaItemNotDecidedError(agenda_item_id=agenda_item.id, status=agenda_item.status)

    details = {"decision": agenda_item.decision}
    for name in DECISION_COLUMNS:
        setattr(agenda_item, name, None)
    agenda_item.status = AgendaItemStatus.OPEN
    agenda_item.version += 1
    record_item_event(db_session, actor, "agenda_item.reopened", agenda_item, details)
    move_lead_to_committee(db_session, actor, agenda_item)
    return read_agenda_item(db_session, actor, agenda_item.id)


def validate_decision(payload: DecisionInput, tally: Tally, quorum: Quorum, current_date: date) -> None:
    field_errors = {}
    if payload.decision is Decision.REJECTED and not payload.reason:
        field_errors["reason"] = "Say why this request was rejected."
    justification_prompt = find_justification_prompt(payload.decision, tally, quorum)
    if justification_prompt and not payload.justification:
        field_errors["justification"] = justification_prompt
    valid_until = payload.terms.valid_until if payload.terms else None
    if payload.decision is Decision.APPROVED and valid_until and valid_until < current_date:
        field_errors["terms.validUntil"] = "Choose today or a later date."
    if field_errors:
        raise FieldValidationError(field_errors)


def find_justification_prompt(decision: Decision, tally: Tally, quorum: Quorum) -> str | None:
    """Return the message that asks for a justification, or None when `decision` needs none."""
    if decision is Decision.POSTPONED:
        return None
    if not quorum.is_met:
        return "There is no quorum. Justify this decision."
    if tally.approve == tally.reject:
        return "The vote is tied. Justify this decision."
    majority_decision = Decision.APPROVED if tally.approve > tally.reject else Decision.REJECTED
    if decision is not majority_decision:
        return "The majority voted the other way. Justify this decision."
    return None


def record_decision(
    db_session: Session, actor: Actor, agenda_item: AgendaItem, payload: DecisionInput, quorum: Quorum
) -> None:
    freeze_evaluation(agenda_item)
    agenda_item.status = AgendaItemStatus.DECIDED
    agenda_item.decision = payload.decision
    agenda_item.reason = payload.reason or None
    agenda_item.justification = payload.justification or None
    if payload.decision is Decision.APPROVED:
        agenda_item.terms = resolve_terms(payload.terms or TermsInput(), agenda_item.requested_amount)
    agenda_item.quorum = quorum.model_dump()
    agenda_item.decided_at = get_current_time()
    agenda_item.decided_by = actor.user_id
    agenda_item.version += 1

    details = {name: getattr(agenda_item, name) for name in DECISION_COLUMNS}
    details["tally"] = count_votes(agenda_item)
    record_item_event(db_session, actor, "agenda_item.decided", agenda_item, details)
    apply_decision_to_lead(db_session, actor, agenda_item)


def resolve_terms(terms: TermsInput, requested_amount: int) -> dict[str, Any]:
    return Terms(
        approved_amount=terms.approved_amount or requested_amount,
        monthly_rate_basis_points=terms.monthly_rate_basis_points,
        term_months=terms.term_months,
        guarantees=terms.guarantees or None,
        conditions=terms.conditions or None,
        valid_until=terms.valid_until,
    ).model_dump(mode="json")
