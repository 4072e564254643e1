from uuid import uuid4

import pytest
from sqlalchemy import select

from alcada.accounts.models import Organization, User
from alcada.audit.models import AuditEvent
from alcada.committees.evaluations import process_evaluation_requests
from alcada.core.i18n import Language
from alcada.leads.document_number import format_document_number
from alcada.leads.models import Lead
from tests.support.clients import read_error, read_json, update_row
from tests.support.committees import (
    TERMS,
    add_attachment,
    cancel_committee,
    cast_vote,
    close_committee,
    decide_item,
    download_minutes,
    mark_attendance,
    patch_committee,
    schedule_committee,
    send_to_committee,
    start_committee,
    withdraw_item,
)
from tests.support.leads import create_lead
from tests.support.pdf import read_pdf_pages, read_pdf_text
from tests.support.statements import save_statement


@pytest.fixture
def committee(secretary_client):
    return schedule_committee(secretary_client, "2090-05-06T01:30:00Z")


@pytest.fixture
def approved_item(
    database, secretary_client, voter_client, other_voter_client, started_committee, lead, agenda_item
):
    save_statement(secretary_client, lead)
    process_evaluation_requests(database, None)
    cast_vote(voter_client, agenda_item, "approve", comment="Strong margins.")
    cast_vote(other_voter_client, agenda_item, "abstain", conflictOfInterest=True)
    patch_committee(secretary_client, started_committee, minutes="The limits were reviewed.")
    return read_json(
        decide_item(secretary_client, agenda_item, justification="Long-standing client.", terms=TERMS)
    )


def close_and_read_minutes(client, committee, **field_values):
    read_json(close_committee(client, committee, **field_values))
    return read_pdf_text(download_minutes(client, committee).content)


def test_minutes_hold_the_whole_record(database, secretary_client, committee, approved_item):
    add_attachment(database, committee)
    expected_phrases = [
        "Horizonte Securitizadora Credit committee minutes",
        "Scheduled for 5 May 2090, 22:30",
        "Secretary Clara Nunes",
        "Voters present Bruno Lima, Helena Prado",
        "Quorum Met: 2 present, 2 required",
        "1. Metalúrgica Serra Azul",
        f"CNPJ {format_document_number(approved_item['documentNumber'])}",
        "Request R$ 2,400,000.00 · CCB",
        f"Score {approved_item['score']} of 1000",
        f"model {approved_item['modelVersion']}",
        "Tally 1 approve · 0 reject · 1 abstain Decision Approved",
        "Approved amount R$ 2,000,000.00 Rate 1.85% a month Term 24 months Valid until 31 March 2091",
        "Guarantees Receivables pledge Conditions Tax certificates",
        "Justification Long-standing client.",
        "Bruno Lima Approve",
        "Strong margins. Helena Prado Abstain",
        "Declared a conflict of interest.",
        "The limits were reviewed.",
        "part-1.m4a · Recording · 2,048 KB",
        "Signatures Clara Nunes Secretary Bruno Lima Voter Helena Prado Voter",
    ]

    text = close_and_read_minutes(secretary_client, committee)

    assert [phrase for phrase in expected_phrases if phrase not in text] == []


@pytest.mark.usefixtures("approved_item")
def test_minutes_use_the_organizations_language_and_time_zone(
    database, organization, secretary_client, committee
):
    update_row(
        database, Organization, organization.id, language=Language.PORTUGUESE, time_zone="America/Manaus"
    )

    text = close_and_read_minutes(secretary_client, committee)

    assert "Convocada para 05/05/2090, 21:30" in text
    assert "Valor aprovado R$ 2.000.000,00 Taxa 1,85% ao mês Prazo 24 meses" in text


def test_minutes_name_attendees_who_did_not_vote(
    secretary_client, voter_client, started_committee, agenda_item
):
    cast_vote(voter_client, agenda_item)

    assert "Helena Prado Did not vote" in close_and_read_minutes(secretary_client, started_committee)


def test_minutes_show_a_quorum_that_was_missing_at_the_decision(
    secretary_client, voter_client, other_voter_client, started_committee, agenda_item
):
    mark_attendance(secretary_client, started_committee, voter_client)
    decide_item(secretary_client, agenda_item)
    mark_attendance(secretary_client, started_committee, voter_client, other_voter_client)

    assert "Not met: 1 present, 2 required" in close_and_read_minutes(secretary_client, started_committee)


def test_minutes_list_a_withdrawn_item(secretary_client, started_committee, agenda_item):
    withdraw_item(secretary_client, agenda_item)

    assert "Metalúrgica Serra Azul Withdrawn" in close_and_read_minutes(secretary_client, started_committee)


def test_minutes_say_when_the_agenda_was_empty(secretary_client, committee):
    start_committee(secretary_client, committee)

    assert "The agenda had no items." in close_and_read_minutes(secretary_client, committee)


def test_minutes_count_the_announced_uploads(secretary_client, started_committee):
    text = close_and_read_minutes(secretary_client, started_committee, pendingMediaIds=[str(uuid4())])

    assert "not yet received: 1." in text


def test_minutes_print_the_digest_that_the_audit_log_holds(database, secretary_client, started_committee):
    text = close_and_read_minutes(secretary_client, started_committee)

    with database.begin_read() as db_session:
        event = db_session.scalars(select(AuditEvent).filter_by(action="committee.closed")).one()
    assert f"Record SHA-256: {event.details['record_sha256']}" in text


def test_every_page_is_numbered(secretary_client, agent_client, committee):
    for _ in range(30):
        send_to_committee(agent_client, create_lead(agent_client))
    start_committee(secretary_client, committee)
    close_committee(secretary_client, committee)

    pages = read_pdf_pages(download_minutes(secretary_client, committee).content)

    assert len(pages) > 1
    assert all(f"Page {number} of {len(pages)}" in page for number, page in enumerate(pages, start=1))


def test_later_edits_do_not_alter_the_minutes(
    database, organization, secretary_client, voter_client, committee, approved_item
):
    expected_text = close_and_read_minutes(secretary_client, committee)

    update_row(database, User, voter_client.user_id, name="Another Name")
    update_row(database, Lead, approved_item["leadId"], company_name="Another Company")
    update_row(database, Organization, organization.id, quorum=9, language=Language.PORTUGUESE)

    assert read_pdf_text(download_minutes(secretary_client, committee).content) == expected_text


@pytest.mark.parametrize("change_status", [start_committee, cancel_committee])
def test_only_a_held_and_closed_meeting_has_minutes(secretary_client, committee, change_status):
    change_status(secretary_client, committee)

    assert read_error(download_minutes(secretary_client, committee)) == (409, "minutes_not_available")
