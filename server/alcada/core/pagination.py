from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from pydantic import Field
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute, Session

from alcada.core.schemas import ApiModel

ItemT = TypeVar("ItemT")


class PageQuery(ApiModel):
    cursor: str = Field(default="", max_length=1000)
    limit: int = Field(default=100, ge=1, le=500)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def fetch_page(
    db_session: Session, statement: Select[ItemT], sort_key: InstrumentedAttribute[str], query: PageQuery
) -> RowPage[ItemT]:
    """Fetch the rows after `query.cursor`. `sort_key` must be unique among the rows of `statement`."""
    rows = db_session.scalars(
        statement.where(sort_key > query.cursor).order_by(sort_key).limit(query.limit + 1)
    ).all()
    items = rows[: query.limit]
    return RowPage(items, getattr(items[-1], sort_key.key) if len(rows) > query.limit else None)
