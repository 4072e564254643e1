import pytest

from tests.support.clients import read_error, read_json
from tests.support.leads import create_lead
from tests.support.visits import create_visit, patch_visit, post_visit


@pytest.fixture
def visit(agent_client, lead):
    return create_visit(agent_client, lead)


def test_visit_saves_without_a_location(agent_client, lead):
    visit = create_visit(agent_client, lead, address=" ")

    assert (visit["lat"], visit["lng"], visit["address"]) == (None, None, None)


def test_latitude_of_zero_is_kept(agent_client, lead):
    visit = create_visit(agent_client, lead, lat=0, lng=-51.07, accuracyMeters=8.5)

    assert (visit["lat"], visit["lng"], visit["accuracyMeters"]) == (0, -51.07, 8.5)


@pytest.mark.parametrize(
    "overrides",
    [
        {"lat": -19.9},
        {"lat": 91, "lng": 0},
        {"lat": 0, "lng": -181},
        {"lat": "NaN", "lng": 0},
        {"accuracyMeters": -1},
        {"purpose": ""},
        {"findings": "x" * 10_001},
        {"visitedAt": "03/11/2026"},
        {"mediaIds": ["photo-1"]},
    ],
)
def test_invalid_visit_is_refused(agent_client, lead, overrides):
    assert read_error(post_visit(agent_client, lead, **overrides)) == (422, "validation_failed")


@pytest.mark.parametrize("client_name", ["voter_client", "secretary_client", "admin_client"])
def test_only_an_agent_adds_a_visit(request, lead, client_name):
    assert read_error(post_visit(request.getfixturevalue(client_name), lead)) == (403, "permission_denied")


def test_agent_adds_a_visit_to_another_agents_lead(other_agent_client, lead):
    assert create_visit(other_agent_client, lead)["authorId"] == other_agent_client.user_id


def test_another_organization_cannot_add_a_visit(other_organization_client, lead):
    assert read_error(post_visit(other_organization_client, lead)) == (404, "not_found")


def test_deleted_lead_accepts_no_visit(agent_client, lead):
    agent_client.delete(f"/leads/{lead['id']}")

    assert read_error(post_visit(agent_client, lead)) == (404, "not_found")


@pytest.mark.parametrize(("url", "collection"), [("/visits", "items"), ("/sync", "visits")])
class TestVisitLists:
    def test_any_member_receives_the_visit(self, voter_client, visit, url, collection):
        assert voter_client.get(url).json()[collection] == [visit]

    @pytest.mark.usefixtures("visit")
    def test_another_organization_does_not_receive_it(self, other_organization_client, url, collection):
        assert other_organization_client.get(url).json()[collection] == []

    def test_visit_of_a_deleted_lead_is_omitted(self, agent_client, visit, url, collection):
        agent_client.delete(f"/leads/{visit['leadId']}")

        assert agent_client.get(url).json()[collection] == []


def test_list_filters_by_lead(agent_client, visit):
    create_visit(agent_client, create_lead(agent_client))

    assert agent_client.get("/visits", params={"leadId": visit["leadId"]}).json()["items"] == [visit]


def test_correction_is_versioned_and_timestamped(agent_client, visit):
    corrected_visit = read_json(patch_visit(agent_client, visit, findings="Two lines idle"))

    changed_fields = {name for name in visit if visit[name] != corrected_visit[name]}
    assert changed_fields == {"findings", "version", "correctedAt", "changeSequence"}


def test_unchanged_text_is_not_a_correction(agent_client, visit):
    assert read_json(patch_visit(agent_client, visit, purpose=visit["purpose"])) == visit


def test_time_and_coordinates_cannot_be_corrected(agent_client, visit):
    response = patch_visit(agent_client, visit, visitedAt="2026-01-05T12:00:00Z", lat=1, lng=1)

    assert read_json(response) == visit


def test_stale_version_returns_the_current_record(agent_client, visit):
    current_visit = read_json(patch_visit(agent_client, visit, findings="From the first phone"))

    response = patch_visit(agent_client, visit, findings="From the second phone")

    assert (response.status_code, response.json()["currentRecord"]) == (409, current_visit)


@pytest.mark.parametrize(
    ("client_name", "expected_error"),
    [("other_agent_client", (403, "author_required")), ("other_organization_client", (404, "not_found"))],
)
def test_only_the_author_corrects_a_visit(request, visit, client_name, expected_error):
    client = request.getfixturevalue(client_name)

    assert read_error(patch_visit(client, visit, findings="Edited")) == expected_error
