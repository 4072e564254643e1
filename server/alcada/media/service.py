from sqlalchemy.orm import Session

from alcada.audit.service import record_event
from alcada.core.actor import Actor, Role, require_role
from alcada.core.clock import get_current_time
from alcada.core.records import allocate_record_id
from alcada.leads.queries import get_lead
from alcada.media.models import MediaItem, MediaParentType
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
        case _:
            attach_to_lead(db_session, actor, media_item)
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
