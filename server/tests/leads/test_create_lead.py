from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.clients import read_error
from tests.support.leads import build_lead_payload, create_lead


def test_new_lead_is_a_prospect_of_its_creator(agent_client):
    lead = create_lead(agent_client)

    assert (lead["stage"], lead["ownerId"], lead["version"]) == ("prospect", agent_client.user_id, 1)


def test_client_generated_id_is_kept(agent_client):
    lead_id = str(uuid4())

    assert create_lead(agent_client, id=lead_id)["id"] == lead_id


def test_id_of_another_organizations_lead_is_refused(other_organization_client, lead):
    response = other_organization_client.post("/leads", json=build_lead_payload(id=lead["id"]))

    assert read_error(response) == (409, "record_id_in_use")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("companyName", "   "),
        ("companyName", "x" * 201),
        ("companyName", None),
        ("documentNumber", "11.222.333/0001-82"),
        ("requestedAmount", 0),
        ("requestedAmount", 1_000_000_000_01),
        ("requestedAmount", 10.5),
        ("requestedAmount", True),
        ("contactPhone", "123"),
        ("product", "mortgage"),
    ],
)
def test_invalid_field_is_named(agent_client, field_name, value):
    response = agent_client.post("/leads", json=build_lead_payload(**{field_name: value}))

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_duplicate_number_returns_the_existing_lead(agent_client, lead):
    response = agent_client.post("/leads", json=build_lead_payload(documentNumber=lead["documentNumber"]))

    assert read_error(response) == (409, "duplicate_document_number")
    assert response.json()["currentRecord"] == lead


def test_another_organization_may_use_the_same_number(other_organization_client, lead):
    other_lead = create_lead(other_organization_client, documentNumber=lead["documentNumber"])

    assert other_lead["orgId"] != lead["orgId"]


def test_concurrent_duplicates_create_one_lead(agent_client):
    payload = build_lead_payload()

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda _index: agent_client.post("/leads", json=payload), range(8))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_lead_cannot_start_in_committee(agent_client):
    response = agent_client.post("/leads", json=build_lead_payload(stage="committee"))

    assert read_error(response) == (422, "committee_stage_reserved")


def test_only_agents_create_leads(secretary_client):
    response = secretary_client.post("/leads", json=build_lead_payload())

    assert read_error(response) == (403, "permission_denied")
