from collections.abc import Sequence

from sqlalchemy.orm import Session

from alcada.audit.service import record_event
from alcada.committees.agenda import carry_over_item
from alcada.committees.agenda_schemas import DecisionInput
from alcada.committees.attendance import compute_quorum
from alcada.committees.decisions import record_decision
from alcada.committees.frozen_minutes import freeze_minutes
from alcada.committees.lead_effects import restore_lead, unlock_lead
from alcada.committees.models import AgendaItem, AgendaItemStatus, CommitteeStatus
from alcada.committees.queries import (
    find_next_committee,
    get_committee,
    list_agenda_items,
    list_attachments,
    read_committee,
)
from alcada.committees.schemas import CommitteeClose, CommitteeRecord
from alcada.committees.status_checks import check_committee_is_in_session
from alcada.core.actor import Actor, Role, require_role
from alcada.core.clock import get_current_time
from alcada.leads.models import Decision


def close_committee(
    db_session: Session, actor: Actor, committee_id: str, payload: CommitteeClose
) -> CommitteeRecord:
    """Lock voting and freeze the record. A job renders the PDFs and queues the mail afterwards."""
    committee = get_committee(db_session, actor, committee_id)
    require_role(actor, Role.SECRETARY)
    check_committee_is_in_session(committee)
    agenda_items = list_agenda_items(db_session, committee.id)
    quorum = compute_quorum(db_session, committee)
    for agenda_item in agenda_items:
        if agenda_item.status is AgendaItemStatus.OPEN:
            record_decision(
                db_session, actor, agenda_item, DecisionInput(decision=Decision.POSTPONED), quorum
            )
    release_leads(db_session, actor, agenda_items)

    committee.status = CommitteeStatus.CLOSED
    committee.closed_at = get_current_time()
    committee.secretary_id = actor.user_id
    committee.quorum = quorum.model_dump()
    committee.pending_media_ids = exclude_stored_media_ids(
        db_session, committee.id, payload.pending_media_ids
    )
    committee.version += 1
    frozen_minutes = freeze_minutes(db_session, committee, agenda_items)
    details = {
        "quorum": committee.quorum,
        "pending_media_ids": committee.pending_media_ids,
        "record_sha256": frozen_minutes.sha256,
    }
    record_event(db_session, actor, "committee.closed", committee.id, details=details)
    return read_committee(db_session, actor, committee.id)


def release_leads(db_session: Session, actor: Actor, agenda_items: Sequence[AgendaItem]) -> None:
    """Unlock each decided lead, unless it was postponed and carries over to a scheduled meeting."""
    next_committee = find_next_committee(db_session, actor)
    for agenda_item in agenda_items:
        if agenda_item.status is AgendaItemStatus.WITHDRAWN:
            continue
        if agenda_item.decision is not Decision.POSTPONED:
            unlock_lead(agenda_item.lead)
        elif next_committee is None:
            restore_lead(db_session, actor, agenda_item)
        else:
            carry_over_item(db_session, actor, agenda_item, next_committee)


def exclude_stored_media_ids(db_session: Session, committee_id: str, media_ids: list[str]) -> list[str]:
    """An upload in `media_ids` may have completed after the app built the close request."""
    stored_media_ids = {attachment.media_id for attachment in list_attachments(db_session, committee_id)}
    return [media_id for media_id in media_ids if media_id not in stored_media_ids]
