import shutil

import pytest

from alcada.accounts.models import Organization
from alcada.operations import backup
from tests.support.clients import read_error, read_json
from tests.support.commands import read_failure, run_command
from tests.support.sample_files import PDF_CONTENT
from tests.support.uploads import list_stored_files, post_document, post_media


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backup"


def restore_after_data_loss(settings, database, backup_directory):
    database.close()
    shutil.rmtree(settings.data_directory)
    return run_command("restore", backup_directory)


def test_restored_document_can_be_downloaded(settings, database, backup_directory, agent_client, lead):
    document = read_json(post_document(agent_client, lead))
    run_command("backup", backup_directory)

    restore_after_data_loss(settings, database, backup_directory)

    assert agent_client.get(f"/documents/{document['id']}/content").content == PDF_CONTENT


def test_backup_during_uploads_holds_the_files_that_its_rows_name(
    settings, database, backup_directory, agent_client, lead, monkeypatch
):
    snapshot_database = backup.snapshot_database

    def snapshot_between_uploads(*paths):
        read_json(post_media(agent_client, "lead", lead))
        snapshot_database(*paths)
        read_json(post_media(agent_client, "lead", lead))

    with monkeypatch.context() as patch:
        patch.setattr(backup, "snapshot_database", snapshot_between_uploads)
        run_command("backup", backup_directory)

    restore_after_data_loss(settings, database, backup_directory)

    (media_item,) = read_json(agent_client.get("/sync"))["mediaItems"]
    assert list_stored_files(settings) == [media_item["storagePath"]]


def test_backup_omits_a_write_in_progress(settings, database, backup_directory, agent_client, organization):
    with database.begin_write() as db_session:
        db_session.get_one(Organization, organization.id).name = "Uncommitted"
        db_session.flush()
        run_command("backup", backup_directory)

    restore_after_data_loss(settings, database, backup_directory)

    assert read_json(agent_client.post("/auth/session"))["organization"]["name"] == organization.name


@pytest.mark.parametrize("earlier_restore_count", [0, 1])
def test_restore_expires_sync_cursors(
    settings, database, backup_directory, agent_client, earlier_restore_count
):
    run_command("backup", backup_directory)
    for _ in range(earlier_restore_count):
        restore_after_data_loss(settings, database, backup_directory)
    cursor = read_json(agent_client.get("/sync"))["cursor"]

    restore_after_data_loss(settings, database, backup_directory)

    assert read_error(agent_client.get("/sync", params={"cursor": cursor})) == (410, "cursor_expired")


@pytest.mark.parametrize("command", ["backup", "restore"])
def test_existing_data_is_not_overwritten(backup_directory, command):
    run_command("backup", backup_directory)

    result = run_command(command, backup_directory)

    assert "already holds data" in read_failure(result)


def test_backup_with_a_missing_file_restores_nothing(
    settings, database, backup_directory, agent_client, lead
):
    storage_path = read_json(post_document(agent_client, lead))["storagePath"]
    run_command("backup", backup_directory)
    (backup_directory / "files" / storage_path).unlink()

    result = restore_after_data_loss(settings, database, backup_directory)

    assert storage_path in read_failure(result)
    assert list(settings.data_directory.iterdir()) == []


def test_directory_without_a_backup_is_refused(backup_directory):
    assert "does not exist" in read_failure(run_command("restore", backup_directory))
