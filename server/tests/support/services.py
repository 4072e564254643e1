from alcada.accounts.invitations import invite_member
from alcada.accounts.schemas import InvitationCreate

INVITEE_EMAIL = "paula@example.com"


def call_service(client, service_function, *arguments):
    """Commit `service_function` on behalf of the member of `client`."""
    with client.app.state.database.begin_write() as db_session:
        return service_function(db_session, client.actor, *arguments)


def create_invitation_url(admin_client, **overrides):
    payload = InvitationCreate(**{"email": INVITEE_EMAIL, "roles": ["agent"]} | overrides)
    return call_service(admin_client, invite_member, admin_client.app.state.settings, payload)
