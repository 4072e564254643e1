from contextlib import suppress
from datetime import timedelta

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session, raiseload

from alcada.accounts.models import Membership
from alcada.accounts.service import build_actor
from alcada.auth.errors import MembershipRequiredError
from alcada.auth.models import AuthorizationCode, AuthSession, PasswordReset
from alcada.core.actor import Actor
from alcada.core.clock import get_current_time
from alcada.core.database import Database
from alcada.core.errors import AuthenticationRequiredError, StorageFullError
from alcada.core.settings import Settings

APP_SESSION_LIFETIME = timedelta(days=365)
SESSION_IDLE_TIMEOUT = timedelta(days=30)
# `last_used_at` is updated at most once per interval, so reads rarely need the write connection.
LAST_USE_RESOLUTION = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"

# Built once, because every request runs it.
SESSION_MEMBERSHIP_QUERY = (
    select(AuthSession.user_id, AuthSession.last_used_at, Membership)
    .outerjoin(Membership, (Membership.id == AuthSession.user_id) & Membership.is_active)
    .where(AuthSession.id == bindparam("session_id"))
    # The default inner join to the user would drop a session that has no membership.
    .options(raiseload(Membership.user))
)


def issue_token(
    db_session: Session, settings: Settings, user_id: str, lifetime: timedelta = APP_SESSION_LIFETIME
) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_current_time() + lifetime)
    db_session.add(auth_session)
    db_session.flush()
    claims = {"sub": user_id, "sid": auth_session.id, "exp": auth_session.expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> str:
    try:
        claims = jwt.decode(
            token, settings.secret_key.get_secret_value(), [TOKEN_ALGORITHM], {"require": ["exp", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise AuthenticationRequiredError(cause=type(error).__name__) from error
    return str(claims["sid"])


def authenticate_token(database: Database, settings: Settings, token: str) -> Actor:
    """Read the membership from the database, so that a change applies to the next request."""
    session_id = decode_session_id(settings, token)
    with database.begin_read() as db_session:
        row = db_session.execute(SESSION_MEMBERSHIP_QUERY, {"session_id": session_id}).one_or_none()
    if row is None:
        raise AuthenticationRequiredError(cause="revoked")
    user_id, last_used_at, membership = row
    idle_duration = get_current_time() - last_used_at
    if idle_duration > SESSION_IDLE_TIMEOUT:
        raise AuthenticationRequiredError(cause="idle timeout")
    if membership is None:
        raise MembershipRequiredError(user_id=user_id)
    if idle_duration > LAST_USE_RESOLUTION:
        record_session_use(database, session_id)
    return build_actor(membership)


def record_session_use(database: Database, session_id: str) -> None:
    # A full disk must not stop reads. The next request records the use.
    with suppress(StorageFullError), database.begin_write() as db_session:
        db_session.execute(
            update(AuthSession).filter_by(id=session_id).values(last_used_at=get_current_time())
        )


def revoke_token(db_session: Session, settings: Settings, token: str) -> None:
    statement = delete(AuthSession).where(AuthSession.id == decode_session_id(settings, token))
    if db_session.scalar(statement.returning(AuthSession.id)) is None:
        raise AuthenticationRequiredError(cause="revoked")


def revoke_user_tokens(db_session: Session, user_id: str) -> None:
    """Revoke the sessions of `user_id`, and the codes and reset links that could open another."""
    for model in (AuthSession, AuthorizationCode, PasswordReset):
        db_session.execute(delete(model).filter_by(user_id=user_id))
