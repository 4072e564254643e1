from typing import Annotated

from fastapi import APIRouter, Query, Response

from alcada.auth.dependencies import Reader, Writer
from alcada.committees import closing, meetings, queries
from alcada.committees.frozen_minutes import read_meeting_record
from alcada.committees.pdf.document import PDF_MEDIA_TYPE
from alcada.committees.pdf.minutes import render_minutes
from alcada.committees.schemas import CommitteeClose, CommitteeCreate, CommitteeRecord, CommitteeUpdate
from alcada.committees.snapshot import MeetingRecord
from alcada.core.pagination import Page, PageQuery

PDF_CONTENT = {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}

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


@router.get("/{committee_id}/minutes.pdf", response_class=Response, responses={200: {"content": PDF_CONTENT}})
def download_minutes(committee_id: str, reader: Reader) -> Response:
    minutes = render_minutes(reader.call_service(MeetingRecord, read_meeting_record, committee_id))
    headers = {"Content-Disposition": f'attachment; filename="{minutes.file_name}"'}
    return Response(minutes.content, headers=headers, media_type=PDF_MEDIA_TYPE)
