"""A task is private, and admins read the audit log, so its events carry no field values."""

from datetime import datetime

from sqlalchemy.orm import Session

from alcada.audit.service import record_event
from alcada.core.actor import Actor, Role, require_role
from alcada.core.changes import Tombstone, add_tombstone
from alcada.core.clock import get_current_time
from alcada.core.errors import VersionConflictError
from alcada.core.records import allocate_record_id, apply_changes, compute_changes
from alcada.leads.queries import get_lead
from alcada.tasks.models import Task
from alcada.tasks.queries import get_task
from alcada.tasks.schemas import TaskCreate, TaskRecord, TaskUpdate

TASK_ROLES = (Role.AGENT, Role.MEMBER, Role.SECRETARY)


def create_task(db_session: Session, actor: Actor, payload: TaskCreate) -> Task:
    check_linked_lead_exists(db_session, actor, payload.lead_id)
    require_role(actor, *TASK_ROLES)
    task = Task(
        id=allocate_record_id(db_session, Task, payload.id),
        org_id=actor.org_id,
        owner_id=actor.user_id,
        done_at=resolve_done_at(payload.done, payload.done_at),
        **payload.model_dump(exclude={"id", "done", "done_at"}),
    )
    db_session.add(task)
    record_event(db_session, actor, "task.created", task.id)
    return task


def update_task(db_session: Session, actor: Actor, task_id: str, payload: TaskUpdate) -> Task:
    task = get_task(db_session, actor, task_id)
    check_linked_lead_exists(db_session, actor, payload.lead_id)
    require_role(actor, *TASK_ROLES)
    if payload.version != task.version:
        raise VersionConflictError(TaskRecord.model_validate(task))

    field_values = payload.get_field_values()
    is_done = field_values.pop("done", task.done)
    field_values["done_at"] = resolve_done_at(is_done, payload.done_at or task.done_at)
    apply_changes(task, compute_changes(task, field_values))
    task.version += 1
    record_event(db_session, actor, "task.updated", task.id)
    return task


def delete_task(db_session: Session, actor: Actor, task_id: str) -> Tombstone:
    task = get_task(db_session, actor, task_id)
    require_role(actor, *TASK_ROLES)
    task.deleted_at = get_current_time()
    record_event(db_session, actor, "task.deleted", task.id)
    return add_tombstone(db_session, task, owner_id=task.owner_id)


def check_linked_lead_exists(db_session: Session, actor: Actor, lead_id: str | None) -> None:
    if lead_id is not None:
        get_lead(db_session, actor, lead_id)


def resolve_done_at(is_done: bool, reported_time: datetime | None) -> datetime | None:
    """Cap `reported_time` at the current time, because a phone's clock can run ahead."""
    if not is_done:
        return None
    current_time = get_current_time()
    return min(reported_time or current_time, current_time)
