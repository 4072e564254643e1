from threading import BoundedSemaphore

from alcada.accounts.passwords import verify_password
from alcada.accounts.service import find_user
from alcada.auth import throttle
from alcada.auth.errors import InvalidCredentialsError
from alcada.auth.schemas import Credentials
from alcada.core.database import Database

# Each Argon2 verification allocates 64 MB.
attempt_semaphore = BoundedSemaphore(4)


def authenticate_user(database: Database, credentials: Credentials, client_address: str) -> str:
    """Return the id of the user, or raise a `SignInError`. Argon2 runs outside any transaction."""
    with attempt_semaphore:
        with database.begin_write() as db_session:
            throttle.check_sign_in_is_allowed(db_session, credentials.email, client_address)
            # Recorded in advance, or concurrent attempts would all pass the check above.
            throttle.record_failure(db_session, credentials.email, client_address)
            user = find_user(db_session, credentials.email)

        is_password_correct = verify_password(credentials.password, user.password_hash if user else None)
        if user is None or not is_password_correct:
            raise InvalidCredentialsError

        with database.begin_write() as db_session:
            throttle.clear_address_failures(db_session, credentials.email, client_address)
        return user.id
