from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from alcada.core.actor import Actor
from alcada.core.pagination import PageQuery, RowPage, fetch_page
from alcada.core.records import get_one
from alcada.leads.queries import exclude_deleted_leads
from alcada.tasks.models import Task


def select_tasks(actor: Actor) -> Select[Task]:
    return select(Task).where(
        Task.org_id == actor.org_id,
        Task.owner_id == actor.user_id,
        Task.deleted_at.is_(None),
        exclude_deleted_leads(Task.lead_id),
    )


def get_task(db_session: Session, actor: Actor, task_id: str) -> Task:
    return get_one(db_session, select_tasks(actor).where(Task.id == task_id))


def list_tasks(db_session: Session, actor: Actor, query: PageQuery) -> RowPage[Task]:
    return fetch_page(db_session, select_tasks(actor), Task.id, query)
