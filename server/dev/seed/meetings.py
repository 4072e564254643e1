import tomllib
from datetime import datetime, timedelta

from pydantic import BaseModel

from alcada.committees.agenda import send_to_committee
from alcada.committees.agenda_schemas import AgendaItemCreate, DecisionInput, VoteCreate
from alcada.committees.analyst_criteria import AnalystCriterionInput, add_criterion
from alcada.committees.closing import close_committee
from alcada.committees.decisions import decide_agenda_item
from alcada.committees.meetings import schedule_committee, start_committee, update_committee
from alcada.committees.models import CommitteeStatus
from alcada.committees.schemas import CommitteeClose, CommitteeCreate, CommitteeUpdate
from alcada.committees.voting import cast_vote
from dev.seed.context import DATA_DIRECTORY, SeedContext
from dev.seed.statements import seed_statements


class ItemSeed(BaseModel):
    company_name: str
    strength: float | None = None
    criteria: list[AnalystCriterionInput] = []
    votes: dict[str, VoteCreate] = {}
    outcome: DecisionInput | None = None


class MeetingSeed(BaseModel):
    day_offset: int
    status: CommitteeStatus
    attendees: list[str] = []
    minutes: str = ""
    items: list[ItemSeed] = []


def seed_meetings(context: SeedContext) -> None:
    for table in tomllib.loads((DATA_DIRECTORY / "meetings.toml").read_text(encoding="utf-8"))["meetings"]:
        seed_meeting(context, MeetingSeed.model_validate(table))


def seed_meeting(context: SeedContext, meeting: MeetingSeed) -> None:
    db_session, secretary = context.db_session, context.actors["secretary"]
    scheduled_at = compute_scheduled_time(context, meeting)
    with context.backdate_writes(min(scheduled_at, context.start_time) - timedelta(days=2)):
        committee_id = schedule_committee(
            db_session, secretary, CommitteeCreate(scheduled_at=scheduled_at)
        ).id
        items_by_id = {seed_agenda_item(context, item): item for item in meeting.items}
    if meeting.status is CommitteeStatus.SCHEDULED:
        return

    with context.backdate_writes(scheduled_at):
        version = start_committee(db_session, secretary, committee_id).version
        attendee_ids = [context.actors[username].user_id for username in meeting.attendees]
        payload = CommitteeUpdate(version=version, attendee_ids=attendee_ids, minutes=meeting.minutes)
        update_committee(db_session, secretary, committee_id, payload)
    for item_number, (item_id, item) in enumerate(items_by_id.items(), start=1):
        with context.backdate_writes(scheduled_at + timedelta(minutes=9 * item_number)):
            seed_deliberation(context, item_id, item)

    if meeting.status is CommitteeStatus.CLOSED:
        with context.backdate_writes(scheduled_at + timedelta(minutes=45)):
            close_committee(db_session, secretary, committee_id, CommitteeClose())


def compute_scheduled_time(context: SeedContext, meeting: MeetingSeed) -> datetime:
    if meeting.status is CommitteeStatus.IN_SESSION:
        return (context.start_time - timedelta(minutes=30)).replace(minute=0, second=0, microsecond=0)
    return context.compute_time(meeting.day_offset)


def seed_agenda_item(context: SeedContext, item: ItemSeed) -> str:
    lead = context.leads[item.company_name]
    if item.strength is not None:
        seed_statements(context, lead, item.strength)
    payload = AgendaItemCreate(lead_id=lead.id)
    item_id = send_to_committee(
        context.db_session, context.get_owner(lead), payload, context.settings.scorecard_path
    ).id
    for criterion in item.criteria:
        add_criterion(context.db_session, context.actors["member2"], item_id, criterion)
    return item_id


def seed_deliberation(context: SeedContext, item_id: str, item: ItemSeed) -> None:
    for username, vote in item.votes.items():
        cast_vote(context.db_session, context.actors[username], item_id, vote)
    if item.outcome:
        decide_agenda_item(context.db_session, context.actors["secretary"], item_id, item.outcome)
