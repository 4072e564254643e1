"""Operations that the services of all synced records share."""

import re
from collections.abc import Mapping
from typing import Any, TypedDict, TypeVar

from sqlalchemy import Select
from sqlalchemy.orm import Mapped, Session, mapped_column

from alcada.core.changes import SyncedModel
from alcada.core.errors import NotFoundError, RecordIdInUseError
from alcada.core.orm import Base, generate_id
from alcada.core.schemas import UUID_PATTERN

ModelT = TypeVar("ModelT", bound=Base)


class RetiredId(Base):
    """The id of a record that was deleted before it was created."""

    __tablename__ = "retired_ids"

    table_name: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(primary_key=True)


class FieldChange(TypedDict):
    old: Any
    new: Any


def get_one(db_session: Session, statement: Select[ModelT]) -> ModelT:
    """Return the row that `statement` selects, or raise `NotFoundError`."""
    record = db_session.scalar(statement)
    if record is None:
        raise NotFoundError(model=statement.column_descriptions[0]["name"])
    return record


def allocate_record_id(db_session: Session, model: type[SyncedModel], requested_id: str | None) -> str:
    """Return the client's `requested_id` if it is unused, or a new id if the client sent none."""
    if requested_id is None:
        return generate_id()
    if db_session.get(model, requested_id) or db_session.get(RetiredId, (model.__tablename__, requested_id)):
        raise RecordIdInUseError(record_id=requested_id)
    return requested_id


def retire_unused_id(db_session: Session, model: type[SyncedModel], record_id: str) -> None:
    """Make `allocate_record_id` refuse `record_id` even though no row of `model` has it."""
    if re.fullmatch(UUID_PATTERN, record_id) and db_session.get(model, record_id) is None:
        db_session.merge(RetiredId(table_name=model.__tablename__, record_id=record_id))


def compute_changes(record: Base, field_values: Mapping[str, Any]) -> dict[str, FieldChange]:
    """Return the entries of `field_values` that differ from `record`, with both values."""
    return {
        name: FieldChange(old=getattr(record, name), new=value)
        for name, value in field_values.items()
        if getattr(record, name) != value
    }


def apply_changes(record: Base, changes: Mapping[str, FieldChange]) -> None:
    for name, change in changes.items():
        setattr(record, name, change["new"])
