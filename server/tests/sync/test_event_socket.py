import pytest
from fastapi import WebSocketDisconnect

from alcada.accounts.models import Membership
from alcada.sync import event_socket
from tests.support.clients import update_row
from tests.support.leads import create_lead
from tests.support.sockets import EVENTS_URL, open_event_socket


def test_commit_notifies_the_organization(agent_client, voter_client):
    with open_event_socket(voter_client) as socket:
        create_lead(agent_client)

        assert socket.receive_json() == {"type": "changed"}


def test_other_organization_gets_only_heartbeats(agent_client, other_organization_client, monkeypatch):
    monkeypatch.setattr(event_socket, "HEARTBEAT_INTERVAL_SECONDS", 1)

    with open_event_socket(other_organization_client) as socket:
        create_lead(agent_client)

        assert socket.receive_json() == {"type": "heartbeat"}


@pytest.mark.parametrize("first_message", ['{"token": "forged"}', "{}", "not json"])
def test_invalid_credentials_close_the_socket(anonymous_client, first_message):
    with anonymous_client.websocket_connect(EVENTS_URL) as socket:
        socket.send_text(first_message)

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_deactivation_closes_an_open_socket(agent_client, database):
    with open_event_socket(agent_client) as socket:
        update_row(database, Membership, agent_client.user_id, is_active=False)

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()
