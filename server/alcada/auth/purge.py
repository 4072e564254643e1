from sqlalchemy import delete

from alcada.auth.models import AuthorizationCode, AuthSession, FailedSignIn, PasswordReset
from alcada.auth.sessions import SESSION_IDLE_TIMEOUT
from alcada.auth.throttle import THROTTLE_WINDOW
from alcada.core.clock import get_current_time
from alcada.core.database import Database


def purge_expired_rows(database: Database) -> None:
    """Only reclaims space: every reader of these tables checks expiry itself."""
    current_time = get_current_time()
    statements = [
        delete(AuthSession).where(AuthSession.expires_at < current_time),
        delete(AuthSession).where(AuthSession.last_used_at < current_time - SESSION_IDLE_TIMEOUT),
        delete(AuthorizationCode).where(AuthorizationCode.expires_at < current_time),
        delete(PasswordReset).where(PasswordReset.expires_at < current_time),
        delete(FailedSignIn).where(FailedSignIn.occurred_at < current_time - THROTTLE_WINDOW),
    ]
    with database.begin_write() as db_session:
        for statement in statements:
            db_session.execute(statement)
