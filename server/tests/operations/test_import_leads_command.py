import pytest

from tests.support.clients import read_json
from tests.support.commands import read_failure, run_command
from tests.support.spreadsheets import HEADER, build_csv, build_row


@pytest.fixture
def file_path(tmp_path):
    file_path = tmp_path / "leads.csv"
    file_path.write_bytes(build_csv([HEADER, build_row()]))
    return file_path


def test_leads_go_to_the_owner(file_path, agent_client):
    run_command("import-leads", file_path, "--owner", agent_client.email)

    (lead,) = read_json(agent_client.get("/leads"))["items"]
    assert lead["ownerId"] == agent_client.user_id


def test_second_run_adds_nothing(file_path, agent_client):
    run_command("import-leads", file_path, "--owner", agent_client.email)

    result = run_command("import-leads", file_path, "--owner", agent_client.email)

    assert (result.exit_code, result.output) == (0, "Imported: 0. Already registered: 1.\n")


def test_dry_run_prints_the_leads_without_settings(file_path):
    result = run_command("import-leads", file_path, "--dry-run", ALCADA_DATA_DIRECTORY=None)

    assert result.output.split("\t") == [
        "Grãos, Óleos & Cia",
        "00.987.654/9901-18",
        "Inês Araújo",
        "+5511912340001",
        "R$ 1,234.56",
        "receivables",
        "prospect\n",
    ]


@pytest.mark.parametrize(
    ("rows", "expected_prefix"),
    [
        ([build_row(requested_amount="1.234")], "Row 2: Requested amount “1.234”: The amount is ambiguous"),
        ([], "The file has no leads"),
    ],
)
def test_refusal_fails_with_its_cause(file_path, rows, expected_prefix):
    file_path.write_bytes(build_csv([HEADER, *rows]))

    assert read_failure(run_command("import-leads", file_path, "--dry-run")).startswith(expected_prefix)


def test_owner_is_required(file_path):
    assert "Pass --owner EMAIL" in read_failure(run_command("import-leads", file_path))


def test_owner_must_be_an_agent(file_path, admin_client):
    result = run_command("import-leads", file_path, "--owner", admin_client.email)

    assert "active sales agent" in read_failure(result)
