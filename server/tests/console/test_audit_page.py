import re
from datetime import datetime

import pytest
import time_machine

from alcada.audit.service import record_event
from alcada.console.audit_query import PAGE_SIZE
from tests.support.committees import cast_vote, close_committee, decide_item
from tests.support.console import create_browser, read_main_text
from tests.support.leads import create_lead, patch_lead
from tests.support.pages import submit_form
from tests.support.uploads import post_document, post_media
from tests.support.visits import create_visit

# A UUID, a snake_case name, a Python literal, an ISO date, or a lower-case enum value after a label.
RAW_VALUE_PATTERN = re.compile(r"[0-9a-f]{8}-|[a-z]_[a-z]|None|True|False|[{\[]|\d{4}-\d\d-|[:→] [a-z]+ \D")


def read_audit_log(browser, **query):
    return read_main_text(browser.get("/console/audit", params=query))


def record_task_events(database, client, event_count):
    with database.begin_write() as db_session:
        for _ in range(event_count):
            record_event(db_session, client.actor, "task.created", "task-id")


def test_edit_shows_who_changed_what(admin_browser, agent_client, lead):
    patch_lead(agent_client, lead, requestedAmount=1_12)

    expected = "Ana Souza edited a lead · Metalúrgica Serra Azul Requested amount: R$ 2,400,000.00 → R$ 1.12"
    assert expected in read_audit_log(admin_browser)


def test_values_are_translated(admin_browser, agent_client, lead):
    patch_lead(agent_client, lead, stage="qualified")

    assert "Etapa: Prospecção → Qualificado" in read_audit_log(admin_browser, ui_locales="pt-BR")


def test_approval_shows_its_terms(admin_browser, secretary_client, agenda_item):
    decide_item(secretary_client, agenda_item, terms={"monthlyRateBasisPoints": 185})

    assert "Approved amount: R$ 2,400,000.00 Monthly rate: 1.85%" in read_audit_log(admin_browser)


def test_field_work_shows_no_raw_value(admin_browser, agent_client, other_agent_client, lead):
    post_media(agent_client, "visit", create_visit(agent_client, lead))
    post_document(agent_client, lead)
    reassignment_path = f"/console/members/{agent_client.user_id}/reassign-leads"
    submit_form(admin_browser, reassignment_path, owner_id=other_agent_client.user_id)

    assert RAW_VALUE_PATTERN.findall(read_audit_log(admin_browser)) == []


def test_meeting_shows_no_raw_value(admin_browser, secretary_client, voter_client, committee, agenda_item):
    cast_vote(voter_client, agenda_item)
    decide_item(secretary_client, agenda_item, terms={"validUntil": "2099-12-31"})
    close_committee(secretary_client, committee)

    assert RAW_VALUE_PATTERN.findall(read_audit_log(admin_browser)) == []


def test_markup_in_a_name_is_shown_as_text(admin_browser, agent_client):
    create_lead(agent_client, companyName="<b>Alfa</b>")

    assert "added a lead · <b>Alfa</b>" in read_audit_log(admin_browser)


@pytest.mark.usefixtures("lead")
def test_events_of_another_organization_are_excluded(other_organization_client):
    assert "No changes found" in read_audit_log(create_browser(other_organization_client))


def test_lead_filter_finds_only_that_lead_even_if_deleted(admin_browser, agent_client, lead):
    create_lead(agent_client, companyName="Alfa")
    agent_client.delete(f"/leads/{lead['id']}")

    text = read_audit_log(admin_browser, lead="metalurgica", start_date="", end_date="")

    assert re.findall(r"(\w+) a lead · (\w+)", text) == [("deleted", "Metalúrgica"), ("added", "Metalúrgica")]


@pytest.mark.usefixtures("lead")
def test_person_filter_excludes_other_people(admin_browser, other_agent_client):
    create_lead(other_agent_client)

    text = read_audit_log(admin_browser, actor_id=other_agent_client.user_id)

    assert re.findall(r"(\w+) added a lead", text) == ["Moura"]


@pytest.mark.parametrize(("day", "expected_count"), [("2026-03-09", 0), ("2026-03-10", 1), ("2026-03-11", 0)])
def test_date_filter_uses_the_organization_time_zone(
    database, admin_browser, agent_client, day, expected_count
):
    with time_machine.travel(datetime.fromisoformat("2026-03-10T23:30-03:00")):
        record_task_events(database, agent_client, 1)

    text = read_audit_log(admin_browser, start_date=day, end_date=day)

    assert text.count("added a task 10 Mar 2026, 23:30") == expected_count


def test_pages_split_the_events(database, admin_browser, agent_client):
    record_task_events(database, agent_client, PAGE_SIZE + 1)

    event_counts = [read_audit_log(admin_browser, page=page).count("added a task") for page in (1, 2)]

    assert event_counts == [PAGE_SIZE, 1]
