from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from alcada.auth.throttle import (
    MAX_FAILURES_PER_ADDRESS,
    MAX_FAILURES_PER_EMAIL,
    MAX_FAILURES_PER_EMAIL_AND_ADDRESS,
    THROTTLE_WINDOW,
    normalize_address,
    record_failure,
)
from alcada.core.clock import get_current_time
from tests.support.clients import BASE_URL
from tests.support.sign_in import submit_credentials

CLIENT_ADDRESS = "192.0.2.1"
OTHER_ADDRESSES = [f"198.51.100.{index}" for index in range(MAX_FAILURES_PER_EMAIL)]


@pytest.fixture
def client(app):
    return TestClient(app, base_url=BASE_URL, follow_redirects=False, client=(CLIENT_ADDRESS, 50000))


def record_failures(database, email, client_addresses):
    with database.begin_write() as db_session:
        for client_address in client_addresses:
            record_failure(db_session, email, client_address)


def test_correct_password_is_refused_after_repeated_failures(client, database, email):
    record_failures(database, email, [CLIENT_ADDRESS] * MAX_FAILURES_PER_EMAIL_AND_ADDRESS)

    response = submit_credentials(client, email)

    assert response.status_code == 429
    assert "Too many attempts." in response.text


def test_concurrent_attempts_at_an_unknown_email_stop_at_the_limit(client):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: submit_credentials(client, "unknown@example.com"), range(8)))

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 3


def test_failures_expire(client, database, email, time_machine):
    record_failures(database, email, [CLIENT_ADDRESS] * MAX_FAILURES_PER_EMAIL_AND_ADDRESS)

    time_machine.move_to(get_current_time() + THROTTLE_WINDOW)

    assert submit_credentials(client, email).status_code == 302


def test_successful_sign_in_clears_earlier_failures(client, database, email):
    record_failures(database, email, [CLIENT_ADDRESS] * (MAX_FAILURES_PER_EMAIL_AND_ADDRESS - 1))

    submit_credentials(client, email)

    assert submit_credentials(client, email, "wrong").status_code == 401


def test_failures_from_other_addresses_do_not_lock_the_user_out(client, database, email):
    record_failures(database, email, OTHER_ADDRESSES * 5)

    assert submit_credentials(client, email).status_code == 302


def test_email_with_many_failures_allows_one_attempt_per_address(client, database, email):
    record_failures(database, email, [*OTHER_ADDRESSES, CLIENT_ADDRESS])

    assert submit_credentials(client, email).status_code == 429


def test_address_with_many_failures_is_refused_for_every_email(client, database, email):
    record_failures(database, "other@example.com", [CLIENT_ADDRESS] * MAX_FAILURES_PER_ADDRESS)

    assert submit_credentials(client, email).status_code == 429


@pytest.mark.parametrize(
    ("client_address", "expected_address"),
    [("192.0.2.1", "192.0.2.1"), ("::ffff:192.0.2.1", "192.0.2.1"), ("2001:db8::1:2", "2001:db8::/64")],
)
def test_address_is_reduced_to_its_subscriber(client_address, expected_address):
    assert normalize_address(client_address) == expected_address
