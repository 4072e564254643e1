from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from alcada.accounts.errors import EmailInUseError, InvitationExpiredError
from alcada.accounts.link_mail import queue_link_mail
from alcada.accounts.models import Invitation
from alcada.accounts.schemas import InvitationCreate
from alcada.accounts.service import find_membership, normalize_email
from alcada.accounts.single_use_tokens import find_unexpired_token
from alcada.audit.service import record_event
from alcada.core.actor import Actor, Role, require_role
from alcada.core.records import get_one
from alcada.core.settings import Settings

INVITATION_LIFETIME = timedelta(days=7)


def list_invitations(db_session: Session, actor: Actor) -> Sequence[Invitation]:
    require_role(actor, Role.ADMIN)
    return db_session.scalars(
        select(Invitation).filter_by(org_id=actor.org_id).order_by(Invitation.email)
    ).all()


def get_invitation(db_session: Session, actor: Actor, invitation_id: str) -> Invitation:
    require_role(actor, Role.ADMIN)
    return get_one(db_session, select(Invitation).filter_by(org_id=actor.org_id, id=invitation_id))


def get_invitation_by_token(db_session: Session, token: str) -> Invitation:
    invitation = find_unexpired_token(db_session, Invitation, token)
    if invitation is None:
        raise InvitationExpiredError
    # Two organizations may have invited the same person.
    check_email_is_available(db_session, invitation.email)
    return invitation


def check_email_is_available(db_session: Session, email: str) -> None:
    if membership := find_membership(db_session, email):
        raise EmailInUseError(user_id=membership.id)


def invite_member(db_session: Session, actor: Actor, settings: Settings, payload: InvitationCreate) -> str:
    """Replace any earlier invitation to the same email, and return the URL of the new one."""
    require_role(actor, Role.ADMIN)
    invitation = build_invitation(actor.org_id, payload)
    db_session.execute(delete(Invitation).filter_by(org_id=actor.org_id, email=invitation.email))
    url = send_invitation(db_session, settings, invitation)
    details = {"email": invitation.email, "roles": invitation.roles, "can_vote": invitation.can_vote}
    record_event(db_session, actor, "invitation.created", invitation.id, details=details)
    return url


def resend_invitation(db_session: Session, actor: Actor, settings: Settings, invitation_id: str) -> str:
    invitation = get_invitation(db_session, actor, invitation_id)
    record_event(db_session, actor, "invitation.resent", invitation.id, details={"email": invitation.email})
    return send_invitation(db_session, settings, invitation)


def revoke_invitation(db_session: Session, actor: Actor, invitation_id: str) -> None:
    invitation = get_invitation(db_session, actor, invitation_id)
    db_session.delete(invitation)
    record_event(db_session, actor, "invitation.revoked", invitation.id, details={"email": invitation.email})


def build_invitation(org_id: str, payload: InvitationCreate) -> Invitation:
    return Invitation(
        org_id=org_id,
        email=normalize_email(payload.email),
        roles=sorted(payload.roles),
        can_vote=payload.can_vote,
    )


def send_invitation(db_session: Session, settings: Settings, invitation: Invitation) -> str:
    url = create_invitation_link(db_session, settings, invitation)
    queue_link_mail(db_session, "invitation", invitation.organization, invitation.email, url)
    return url


def create_invitation_link(db_session: Session, settings: Settings, invitation: Invitation) -> str:
    """Store `invitation` with a new token, and return its URL."""
    check_email_is_available(db_session, invitation.email)
    token = invitation.generate_token(INVITATION_LIFETIME)
    db_session.add(invitation)
    db_session.flush()
    return f"{settings.public_url}/auth/invitation?token={token}"
