from datetime import timedelta

import pytest
import time_machine

from alcada.accounts.models import Membership, User
from alcada.core.clock import get_current_time
from tests.support.clients import update_row
from tests.support.console import create_browser, read_main_text
from tests.support.pages import submit_form
from tests.support.sign_in import PASSWORD, get_password_hash, submit_credentials

SIGN_IN_PATH = "/console/sign-in"


@pytest.fixture
def submit_sign_in(anonymous_client, database):
    def submit_sign_in_form(member_client, password=PASSWORD):
        update_row(database, User, member_client.user_id, password_hash=get_password_hash())
        return submit_form(anonymous_client, SIGN_IN_PATH, email=member_client.email, password=password)

    return submit_sign_in_form


def test_root_redirects_a_visitor_to_sign_in(anonymous_client):
    assert anonymous_client.get("/", follow_redirects=True).url.path == SIGN_IN_PATH


@pytest.mark.parametrize(
    ("client_fixture", "expected_path"),
    [
        ("admin_client", "/console/members"),
        ("voter_client", "/console/analysis"),
        ("secretary_client", "/console/analysis"),
        ("agent_client", SIGN_IN_PATH),
    ],
)
def test_role_decides_the_first_page(
    request, anonymous_client, submit_sign_in, client_fixture, expected_path
):
    submit_sign_in(request.getfixturevalue(client_fixture))

    assert anonymous_client.get("/console").headers["Location"] == expected_path


def test_session_cookie_is_hidden_from_scripts_and_cleartext(submit_sign_in, admin_client):
    cookie_attributes = submit_sign_in(admin_client).headers["Set-Cookie"].split("; ")

    assert {"HttpOnly", "Secure", "SameSite=lax"} <= set(cookie_attributes)


def test_wrong_password_opens_no_session(anonymous_client, submit_sign_in, admin_client):
    submit_sign_in(admin_client, "wrong password")

    assert anonymous_client.get("/console").headers["Location"] == SIGN_IN_PATH


def test_failures_in_the_app_throttle_the_console(anonymous_client, submit_sign_in, admin_client):
    for _ in range(10):
        submit_credentials(anonymous_client, admin_client.email, "wrong password")

    assert submit_sign_in(admin_client).status_code == 429


def test_session_expires_after_12_hours(anonymous_client, submit_sign_in, admin_client):
    submit_sign_in(admin_client)

    with time_machine.travel(get_current_time() + timedelta(hours=12, minutes=1)):
        assert anonymous_client.get("/console").headers["Location"] == SIGN_IN_PATH


def test_sign_out_revokes_a_copy_of_the_cookie(admin_browser, admin_client):
    submit_form(admin_browser, "/console/sign-out")

    assert create_browser(admin_client).get("/console").url.path == SIGN_IN_PATH


def test_deactivation_ends_an_open_session(database, voter_client):
    update_row(database, Membership, voter_client.user_id, is_active=False)

    assert create_browser(voter_client).get("/console/analysis").url.path == SIGN_IN_PATH


@pytest.mark.parametrize("section", ["members", "leads", "leads/export", "audit", "organization"])
def test_committee_member_cannot_open_an_admin_section(voter_client, section):
    assert create_browser(voter_client).get(f"/console/{section}").status_code == 403


def test_admin_cannot_open_credit_analysis(admin_browser):
    assert admin_browser.get("/console/analysis").status_code == 403


@pytest.mark.parametrize("path", ["sign-in", "sign-out", "organization", "leads", "members/invitations/new"])
def test_form_without_the_csrf_token_is_refused(admin_browser, path):
    assert "This form has expired." in read_main_text(admin_browser.post(f"/console/{path}"))


def test_api_ignores_the_session_cookie(admin_browser):
    assert admin_browser.get("/leads").status_code == 401


def test_console_is_not_in_the_openapi_file(app):
    assert not [path for path in app.openapi()["paths"] if path == "/" or path.startswith("/console")]
