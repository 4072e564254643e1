from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import delete

from alcada.core.clock import get_current_time
from alcada.documents.models import Document
from alcada.jobs import create_scheduler
from alcada.storage.cleanup import remove_abandoned_files
from alcada.storage.files import generate_file_path, write_file_atomically
from tests.support.clients import read_json
from tests.support.uploads import list_stored_files, post_document


def run_job_after(settings, delay):
    with time_machine.travel(get_current_time() + delay):
        remove_abandoned_files(settings)


@pytest.mark.parametrize(("age_minutes", "expected_files"), [(59, ["partial"]), (61, [])])
def test_temporary_file_is_removed_after_an_hour(settings, age_minutes, expected_files):
    settings.temporary_directory.mkdir()
    (settings.temporary_directory / "partial").touch()

    run_job_after(settings, timedelta(minutes=age_minutes))

    assert list_stored_files(settings) == expected_files


def test_stored_file_is_kept(agent_client, settings, lead):
    document = read_json(post_document(agent_client, lead))

    run_job_after(settings, timedelta(days=365))

    assert list_stored_files(settings) == [document["storagePath"]]


def test_file_of_a_deleted_document_is_kept(agent_client, settings, lead):
    document = read_json(post_document(agent_client, lead))
    read_json(agent_client.delete(f"/documents/{document['id']}"))

    run_job_after(settings, timedelta(days=365))

    assert list_stored_files(settings) == [document["storagePath"]]


@pytest.mark.parametrize(("age_minutes", "is_kept"), [(59, True), (61, False)])
def test_file_without_a_row_is_removed_after_an_hour(settings, age_minutes, is_kept):
    file_path = generate_file_path(settings)
    write_file_atomically(settings, file_path, b"content")

    run_job_after(settings, timedelta(minutes=age_minutes))

    assert file_path.exists() == is_kept


def test_checked_file_is_kept_when_the_database_loses_its_row(agent_client, database, settings, lead):
    document = read_json(post_document(agent_client, lead))
    run_job_after(settings, timedelta(days=1))
    with database.begin_write() as db_session:
        db_session.execute(delete(Document))

    run_job_after(settings, timedelta(days=2))

    assert list_stored_files(settings) == [document["storagePath"]]


def test_job_is_scheduled(database, settings, mailer):
    scheduler = create_scheduler(database, settings, mailer)

    assert remove_abandoned_files in [job.func for job in scheduler.get_jobs()]
