from collections.abc import Mapping, Sequence

from sqlalchemy.orm import Session

from alcada.accounts.errors import LastAdminError
from alcada.accounts.models import Membership, User
from alcada.accounts.schemas import MemberPermissions
from alcada.accounts.service import list_active_members, select_memberships
from alcada.audit.service import record_event
from alcada.core.actor import Actor, Role, require_role
from alcada.core.records import FieldChange, apply_changes, compute_changes, get_one


def list_members(db_session: Session, actor: Actor) -> Sequence[Membership]:
    require_role(actor, Role.ADMIN)
    statement = select_memberships(actor).join(User).order_by(Membership.is_active.desc(), User.name)
    return db_session.scalars(statement).all()


def get_member(db_session: Session, actor: Actor, user_id: str) -> Membership:
    """Return a member of the organization of `actor`, who must be an admin."""
    require_role(actor, Role.ADMIN)
    return get_one(db_session, select_memberships(actor).where(Membership.id == user_id))


def update_permissions(
    db_session: Session, actor: Actor, user_id: str, payload: MemberPermissions
) -> Membership:
    member = get_member(db_session, actor, user_id)
    if changes := compute_changes(member, {"roles": sorted(payload.roles), "can_vote": payload.can_vote}):
        apply_membership_changes(db_session, actor, member, changes)
        record_event(db_session, actor, "member.updated", member.id, details=changes)
    return member


def apply_membership_changes(
    db_session: Session, actor: Actor, member: Membership, changes: Mapping[str, FieldChange]
) -> None:
    apply_changes(member, changes)
    member.membership_version += 1
    active_members = list_active_members(db_session, actor.org_id)
    if not any(Role.ADMIN in active_member.roles for active_member in active_members):
        raise LastAdminError(user_id=member.id)
