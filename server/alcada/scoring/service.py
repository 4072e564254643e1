from zoneinfo import ZoneInfo

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from alcada.accounts.models import Organization
from alcada.audit.service import record_event
from alcada.core.actor import Actor, Role, require_role
from alcada.core.clock import get_current_time
from alcada.core.errors import FieldValidationError, NotFoundError, VersionConflictError
from alcada.core.records import allocate_record_id, apply_changes, compute_changes
from alcada.leads.queries import exclude_deleted_leads, get_lead
from alcada.scoring.models import EvaluationRequest, FinancialStatement
from alcada.scoring.schemas import FinancialFigures, FinancialStatementInput, FinancialStatementRecord

MIN_FISCAL_YEAR = 2000


def select_financial_statements(actor: Actor) -> Select[FinancialStatement]:
    return select(FinancialStatement).where(
        FinancialStatement.org_id == actor.org_id, exclude_deleted_leads(FinancialStatement.lead_id)
    )


def save_financial_statement(
    db_session: Session, actor: Actor, lead_id: str, fiscal_year: int, payload: FinancialStatementInput
) -> FinancialStatement:
    """Insert or replace the lead's statement for `fiscal_year`."""
    lead = get_lead(db_session, actor, lead_id)
    require_role(actor, Role.AGENT, Role.MEMBER, Role.SECRETARY)
    validate_statement(payload, fiscal_year, get_current_year(db_session, actor))
    statement = db_session.scalar(
        select_financial_statements(actor).filter_by(lead_id=lead.id, fiscal_year=fiscal_year)
    )
    check_version(statement, payload.version)

    if statement is None:
        statement = FinancialStatement(
            id=allocate_record_id(db_session, FinancialStatement, payload.id),
            org_id=actor.org_id,
            lead_id=lead.id,
            fiscal_year=fiscal_year,
            version=0,
        )
        db_session.add(statement)
    update_figures(db_session, actor, statement, payload)
    return statement


def update_figures(
    db_session: Session, actor: Actor, statement: FinancialStatement, figures: FinancialFigures
) -> None:
    changes = compute_changes(statement, figures.model_dump(include=set(FinancialFigures.model_fields)))
    if not changes:
        return

    apply_changes(statement, changes)
    statement.version += 1
    statement.entered_by = actor.user_id
    statement.entered_at = get_current_time()
    details = {"fiscal_year": statement.fiscal_year, **changes}
    record_event(
        db_session,
        actor,
        "financial_statement.saved",
        statement.id,
        lead_id=statement.lead_id,
        details=details,
    )
    request_evaluation(db_session, statement.lead_id)


def request_evaluation(db_session: Session, lead_id: str) -> None:
    db_session.merge(EvaluationRequest(lead_id=lead_id, due_at=get_current_time()))


def get_current_year(db_session: Session, actor: Actor) -> int:
    time_zone = ZoneInfo(db_session.get_one(Organization, actor.org_id).time_zone)
    return get_current_time().astimezone(time_zone).year


def validate_statement(figures: FinancialFigures, fiscal_year: int, current_year: int) -> None:
    field_errors = {}
    if not MIN_FISCAL_YEAR <= fiscal_year <= current_year:
        field_errors["fiscalYear"] = f"The fiscal year must be between {MIN_FISCAL_YEAR} and {current_year}."
    if figures.current_assets > figures.total_assets:
        field_errors["currentAssets"] = "Current assets cannot exceed total assets."
    if figures.current_liabilities > figures.total_liabilities:
        field_errors["currentLiabilities"] = "Current liabilities cannot exceed total liabilities."
    if field_errors:
        raise FieldValidationError(field_errors)


def check_version(statement: FinancialStatement | None, expected_version: int | None) -> None:
    current_version = statement.version if statement else 0
    if expected_version in (None, current_version):
        return
    if statement is None:
        raise NotFoundError(expected_version=expected_version)
    raise VersionConflictError(FinancialStatementRecord.model_validate(statement))
