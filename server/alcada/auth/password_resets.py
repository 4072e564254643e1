from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from alcada.accounts.link_mail import queue_link_mail
from alcada.accounts.members import get_member
from alcada.accounts.models import Membership, Organization
from alcada.accounts.service import build_actor, find_membership
from alcada.accounts.single_use_tokens import find_unexpired_token
from alcada.audit.service import record_event
from alcada.auth.errors import MembershipRequiredError, ResetLinkExpiredError
from alcada.auth.models import PasswordReset
from alcada.auth.sessions import revoke_user_tokens
from alcada.auth.throttle import clear_failures
from alcada.core.actor import Actor
from alcada.core.changes import mark_changed
from alcada.core.clock import get_current_time
from alcada.core.settings import Settings

RESET_LINK_LIFETIME = timedelta(hours=1)
MIN_RESET_REQUEST_INTERVAL = timedelta(minutes=5)


def request_reset_link(db_session: Session, settings: Settings, email: str) -> None:
    """Requests are unauthenticated, so they are rate-limited and leave earlier links valid."""
    member = find_membership(db_session, email)
    if member and member.is_active and not has_recent_reset_link(db_session, member.id):
        send_reset_link(db_session, settings, member)


def has_recent_reset_link(db_session: Session, user_id: str) -> bool:
    is_recent = PasswordReset.issued_at > get_current_time() - MIN_RESET_REQUEST_INTERVAL
    return db_session.scalars(select(exists().where(PasswordReset.user_id == user_id, is_recent))).one()


def send_member_reset_link(db_session: Session, actor: Actor, settings: Settings, user_id: str) -> str:
    member = get_member(db_session, actor, user_id)
    record_event(db_session, actor, "member.reset_link_created", member.id)
    return send_reset_link(db_session, settings, member)


def send_reset_link(db_session: Session, settings: Settings, member: Membership) -> str:
    url = create_reset_link(db_session, settings, member)
    organization = db_session.get_one(Organization, member.org_id)
    queue_link_mail(db_session, "password_reset", organization, member.email, url)
    return url


def create_reset_link(db_session: Session, settings: Settings, member: Membership) -> str:
    password_reset = PasswordReset(user_id=member.id)
    token = password_reset.generate_token(RESET_LINK_LIFETIME)
    db_session.add(password_reset)
    return f"{settings.public_url}/auth/reset-password?token={token}"


def get_member_by_reset_token(db_session: Session, token: str) -> Membership:
    password_reset = find_unexpired_token(db_session, PasswordReset, token)
    if password_reset is None:
        raise ResetLinkExpiredError
    member = db_session.get_one(Membership, password_reset.user_id)
    if not member.is_active:
        raise MembershipRequiredError(user_id=member.id)
    return member


def reset_password(db_session: Session, token: str, password_hash: str) -> None:
    member = get_member_by_reset_token(db_session, token)
    member.user.password_hash = password_hash
    revoke_user_tokens(db_session, member.id)
    # Notifies the member's sockets, which then fail reauthentication and close.
    mark_changed(member)
    clear_failures(db_session, member.email)
    record_event(db_session, build_actor(member), "member.password_reset", member.id)
