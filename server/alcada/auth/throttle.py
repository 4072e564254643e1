"""Limits password guessing. An address without failures is never refused, which prevents account lockout."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from alcada.accounts.service import normalize_email
from alcada.accounts.single_use_tokens import compute_digest
from alcada.auth.errors import SignInThrottledError
from alcada.auth.models import FailedSignIn
from alcada.core.clock import get_current_time

THROTTLE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 5
MAX_FAILURES_PER_ADDRESS = 50
# From this failure count on, each client address is limited to one attempt for the email.
MAX_FAILURES_PER_EMAIL = 20


def check_sign_in_is_allowed(db_session: Session, email: str, client_address: str) -> None:
    matches_email = FailedSignIn.email_digest == compute_email_digest(email)
    matches_address = FailedSignIn.client_address == normalize_address(client_address)
    statement = select(
        func.count().filter(matches_email),
        func.count().filter(matches_address),
        func.count().filter(matches_email & matches_address),
    ).where(matches_email | matches_address, FailedSignIn.occurred_at > get_current_time() - THROTTLE_WINDOW)
    email_count, address_count, pair_count = db_session.execute(statement).one()

    if (
        pair_count >= MAX_FAILURES_PER_EMAIL_AND_ADDRESS
        or address_count >= MAX_FAILURES_PER_ADDRESS
        or (email_count >= MAX_FAILURES_PER_EMAIL and pair_count > 0)
    ):
        raise SignInThrottledError(email_count=email_count, address_count=address_count)


def record_failure(db_session: Session, email: str, client_address: str) -> None:
    db_session.add(
        FailedSignIn(
            email_digest=compute_email_digest(email), client_address=normalize_address(client_address)
        )
    )


def clear_failures(db_session: Session, email: str) -> None:
    db_session.execute(delete(FailedSignIn).filter_by(email_digest=compute_email_digest(email)))


def clear_address_failures(db_session: Session, email: str, client_address: str) -> None:
    """Keep the failures of other addresses: lifting their limit would reveal that `email` signed in."""
    db_session.execute(
        delete(FailedSignIn).filter_by(
            email_digest=compute_email_digest(email), client_address=normalize_address(client_address)
        )
    )


def compute_email_digest(email: str) -> str:
    return compute_digest(normalize_email(email))


def normalize_address(client_address: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which belongs to one subscriber."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
