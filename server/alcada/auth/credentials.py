from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock

from sqlalchemy.orm import Session

from alcada.accounts.models import User
from alcada.accounts.passwords import verify_password
from alcada.accounts.service import find_user
from alcada.auth import throttle
from alcada.auth.errors import InvalidCredentialsError
from alcada.auth.schemas import Credentials
from alcada.core.database import Database

# One Argon2 verification allocates 64 MB and already runs on four threads.
attempt_lock = Lock()


@contextmanager
def begin_sign_in(
    database: Database, credentials: Credentials, client_address: str
) -> Iterator[tuple[Session, str]]:
    """Yield the transaction in which to issue a code or token, and the user's id, or raise `SignInError`."""
    user = verify_credentials(database, credentials, client_address)
    with database.begin_write() as db_session:
        # A reset that committed during the verification could not revoke what this transaction issues.
        if db_session.get_one(User, user.id).password_hash != user.password_hash:
            raise InvalidCredentialsError
        throttle.clear_address_failures(db_session, credentials.email, client_address)
        yield db_session, user.id


def verify_credentials(database: Database, credentials: Credentials, client_address: str) -> User:
    """Argon2 runs outside any transaction."""
    with attempt_lock:
        with database.begin_write() as db_session:
            throttle.check_sign_in_is_allowed(db_session, credentials.email, client_address)
            # Recorded in advance, or concurrent attempts would all pass the check above.
            throttle.record_failure(db_session, credentials.email, client_address)
            user = find_user(db_session, credentials.email)
        is_password_correct = verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise InvalidCredentialsError
    return user
