from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from alcada.core.actor import Actor
from alcada.core.pagination import RowPage, fetch_page
from alcada.core.records import get_one
from alcada.leads.queries import exclude_deleted_leads
from alcada.visits.models import Visit
from alcada.visits.schemas import VisitQuery


def select_visits(actor: Actor) -> Select[Visit]:
    return select(Visit).where(
        Visit.org_id == actor.org_id, Visit.deleted_at.is_(None), exclude_deleted_leads(Visit.lead_id)
    )


def get_visit(db_session: Session, actor: Actor, visit_id: str) -> Visit:
    return get_one(db_session, select_visits(actor).where(Visit.id == visit_id))


def list_visits(db_session: Session, actor: Actor, query: VisitQuery) -> RowPage[Visit]:
    statement = select_visits(actor)
    if query.lead_id is not None:
        statement = statement.where(Visit.lead_id == query.lead_id)
    return fetch_page(db_session, statement, Visit.id, query)
