"""A creation from an app that timed out or was killed can arrive after the deletion of its record."""

import pytest

from tests.routes.api_samples import API_WRITES, UNUSED_ID
from tests.routes.sample_request import SampleRequest
from tests.support.clients import read_error

DELETABLE_PATHS = {sample.path.rpartition("/")[0] for sample in API_WRITES if sample.method == "DELETE"}
CREATIONS = [sample for sample in API_WRITES if sample.method == "POST" and sample.path in DELETABLE_PATHS]


def delete_unknown_record(server, collection_path):
    return server.send_sample(SampleRequest("DELETE", f"{collection_path}/{UNUSED_ID}"))


@pytest.mark.parametrize("sample", CREATIONS, ids=str)
def test_early_deletion_is_not_found(server, sample):
    assert read_error(delete_unknown_record(server, sample.path)) == (404, "not_found")


@pytest.mark.parametrize("sample", CREATIONS, ids=str)
@pytest.mark.parametrize("deletion_count", [1, 2])
def test_late_creation_is_refused(server, sample, deletion_count):
    for _ in range(deletion_count):
        delete_unknown_record(server, sample.path)

    assert read_error(server.send_sample(sample)) == (409, "record_id_in_use")


def test_deletion_cannot_block_an_announced_upload(server):
    upload_sample = next(sample for sample in API_WRITES if sample.path == "/media")
    delete_unknown_record(server, "/leads")

    assert server.send_sample(upload_sample).status_code == 201
