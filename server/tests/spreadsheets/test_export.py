from io import BytesIO

import pytest
from openpyxl import load_workbook

from alcada.core.i18n import Language
from alcada.leads.schemas import LeadCreate
from alcada.spreadsheets.export import build_template, export_leads
from alcada.spreadsheets.parser import parse_lead_file
from tests.support.leads import build_lead_payload, create_lead
from tests.support.spreadsheets import build_row


def export_workbook(database, client, language=Language.ENGLISH):
    with database.begin_read() as db_session:
        return export_leads(db_session, client.actor, language)


def load_worksheet(content):
    return load_workbook(BytesIO(content)).active


@pytest.mark.parametrize("company_name", ["=1+1", "+55", "@SUM(A1)", "#N/A", "007"])
def test_text_stays_text(database, admin_client, agent_client, company_name):
    create_lead(agent_client, companyName=company_name)

    cell = load_worksheet(export_workbook(database, admin_client))["A2"]

    assert (cell.value, cell.data_type) == (company_name, "s")


def test_characters_that_xml_forbids_are_dropped(database, admin_client, agent_client):
    create_lead(agent_client, companyName="Al\x00\x0b\ufffffa")

    assert load_worksheet(export_workbook(database, admin_client))["A2"].value == "Alfa"


def test_deleted_lead_is_excluded(database, admin_client, agent_client, lead):
    agent_client.delete(f"/leads/{lead['id']}")

    assert load_worksheet(export_workbook(database, admin_client)).max_row == 1


@pytest.mark.usefixtures("lead")
def test_lead_of_another_organization_is_excluded(database, other_organization_client):
    assert load_worksheet(export_workbook(database, other_organization_client)).max_row == 1


@pytest.mark.parametrize("language", Language)
def test_export_imports_as_the_same_lead(database, admin_client, agent_client, language):
    payload = build_lead_payload(
        requestedAmount=1_234_56, product="receivables", stage="lost", lostReason="Taxa", notes="=1+1\nLigar"
    )
    create_lead(agent_client, **payload)

    parsed_file = parse_lead_file(export_workbook(database, admin_client, language))

    assert parsed_file.leads == [LeadCreate(**payload)]


@pytest.mark.parametrize("language", Language)
def test_every_column_of_the_template_is_imported(language):
    workbook = load_workbook(BytesIO(build_template(language)))
    workbook.active.append(build_row())
    output = BytesIO()
    workbook.save(output)

    parsed_file = parse_lead_file(output.getvalue())

    assert (len(parsed_file.leads), parsed_file.ignored_columns) == (1, [])
