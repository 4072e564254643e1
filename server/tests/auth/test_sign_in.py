import unicodedata
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from alcada.accounts import passwords
from alcada.accounts.service import create_user
from alcada.auth.oauth import AUTHORIZATION_CODE_LIFETIME
from alcada.core.clock import get_current_time
from tests.support.clients import read_error, read_json
from tests.support.sign_in import (
    AUTHORIZATION_QUERY,
    PASSWORD,
    exchange_code,
    get_password_hash,
    open_session,
    parse_query,
    request_code,
    submit_credentials,
)


def test_member_signs_in(anonymous_client, email):
    response = open_session(anonymous_client, email)

    assert read_json(response)["user"]["email"] == email


def test_user_without_membership_is_not_authorized(anonymous_client, database):
    with database.begin_write() as db_session:
        create_user(db_session, "lucia@example.com", "Lúcia Barros", get_password_hash())

    response = open_session(anonymous_client, "lucia@example.com")

    assert read_error(response) == (403, "membership_required")


def test_redirect_returns_the_state_to_the_app(anonymous_client, email):
    location = submit_credentials(anonymous_client, email, state="a&b=ç").headers["Location"]

    assert location.startswith("alcada://auth/callback?")
    assert parse_query(location)["state"] == "a&b=ç"


def test_email_ignores_case_and_surrounding_spaces(anonymous_client, email):
    assert submit_credentials(anonymous_client, f" {email.upper()} ").status_code == 302


def test_password_matches_with_decomposed_accents(anonymous_client, email):
    response = submit_credentials(anonymous_client, email, unicodedata.normalize("NFD", PASSWORD))

    assert response.status_code == 302


def test_wrong_password_shows_the_error_and_keeps_the_email(anonymous_client, email):
    response = submit_credentials(anonymous_client, email, "wrong")

    assert "Incorrect email or password." in response.text
    assert f'value="{email}"' in response.text


def test_unknown_email_gets_the_same_page_as_a_wrong_password(anonymous_client, email):
    known_response = submit_credentials(anonymous_client, email, "wrong")

    unknown_response = submit_credentials(anonymous_client, "unknown@example.com", "wrong")

    assert unknown_response.status_code == known_response.status_code == 401
    assert unknown_response.text == known_response.text.replace(email, "unknown@example.com")


def test_unknown_email_runs_one_hash_verification(anonymous_client, monkeypatch):
    password_hasher = Mock(wraps=passwords.password_hasher)
    monkeypatch.setattr(passwords, "password_hasher", password_hasher)

    submit_credentials(anonymous_client, "unknown@example.com")

    password_hasher.verify.assert_called_once()


@pytest.mark.parametrize(
    "query_overrides",
    [
        {"redirect_uri": "https://other.example.com/callback"},
        {"redirect_uri": 'alcada://"ç"'},
        {"client_id": "other-app"},
        {"response_type": "token"},
        {"code_challenge_method": "plain"},
        {"code_challenge": "", "code_challenge_method": ""},
    ],
    ids=str,
)
def test_invalid_authorization_query_gets_an_error_page(anonymous_client, email, query_overrides):
    response = submit_credentials(anonymous_client, email, **query_overrides)

    assert response.status_code == 400
    assert "This link is incomplete or not valid." in response.text


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize(
    ("redirect_uri", "expected_source"),
    [
        ("alcada://auth/callback", "alcada:"),
        ("http://preview.test:8081/auth/callback", "http://preview.test:8081"),
    ],
)
def test_form_may_redirect_to_the_client(anonymous_client, settings, method, redirect_uri, expected_source):
    settings.redirect_uris = [redirect_uri]
    query = AUTHORIZATION_QUERY | {"redirect_uri": redirect_uri}

    response = anonymous_client.request(method, "/auth/authorize", params=query, data={"email": "ana"})

    assert response.headers["Content-Security-Policy"].endswith(f"form-action 'self' {expected_source}")


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"code": "unknown"}, "invalid_grant"),
        ({"code_verifier": "v" * 43}, "invalid_grant"),
        ({"code_verifier": ""}, "invalid_request"),
        ({"code_verifier": "ç" * 43}, "invalid_request"),
        ({"redirect_uri": "alcada://other"}, "invalid_grant"),
        ({"client_id": "other-app"}, "invalid_client"),
        ({"grant_type": '"senha ç"'}, "unsupported_grant_type"),
    ],
)
def test_invalid_exchange_is_refused(anonymous_client, email, overrides, expected_error):
    code = request_code(anonymous_client, email)

    response = exchange_code(anonymous_client, code, **overrides)

    assert read_error(response) == (400, expected_error)
    assert response.json()["error"] == expected_error


def test_expired_code_is_refused(anonymous_client, email, time_machine):
    code = request_code(anonymous_client, email)
    time_machine.move_to(get_current_time() + AUTHORIZATION_CODE_LIFETIME)

    response = exchange_code(anonymous_client, code)

    assert read_error(response) == (400, "invalid_grant")


def test_only_one_of_concurrent_exchanges_succeeds(anonymous_client, email):
    code = request_code(anonymous_client, email)

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: exchange_code(anonymous_client, code), range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7
