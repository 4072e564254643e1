from hashlib import sha256

from sqlalchemy.orm import Session

from alcada.audit.service import record_event
from alcada.committees.attendance import check_attendance
from alcada.committees.errors import CommitteeHasOpenItemsError
from alcada.committees.models import AgendaItemStatus, Committee, CommitteeStatus
from alcada.committees.notices import queue_cancellation_notice, queue_rescheduling_notice
from alcada.committees.queries import get_committee, list_agenda_items, read_committee
from alcada.committees.records import build_committee_record
from alcada.committees.schemas import CommitteeCreate, CommitteeRecord, CommitteeUpdate
from alcada.committees.status_checks import check_committee_is_not_closed, check_committee_is_scheduled
from alcada.core.actor import Actor, Role, require_role
from alcada.core.clock import get_current_time
from alcada.core.errors import VersionConflictError
from alcada.core.records import FieldChange, allocate_record_id, apply_changes, compute_changes


def schedule_committee(db_session: Session, actor: Actor, payload: CommitteeCreate) -> CommitteeRecord:
    require_role(actor, Role.SECRETARY)
    committee = Committee(
        id=allocate_record_id(db_session, Committee, payload.id),
        org_id=actor.org_id,
        scheduled_at=payload.scheduled_at,
        secretary_id=actor.user_id,
    )
    db_session.add(committee)
    details = {"scheduled_at": committee.scheduled_at}
    record_event(db_session, actor, "committee.scheduled", committee.id, details=details)
    return read_committee(db_session, actor, committee.id)


def update_committee(
    db_session: Session, actor: Actor, committee_id: str, payload: CommitteeUpdate
) -> CommitteeRecord:
    committee = get_committee(db_session, actor, committee_id)
    require_role(actor, Role.SECRETARY)
    check_committee_is_not_closed(committee)
    changes = compute_changes(committee, payload.get_field_values())
    if not changes:
        return build_committee_record(actor, committee)

    if any(has_field_changed_since(committee, name, payload.version) for name in changes):
        raise VersionConflictError(build_committee_record(actor, committee))
    if "attendee_ids" in changes:
        check_attendance(db_session, committee, payload.attendee_ids)
    if "scheduled_at" in changes:
        check_committee_is_scheduled(committee)

    apply_changes(committee, changes)
    committee.version += 1
    committee.field_versions = committee.field_versions | dict.fromkeys(changes, committee.version)
    if "minutes" in changes:
        committee.minutes_saved_at = get_current_time()
    if "scheduled_at" in changes:
        queue_rescheduling_notice(db_session, committee, previous_time=changes["scheduled_at"]["old"])
    record_event(db_session, actor, "committee.updated", committee.id, details=summarize_changes(changes))
    return read_committee(db_session, actor, committee.id)


def start_committee(db_session: Session, actor: Actor, committee_id: str) -> CommitteeRecord:
    committee = get_committee(db_session, actor, committee_id)
    require_role(actor, Role.SECRETARY)
    check_committee_is_scheduled(committee)
    committee.status = CommitteeStatus.IN_SESSION
    committee.started_at = get_current_time()
    committee.secretary_id = actor.user_id
    committee.version += 1
    record_event(db_session, actor, "committee.started", committee.id)
    return read_committee(db_session, actor, committee.id)


def cancel_committee(db_session: Session, actor: Actor, committee_id: str) -> CommitteeRecord:
    committee = get_committee(db_session, actor, committee_id)
    require_role(actor, Role.SECRETARY)
    check_committee_is_scheduled(committee)
    if any(item.status is AgendaItemStatus.OPEN for item in list_agenda_items(db_session, committee.id)):
        raise CommitteeHasOpenItemsError(committee_id=committee.id)
    committee.status = CommitteeStatus.CLOSED
    committee.cancelled_at = get_current_time()
    committee.version += 1
    queue_cancellation_notice(db_session, committee)
    record_event(db_session, actor, "committee.cancelled", committee.id)
    return read_committee(db_session, actor, committee.id)


def has_field_changed_since(committee: Committee, field_name: str, version: int) -> bool:
    """A `version` that the meeting has not reached, as after restoring a backup, also counts as a change."""
    return version < committee.field_versions.get(field_name, 1) or version > committee.version


def summarize_changes(changes: dict[str, FieldChange]) -> dict[str, object]:
    """Replace the minutes with a digest, because each autosave would otherwise log the whole text twice."""
    details: dict[str, object] = {name: change for name, change in changes.items() if name != "minutes"}
    if "minutes" in changes:
        details["minutes_sha256"] = sha256(changes["minutes"]["new"].encode()).hexdigest()
    return details
