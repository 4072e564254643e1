"""Builds responses, leaving out the minutes and named votes for readers without access to them."""

from collections import Counter

from alcada.committees.agenda_schemas import AgendaItemColumns, AgendaItemRecord, Tally
from alcada.committees.models import AgendaItem, Committee, VoteChoice
from alcada.committees.schemas import CommitteeRecord
from alcada.core.actor import Actor
from alcada.scoring.schemas import Criterion, CriterionSource


def count_votes(agenda_item: AgendaItem) -> Tally:
    counts = Counter(vote.choice for vote in agenda_item.votes)
    return Tally(**{choice.value: counts[choice] for choice in VoteChoice})


def build_committee_record(actor: Actor, committee: Committee) -> CommitteeRecord:
    record = CommitteeRecord.model_validate(committee)
    if not actor.can_read_deliberations:
        record.minutes = None
    return record


def build_agenda_item_record(actor: Actor, agenda_item: AgendaItem) -> AgendaItemRecord:
    return AgendaItemRecord.model_validate(
        {
            **{name: getattr(agenda_item, name) for name in AgendaItemColumns.model_fields},
            **agenda_item.evaluation,
            "criteria": agenda_item.evaluation["criteria"] + build_analyst_criteria(agenda_item),
            "tally": count_votes(agenda_item),
            "votes": agenda_item.votes if actor.can_read_deliberations else None,
        }
    )


def build_analyst_criteria(agenda_item: AgendaItem) -> list[Criterion]:
    return [
        Criterion(**criterion, source=CriterionSource.ANALYST, weight=0, points=0, max_points=0)
        for criterion in agenda_item.analyst_criteria
    ]
