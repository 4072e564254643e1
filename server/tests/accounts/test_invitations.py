import pytest

from alcada.accounts.errors import EmailInUseError
from alcada.accounts.invitations import (
    INVITATION_LIFETIME,
    list_invitations,
    resend_invitation,
    revoke_invitation,
)
from alcada.accounts.service import create_user
from alcada.core.clock import get_current_time
from alcada.core.errors import NotFoundError, PermissionDeniedError
from alcada.mail.queue import send_queued_mail
from tests.support.clients import read_json
from tests.support.mail import read_mail_body
from tests.support.pages import submit_form
from tests.support.services import INVITEE_EMAIL, call_service, create_invitation_url
from tests.support.sign_in import PASSWORD, open_session


@pytest.fixture
def invitation_url(admin_client):
    return create_invitation_url(admin_client)


@pytest.fixture
def invitation_id(admin_client, invitation_url):
    return call_service(admin_client, list_invitations)[0].id


def submit_acceptance(client, url):
    return submit_form(client, url, name="Paula Reis", password=PASSWORD)


def test_invitee_signs_in_with_the_invited_permissions(admin_client, anonymous_client):
    url = create_invitation_url(admin_client, roles=["secretary", "member"], can_vote=True)

    submit_acceptance(anonymous_client, url)

    user = read_json(open_session(anonymous_client, INVITEE_EMAIL))["user"]
    assert (user["name"], user["roles"], user["canVote"]) == ("Paula Reis", ["member", "secretary"], True)


def test_link_is_mailed_to_the_invitee(database, mailer, invitation_url):
    send_queued_mail(database, mailer)

    (message,) = mailer.messages
    assert message["To"] == INVITEE_EMAIL
    assert invitation_url in read_mail_body(message)


def test_opening_the_link_does_not_consume_it(anonymous_client, invitation_url):
    anonymous_client.get(invitation_url)

    assert "Your account is ready" in submit_acceptance(anonymous_client, invitation_url).text


def test_link_works_once(anonymous_client, invitation_url):
    submit_acceptance(anonymous_client, invitation_url)

    assert submit_acceptance(anonymous_client, invitation_url).status_code == 410


def test_link_expires(anonymous_client, invitation_url, time_machine):
    time_machine.move_to(get_current_time() + INVITATION_LIFETIME)

    assert "This invitation has expired" in anonymous_client.get(invitation_url).text


def test_short_password_keeps_the_typed_name(anonymous_client, invitation_url):
    response = submit_form(anonymous_client, invitation_url, name="Paula <Reis>", password="short")

    assert response.status_code == 422
    assert 'value="Paula &lt;Reis&gt;"' in response.text


def test_resending_replaces_the_link(admin_client, anonymous_client, settings, invitation_url, invitation_id):
    new_url = call_service(admin_client, resend_invitation, settings, invitation_id)

    assert [anonymous_client.get(url).status_code for url in (invitation_url, new_url)] == [410, 200]


def test_inviting_again_replaces_the_link(admin_client, anonymous_client, invitation_url):
    new_url = create_invitation_url(admin_client, email=INVITEE_EMAIL.upper())

    assert [anonymous_client.get(url).status_code for url in (invitation_url, new_url)] == [410, 200]


def test_revoked_link_is_refused(admin_client, anonymous_client, invitation_url, invitation_id):
    call_service(admin_client, revoke_invitation, invitation_id)

    assert submit_acceptance(anonymous_client, invitation_url).status_code == 410


def test_member_cannot_be_invited(admin_client, other_organization_client):
    with pytest.raises(EmailInUseError):
        create_invitation_url(admin_client, email=other_organization_client.email)


def test_second_organization_cannot_replace_the_account(
    anonymous_client, other_organization_client, invitation_url
):
    other_url = create_invitation_url(other_organization_client)

    submit_acceptance(anonymous_client, invitation_url)

    assert submit_acceptance(anonymous_client, other_url).status_code == 409


def test_user_without_membership_can_accept(anonymous_client, database, invitation_url):
    with database.begin_write() as db_session:
        user = create_user(db_session, INVITEE_EMAIL, "Paula", password_hash="")

    submit_acceptance(anonymous_client, invitation_url)

    assert read_json(open_session(anonymous_client, INVITEE_EMAIL))["user"]["id"] == user.id


def test_only_an_admin_invites(secretary_client):
    with pytest.raises(PermissionDeniedError):
        create_invitation_url(secretary_client)


def test_other_organization_cannot_resend(other_organization_client, settings, invitation_id):
    with pytest.raises(NotFoundError):
        call_service(other_organization_client, resend_invitation, settings, invitation_id)
