from alcada.committees.errors import (
    AgendaItemNotOpenError,
    CommitteeAlreadyStartedError,
    CommitteeClosedError,
    CommitteeNotStartedError,
)
from alcada.committees.models import AgendaItem, AgendaItemStatus, Committee, CommitteeStatus


def check_committee_is_not_closed(committee: Committee) -> None:
    if committee.status is CommitteeStatus.CLOSED:
        raise CommitteeClosedError(committee_id=committee.id)


def check_committee_is_scheduled(committee: Committee) -> None:
    check_committee_is_not_closed(committee)
    if committee.status is CommitteeStatus.IN_SESSION:
        raise CommitteeAlreadyStartedError(committee_id=committee.id)


def check_committee_is_in_session(committee: Committee) -> None:
    check_committee_is_not_closed(committee)
    if committee.status is CommitteeStatus.SCHEDULED:
        raise CommitteeNotStartedError(committee_id=committee.id)


def check_item_is_open(agenda_item: AgendaItem) -> None:
    if agenda_item.status is not AgendaItemStatus.OPEN:
        raise AgendaItemNotOpenError(agenda_item_id=agenda_item.id, status=agenda_item.status)
