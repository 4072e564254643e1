from sqlalchemy import func
from sqlalchemy.orm import Session

from alcada.accounts.models import Membership
from alcada.accounts.service import list_active_members, select_memberships
from alcada.audit.service import record_event
from alcada.core.actor import Actor, Role, require_role
from alcada.core.errors import ApiError
from alcada.core.records import apply_changes, compute_changes, get_one
from alcada.leads.models import Lead
from alcada.leads.queries import select_leads
from alcada.leads.search_text import normalize_text
from alcada.leads.stages import increment_version


class ActiveAgentRequiredError(ApiError):
    status_code = 422
    code = "active_agent_required"
    message = "The owner must be an active sales agent."


def list_active_agents(db_session: Session, actor: Actor) -> list[Membership]:
    memberships = list_active_members(db_session, actor.org_id)
    agents = (membership for membership in memberships if Role.AGENT in membership.roles)
    return sorted(agents, key=lambda agent: normalize_text(agent.name))


def check_owner_is_active_agent(db_session: Session, actor: Actor, owner_id: str) -> None:
    if all(agent.id != owner_id for agent in list_active_agents(db_session, actor)):
        raise ActiveAgentRequiredError(owner_id=owner_id)


def count_leads_by_owner(db_session: Session, actor: Actor) -> dict[str, int]:
    statement = select_leads(actor).with_only_columns(Lead.owner_id, func.count()).group_by(Lead.owner_id)
    return dict(db_session.execute(statement).all())


def reassign_leads(db_session: Session, actor: Actor, current_owner_id: str, new_owner_id: str) -> None:
    """Give every lead of `current_owner_id`, in every stage, to `new_owner_id`."""
    get_one(db_session, select_memberships(actor).where(Membership.id == current_owner_id))
    require_role(actor, Role.ADMIN)
    check_owner_is_active_agent(db_session, actor, new_owner_id)
    for lead in db_session.scalars(select_leads(actor).where(Lead.owner_id == current_owner_id)).all():
        if changes := compute_changes(lead, {"owner_id": new_owner_id}):
            apply_changes(lead, changes)
            increment_version(lead)
            record_event(db_session, actor, "lead.reassigned", lead.id, lead_id=lead.id, details=changes)
