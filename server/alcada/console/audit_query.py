from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import BaseModel, BeforeValidator, Field
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from alcada.audit.models import AuditEvent
from alcada.committees.models import Committee
from alcada.core.actor import Actor, Role, require_role
from alcada.core.schemas import ShortText
from alcada.leads.models import Lead
from alcada.leads.search_text import parse_search_terms

PAGE_SIZE = 50

BoundedDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 12, 31))]
# A browser submits an empty date input as an empty string.
OptionalDate = Annotated[BoundedDate | None, BeforeValidator(lambda value: value or None)]


class AuditQuery(BaseModel):
    lead: ShortText = ""
    actor_id: str = ""
    start_date: OptionalDate = None
    end_date: OptionalDate = None
    page: int = Field(default=1, ge=1, le=1_000_000)

    @property
    def has_filters(self) -> bool:
        return any((self.lead, self.actor_id, self.start_date, self.end_date))


@dataclass(frozen=True)
class AuditEntry:
    event: AuditEvent
    company_name: str | None
    meeting_time: datetime | None


@dataclass(frozen=True)
class AuditPage:
    entries: list[AuditEntry]
    has_next_page: bool


def iterate_conditions(query: AuditQuery, time_zone: ZoneInfo) -> Iterator[ColumnElement[bool]]:
    if terms := parse_search_terms(query.lead):
        # A subquery scans the leads once. A condition on the join would look up the lead of each event.
        conditions = (Lead.search_text.contains(term, autoescape=True) for term in terms)
        yield AuditEvent.lead_id.in_(select(Lead.id).where(*conditions))
    if query.actor_id:
        yield AuditEvent.actor_id == query.actor_id
    if query.start_date:
        yield AuditEvent.occurred_at >= datetime.combine(query.start_date, time.min, time_zone)
    if query.end_date:
        yield AuditEvent.occurred_at <= datetime.combine(query.end_date, time.max, time_zone)


def fetch_audit_page(db_session: Session, actor: Actor, query: AuditQuery, time_zone: ZoneInfo) -> AuditPage:
    """Fetch the matching events, newest first. Those of deleted leads are included."""
    require_role(actor, Role.ADMIN)
    rows = db_session.execute(
        select(AuditEvent, Lead.company_name, Committee.scheduled_at)
        .outerjoin(Lead, Lead.id == AuditEvent.lead_id)
        .outerjoin(Committee, Committee.id == AuditEvent.record_id)
        .where(AuditEvent.org_id == actor.org_id, *iterate_conditions(query, time_zone))
        .order_by(AuditEvent.occurred_at.desc(), AuditEvent.id.desc())
        .offset((query.page - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE + 1)
    ).all()
    return AuditPage([AuditEntry(*row) for row in rows[:PAGE_SIZE]], has_next_page=len(rows) > PAGE_SIZE)
