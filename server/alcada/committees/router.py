from typing import Annotated

from fastapi import APIRouter, Query

from alcada.auth.dependencies import Reader, Writer
from alcada.committees import closing, meetings, queries
from alcada.committees.schemas import CommitteeClose, CommitteeCreate, CommitteeRecord, CommitteeUpdate
from alcada.core.pagination import Page, PageQuery

router = APIRouter(prefix="/committees", tags=["committees"])


@router.get("")
def list_committees(query: Annotated[PageQuery, Query()], reader: Reader) -> Page[CommitteeRecord]:
    return reader.call_service(Page[CommitteeRecord], queries.list_committees, query)


@router.post("", status_code=201)
def schedule_committee(payload: CommitteeCreate, writer: Writer) -> CommitteeRecord:
    return writer.call_service(CommitteeRecord, meetings.schedule_committee, payload)


@router.get("/{committee_id}")
def get_committee(committee_id: str, reader: Reader) -> CommitteeRecord:
    return reader.call_service(CommitteeRecord, queries.read_committee, committee_id)


@router.patch("/{committee_id}")
def update_committee(committee_id: str, payload: CommitteeUpdate, writer: Writer) -> CommitteeRecord:
    return writer.call_service(CommitteeRecord, meetings.update_committee, committee_id, payload)


@router.post("/{committee_id}/start")
def start_committee(committee_id: str, writer: Writer) -> CommitteeRecord:
    return writer.call_service(CommitteeRecord, meetings.start_committee, committee_id)


@router.post("/{committee_id}/cancel")
def cancel_committee(committee_id: str, writer: Writer) -> CommitteeRecord:
    return writer.call_service(CommitteeRecord, meetings.cancel_committee, committee_id)


@router.post("/{committee_id}/close")
def close_committee(
    committee_id: str, writer: Writer, payload: CommitteeClose | None = None
) -> CommitteeRecord:
    return writer.call_service(
        CommitteeRecord, closing.close_committee, committee_id, payload or CommitteeClose()
    )
