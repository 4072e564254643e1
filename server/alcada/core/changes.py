"""Assigns each changed row a unique `change_sequence` in its organization's change feed."""

from collections import defaultdict
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, update
from sqlalchemy.orm import Mapped, Session, mapped_column
from sqlalchemy.orm.attributes import flag_modified

from alcada.core.orm import Base, PrimaryKey, generate_id


class SyncState(Base):
    __tablename__ = "sync_states"

    org_id: Mapped[str] = mapped_column(
        ForeignKey("organizations.id", deferrable=True, initially="DEFERRED"), primary_key=True
    )
    change_sequence: Mapped[int] = mapped_column(default=0)
    sync_epoch: Mapped[str] = mapped_column(default=generate_id)


class SyncedModel(Base):
    """A row that phones replicate. Each flush that changes it assigns a new `change_sequence`."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    change_sequence: Mapped[int]


def build_change_index() -> Index:
    """Build the index that each `SyncedModel` lists in its `__table_args__`."""
    return Index(None, "org_id", "change_sequence")


class DeletableCollection(StrEnum):
    LEADS = "leads"
    TASKS = "tasks"
    VISITS = "visits"
    DOCUMENTS = "documents"


class Tombstone(SyncedModel):
    """Records a deletion in the feed. The tombstone of a lead or a visit also covers its child rows."""

    __tablename__ = "tombstones"
    __table_args__ = (build_change_index(),)

    collection: Mapped[DeletableCollection]
    record_id: Mapped[str]
    # Set when only this user could see the record.
    owner_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))


def add_tombstone(db_session: Session, record: SyncedModel, owner_id: str | None = None) -> Tombstone:
    tombstone = Tombstone(
        org_id=record.org_id,
        collection=DeletableCollection(record.__tablename__),
        record_id=record.id,
        owner_id=owner_id,
    )
    db_session.add(tombstone)
    return tombstone


def mark_changed(record: SyncedModel) -> None:
    """Resend `record` to phones after a change to another row that its response embeds."""
    flag_modified(record, "change_sequence")


def get_changed_org_ids(db_session: Session) -> set[str]:
    changed_org_ids: set[str] = db_session.info.setdefault("changed_org_ids", set())
    return changed_org_ids


def assign_change_sequences(db_session: Session, *_event_arguments: object) -> None:
    records_by_org_id: dict[str, list[SyncedModel]] = defaultdict(list)
    for record in (*db_session.new, *filter(db_session.is_modified, db_session.dirty)):
        if isinstance(record, SyncedModel):
            records_by_org_id[record.org_id].append(record)

    for org_id, records in records_by_org_id.items():
        change_sequences = reserve_change_sequences(db_session, org_id, len(records))
        for record, change_sequence in zip(records, change_sequences, strict=True):
            record.change_sequence = change_sequence


def reserve_change_sequences(db_session: Session, org_id: str, row_count: int) -> range:
    statement = (
        update(SyncState)
        .where(SyncState.org_id == org_id)
        .values(change_sequence=SyncState.change_sequence + row_count)
        .returning(SyncState.change_sequence)
    )
    last_sequence = db_session.connection().execute(statement).scalar_one()
    get_changed_org_ids(db_session).add(org_id)
    return range(last_sequence - row_count + 1, last_sequence + 1)
