from functools import partial

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import select

from alcada.accounts.errors import LastAdminError
from alcada.accounts.members import list_members, update_permissions
from alcada.accounts.schemas import MemberPermissions, OrganizationUpdate
from alcada.accounts.service import update_organization
from alcada.audit.models import AuditEvent
from alcada.auth.member_access import deactivate_member, reactivate_member, sign_out_member
from alcada.auth.password_resets import send_member_reset_link
from alcada.core.errors import NotFoundError, PermissionDeniedError
from tests.support.clients import read_error, read_json
from tests.support.services import call_service
from tests.support.sockets import open_event_socket

ORGANIZATION_UPDATE = OrganizationUpdate(name="Ipê", language="pt-BR", time_zone="America/Manaus", quorum=3)
set_voter_permissions = partial(
    update_permissions, payload=MemberPermissions(roles=["member"], can_vote=True)
)
set_admin_permissions = partial(update_permissions, payload=MemberPermissions(roles=["admin"]))
MEMBER_SERVICES = [set_voter_permissions, deactivate_member, reactivate_member, sign_out_member]


def test_list_has_active_members_first_and_no_other_organization(
    admin_client, agent_client, other_organization_client
):
    call_service(admin_client, deactivate_member, agent_client.user_id)

    members = call_service(admin_client, list_members)

    assert [member.name for member in members] == ["Marina Costa", "Ana Souza"]


def test_new_permissions_apply_to_the_next_request(admin_client, agent_client):
    call_service(admin_client, set_voter_permissions, agent_client.user_id)

    user = read_json(agent_client.post("/auth/session"))["user"]
    assert (user["roles"], user["canVote"]) == (["member"], True)


def test_new_permissions_expire_the_sync_cursor(admin_client, agent_client):
    cursor = read_json(agent_client.get("/sync"))["cursor"]

    call_service(admin_client, set_voter_permissions, agent_client.user_id)

    assert read_error(agent_client.get("/sync", params={"cursor": cursor})) == (410, "cursor_expired")


def test_unchanged_permissions_keep_the_sync_cursor(admin_client, voter_client):
    cursor = read_json(voter_client.get("/sync"))["cursor"]

    call_service(admin_client, set_voter_permissions, voter_client.user_id)

    assert voter_client.get("/sync", params={"cursor": cursor}).status_code == 200


@pytest.mark.parametrize(
    ("service_function", "expected_error"),
    [(deactivate_member, (403, "membership_required")), (sign_out_member, (401, "authentication_required"))],
)
def test_removed_access_applies_to_the_next_request(
    admin_client, agent_client, service_function, expected_error
):
    call_service(admin_client, service_function, agent_client.user_id)

    assert read_error(agent_client.get("/leads")) == expected_error


@pytest.mark.parametrize("service_function", [deactivate_member, sign_out_member])
def test_removed_access_closes_open_sockets(admin_client, agent_client, service_function):
    with open_event_socket(agent_client) as socket:
        call_service(admin_client, service_function, agent_client.user_id)

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_reactivated_member_must_sign_in_again(admin_client, agent_client):
    call_service(admin_client, deactivate_member, agent_client.user_id)

    call_service(admin_client, reactivate_member, agent_client.user_id)

    assert all(member.is_active for member in call_service(admin_client, list_members))
    assert read_error(agent_client.get("/leads")) == (401, "authentication_required")


@pytest.mark.parametrize("service_function", [set_voter_permissions, deactivate_member])
def test_last_active_admin_cannot_be_removed(admin_client, agent_client, service_function):
    call_service(admin_client, set_admin_permissions, agent_client.user_id)
    call_service(admin_client, deactivate_member, agent_client.user_id)

    with pytest.raises(LastAdminError):
        call_service(admin_client, service_function, admin_client.user_id)


def test_admin_can_remove_their_own_role_when_another_remains(admin_client, agent_client):
    call_service(admin_client, set_admin_permissions, agent_client.user_id)

    member = call_service(admin_client, set_voter_permissions, admin_client.user_id)

    assert member.roles == ["member"]


@pytest.mark.parametrize("service_function", MEMBER_SERVICES)
def test_only_an_admin_changes_a_member(secretary_client, agent_client, service_function):
    with pytest.raises(PermissionDeniedError):
        call_service(secretary_client, service_function, agent_client.user_id)


@pytest.mark.parametrize("service_function", MEMBER_SERVICES)
def test_other_organization_cannot_change_a_member(other_organization_client, agent_client, service_function):
    with pytest.raises(NotFoundError):
        call_service(other_organization_client, service_function, agent_client.user_id)


def test_other_organization_cannot_create_a_reset_link(other_organization_client, agent_client, settings):
    with pytest.raises(NotFoundError):
        call_service(other_organization_client, send_member_reset_link, settings, agent_client.user_id)


def test_each_change_is_audited(database, admin_client, agent_client):
    for service_function in MEMBER_SERVICES:
        call_service(admin_client, service_function, agent_client.user_id)

    with database.begin_read() as db_session:
        statement = select(AuditEvent.action).filter_by(
            actor_id=admin_client.user_id, record_id=agent_client.user_id
        )
        actions = set(db_session.scalars(statement))
    assert actions == {"member.updated", "member.deactivated", "member.reactivated", "member.signed_out"}


def test_organization_update_reaches_phones(admin_client, agent_client):
    cursor = read_json(agent_client.get("/sync"))["cursor"]

    call_service(admin_client, update_organization, ORGANIZATION_UPDATE)

    (organization,) = read_json(agent_client.get("/sync", params={"cursor": cursor}))["organizations"]
    assert OrganizationUpdate(**organization) == ORGANIZATION_UPDATE


def test_only_an_admin_updates_the_organization(secretary_client):
    with pytest.raises(PermissionDeniedError):
        call_service(secretary_client, update_organization, ORGANIZATION_UPDATE)
