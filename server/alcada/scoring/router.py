from fastapi import APIRouter

from alcada.auth.dependencies import Writer
from alcada.scoring import service
from alcada.scoring.schemas import FinancialStatementInput, FinancialStatementRecord

router = APIRouter(tags=["scoring"])


@router.put("/leads/{lead_id}/financial-statements/{fiscal_year}")
def save_financial_statement(
    lead_id: str, fiscal_year: int, payload: FinancialStatementInput, writer: Writer
) -> FinancialStatementRecord:
    return writer.call_service(
        FinancialStatementRecord, service.save_financial_statement, lead_id, fiscal_year, payload
    )
