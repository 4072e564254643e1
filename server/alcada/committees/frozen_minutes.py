from collections.abc import Mapping, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from alcada.accounts.models import Membership, Organization
from alcada.committees.errors import MinutesNotAvailableError
from alcada.committees.models import AgendaItem, Committee, FrozenMinutes
from alcada.committees.queries import get_committee, list_attachments
from alcada.committees.records import count_votes
from alcada.committees.snapshot import (
    AttendeeSnapshot,
    ItemSnapshot,
    MeetingRecord,
    MinutesSnapshot,
    VoteSnapshot,
)
from alcada.core.actor import Actor
from alcada.core.errors import PermissionDeniedError
from alcada.leads.search_text import normalize_text


def read_meeting_record(db_session: Session, actor: Actor, committee_id: str) -> MeetingRecord:
    committee = get_committee(db_session, actor, committee_id)
    if not actor.can_read_deliberations:
        raise PermissionDeniedError(user_id=actor.user_id)
    if committee.closed_at is None:
        raise MinutesNotAvailableError(committee_id=committee.id)
    return load_meeting_record(db_session, committee.id)


def load_meeting_record(db_session: Session, committee_id: str) -> MeetingRecord:
    frozen_minutes = db_session.get_one(FrozenMinutes, committee_id)
    return MeetingRecord(
        snapshot=frozen_minutes.snapshot,
        sha256=frozen_minutes.sha256,
        attachments=list_attachments(db_session, committee_id),
        pending_attachment_count=len(db_session.get_one(Committee, committee_id).pending_media_ids),
    )


def freeze_minutes(
    db_session: Session, committee: Committee, agenda_items: Sequence[AgendaItem]
) -> FrozenMinutes:
    organization = db_session.get_one(Organization, committee.org_id)
    members = db_session.scalars(select(Membership).where(Membership.org_id == committee.org_id)).all()
    names_by_user_id = {member.id: member.name for member in members}
    snapshot = MinutesSnapshot(
        organization_name=organization.name,
        language=organization.language,
        time_zone=organization.time_zone,
        scheduled_at=committee.scheduled_at,
        started_at=committee.started_at,
        closed_at=committee.closed_at,
        secretary_id=committee.secretary_id,
        secretary_name=names_by_user_id[committee.secretary_id],
        attendees=[
            AttendeeSnapshot(
                user_id=member.id, name=member.name, can_vote=member.can_vote and member.is_active
            )
            for member in sorted(members, key=lambda member: normalize_text(member.name))
            if member.id in committee.attendee_ids
        ],
        quorum=committee.quorum,
        items=[build_item_snapshot(agenda_item, names_by_user_id) for agenda_item in agenda_items],
        minutes=committee.minutes,
    )
    frozen_minutes = FrozenMinutes(
        committee_id=committee.id, snapshot=snapshot.model_dump(mode="json"), publish_at=committee.closed_at
    )
    db_session.add(frozen_minutes)
    return frozen_minutes


def build_item_snapshot(agenda_item: AgendaItem, names_by_user_id: Mapping[str, str]) -> ItemSnapshot:
    return ItemSnapshot(
        lead_id=agenda_item.lead_id,
        order=agenda_item.order,
        company_name=agenda_item.company_name,
        document_number=agenda_item.document_number,
        product=agenda_item.product,
        requested_amount=agenda_item.requested_amount,
        score=agenda_item.evaluation["score"],
        risk_band=agenda_item.evaluation["risk_band"],
        model_version=agenda_item.evaluation["model_version"],
        tally=count_votes(agenda_item),
        votes=[
            VoteSnapshot(
                user_id=vote.user_id,
                voter_name=names_by_user_id[vote.user_id],
                choice=vote.choice,
                comment=vote.comment,
                conflict_of_interest=vote.conflict_of_interest,
                cast_at=vote.cast_at,
            )
            for vote in agenda_item.votes
        ],
        decision=agenda_item.decision,
        reason=agenda_item.reason,
        justification=agenda_item.justification,
        terms=agenda_item.terms,
        quorum=agenda_item.quorum,
        decided_at=agenda_item.decided_at,
        decided_by_name=names_by_user_id[agenda_item.decided_by] if agenda_item.decided_by else None,
    )
