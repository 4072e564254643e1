import pytest
from sqlalchemy import text

from alcada.accounts.invitations import INVITATION_LIFETIME
from alcada.core.clock import get_current_time
from tests.support.clients import read_json
from tests.support.commands import read_failure, read_printed_url, run_command
from tests.support.pages import submit_form
from tests.support.sign_in import PASSWORD, open_session, parse_query

ADMIN_EMAIL = "marina@example.com"
CREATE_ARGUMENTS = ("create-organization", "Ipê Crédito", "--admin-email", ADMIN_EMAIL)


def test_help_needs_no_settings():
    assert run_command("serve", "--help", ALCADA_SECRET_KEY=None).exit_code == 0


@pytest.mark.parametrize(
    ("environment", "expected_text"),
    [
        ({"ALCADA_SECRET_KEY": None}, "ALCADA_SECRET_KEY: Field required"),
        ({"ALCADA_SECRET_KEY": "short"}, "ALCADA_SECRET_KEY: Value should have at least 32"),
        ({"ALCADA_PUBLIC_URL": "http://alcada.test"}, "ALCADA_PUBLIC_URL:"),
        ({"ALCADA_CORS_ORIGINS": "a,b"}, "A list must be written as JSON."),
        ({}, "The server is HTTPS only."),
        ({"ALCADA_TRUSTED_PROXY": "*"}, "ALCADA_TRUSTED_PROXY:"),
        ({"ALCADA_TLS_KEY_FILE": __file__}, "must be set together"),
        (
            {"ALCADA_TRUSTED_PROXY": "127.0.0.1", "ALCADA_SMTP_HOST": "smtp.test"},
            "ALCADA_SMTP_SENDER is required",
        ),
    ],
)
def test_serve_names_the_invalid_setting(environment, expected_text):
    assert expected_text in read_failure(run_command("serve", **environment))


def test_settings_are_read_from_the_env_file(tmp_path):
    (tmp_path / ".env").write_text(f"ALCADA_SECRET_KEY={'k' * 32}\nALCADA_SMTP_PORT=587\n")

    result = run_command("migrate", ALCADA_SECRET_KEY=None)

    assert result.exit_code == 0


@pytest.mark.parametrize("arguments", [("serve",), CREATE_ARGUMENTS])
def test_unmigrated_database_is_refused_with_the_command_to_run(tmp_path, arguments):
    result = run_command(*arguments, ALCADA_DATA_DIRECTORY=str(tmp_path / "empty"))

    assert "python -m alcada migrate" in read_failure(result)


@pytest.mark.parametrize("command", ["serve", "migrate"])
def test_database_of_a_newer_release_is_refused(database, command):
    with database.begin_write() as db_session:
        db_session.execute(text("UPDATE alembic_version SET version_num = '9999'"))

    result = run_command(command)

    assert "needs a newer release" in read_failure(result)


def test_migrate_prepares_an_empty_directory(tmp_path, monkeypatch):
    monkeypatch.setenv("ALCADA_DATA_DIRECTORY", str(tmp_path / "empty"))

    run_command("migrate")

    assert run_command(*CREATE_ARGUMENTS).exit_code == 0


def test_new_database_is_readable_only_by_its_owner(tmp_path):
    run_command("migrate", ALCADA_DATA_DIRECTORY=str(tmp_path))

    assert (tmp_path / "alcada.sqlite3").stat().st_mode & 0o777 == 0o600


def test_printed_link_creates_the_first_admin(anonymous_client):
    url = read_printed_url(run_command(*CREATE_ARGUMENTS))

    submit_form(anonymous_client, url, name="Marina Costa", password=PASSWORD)

    profile = read_json(open_session(anonymous_client, ADMIN_EMAIL))
    assert (profile["organization"]["name"], profile["user"]["roles"]) == ("Ipê Crédito", ["admin"])


def test_printed_token_is_not_stored(settings):
    token = parse_query(read_printed_url(run_command(*CREATE_ARGUMENTS)))["token"]

    database_bytes = settings.database_path.read_bytes()
    assert ADMIN_EMAIL.encode() in database_bytes
    assert token.encode() not in database_bytes


@pytest.mark.parametrize(
    ("option", "value"),
    [("--admin-email", "marina"), ("--admin-email", "joão@example.com"), ("--time-zone", "Brasilia")],
)
def test_create_organization_names_the_invalid_value(option, value):
    assert f"Invalid value '{value}'" in read_failure(run_command(*CREATE_ARGUMENTS, option, value))


def test_member_cannot_become_the_admin_of_another_organization(agent_client):
    result = run_command(*CREATE_ARGUMENTS, "--admin-email", agent_client.email)

    assert "already belongs to an organization" in read_failure(result)


def test_recovery_link_resets_the_password_of_a_member(anonymous_client, admin_client):
    url = read_printed_url(run_command("recover-account", admin_client.email))

    submit_form(anonymous_client, url, password=PASSWORD)

    assert open_session(anonymous_client, admin_client.email).status_code == 200


def test_recovery_link_renews_an_expired_invitation(anonymous_client, time_machine):
    run_command(*CREATE_ARGUMENTS)
    time_machine.move_to(get_current_time() + INVITATION_LIFETIME)

    url = read_printed_url(run_command("recover-account", ADMIN_EMAIL))

    assert anonymous_client.get(url).status_code == 200


def test_recovery_of_an_unknown_email_is_refused():
    assert "No member or invitation" in read_failure(run_command("recover-account", ADMIN_EMAIL))
