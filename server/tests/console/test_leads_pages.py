from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.clients import read_json
from tests.support.console import create_browser, read_main_text, upload_lead_file
from tests.support.pages import submit_form
from tests.support.spreadsheets import HEADER, build_csv, build_row

LEAD_FILE = build_csv([HEADER, build_row(), build_row(company_name="Alfa", document_number="1,23E+13")])


@pytest.fixture
def preview(admin_browser, agent_client):
    return upload_lead_file(admin_browser, LEAD_FILE)


@pytest.fixture
def import_result(admin_browser, agent_client, preview):
    return submit_form(admin_browser, preview.url, owner_id=agent_client.user_id)


def list_leads(client):
    return read_json(client.get("/leads"))["items"]


def test_preview_counts_the_rows(preview):
    assert "New leads 1 Already registered 0 Refused rows 1" in read_main_text(preview)


def test_preview_gives_the_reason_for_a_refused_row(preview):
    assert "Row 3 Alfa Document number “1,23E+13”: Excel turned" in read_main_text(preview)


@pytest.mark.usefixtures("preview")
def test_preview_saves_nothing(agent_client):
    assert list_leads(agent_client) == []


@pytest.mark.usefixtures("import_result")
def test_import_gives_the_valid_rows_to_the_owner(agent_client):
    (lead,) = list_leads(agent_client)

    assert (lead["companyName"], lead["ownerId"]) == ("Grãos, Óleos & Cia", agent_client.user_id)


@pytest.mark.usefixtures("import_result")
def test_import_deletes_the_uploaded_file(settings):
    assert list(settings.temporary_directory.iterdir()) == []


@pytest.mark.usefixtures("import_result")
def test_second_upload_has_nothing_to_import(admin_browser):
    assert "This file has no new leads" in read_main_text(upload_lead_file(admin_browser, LEAD_FILE))


def test_preview_is_private_to_its_uploader(preview, other_organization_client):
    response = create_browser(other_organization_client).get(preview.url)

    assert "its preview has expired" in read_main_text(response)


def test_organization_without_agents_is_told_to_invite_one(admin_browser):
    assert "Leads need an owner." in read_main_text(upload_lead_file(admin_browser, LEAD_FILE))


def test_unusable_file_shows_its_cause(admin_browser):
    assert "No header row was found" in read_main_text(upload_lead_file(admin_browser, b"a;b\n1;2"))


def test_file_above_the_default_body_limit_is_accepted(admin_browser):
    content = build_csv([[*HEADER, "Extra"], *[[*build_row(), "x" * 50_000]] * 30])

    assert "New leads 1" in read_main_text(upload_lead_file(admin_browser, content))


def test_file_above_25_megabytes_is_refused(admin_browser):
    assert "larger than 25 MB" in read_main_text(upload_lead_file(admin_browser, bytes(26 * 1024**2)))


def test_template_is_in_the_language_of_the_page(admin_browser):
    response = admin_browser.get("/console/leads/template", headers={"Accept-Language": "pt-BR"})

    assert load_workbook(BytesIO(response.content)).active["A1"].value == "Razão social"


def test_export_holds_the_leads(admin_browser, lead):
    response = admin_browser.get("/console/leads/export")

    assert load_workbook(BytesIO(response.content)).active["A2"].value == lead["companyName"]


def test_export_is_audited(admin_browser):
    admin_browser.get("/console/leads/export")

    assert "Marina Costa exported all leads" in read_main_text(admin_browser.get("/console/audit"))
