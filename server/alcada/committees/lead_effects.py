"""The lead updates that agenda and decision changes cause."""

from sqlalchemy.orm import Session

from alcada.committees.models import AgendaItem
from alcada.core.actor import Actor
from alcada.leads.models import Decision, Lead, Stage
from alcada.leads.stages import increment_version, set_stage


def move_lead_to_committee(db_session: Session, actor: Actor, agenda_item: AgendaItem) -> None:
    """Lock the lead of a new or reopened `agenda_item` in the committee stage."""
    lead = agenda_item.lead
    if lead.stage is not Stage.COMMITTEE:
        set_stage(db_session, actor, lead, Stage.COMMITTEE)
    lead.has_agenda_items = True
    lead.is_locked = True
    lead.latest_decision = agenda_item.previous_decision
    increment_version(lead)


def apply_decision_to_lead(db_session: Session, actor: Actor, agenda_item: AgendaItem) -> None:
    """The lead stays locked until the meeting closes."""
    lead = agenda_item.lead
    if agenda_item.decision is Decision.APPROVED:
        set_stage(db_session, actor, lead, Stage.WON)
        lead.approved_item_id = agenda_item.id
        lead.latest_decision = Decision.APPROVED
    elif agenda_item.decision is Decision.REJECTED:
        set_stage(db_session, actor, lead, Stage.LOST, agenda_item.reason)
        lead.latest_decision = Decision.REJECTED
    else:
        # A postponement must not replace an earlier rejection, or the owner could then set the won stage.
        lead.latest_decision = lead.latest_decision or Decision.POSTPONED
    increment_version(lead)


def restore_lead(db_session: Session, actor: Actor, agenda_item: AgendaItem) -> None:
    """Return the lead to the state in which it was sent to committee."""
    lead = agenda_item.lead
    set_stage(db_session, actor, lead, agenda_item.previous_stage, agenda_item.previous_lost_reason)
    lead.won_at = agenda_item.previous_won_at
    lead.approved_item_id = agenda_item.previous_approved_item_id
    unlock_lead(lead)


def unlock_lead(lead: Lead) -> None:
    lead.is_locked = False
    increment_version(lead)
