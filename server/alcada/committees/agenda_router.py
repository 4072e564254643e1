from fastapi import APIRouter

from alcada.auth.dependencies import Reader, Writer
from alcada.committees import agenda, decisions, queries, voting
from alcada.committees.agenda_schemas import (
    AgendaItemCreate,
    AgendaItemRecord,
    AgendaItemUpdate,
    DecisionInput,
    VoteCreate,
)
from alcada.core.dependencies import AppSettings

router = APIRouter(prefix="/agenda-items", tags=["agenda items"])


@router.post("", status_code=201)
def send_to_committee(payload: AgendaItemCreate, writer: Writer, settings: AppSettings) -> AgendaItemRecord:
    return writer.call_service(AgendaItemRecord, agenda.send_to_committee, payload, settings.scorecard_path)


@router.get("/{agenda_item_id}")
def get_agenda_item(agenda_item_id: str, reader: Reader) -> AgendaItemRecord:
    return reader.call_service(AgendaItemRecord, queries.read_agenda_item, agenda_item_id)


@router.patch("/{agenda_item_id}")
def move_agenda_item(agenda_item_id: str, payload: AgendaItemUpdate, writer: Writer) -> AgendaItemRecord:
    return writer.call_service(AgendaItemRecord, agenda.move_agenda_item, agenda_item_id, payload)


@router.post("/{agenda_item_id}/withdraw")
def withdraw_agenda_item(agenda_item_id: str, writer: Writer) -> AgendaItemRecord:
    return writer.call_service(AgendaItemRecord, agenda.withdraw_agenda_item, agenda_item_id)


@router.post("/{agenda_item_id}/votes")
def cast_vote(agenda_item_id: str, payload: VoteCreate, writer: Writer) -> AgendaItemRecord:
    return writer.call_service(AgendaItemRecord, voting.cast_vote, agenda_item_id, payload)


@router.put("/{agenda_item_id}/decision")
def decide_agenda_item(agenda_item_id: str, payload: DecisionInput, writer: Writer) -> AgendaItemRecord:
    return writer.call_service(AgendaItemRecord, decisions.decide_agenda_item, agenda_item_id, payload)


@router.delete("/{agenda_item_id}/decision")
def reopen_agenda_item(agenda_item_id: str, writer: Writer) -> AgendaItemRecord:
    return writer.call_service(AgendaItemRecord, decisions.reopen_agenda_item, agenda_item_id)
