import time
from collections.abc import Iterator, Sequence

from sqlalchemy.orm import Session

from alcada.core.actor import Actor, Role, require_role
from alcada.core.database import Database
from alcada.leads.models import Lead
from alcada.leads.queries import select_leads
from alcada.leads.reassignment import check_owner_is_active_agent
from alcada.leads.schemas import LeadCreate
from alcada.leads.service import add_lead

BATCH_SIZE = 250
# The connection pool is not fair: without a pause between batches, other writers would starve.
BATCH_PAUSE_SECONDS = 0.01


def split_batches(leads: Sequence[LeadCreate]) -> Iterator[Sequence[LeadCreate]]:
    for start_index in range(0, len(leads), BATCH_SIZE):
        yield leads[start_index : start_index + BATCH_SIZE]


def filter_new_leads(db_session: Session, actor: Actor, leads: Sequence[LeadCreate]) -> list[LeadCreate]:
    """Return those of `leads` whose document number the organization does not have yet."""
    statement = select_leads(actor).with_only_columns(Lead.document_number)
    registered_numbers: set[str] = set()
    for batch in split_batches(leads):
        is_in_batch = Lead.document_number.in_([lead.document_number for lead in batch])
        registered_numbers.update(db_session.scalars(statement.where(is_in_batch)))
    return [lead for lead in leads if lead.document_number not in registered_numbers]


def add_new_leads(db_session: Session, actor: Actor, leads: Sequence[LeadCreate], owner_id: str) -> int:
    if owner_id != actor.user_id:
        require_role(actor, Role.ADMIN)
    check_owner_is_active_agent(db_session, actor, owner_id)
    new_leads = filter_new_leads(db_session, actor, leads)
    for lead in new_leads:
        add_lead(db_session, actor, lead, owner_id)
    return len(new_leads)


def import_leads(database: Database, actor: Actor, leads: Sequence[LeadCreate], owner_id: str) -> int:
    """Add the new ones of `leads` and return their count.

    Each batch is its own transaction, so that other writers wait for one batch at most. Running an
    interrupted import again completes it.
    """
    added_count = 0
    for batch in split_batches(leads):
        with database.begin_write() as db_session:
            added_count += add_new_leads(db_session, actor, batch, owner_id)
        time.sleep(BATCH_PAUSE_SECONDS)
    return added_count
