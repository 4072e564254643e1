import pytest

from alcada.accounts.models import Membership, Organization
from tests.support.clients import read_error, update_row
from tests.support.committees import (
    cast_vote,
    close_committee,
    mark_attendance,
)

pytestmark = pytest.mark.usefixtures("started_committee")


def test_repeated_attendee_is_listed_once(secretary_client, voter_client, committee):
    response = mark_attendance(secretary_client, committee, voter_client, voter_client)

    assert response.json()["attendeeIds"] == [voter_client.user_id]


def test_member_of_another_organization_cannot_attend(secretary_client, other_organization_client, committee):
    response = mark_attendance(secretary_client, committee, other_organization_client)

    assert list(response.json()["fieldErrors"]) == ["attendeeIds"]


def test_deactivated_member_cannot_be_added(database, secretary_client, agent_client, committee):
    update_row(database, Membership, agent_client.user_id, is_active=False)

    response = mark_attendance(secretary_client, committee, agent_client)

    assert list(response.json()["fieldErrors"]) == ["attendeeIds"]


def test_voter_deactivated_after_voting_stays_present(
    database, secretary_client, voter_client, committee, agenda_item
):
    cast_vote(voter_client, agenda_item)
    update_row(database, Membership, voter_client.user_id, is_active=False)

    response = mark_attendance(secretary_client, committee, voter_client)

    assert response.json()["attendeeIds"] == [voter_client.user_id]


def test_someone_who_voted_cannot_be_marked_absent(secretary_client, voter_client, committee, agenda_item):
    cast_vote(voter_client, agenda_item)

    assert read_error(mark_attendance(secretary_client, committee)) == (409, "voter_marked_absent")


def test_default_quorum_needs_more_than_half_of_the_voters(secretary_client, voter_client, committee):
    mark_attendance(secretary_client, committee, voter_client)

    quorum = close_committee(secretary_client, committee).json()["quorum"]

    assert quorum == {"presentCount": 1, "requiredCount": 2, "isMet": False}


def test_quorum_ignores_attendees_without_voting_rights(secretary_client, nonvoting_member_client, committee):
    mark_attendance(secretary_client, committee, nonvoting_member_client, secretary_client)

    assert close_committee(secretary_client, committee).json()["quorum"]["presentCount"] == 0


def test_quorum_ignores_deactivated_voters(database, secretary_client, other_voter_client, committee):
    update_row(database, Membership, other_voter_client.user_id, is_active=False)

    quorum = close_committee(secretary_client, committee).json()["quorum"]

    assert quorum == {"presentCount": 1, "requiredCount": 1, "isMet": True}


def test_organization_sets_its_own_quorum(database, organization, secretary_client, committee):
    update_row(database, Organization, organization.id, quorum=3)

    quorum = close_committee(secretary_client, committee).json()["quorum"]

    assert quorum == {"presentCount": 2, "requiredCount": 3, "isMet": False}
