import re
from unittest.mock import patch

import pytest

from alcada.auth.member_access import deactivate_member
from alcada.auth.password_resets import (
    MIN_RESET_REQUEST_INTERVAL,
    RESET_LINK_LIFETIME,
    send_member_reset_link,
)
from alcada.core.clock import get_current_time
from alcada.mail.queue import send_queued_mail
from tests.support.clients import read_error
from tests.support.mail import read_mail_body
from tests.support.pages import submit_form
from tests.support.services import call_service
from tests.support.sign_in import exchange_code, open_session, request_code, submit_credentials

NEW_PASSWORD = "uma senha bem nova"
REQUEST_URL = "/auth/forgot-password"


@pytest.fixture
def reset_url(admin_client, agent_client, settings):
    return call_service(admin_client, send_member_reset_link, settings, agent_client.user_id)


def test_mailed_link_sets_a_new_password(anonymous_client, database, mailer, email):
    submit_form(anonymous_client, REQUEST_URL, email=email)
    send_queued_mail(database, mailer)
    (url,) = re.findall(r"https://\S+", read_mail_body(mailer.messages[0]))

    submit_form(anonymous_client, url, password=NEW_PASSWORD)

    assert open_session(anonymous_client, email, NEW_PASSWORD).status_code == 200


def test_old_password_stops_working(anonymous_client, email, reset_url):
    submit_form(anonymous_client, reset_url, password=NEW_PASSWORD)

    assert submit_credentials(anonymous_client, email).status_code == 401


def test_reset_revokes_tokens(anonymous_client, agent_client, reset_url):
    submit_form(anonymous_client, reset_url, password=NEW_PASSWORD)

    assert read_error(agent_client.get("/leads")) == (401, "authentication_required")


def test_reset_revokes_authorization_codes(anonymous_client, email, reset_url):
    code = request_code(anonymous_client, email)

    submit_form(anonymous_client, reset_url, password=NEW_PASSWORD)

    assert read_error(exchange_code(anonymous_client, code)) == (400, "invalid_grant")


def test_link_works_once(anonymous_client, reset_url):
    submit_form(anonymous_client, reset_url, password=NEW_PASSWORD)

    assert submit_form(anonymous_client, reset_url, password=NEW_PASSWORD).status_code == 410


def test_link_expires(anonymous_client, reset_url, time_machine):
    time_machine.move_to(get_current_time() + RESET_LINK_LIFETIME)

    assert "This link has expired" in anonymous_client.get(reset_url).text


def test_link_survives_a_later_request(anonymous_client, email, reset_url, time_machine):
    time_machine.move_to(get_current_time() + MIN_RESET_REQUEST_INTERVAL)

    submit_form(anonymous_client, REQUEST_URL, email=email)

    assert anonymous_client.get(reset_url).status_code == 200


def test_link_of_a_deactivated_member_is_refused(anonymous_client, admin_client, agent_client, reset_url):
    call_service(admin_client, deactivate_member, agent_client.user_id)

    assert submit_form(anonymous_client, reset_url, password=NEW_PASSWORD).status_code == 403


@pytest.mark.parametrize("password", ["", "x" * 11, "x" * 129])
def test_password_of_invalid_length_is_refused(anonymous_client, reset_url, password):
    response = submit_form(anonymous_client, reset_url, password=password)

    assert response.status_code == 422
    assert 'class="field-error">Use 12 to 128 characters.' in response.text


def test_unknown_email_gets_the_same_page(anonymous_client, email):
    known_response = submit_form(anonymous_client, REQUEST_URL, email=email)

    unknown_response = submit_form(anonymous_client, REQUEST_URL, email="unknown@example.com")

    assert unknown_response.text == known_response.text.replace(email, "unknown@example.com")


def test_repeated_requests_send_one_mail(anonymous_client, database, mailer, email):
    for _ in range(3):
        submit_form(anonymous_client, REQUEST_URL, email=email)

    send_queued_mail(database, mailer)

    assert [message["To"] for message in mailer.messages] == [email]


def test_server_without_mail_refers_the_user_to_an_admin(app, anonymous_client):
    app.state.mailer = None

    assert "Ask your organization’s admin" in anonymous_client.get(REQUEST_URL).text


@pytest.mark.parametrize("return_to", ["https://other.test", "//other.test", "/\\other.test"])
def test_return_link_cannot_leave_the_server(anonymous_client, return_to):
    assert anonymous_client.get(REQUEST_URL, params={"return_to": return_to}).status_code == 400


def test_reset_during_password_verification_refuses_the_sign_in(anonymous_client, email, reset_url):
    def reset_password_and_accept(*_arguments):
        submit_form(anonymous_client, reset_url, password=NEW_PASSWORD)
        return True

    with patch("alcada.auth.credentials.verify_password", reset_password_and_accept):
        response = submit_credentials(anonymous_client, email)

    assert response.status_code == 401
