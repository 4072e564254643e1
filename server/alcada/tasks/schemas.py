from datetime import datetime
from typing import Annotated

from pydantic import Field

from alcada.core.schemas import (
    OMITTED,
    ApiModel,
    RecordId,
    RequiredShortText,
    SyncedRecord,
    Timestamp,
    UpdateModel,
)
from alcada.tasks.models import Priority

CompletionTime = Annotated[
    Timestamp | None, Field(description="When the task was completed offline. Ignored unless it is done.")
]


class TaskCreate(ApiModel):
    id: RecordId | None = None
    lead_id: RecordId | None = None
    title: RequiredShortText
    priority: Priority = Priority.MEDIUM
    due_at: Timestamp
    done: bool = False
    done_at: CompletionTime = None
    reminder: bool = False


class TaskUpdate(UpdateModel):
    lead_id: RecordId | None = None
    title: RequiredShortText = OMITTED
    priority: Priority = OMITTED
    due_at: Timestamp = OMITTED
    done: bool = OMITTED
    done_at: CompletionTime = None
    reminder: bool = OMITTED


class TaskRecord(SyncedRecord):
    owner_id: str
    lead_id: str | None
    title: str
    priority: Priority
    due_at: datetime
    done: bool
    done_at: datetime | None
    reminder: bool
    version: int
