from sqlalchemy import Select, exists, select
from sqlalchemy.orm import Session

from alcada.core.actor import Actor
from alcada.core.records import get_one
from alcada.leads.queries import exclude_deleted_leads
from alcada.media.models import MediaItem, MediaParentType
from alcada.visits.models import Visit


def select_media_items(actor: Actor) -> Select[MediaItem]:
    has_deleted_visit = exists().where(
        MediaItem.parent_type == MediaParentType.VISIT,
        Visit.id == MediaItem.parent_id,
        Visit.deleted_at.is_not(None),
    )
    statement = select(MediaItem).where(
        MediaItem.org_id == actor.org_id, exclude_deleted_leads(MediaItem.lead_id), ~has_deleted_visit
    )
    if actor.can_read_deliberations:
        return statement
    return statement.where(MediaItem.parent_type != MediaParentType.MEETING)


def get_media_item(db_session: Session, actor: Actor, media_id: str) -> MediaItem:
    return get_one(db_session, select_media_items(actor).where(MediaItem.id == media_id))
