from sqlalchemy import select
from sqlalchemy.orm import Session

from alcada.accounts.models import Organization
from alcada.accounts.service import list_active_members
from alcada.committees.errors import VoterMarkedAbsentError
from alcada.committees.models import AgendaItem, Committee, Vote
from alcada.committees.schemas import Quorum
from alcada.core.errors import FieldValidationError


def check_attendance(db_session: Session, committee: Committee, attendee_ids: list[str]) -> None:
    active_member_ids = [member.id for member in list_active_members(db_session, committee.org_id)]
    # An attendee who was deactivated during the meeting may stay on the list.
    if not {*active_member_ids, *committee.attendee_ids}.issuperset(attendee_ids):
        raise FieldValidationError({"attendeeIds": "Only active members of the organization can attend."})

    voter_ids = db_session.scalars(
        select(Vote.user_id).join(AgendaItem).where(AgendaItem.committee_id == committee.id)
    )
    if absent_voter_ids := set(voter_ids).difference(attendee_ids):
        raise VoterMarkedAbsentError(user_ids=absent_voter_ids)


def compute_quorum(db_session: Session, committee: Committee) -> Quorum:
    voter_ids = {member.id for member in list_active_members(db_session, committee.org_id) if member.can_vote}
    present_count = len(voter_ids.intersection(committee.attendee_ids))
    required_count = db_session.get_one(Organization, committee.org_id).quorum or len(voter_ids) // 2 + 1
    return Quorum(
        present_count=present_count, required_count=required_count, is_met=present_count >= required_count
    )
