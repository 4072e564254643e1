from functools import partial

import pytest

from alcada.core.clock import get_current_time
from alcada.storage.cleanup import MAX_PENDING_FILE_AGE, remove_abandoned_files
from tests.crashes.server_process import AFTER_COMMIT, BEFORE_COMMIT, IDEMPOTENCY_HEADERS
from tests.support.clients import list_synced_records, read_json
from tests.support.uploads import list_stored_files, post_document

BEFORE_RENAME = "alcada.uploads.context.move_file_durably"

pytestmark = pytest.mark.parametrize("crash_point", [BEFORE_RENAME, BEFORE_COMMIT, AFTER_COMMIT])


@pytest.fixture
def upload_document(lead):
    return partial(post_document, lead=lead, headers=IDEMPOTENCY_HEADERS)


def test_retry_after_a_crash_makes_one_document(crash_and_restart, upload_document, crash_point):
    client = crash_and_restart(crash_point, upload_document).client

    document = read_json(upload_document(client))

    assert list_synced_records(client, "documents") == [document]


def test_cleanup_after_a_crash_leaves_exactly_the_files_that_rows_name(
    crash_and_restart, upload_document, settings, time_machine, crash_point
):
    documents = list_synced_records(crash_and_restart(crash_point, upload_document).client, "documents")
    time_machine.move_to(get_current_time() + 2 * MAX_PENDING_FILE_AGE)

    remove_abandoned_files(settings)

    assert list_stored_files(settings) == [document["storagePath"] for document in documents]
