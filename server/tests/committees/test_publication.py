from unittest.mock import patch

import pytest

from alcada.accounts.models import Membership
from alcada.committees import publication
from alcada.committees.publication import RETRY_DELAY, publish_closed_meetings
from alcada.core.clock import get_current_time
from alcada.leads.document_number import format_document_number
from tests.support.clients import read_json, update_row
from tests.support.committees import (
    TERMS,
    cast_vote,
    close_committee,
    decide_item,
    deliver_mail,
    download_extract,
    download_minutes,
    list_documents,
    mark_attendance,
    patch_committee,
    send_to_committee,
    withdraw_item,
)
from tests.support.leads import create_lead
from tests.support.mail import read_mail_body
from tests.support.pdf import read_pdf_pages, read_pdf_text


@pytest.fixture
def withdrawn_item(other_agent_client, committee):
    lead = create_lead(other_agent_client, companyName="Laticínios Boa Vista")
    return read_json(withdraw_item(other_agent_client, send_to_committee(other_agent_client, lead).json()))


@pytest.fixture(autouse=True)
def closed_committee(
    secretary_client, agent_client, voter_client, withdrawn_item, started_committee, agenda_item
):
    """`voter_client` and `agent_client` attended, and `agenda_item` was approved."""
    mark_attendance(secretary_client, started_committee, voter_client, agent_client)
    cast_vote(voter_client, agenda_item, comment="Confidential comment.")
    patch_committee(secretary_client, started_committee, minutes="Confidential minutes.")
    decide_item(secretary_client, agenda_item, terms=TERMS)
    return read_json(close_committee(secretary_client, started_committee))


def test_only_a_decided_lead_gets_an_extract(database, settings, agent_client, lead):
    publish_closed_meetings(database, settings)

    [document] = list_documents(agent_client)
    assert document.items() >= {"leadId": lead["id"], "category": "minutes", "isGenerated": True}.items()


def test_extract_states_the_decision_on_one_page(database, settings, agent_client, agenda_item):
    publish_closed_meetings(database, settings)

    [page] = read_pdf_pages(download_extract(agent_client, agenda_item).content)
    assert f"Serra Azul Approved CNPJ {format_document_number(agenda_item['documentNumber'])}" in page
    assert "1 approve · 0 reject · 0 abstain Decision Approved Approved amount R$ 2,000,000.00" in page


def test_extract_holds_no_deliberations_or_other_clients(database, settings, agent_client, agenda_item):
    publish_closed_meetings(database, settings)

    text = read_pdf_text(download_extract(agent_client, agenda_item).content)
    assert [phrase for phrase in ("Bruno Lima", "Confidential", "Boa Vista") if phrase in text] == []


def test_owner_is_mailed_the_outcome(database, settings, agent_client, agenda_item):
    publish_closed_meetings(database, settings)

    [message] = [message for message in deliver_mail(database) if message["To"] == agent_client.email]
    [attachment] = message.iter_attachments()
    assert message["Subject"] == "Approved: Metalúrgica Serra Azul"
    assert "Term: 24 months" in read_mail_body(message)
    assert attachment.get_content() == download_extract(agent_client, agenda_item).content


def test_minutes_are_mailed_only_to_attendees_who_may_read_them(database, settings, voter_client, committee):
    publish_closed_meetings(database, settings)

    [message] = [message for message in deliver_mail(database) if "minutes" in message["Subject"]]
    [attachment] = message.iter_attachments()
    assert message["To"] == voter_client.email
    assert attachment.get_content() == download_minutes(voter_client, committee).content


def test_deactivated_members_get_no_mail(database, settings, agent_client, voter_client):
    update_row(database, Membership, agent_client.user_id, is_active=False)
    update_row(database, Membership, voter_client.user_id, is_active=False)

    publish_closed_meetings(database, settings)

    assert deliver_mail(database) == []


def test_published_meeting_takes_no_further_write_lock(database, settings):
    publish_closed_meetings(database, settings)

    with patch.object(database, "begin_write") as begin_write:
        publish_closed_meetings(database, settings)

    begin_write.assert_not_called()


def test_no_document_names_a_file_that_was_not_written(database, settings, agent_client):
    with patch("os.fsync", side_effect=OSError):
        publish_closed_meetings(database, settings)

    assert list_documents(agent_client) == []


def test_failed_publication_is_retried_without_duplicates(time_machine, database, settings, agent_client):
    with patch.object(publication, "queue_minutes_mail", side_effect=OSError):
        publish_closed_meetings(database, settings)
    time_machine.move_to(get_current_time() + RETRY_DELAY)

    publish_closed_meetings(database, settings)

    assert (len(list_documents(agent_client)), len(deliver_mail(database))) == (1, 2)
