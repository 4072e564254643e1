import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from alcada.audit.models import AuditEvent
from tests.support.leads import patch_lead


def list_events(database, action):
    with database.begin_read() as db_session:
        return db_session.scalars(select(AuditEvent).where(AuditEvent.action == action)).all()


def test_event_holds_the_author_and_both_values(agent_client, database, lead):
    patch_lead(agent_client, lead, product="CRA")

    [event] = list_events(database, "lead.updated")

    assert (event.actor_id, event.details) == (
        agent_client.user_id,
        {"product": {"old": "CCB", "new": "CRA"}},
    )


def test_refused_write_leaves_no_event(other_agent_client, database, lead):
    patch_lead(other_agent_client, lead, notes="Closed", stage="won")

    assert list_events(database, "lead.updated") == []


@pytest.mark.usefixtures("lead")
@pytest.mark.parametrize("statement", [delete(AuditEvent), update(AuditEvent).values(action="forged")])
def test_events_cannot_be_altered(database, statement):
    with pytest.raises(IntegrityError, match="append-only"), database.begin_write() as db_session:
        db_session.execute(statement)
