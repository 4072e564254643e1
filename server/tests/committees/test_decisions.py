import pytest

from tests.support.clients import read_error
from tests.support.committees import (
    TERMS,
    cast_vote,
    decide_item,
    get_item_lead,
    mark_attendance,
    reopen_item,
    schedule_committee,
    send_to_committee,
    withdraw_item,
)
from tests.support.leads import patch_lead

pytestmark = pytest.mark.usefixtures("started_committee")


def test_approval_wins_the_lead_at_once(secretary_client, agenda_item):
    decide_item(secretary_client, agenda_item, "approved")

    lead = get_item_lead(secretary_client, agenda_item)
    assert (lead["stage"], lead["approvedItemId"]) == ("won", agenda_item["id"])


def test_rejection_loses_the_lead_with_the_reason(secretary_client, agenda_item):
    decide_item(secretary_client, agenda_item, "rejected", reason="High leverage.")

    lead = get_item_lead(secretary_client, agenda_item)
    assert (lead["stage"], lead["lostReason"]) == ("lost", "High leverage.")


def test_postponement_keeps_the_lead_in_committee(secretary_client, agenda_item):
    response = decide_item(secretary_client, agenda_item, "postponed", justification=None)

    assert response.json()["decision"] == "postponed"
    assert get_item_lead(secretary_client, agenda_item)["stage"] == "committee"


def test_approved_amount_defaults_to_the_request(secretary_client, agenda_item):
    terms = decide_item(secretary_client, agenda_item).json()["terms"]

    assert terms["approvedAmount"] == agenda_item["requestedAmount"]


def test_approval_records_its_terms(secretary_client, agenda_item):
    assert decide_item(secretary_client, agenda_item, terms=TERMS).json()["terms"] == TERMS


def test_rejection_records_no_terms(secretary_client, agenda_item):
    response = decide_item(secretary_client, agenda_item, "rejected", reason="High leverage.", terms=TERMS)

    assert response.json()["terms"] is None


@pytest.mark.parametrize(
    ("field_values", "field_name"),
    [
        ({"decision": "maybe"}, "decision"),
        ({"decision": "rejected"}, "reason"),
        ({"decision": "rejected", "reason": "  "}, "reason"),
        ({"justification": "  "}, "justification"),
        ({"terms": {"approvedAmount": 0}}, "terms.approvedAmount"),
        ({"terms": {"approvedAmount": 1_000_000_000_01}}, "terms.approvedAmount"),
        ({"terms": {"monthlyRateBasisPoints": -1}}, "terms.monthlyRateBasisPoints"),
        ({"terms": {"termMonths": 0}}, "terms.termMonths"),
        ({"terms": {"guarantees": "x" * 1001}}, "terms.guarantees"),
        ({"terms": {"validUntil": "2020-01-01"}}, "terms.validUntil"),
    ],
)
def test_invalid_decision_gets_a_field_error(secretary_client, agenda_item, field_values, field_name):
    response = decide_item(secretary_client, agenda_item, **field_values)

    assert list(response.json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize(
    ("choices", "decision", "expected_fields"),
    [
        (("approve", "approve"), "approved", []),
        (("approve", "abstain"), "approved", []),
        (("reject", "abstain"), "rejected", []),
        (("approve", "reject"), "postponed", []),
        (("approve", "reject"), "approved", ["justification"]),
        (("approve", "reject"), "rejected", ["justification"]),
        (("abstain", "abstain"), "approved", ["justification"]),
        (("reject", "reject"), "approved", ["justification"]),
        (("approve", "abstain"), "rejected", ["justification"]),
    ],
)
def test_decision_without_a_majority_needs_a_justification(
    secretary_client, voter_client, other_voter_client, agenda_item, choices, decision, expected_fields
):
    cast_vote(voter_client, agenda_item, choices[0])
    cast_vote(other_voter_client, agenda_item, choices[1])

    response = decide_item(secretary_client, agenda_item, decision, reason="Leverage.", justification=None)

    assert list(response.json().get("fieldErrors", [])) == expected_fields
    assert response.is_success == (not expected_fields)


def test_decision_without_quorum_needs_a_justification(
    secretary_client, voter_client, committee, agenda_item
):
    mark_attendance(secretary_client, committee, voter_client)
    cast_vote(voter_client, agenda_item, "approve")

    response = decide_item(secretary_client, agenda_item, "approved", justification=None)

    assert response.json()["fieldErrors"] == {"justification": "There is no quorum. Justify this decision."}


def test_justified_decision_records_the_missing_quorum(secretary_client, committee, agenda_item):
    mark_attendance(secretary_client, committee)

    record = decide_item(secretary_client, agenda_item, justification="Urgent.").json()

    assert (record["justification"], record["quorum"]["isMet"]) == ("Urgent.", False)


def test_decision_cannot_be_overwritten(secretary_client, agenda_item):
    decide_item(secretary_client, agenda_item, "approved")

    assert read_error(decide_item(secretary_client, agenda_item, "postponed")) == (
        409,
        "agenda_item_not_open",
    )


def test_decided_lead_stays_locked_during_the_meeting(secretary_client, agent_client, agenda_item):
    decide_item(secretary_client, agenda_item)

    response = patch_lead(agent_client, get_item_lead(agent_client, agenda_item), stage="client")

    assert read_error(response) == (409, "lead_locked")


def test_decided_lead_cannot_be_sent_again_during_the_meeting(
    secretary_client, agent_client, lead, agenda_item
):
    schedule_committee(secretary_client)
    decide_item(secretary_client, agenda_item)

    assert read_error(send_to_committee(agent_client, lead)) == (409, "lead_already_in_committee")


@pytest.mark.parametrize("decision", ["approved", "rejected", "postponed"])
def test_reopening_returns_the_lead_to_committee(secretary_client, agenda_item, decision):
    expected_fields = {
        "stage": "committee",
        "lostReason": None,
        "approvedItemId": None,
        "latestDecision": None,
    }
    decide_item(secretary_client, agenda_item, decision, reason="Leverage.")

    reopen_item(secretary_client, agenda_item)

    assert get_item_lead(secretary_client, agenda_item).items() >= expected_fields.items()


def test_reopening_removes_only_the_decision(secretary_client, voter_client, agenda_item):
    voted_item = cast_vote(voter_client, agenda_item).json()
    decide_item(secretary_client, agenda_item, terms=TERMS)

    reopened_item = reopen_item(secretary_client, agenda_item).json()

    assert {name for name in voted_item if voted_item[name] != reopened_item[name]} == {
        "version",
        "changeSequence",
    }


def test_withdrawn_item_cannot_be_reopened(secretary_client, agenda_item):
    withdraw_item(secretary_client, agenda_item)

    assert read_error(reopen_item(secretary_client, agenda_item)) == (409, "agenda_item_not_decided")
