from alcada.core.i18n import Language, format_amount
from alcada.documents.models import DocumentCategory
from alcada.leads.models import Lead
from alcada.scoring.schemas import FinancialStatementInput
from alcada.scoring.service import save_financial_statement
from dev.seed.context import SeedContext
from dev.seed.files import attach_pdf

YEAR_COUNT = 3
AVERAGE_STRENGTH = 0.45


def seed_statements(context: SeedContext, lead: Lead, strength: float) -> None:
    """Save statements interpolated from `AVERAGE_STRENGTH` to `strength`, which ranges from 0 to 1."""
    net_sales = lead.requested_amount * 5.3
    for year_index in range(YEAR_COUNT):
        year_strength = AVERAGE_STRENGTH + (strength - AVERAGE_STRENGTH) * (year_index + 1) / YEAR_COUNT
        net_sales *= 0.85 + 0.36 * year_strength
        figures = compute_figures(net_sales, year_strength)
        fiscal_year = context.start_time.year - YEAR_COUNT + year_index
        payload = FinancialStatementInput.model_validate(figures)
        save_financial_statement(context.db_session, context.get_owner(lead), lead.id, fiscal_year, payload)

    table_rows = [
        (name.replace("_", " ").capitalize(), format_amount(cents, Language.ENGLISH))
        for name, cents in figures.items()
    ]
    attach_pdf(context, lead, DocumentCategory.FINANCIALS, f"Balance sheet {fiscal_year}", table_rows)


def compute_figures(net_sales: float, strength: float) -> dict[str, int]:
    total_assets = net_sales * 0.8
    total_liabilities = total_assets * (0.92 - 0.55 * strength)
    current_liabilities = total_liabilities * 0.55
    figures = {
        "net_sales": net_sales,
        "operating_profit": net_sales * (0.18 * strength - 0.04),
        "net_profit": net_sales * (0.14 * strength - 0.05),
        "depreciation": total_assets * 0.03,
        "current_assets": current_liabilities * (0.7 + 1.4 * strength**2),
        "total_assets": total_assets,
        "current_liabilities": current_liabilities,
        "total_liabilities": total_liabilities,
        "retained_earnings": total_assets * (0.3 * strength - 0.12),
    }
    return {name: int(round(cents, -5)) for name, cents in figures.items()}
