from sqlalchemy.orm import Session

from alcada.accounts.invitations import get_invitation_by_token
from alcada.accounts.service import build_actor, create_membership, create_user, find_user
from alcada.audit.service import record_event
from alcada.auth.sessions import revoke_user_tokens
from alcada.auth.throttle import clear_failures
from alcada.core.actor import Role


def accept_invitation(db_session: Session, token: str, name: str, password_hash: str) -> None:
    invitation = get_invitation_by_token(db_session, token)
    # A user without a membership may already exist, and starts again as a new one would.
    if user := find_user(db_session, invitation.email):
        user.name = name
        user.password_hash = password_hash
        revoke_user_tokens(db_session, user.id)
    else:
        user = create_user(db_session, invitation.email, name, password_hash)

    roles = map(Role, invitation.roles)
    member = create_membership(db_session, invitation.org_id, user, roles, can_vote=invitation.can_vote)
    db_session.delete(invitation)
    clear_failures(db_session, user.email)
    record_event(
        db_session, build_actor(member), "invitation.accepted", invitation.id, details={"email": user.email}
    )
