from typing import Annotated

from fastapi import APIRouter, Query

from alcada.auth.dependencies import Reader, Writer
from alcada.core.pagination import Page, PageQuery
from alcada.core.schemas import Deletion
from alcada.tasks import queries, service
from alcada.tasks.models import Task
from alcada.tasks.schemas import TaskCreate, TaskRecord, TaskUpdate

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("")
def list_tasks(query: Annotated[PageQuery, Query()], reader: Reader) -> Page[TaskRecord]:
    return reader.call_service(Page[TaskRecord], queries.list_tasks, query)


@router.post("", status_code=201)
def create_task(payload: TaskCreate, writer: Writer) -> TaskRecord:
    return writer.call_service(TaskRecord, service.create_task, payload)


@router.patch("/{task_id}")
def update_task(task_id: str, payload: TaskUpdate, writer: Writer) -> TaskRecord:
    return writer.call_service(TaskRecord, service.update_task, task_id, payload)


@router.delete("/{task_id}")
def delete_task(task_id: str, writer: Writer) -> Deletion:
    return writer.delete_record(Task, service.delete_task, task_id)
