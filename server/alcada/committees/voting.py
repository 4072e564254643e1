from sqlalchemy.orm import Session

from alcada.committees.agenda_schemas import AgendaItemRecord, VoteCreate
from alcada.committees.audit import record_item_event
from alcada.committees.errors import VoterNotAttendingError, VotingNotPermittedError
from alcada.committees.evaluations import freeze_evaluation
from alcada.committees.models import AgendaItem, Vote, VoteChoice
from alcada.committees.queries import get_agenda_item, read_agenda_item
from alcada.committees.status_checks import check_committee_is_in_session, check_item_is_open
from alcada.core.actor import Actor
from alcada.core.changes import mark_changed
from alcada.core.clock import get_current_time
from alcada.core.errors import FieldValidationError


def cast_vote(
    db_session: Session, actor: Actor, agenda_item_id: str, payload: VoteCreate
) -> AgendaItemRecord:
    """Insert or replace the vote of `actor`. The audit log keeps each replaced vote."""
    agenda_item = get_agenda_item(db_session, actor, agenda_item_id)
    check_vote_is_permitted(actor, agenda_item)
    if payload.conflict_of_interest and payload.choice is not VoteChoice.ABSTAIN:
        raise FieldValidationError({"conflictOfInterest": "With a conflict of interest, you must abstain."})

    freeze_evaluation(agenda_item)
    vote = next((vote for vote in agenda_item.votes if vote.user_id == actor.user_id), None)
    if vote is None:
        vote = Vote(user_id=actor.user_id)
        agenda_item.votes.append(vote)
    vote.choice = payload.choice
    vote.comment = payload.comment or None
    vote.conflict_of_interest = payload.conflict_of_interest
    vote.cast_at = get_current_time()
    mark_changed(agenda_item)
    details = payload.model_dump()
    record_item_event(db_session, actor, "agenda_item.voted", agenda_item, details)
    return read_agenda_item(db_session, actor, agenda_item.id)


def check_vote_is_permitted(actor: Actor, agenda_item: AgendaItem) -> None:
    if not actor.can_vote:
        raise VotingNotPermittedError(user_id=actor.user_id)
    check_committee_is_in_session(agenda_item.committee)
    check_item_is_open(agenda_item)
    if actor.user_id not in agenda_item.committee.attendee_ids:
        raise VoterNotAttendingError(user_id=actor.user_id)
