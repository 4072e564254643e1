from tests.support.clients import read_error
from tests.support.leads import build_lead_payload

HEADERS = {"Idempotency-Key": "entry-1"}


def test_repeated_create_returns_the_first_response(agent_client):
    payload = build_lead_payload()
    first_response = agent_client.post("/leads", json=payload, headers=HEADERS)

    response = agent_client.post("/leads", json=payload, headers=HEADERS)

    assert (response.status_code, response.json()) == (201, first_response.json())


def test_repeated_update_is_not_a_version_conflict(agent_client, lead):
    url, payload = f"/leads/{lead['id']}", {"version": 1, "notes": "Once"}
    agent_client.patch(url, json=payload, headers=HEADERS)

    assert agent_client.patch(url, json=payload, headers=HEADERS).json()["version"] == 2


def test_repeated_delete_returns_the_deletion(agent_client, lead):
    agent_client.delete(f"/leads/{lead['id']}", headers=HEADERS)

    response = agent_client.delete(f"/leads/{lead['id']}", headers=HEADERS)

    assert response.json() == {"collection": "leads", "id": lead["id"]}


def test_known_key_with_a_different_body_is_refused(agent_client):
    agent_client.post("/leads", json=build_lead_payload(), headers=HEADERS)

    response = agent_client.post("/leads", json=build_lead_payload(), headers=HEADERS)

    assert read_error(response) == (422, "idempotency_key_reused")


def test_keys_are_scoped_to_the_user(agent_client, other_agent_client):
    agent_client.post("/leads", json=build_lead_payload(), headers=HEADERS)

    response = other_agent_client.post("/leads", json=build_lead_payload(), headers=HEADERS)

    assert response.json()["ownerId"] == other_agent_client.user_id
