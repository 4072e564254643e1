from typing import Annotated

from fastapi import APIRouter, Query

from alcada.auth.dependencies import Reader, Writer
from alcada.core.pagination import Page
from alcada.core.schemas import Deletion
from alcada.visits import queries, service
from alcada.visits.models import Visit
from alcada.visits.schemas import VisitCreate, VisitQuery, VisitRecord, VisitUpdate

router = APIRouter(prefix="/visits", tags=["visits"])


@router.get("")
def list_visits(query: Annotated[VisitQuery, Query()], reader: Reader) -> Page[VisitRecord]:
    return reader.call_service(Page[VisitRecord], queries.list_visits, query)


@router.post("", status_code=201)
def create_visit(payload: VisitCreate, writer: Writer) -> VisitRecord:
    return writer.call_service(VisitRecord, service.create_visit, payload)


@router.patch("/{visit_id}")
def update_visit(visit_id: str, payload: VisitUpdate, writer: Writer) -> VisitRecord:
    return writer.call_service(VisitRecord, service.update_visit, visit_id, payload)


@router.delete("/{visit_id}")
def delete_visit(visit_id: str, writer: Writer) -> Deletion:
    return writer.delete_record(Visit, service.delete_visit, visit_id)
