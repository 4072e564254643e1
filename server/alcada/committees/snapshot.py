"""A closed meeting's record, with names in place of ids, so that later edits cannot alter its minutes."""

from collections.abc import Mapping, Sequence
from datetime import datetime

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from alcada.accounts.models import Membership, Organization
from alcada.committees.agenda_schemas import Tally, Terms
from alcada.committees.models import AgendaItem, Committee, FrozenMinutes, VoteChoice
from alcada.committees.records import count_votes
from alcada.committees.schemas import Quorum
from alcada.core.i18n import Language
from alcada.leads.models import Decision, Product
from alcada.scoring.grading import RiskBand


class AttendeeSnapshot(BaseModel):
    user_id: str
    name: str
    can_vote: bool


class VoteSnapshot(BaseModel):
    user_id: str
    voter_name: str
    choice: VoteChoice
    comment: str | None
    conflict_of_interest: bool
    cast_at: datetime


class ItemSnapshot(BaseModel):
    lead_id: str
    order: int
    company_name: str
    document_number: str
    product: Product
    requested_amount: int
    score: int | None
    risk_band: RiskBand | None
    model_version: str | None
    tally: Tally
    votes: list[VoteSnapshot]
    # None for a withdrawn item, as are the fields below.
    decision: Decision | None
    reason: str | None
    justification: str | None
    terms: Terms | None
    quorum: Quorum | None
    decided_at: datetime | None
    decided_by_name: str | None


class MinutesSnapshot(BaseModel):
    organization_name: str
    language: Language
    time_zone: str
    scheduled_at: datetime
    started_at: datetime
    closed_at: datetime
    secretary_id: str
    secretary_name: str
    attendees: list[AttendeeSnapshot]
    quorum: Quorum
    items: list[ItemSnapshot]
    minutes: str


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
            for member in sorted(members, key=lambda member: member.name)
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
