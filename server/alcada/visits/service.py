from sqlalchemy.orm import Session

from alcada.audit.service import record_event
from alcada.core.actor import Actor, Role, require_role
from alcada.core.changes import Tombstone, add_tombstone
from alcada.core.clock import get_current_time
from alcada.core.errors import VersionConflictError
from alcada.core.records import allocate_record_id, apply_changes, compute_changes
from alcada.leads.queries import get_lead
from alcada.visits.errors import AuthorRequiredError, TooManyMediaItemsError, VisitNotDeletableError
from alcada.visits.models import MAX_VISIT_MEDIA_COUNT, Visit
from alcada.visits.queries import get_visit
from alcada.visits.schemas import VisitCreate, VisitRecord, VisitUpdate


def create_visit(db_session: Session, actor: Actor, payload: VisitCreate) -> Visit:
    lead = get_lead(db_session, actor, payload.lead_id)
    require_role(actor, Role.AGENT)
    check_media_count(len(payload.media_ids))
    field_values = payload.model_dump(exclude={"id", "lead_id", "media_ids"})
    visit = Visit(
        id=allocate_record_id(db_session, Visit, payload.id),
        org_id=actor.org_id,
        lead_id=lead.id,
        author_id=actor.user_id,
        media_ids=payload.media_ids,
        pending_media_ids=payload.media_ids,
        created_at=get_current_time(),
        **field_values,
    )
    db_session.add(visit)
    record_event(db_session, actor, "visit.created", visit.id, lead_id=lead.id, details=field_values)
    return visit


def update_visit(db_session: Session, actor: Actor, visit_id: str, payload: VisitUpdate) -> Visit:
    visit = get_own_visit(db_session, actor, visit_id)
    text_values = payload.get_field_values()
    if text_values and payload.version != visit.version:
        raise VersionConflictError(VisitRecord.model_validate(visit))

    if changes := compute_changes(visit, text_values):
        apply_changes(visit, changes)
        visit.version += 1
        visit.corrected_at = get_current_time()
        record_event(db_session, actor, "visit.updated", visit.id, lead_id=visit.lead_id, details=changes)
    discard_pending_media(db_session, actor, visit, payload.discarded_media_ids)
    return visit


def delete_visit(db_session: Session, actor: Actor, visit_id: str) -> Tombstone:
    visit = get_own_visit(db_session, actor, visit_id)
    if not visit.pending_media_ids:
        raise VisitNotDeletableError(visit_id=visit.id)
    visit.deleted_at = get_current_time()
    record_event(db_session, actor, "visit.deleted", visit.id, lead_id=visit.lead_id)
    return add_tombstone(db_session, visit)


def get_own_visit(db_session: Session, actor: Actor, visit_id: str) -> Visit:
    visit = get_visit(db_session, actor, visit_id)
    require_role(actor, Role.AGENT)
    if visit.author_id != actor.user_id:
        raise AuthorRequiredError(visit_id=visit.id, user_id=actor.user_id)
    return visit


def mark_media_stored(visit: Visit, stored_id: str) -> None:
    if stored_id not in visit.media_ids:
        check_media_count(len(visit.media_ids) + 1)
        visit.media_ids = [*visit.media_ids, stored_id]
    visit.pending_media_ids = [media_id for media_id in visit.pending_media_ids if media_id != stored_id]


def discard_pending_media(db_session: Session, actor: Actor, visit: Visit, media_ids: list[str]) -> None:
    """Keep any of `media_ids` that is already stored, as after a lost upload response."""
    discarded_ids = [media_id for media_id in visit.pending_media_ids if media_id in media_ids]
    if not discarded_ids:
        return
    visit.media_ids = [media_id for media_id in visit.media_ids if media_id not in discarded_ids]
    visit.pending_media_ids = [
        media_id for media_id in visit.pending_media_ids if media_id not in discarded_ids
    ]
    details = {"media_ids": discarded_ids}
    record_event(db_session, actor, "visit.media_discarded", visit.id, lead_id=visit.lead_id, details=details)


def check_media_count(media_count: int) -> None:
    if media_count > MAX_VISIT_MEDIA_COUNT:
        raise TooManyMediaItemsError(media_count=media_count)
