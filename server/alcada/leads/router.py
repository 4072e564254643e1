from typing import Annotated

from fastapi import APIRouter, Query

from alcada.auth.dependencies import Reader, Writer
from alcada.core.pagination import Page, PageQuery
from alcada.core.schemas import Deletion
from alcada.leads import queries, service
from alcada.leads.models import Lead
from alcada.leads.schemas import LeadCreate, LeadRecord, LeadSearchQuery, LeadUpdate

router = APIRouter(prefix="/leads", tags=["leads"])


@router.get("")
def list_leads(query: Annotated[PageQuery, Query()], reader: Reader) -> Page[LeadRecord]:
    return reader.call_service(Page[LeadRecord], queries.list_leads, query)


@router.get("/search")
def search_leads(query: Annotated[LeadSearchQuery, Query()], reader: Reader) -> Page[LeadRecord]:
    return reader.call_service(Page[LeadRecord], queries.search_leads, query)


@router.post("", status_code=201)
def create_lead(payload: LeadCreate, writer: Writer) -> LeadRecord:
    return writer.call_service(LeadRecord, service.create_lead, payload)


@router.get("/{lead_id}")
def get_lead(lead_id: str, reader: Reader) -> LeadRecord:
    return reader.call_service(LeadRecord, queries.get_lead, lead_id)


@router.patch("/{lead_id}")
def update_lead(lead_id: str, payload: LeadUpdate, writer: Writer) -> LeadRecord:
    return writer.call_service(LeadRecord, service.update_lead, lead_id, payload)


@router.delete("/{lead_id}")
def delete_lead(lead_id: str, writer: Writer) -> Deletion:
    return writer.delete_record(Lead, service.delete_lead, lead_id)
