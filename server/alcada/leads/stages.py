from sqlalchemy.orm import Session

from alcada.audit.service import record_event
from alcada.core.actor import Actor
from alcada.core.clock import get_current_time
from alcada.core.errors import FieldValidationError
from alcada.core.records import apply_changes, compute_changes
from alcada.leads.errors import CommitteeStageReservedError, LeadRejectedError, OwnerRequiredError
from alcada.leads.models import Decision, Lead, Stage, StageChange

STAGE_ORDER = list(Stage)
WON_STAGES = {Stage.WON, Stage.CLIENT}
CLOSED_STAGES = {Stage.WON, Stage.LOST, Stage.CLIENT}


def require_owner(actor: Actor, lead: Lead) -> None:
    if lead.owner_id != actor.user_id:
        raise OwnerRequiredError(user_id=actor.user_id, lead_id=lead.id)


def resolve_lost_reason(stage: Stage, lost_reason: str | None) -> str | None:
    """Return the reason to store: required in the lost stage, and cleared in every other."""
    if stage is not Stage.LOST:
        return None
    if not lost_reason:
        raise FieldValidationError({"lostReason": "Say why this lead was lost."})
    return lost_reason


def check_stage_is_selectable(stage: Stage) -> None:
    if stage is Stage.COMMITTEE:
        raise CommitteeStageReservedError


def check_manual_move(actor: Actor, lead: Lead, target_stage: Stage) -> None:
    check_stage_is_selectable(target_stage)
    is_backward = STAGE_ORDER.index(target_stage) < STAGE_ORDER.index(lead.stage)
    if is_backward or target_stage in CLOSED_STAGES:
        require_owner(actor, lead)
    if target_stage in WON_STAGES and lead.latest_decision is Decision.REJECTED:
        raise LeadRejectedError(lead_id=lead.id)


def set_stage(
    db_session: Session, actor: Actor, lead: Lead, target_stage: Stage, lost_reason: str | None = None
) -> None:
    """Move `lead` and log the move. The caller checks permission and calls `increment_version`."""
    current_time = get_current_time()
    lost_reason = resolve_lost_reason(target_stage, lost_reason)
    db_session.add(
        StageChange(
            org_id=lead.org_id,
            lead_id=lead.id,
            from_stage=lead.stage,
            to_stage=target_stage,
            lost_reason=lost_reason,
            changed_by=actor.user_id,
            changed_at=current_time,
        )
    )
    changes = compute_changes(lead, {"stage": target_stage, "lost_reason": lost_reason})
    apply_changes(lead, changes)
    if target_stage in WON_STAGES:
        lead.won_at = lead.won_at or current_time
    else:
        lead.won_at = None
        lead.approved_item_id = None
    record_event(db_session, actor, "lead.stage_changed", lead.id, lead_id=lead.id, details=changes)


def increment_version(lead: Lead) -> None:
    lead.version += 1
    lead.updated_at = get_current_time()
