from sqlalchemy.orm import Session

from alcada.audit.service import record_event
from alcada.committees.models import MeetingAttachment
from alcada.committees.queries import get_committee
from alcada.committees.status_checks import check_committee_is_not_closed
from alcada.core.actor import Actor, Role, require_role
from alcada.core.clock import get_current_time
from alcada.core.records import allocate_record_id
from alcada.leads.queries import get_lead
from alcada.media.models import MediaItem, MediaKind, MediaParentType
from alcada.media.schemas import MediaUpload
from alcada.storage.metadata import FileMetadata
from alcada.visits.service import get_own_visit, mark_media_stored


def create_media_item(
    db_session: Session, actor: Actor, form: MediaUpload, metadata: FileMetadata, storage_path: str
) -> MediaItem:
    media_item = MediaItem(
        id=allocate_record_id(db_session, MediaItem, form.id),
        parent_type=form.parent_type,
        parent_id=form.parent_id,
        kind=form.kind,
        duration_sec=metadata.duration_sec,
        captured_at=form.captured_at or get_current_time(),
    )
    media_item.set_file(actor, metadata, storage_path)
    match form.parent_type:
        case MediaParentType.VISIT:
            attach_to_visit(db_session, actor, media_item)
        case MediaParentType.LEAD:
            attach_to_lead(db_session, actor, media_item)
        case MediaParentType.MEETING:
            attach_to_meeting(db_session, actor, media_item, metadata.sha256)
    db_session.add(media_item)
    details = {"parent_type": form.parent_type, "kind": form.kind, "file_name": metadata.file_name}
    record_event(
        db_session, actor, "media.created", media_item.id, lead_id=media_item.lead_id, details=details
    )
    return media_item


def attach_to_visit(db_session: Session, actor: Actor, media_item: MediaItem) -> None:
    visit = get_own_visit(db_session, actor, media_item.parent_id)
    mark_media_stored(visit, media_item.id)
    media_item.lead_id = visit.lead_id


def attach_to_lead(db_session: Session, actor: Actor, media_item: MediaItem) -> None:
    lead = get_lead(db_session, actor, media_item.parent_id)
    require_role(actor, Role.AGENT)
    media_item.lead_id = lead.id


def attach_to_meeting(db_session: Session, actor: Actor, media_item: MediaItem, sha256: str) -> None:
    """Keep the meeting's `version`, so that an upload never conflicts with an edit of the minutes."""
    committee = get_committee(db_session, actor, media_item.parent_id)
    require_role(actor, Role.SECRETARY)
    if media_item.id in committee.pending_media_ids:
        committee.pending_media_ids = [
            media_id for media_id in committee.pending_media_ids if media_id != media_item.id
        ]
    else:
        check_committee_is_not_closed(committee)
    attachment = MeetingAttachment(
        media_id=media_item.id,
        committee_id=committee.id,
        is_recording=media_item.kind is MediaKind.AUDIO,
        file_name=media_item.file_name,
        size_bytes=media_item.size_bytes,
        sha256=sha256,
    )
    db_session.add(attachment)
