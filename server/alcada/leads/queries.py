from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from alcada.core.actor import Actor
from alcada.core.pagination import PageQuery, RowPage, fetch_page
from alcada.core.records import get_one
from alcada.leads.models import Lead, StageChange
from alcada.leads.schemas import LeadSearchQuery
from alcada.leads.search_text import parse_search_terms


def select_leads(actor: Actor) -> Select[Lead]:
    return select(Lead).where(Lead.org_id == actor.org_id, Lead.deleted_at.is_(None))


def exclude_deleted_leads(lead_id_column: InstrumentedAttribute[str | None]) -> ColumnElement[bool]:
    """Build the condition that hides the children of a deleted lead, whose rows remain for audit."""
    return ~exists().where(Lead.id == lead_id_column, Lead.deleted_at.is_not(None))


def select_stage_changes(actor: Actor) -> Select[StageChange]:
    return select(StageChange).where(
        StageChange.org_id == actor.org_id, exclude_deleted_leads(StageChange.lead_id)
    )


def get_lead(db_session: Session, actor: Actor, lead_id: str) -> Lead:
    return get_one(db_session, select_leads(actor).where(Lead.id == lead_id))


def list_leads(db_session: Session, actor: Actor, query: PageQuery) -> RowPage[Lead]:
    return fetch_page(db_session, select_leads(actor), Lead.search_text, query)


def search_leads(db_session: Session, actor: Actor, query: LeadSearchQuery) -> RowPage[Lead]:
    terms = parse_search_terms(query.q)
    if not terms:
        return RowPage([], None)
    conditions = (Lead.search_text.contains(term, autoescape=True) for term in terms)
    return fetch_page(db_session, select_leads(actor).where(*conditions), Lead.search_text, query)
