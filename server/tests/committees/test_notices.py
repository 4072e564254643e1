from datetime import datetime, timedelta
from unittest.mock import patch

import pytest
from time_machine import travel

from alcada.accounts.models import Organization
from alcada.committees.notices import queue_due_agendas
from alcada.core.i18n import Language
from tests.support.clients import read_json, update_row
from tests.support.committees import (
    cancel_committee,
    deliver_mail,
    patch_committee,
    schedule_committee,
    withdraw_item,
)
from tests.support.mail import read_mail_body

SCHEDULED_AT = datetime.fromisoformat("2090-05-09T10:00:00-03:00")
PREVIOUS_DAY = SCHEDULED_AT - timedelta(hours=23)

pytestmark = pytest.mark.usefixtures("voter_client", "agent_client")


@pytest.fixture
def committee(secretary_client):
    return schedule_committee(secretary_client, SCHEDULED_AT.isoformat())


def deliver_agendas(database, current_time):
    with travel(current_time.timestamp()):
        queue_due_agendas(database)
        return [message for message in deliver_mail(database) if "agenda" in message["Subject"]]


@pytest.mark.usefixtures("agenda_item")
def test_agenda_goes_to_members_the_day_before(database, voter_client, nonvoting_member_client):
    messages = deliver_agendas(database, PREVIOUS_DAY)

    assert {message["To"] for message in messages} == {voter_client.email, nonvoting_member_client.email}


@pytest.mark.usefixtures("agenda_item")
def test_agenda_gives_the_local_time_and_the_items(database):
    [message] = deliver_agendas(database, PREVIOUS_DAY)

    assert message["Subject"] == "Credit committee agenda: Tuesday, 9 May 2090 at 10:00"
    assert "1. Metalúrgica Serra Azul: R$\u00a02,400,000.00 · CCB" in read_mail_body(message)


@pytest.mark.usefixtures("agenda_item")
@pytest.mark.parametrize("offset_hours", [-25, 1])
def test_agenda_is_not_mailed_outside_the_notice_period(database, offset_hours):
    assert deliver_agendas(database, SCHEDULED_AT + timedelta(hours=offset_hours)) == []


@pytest.mark.usefixtures("agenda_item")
def test_agenda_is_mailed_once(database):
    deliver_agendas(database, PREVIOUS_DAY)

    assert deliver_agendas(database, PREVIOUS_DAY + timedelta(hours=20)) == []


@pytest.mark.usefixtures("agenda_item")
def test_agenda_is_mailed_again_for_a_new_date(database, secretary_client, committee):
    delay = timedelta(days=7)
    deliver_agendas(database, PREVIOUS_DAY)

    patch_committee(secretary_client, committee, scheduledAt=(SCHEDULED_AT + delay).isoformat())

    assert len(deliver_agendas(database, PREVIOUS_DAY + delay)) == 1


def test_agenda_without_open_items_is_not_mailed(database, secretary_client, agenda_item):
    withdraw_item(secretary_client, agenda_item)

    assert deliver_agendas(database, PREVIOUS_DAY) == []


@pytest.mark.usefixtures("agenda_item")
def test_idle_job_takes_no_write_lock(database):
    with patch.object(database, "begin_write") as begin_write:
        queue_due_agendas(database)

    begin_write.assert_not_called()


def test_rescheduling_notice_gives_both_times(database, secretary_client, committee):
    patch_committee(secretary_client, committee, scheduledAt="2090-05-10T17:30:00Z")

    [message] = deliver_mail(database)
    assert "9 May 2090 at 10:00 will now be held on Wednesday, 10 May 2090 at 14:30" in read_mail_body(
        message
    )


def test_other_updates_send_no_notice(database, secretary_client, committee):
    read_json(patch_committee(secretary_client, committee, scheduledAt=committee["scheduledAt"], minutes="x"))

    assert deliver_mail(database) == []


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        (Language.ENGLISH, "Credit committee cancelled: Tuesday, 9 May 2090 at 10:00"),
        (Language.PORTUGUESE, "Comitê de crédito cancelado: 9 de maio de 2090 (terça-feira), às 10:00"),
    ],
)
def test_cancellation_notice_uses_the_organizations_language(
    database, organization, secretary_client, committee, language, expected_subject
):
    update_row(database, Organization, organization.id, language=language)

    cancel_committee(secretary_client, committee)

    assert [message["Subject"] for message in deliver_mail(database)] == [expected_subject]
