"""Admin operations on a member's access. Each one notifies open sockets, which then reauthenticate."""

from sqlalchemy.orm import Session

from alcada.accounts.members import apply_membership_changes, get_member
from alcada.audit.service import record_event
from alcada.auth.sessions import revoke_user_tokens
from alcada.core.actor import Actor
from alcada.core.changes import mark_changed
from alcada.core.records import compute_changes


def deactivate_member(db_session: Session, actor: Actor, user_id: str) -> None:
    """The sessions remain, so that the app receives 403 `membership_required` instead of 401."""
    member = get_member(db_session, actor, user_id)
    if changes := compute_changes(member, {"is_active": False}):
        apply_membership_changes(db_session, actor, member, changes)
        record_event(db_session, actor, "member.deactivated", member.id)


def reactivate_member(db_session: Session, actor: Actor, user_id: str) -> None:
    member = get_member(db_session, actor, user_id)
    if changes := compute_changes(member, {"is_active": True}):
        apply_membership_changes(db_session, actor, member, changes)
        # A phone that was signed in before the deactivation may have another owner by now.
        revoke_user_tokens(db_session, member.id)
        record_event(db_session, actor, "member.reactivated", member.id)


def sign_out_member(db_session: Session, actor: Actor, user_id: str) -> None:
    member = get_member(db_session, actor, user_id)
    revoke_user_tokens(db_session, member.id)
    mark_changed(member)
    record_event(db_session, actor, "member.signed_out", member.id)
