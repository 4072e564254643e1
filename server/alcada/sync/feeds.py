"""The collections of a sync page. Each domain decides which rows and fields a member may see."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic import BaseModel
from sqlalchemy import Select, or_, select

from alcada.accounts.models import Membership, Organization
from alcada.accounts.schemas import OrganizationRecord, UserRecord
from alcada.accounts.service import select_memberships, select_organization
from alcada.committees.agenda_schemas import AgendaItemRecord
from alcada.committees.models import AgendaItem, Committee
from alcada.committees.queries import select_agenda_items, select_committees
from alcada.committees.records import build_agenda_item_record, build_committee_record
from alcada.committees.schemas import CommitteeRecord
from alcada.core.actor import Actor
from alcada.core.changes import SyncedModel, Tombstone
from alcada.core.schemas import Deletion
from alcada.documents.models import Document
from alcada.documents.queries import select_documents
from alcada.documents.schemas import DocumentRecord
from alcada.leads.models import Lead, StageChange
from alcada.leads.queries import select_leads, select_stage_changes
from alcada.leads.schemas import LeadRecord, StageChangeRecord
from alcada.media.models import MediaItem
from alcada.media.queries import select_media_items
from alcada.media.schemas import MediaItemRecord
from alcada.scoring.models import FinancialStatement
from alcada.scoring.schemas import FinancialStatementRecord
from alcada.scoring.service import select_financial_statements
from alcada.tasks.models import Task
from alcada.tasks.queries import select_tasks
from alcada.tasks.schemas import TaskRecord
from alcada.visits.models import Visit
from alcada.visits.queries import select_visits
from alcada.visits.schemas import VisitRecord

ModelT = TypeVar("ModelT", bound=SyncedModel)


@dataclass(frozen=True)
class Feed(Generic[ModelT]):
    model: type[ModelT]
    record_type: type[BaseModel]
    select_visible_rows: Callable[[Actor], Select[ModelT]]
    # Given when the record's fields depend on who reads it.
    build_record: Callable[[Actor, ModelT], BaseModel] | None = None
    # Set when every field of the record is a scalar column, so that SQLite can serialize the rows.
    has_only_columns: bool = False


def select_tombstones(actor: Actor) -> Select[Tombstone]:
    is_visible = or_(Tombstone.owner_id.is_(None), Tombstone.owner_id == actor.user_id)
    return select(Tombstone).where(Tombstone.org_id == actor.org_id, is_visible)


# Keyed by the field names of `SyncPage`.
FEEDS: dict[str, Feed[Any]] = {
    "organizations": Feed(Organization, OrganizationRecord, select_organization),
    "users": Feed(Membership, UserRecord, select_memberships),
    "leads": Feed(Lead, LeadRecord, select_leads, has_only_columns=True),
    "stage_changes": Feed(StageChange, StageChangeRecord, select_stage_changes, has_only_columns=True),
    "tasks": Feed(Task, TaskRecord, select_tasks),
    "visits": Feed(Visit, VisitRecord, select_visits),
    "documents": Feed(Document, DocumentRecord, select_documents),
    "media_items": Feed(MediaItem, MediaItemRecord, select_media_items),
    "financial_statements": Feed(
        FinancialStatement, FinancialStatementRecord, select_financial_statements, has_only_columns=True
    ),
    "committees": Feed(Committee, CommitteeRecord, select_committees, build_committee_record),
    "agenda_items": Feed(AgendaItem, AgendaItemRecord, select_agenda_items, build_agenda_item_record),
    "deletions": Feed(Tombstone, Deletion, select_tombstones),
}
