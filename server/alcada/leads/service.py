from collections.abc import Set

from sqlalchemy.orm import Session

from alcada.audit.service import record_event
from alcada.core.actor import Actor, Role, require_role
from alcada.core.changes import Tombstone, add_tombstone
from alcada.core.clock import get_current_time
from alcada.core.errors import VersionConflictError
from alcada.core.records import allocate_record_id, apply_changes, compute_changes
from alcada.leads import stages
from alcada.leads.errors import (
    DocumentNumberLockedError,
    DuplicateDocumentNumberError,
    LeadLockedError,
    LeadNotDeletableError,
)
from alcada.leads.models import Lead, Stage
from alcada.leads.queries import get_lead, select_leads
from alcada.leads.schemas import LeadCreate, LeadRecord, LeadUpdate
from alcada.leads.search_text import build_search_text

COMMITTEE_LOCKED_FIELDS = {"stage", "lost_reason", "requested_amount", "product", "document_number"}


def create_lead(db_session: Session, actor: Actor, payload: LeadCreate) -> Lead:
    require_role(actor, Role.AGENT)
    check_document_number_is_unused(db_session, actor, payload.document_number)
    return add_lead(db_session, actor, payload, owner_id=actor.user_id)


def add_lead(db_session: Session, actor: Actor, payload: LeadCreate, owner_id: str) -> Lead:
    """Add a lead without flushing. The caller checks permission and the document number's uniqueness."""
    stages.check_stage_is_selectable(payload.stage)
    field_values = payload.model_dump(exclude={"id"})
    field_values["lost_reason"] = stages.resolve_lost_reason(payload.stage, payload.lost_reason)
    current_time = get_current_time()
    lead = Lead(
        id=allocate_record_id(db_session, Lead, payload.id),
        org_id=actor.org_id,
        owner_id=owner_id,
        search_text=build_search_text(payload.company_name, payload.document_number),
        created_at=current_time,
        updated_at=current_time,
        won_at=current_time if payload.stage in stages.WON_STAGES else None,
        **field_values,
    )
    db_session.add(lead)
    record_event(db_session, actor, "lead.created", lead.id, lead_id=lead.id, details=field_values)
    return lead


def update_lead(db_session: Session, actor: Actor, lead_id: str, payload: LeadUpdate) -> Lead:
    lead = get_lead(db_session, actor, lead_id)
    require_role(actor, Role.AGENT)
    if payload.version != lead.version:
        raise VersionConflictError(LeadRecord.model_validate(lead))

    field_values = {"stage": lead.stage, "lost_reason": lead.lost_reason} | payload.get_field_values()
    target_stage = field_values["stage"]
    field_values["lost_reason"] = stages.resolve_lost_reason(target_stage, field_values["lost_reason"])
    changed_fields = compute_changes(lead, field_values).keys()
    if not changed_fields:
        return lead
    check_fields_are_editable(actor, lead, changed_fields)
    if "document_number" in changed_fields:
        check_document_number_is_unused(db_session, actor, payload.document_number)
    if "stage" in changed_fields:
        stages.check_manual_move(actor, lead, target_stage)
        stages.set_stage(db_session, actor, lead, target_stage, field_values["lost_reason"])

    if remaining_changes := compute_changes(lead, field_values):
        apply_changes(lead, remaining_changes)
        lead.search_text = build_search_text(lead.company_name, lead.document_number)
        record_event(db_session, actor, "lead.updated", lead.id, lead_id=lead.id, details=remaining_changes)
    stages.increment_version(lead)
    return lead


def delete_lead(db_session: Session, actor: Actor, lead_id: str) -> Tombstone:
    lead = get_lead(db_session, actor, lead_id)
    require_role(actor, Role.AGENT)
    stages.require_owner(actor, lead)
    if lead.stage is not Stage.PROSPECT or lead.has_agenda_items:
        raise LeadNotDeletableError(lead_id=lead.id, stage=lead.stage)
    lead.deleted_at = get_current_time()
    record_event(db_session, actor, "lead.deleted", lead.id, lead_id=lead.id)
    return add_tombstone(db_session, lead)


def check_fields_are_editable(actor: Actor, lead: Lead, field_names: Set[str]) -> None:
    if lead.is_locked and not field_names.isdisjoint(COMMITTEE_LOCKED_FIELDS):
        raise LeadLockedError(lead_id=lead.id)
    if "document_number" in field_names and lead.latest_decision is not None:
        raise DocumentNumberLockedError(lead_id=lead.id)
    if "lost_reason" in field_names:
        stages.require_owner(actor, lead)


def check_document_number_is_unused(db_session: Session, actor: Actor, document_number: str) -> None:
    existing_lead = db_session.scalar(select_leads(actor).where(Lead.document_number == document_number))
    if existing_lead is not None:
        raise DuplicateDocumentNumberError(existing_lead)
