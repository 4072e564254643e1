import pytest

from tests.support.leads import create_lead

DAIRY = "Laticínios SÃO JOÃO S.A."
FARM = "Sítio Pau-d'Água"
JUICE = "100% Suco"


@pytest.fixture(autouse=True)
def leads(agent_client):
    create_lead(agent_client, companyName=DAIRY, documentNumber="12345678909", stage="won")
    create_lead(agent_client, companyName=FARM, documentNumber="12ABC34501DE35")
    create_lead(agent_client, companyName=JUICE, documentNumber="11222333000181")


@pytest.mark.parametrize(
    ("query_text", "expected_names"),
    [
        ("sao joao", [DAIRY]),
        ("joão laticinios", [DAIRY]),
        ("123.456", [DAIRY]),
        ("12.abc.345/01de-35", [FARM]),
        ("pau d agua", [FARM]),
        ("pau-d’água", [FARM]),
        ("00%", [JUICE]),
        ("s%o", []),
        ("s_o", []),
        ("...", []),
    ],
)
def test_search_matches_normalized_terms(agent_client, query_text, expected_names):
    page = agent_client.get("/leads/search", params={"q": query_text}).json()

    assert [lead["companyName"] for lead in page["items"]] == expected_names


def test_search_needs_three_characters(agent_client):
    response = agent_client.get("/leads/search", params={"q": " sa "})

    assert list(response.json()["fieldErrors"]) == ["q"]


def test_search_excludes_other_organizations(other_organization_client):
    assert other_organization_client.get("/leads/search", params={"q": "suco"}).json()["items"] == []


def test_cursor_continues_the_list(agent_client):
    first_page = agent_client.get("/leads", params={"limit": 2}).json()

    last_page = agent_client.get("/leads", params={"cursor": first_page["nextCursor"]}).json()

    assert ([lead["companyName"] for lead in last_page["items"]], last_page["nextCursor"]) == ([FARM], None)
