import pytest

from alcada.accounts.invitations import list_invitations
from tests.support.clients import read_error, read_json
from tests.support.console import read_input_value, read_main_text
from tests.support.pages import submit_form


def submit_invitation(browser, email="nova@example.com", roles=("agent",)):
    return submit_form(browser, "/console/members/invitations/new", email=email, roles=roles)


def submit_invitation_action(database, admin_client, browser, action):
    with database.begin_read() as db_session:
        (invitation,) = list_invitations(db_session, admin_client.actor)
    return submit_form(browser, f"/console/members/invitations/{invitation.id}/{action}")


def build_member_path(member_client, suffix=""):
    return f"/console/members/{member_client.user_id}{suffix}"


@pytest.mark.usefixtures("lead")
def test_list_shows_roles_and_lead_counts(admin_browser, agent_client):
    text = read_main_text(admin_browser.get("/console/members"))

    assert f"Ana Souza {agent_client.email} · 1 lead Sales agent" in text


def test_member_of_another_organization_is_not_found(admin_browser, other_organization_client):
    assert admin_browser.get(build_member_path(other_organization_client)).status_code == 404


def test_invitation_shows_a_working_link(admin_browser, anonymous_client):
    url = read_input_value(submit_invitation(admin_browser), "link")

    assert "nova@example.com" in anonymous_client.get(url).text


def test_invitation_without_a_role_keeps_the_email(admin_browser):
    response = submit_invitation(admin_browser, roles=[])

    assert "Choose at least one role." in read_main_text(response)
    assert read_input_value(response, "email") == "nova@example.com"


def test_existing_member_cannot_be_invited(admin_browser, agent_client):
    assert "already has an account" in read_main_text(submit_invitation(admin_browser, agent_client.email))


@pytest.mark.parametrize("action", ["resend", "revoke"])
def test_earlier_invitation_link_stops_working(database, admin_client, admin_browser, action):
    url = read_input_value(submit_invitation(admin_browser), "link")

    submit_invitation_action(database, admin_client, admin_browser, action)

    assert admin_browser.get(url).status_code == 410


def test_saved_permissions_reach_the_app(admin_browser, agent_client):
    submit_form(admin_browser, build_member_path(agent_client), roles=["agent", "member"], can_vote="true")

    user = read_json(agent_client.post("/auth/session"))["user"]
    assert (user["roles"], user["canVote"]) == (["agent", "member"], True)


@pytest.mark.parametrize("suffix", ["", "/deactivate"])
def test_last_admin_cannot_be_removed(admin_browser, admin_client, suffix):
    response = submit_form(admin_browser, build_member_path(admin_client, suffix), roles=["member"])

    assert "Make someone else an admin first." in read_main_text(response)


@pytest.mark.parametrize(
    ("suffix", "expected_error"),
    [("/deactivate", (403, "membership_required")), ("/sign-out", (401, "authentication_required"))],
)
def test_phone_loses_access(admin_browser, agent_client, suffix, expected_error):
    submit_form(admin_browser, build_member_path(agent_client, suffix))

    assert read_error(agent_client.get("/leads")) == expected_error


def test_reactivated_member_is_listed_with_their_role(admin_browser, agent_client):
    submit_form(admin_browser, build_member_path(agent_client, "/deactivate"))

    submit_form(admin_browser, build_member_path(agent_client, "/reactivate"))

    assert f"{agent_client.email} Sales agent" in read_main_text(admin_browser.get("/console/members"))


def test_reset_link_opens_the_password_form(admin_browser, agent_client, anonymous_client):
    response = submit_form(admin_browser, build_member_path(agent_client, "/reset-link"))

    assert agent_client.email in anonymous_client.get(read_input_value(response, "link")).text


def test_reassigned_lead_has_the_new_owner(admin_browser, agent_client, other_agent_client, lead):
    path = build_member_path(agent_client, "/reassign-leads")

    submit_form(admin_browser, path, owner_id=other_agent_client.user_id)

    assert read_json(agent_client.get(f"/leads/{lead['id']}"))["ownerId"] == other_agent_client.user_id


def test_notice_is_shown_once(admin_browser, agent_client):
    response = submit_form(admin_browser, build_member_path(agent_client, "/sign-out"))

    assert "Signed out on every device." in read_main_text(response)
    assert "Signed out on every device." not in read_main_text(admin_browser.get(response.url))
