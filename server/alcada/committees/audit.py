from collections.abc import Mapping

from sqlalchemy.orm import Session

from alcada.audit.service import record_event
from alcada.committees.models import AgendaItem
from alcada.core.actor import Actor


def record_item_event(
    db_session: Session,
    actor: Actor,
    action: str,
    agenda_item: AgendaItem,
    details: Mapping[str, object] | None = None,
) -> None:
    record_event(db_session, actor, action, agenda_item.id, lead_id=agenda_item.lead_id, details=details)
