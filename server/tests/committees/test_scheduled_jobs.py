import pytest

from alcada.jobs import create_scheduler
from tests.support.committees import (
    build_timestamp,
    close_committee,
    deliver_mail,
    get_agenda_item,
    list_documents,
    schedule_committee,
)
from tests.support.statements import save_statement


@pytest.fixture
def committee(secretary_client):
    return schedule_committee(secretary_client, build_timestamp(hours=20))


@pytest.fixture
def scheduler(database, settings, mailer):
    return create_scheduler(database, settings, mailer)


def run_jobs(scheduler):
    for job in scheduler.get_jobs():
        job.func(*job.args, **job.kwargs)


def test_scheduler_evaluates_items(scheduler, agent_client, lead, agenda_item):
    save_statement(agent_client, lead)

    run_jobs(scheduler)

    assert get_agenda_item(agent_client, agenda_item)["score"] is not None


def test_scheduler_publishes_closed_meetings(scheduler, secretary_client, started_committee):
    close_committee(secretary_client, started_committee)

    run_jobs(scheduler)

    assert len(list_documents(secretary_client)) == 1


@pytest.mark.usefixtures("agenda_item")
def test_scheduler_queues_agendas(scheduler, database, mailer, voter_client):
    run_jobs(scheduler)

    messages = mailer.messages + deliver_mail(database)
    assert [message["To"] for message in messages] == [voter_client.email]
