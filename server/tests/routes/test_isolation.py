from dataclasses import replace

import pytest

from tests.routes.api_samples import API_READS, API_SAMPLES, API_WRITES, UNUSED_ID
from tests.routes.page_samples import CONSOLE_SAMPLES
from tests.routes.sample_request import send_request
from tests.support.clients import read_error, read_json

PRIVATE_SAMPLES = API_SAMPLES + CONSOLE_SAMPLES
# Each id in a path or a body. An id in a query only filters a list.
REFERENCES = [
    (sample, placeholder)
    for sample in PRIVATE_SAMPLES
    for placeholder in replace(sample, query={}).list_placeholders()
]
FILTERED_LISTS = [sample for sample in API_READS if sample.query and sample.list_placeholders()]
CREATIONS = [sample for sample in API_WRITES if "id" in sample.body | sample.form]


def send_with_foreign_id(server, sample, placeholder):
    return server.send_sample(sample, **{placeholder: server.other_tenant.placeholder_values[placeholder]})


@pytest.mark.parametrize(("sample", "placeholder"), REFERENCES, ids=str)
def test_foreign_id_is_refused_like_an_unknown_id(server, sample, placeholder):
    expected_status = server.send_sample(sample, **{placeholder: UNUSED_ID}).status_code

    response = send_with_foreign_id(server, sample, placeholder)

    assert response.status_code in (404, 422)
    assert response.status_code == expected_status


@pytest.mark.parametrize(("sample", "placeholder"), REFERENCES, ids=str)
def test_foreign_id_changes_nothing(server, sample, placeholder):
    expected_dump = server.dump_database()

    send_with_foreign_id(server, sample, placeholder)

    assert server.dump_database() == expected_dump


@pytest.mark.parametrize("sample", FILTERED_LISTS, ids=str)
def test_list_filtered_by_a_foreign_id_is_empty(server, sample):
    response = server.send_sample(sample, **server.other_tenant.placeholder_values)

    assert response.json()["items"] == []


@pytest.mark.parametrize("sample", CREATIONS, ids=str)
def test_new_record_cannot_take_a_foreign_id(server, sample):
    foreign_sample = sample.fill_placeholders(server.other_tenant.placeholder_values)
    read_json(send_request(server.client, foreign_sample, server.other_tenant.token))

    assert read_error(server.send_sample(sample)) == (409, "record_id_in_use")


@pytest.mark.parametrize("sample", PRIVATE_SAMPLES, ids=str)
def test_response_names_no_foreign_record(server, sample):
    response = server.send_sample(sample)

    foreign_values = server.other_tenant.placeholder_values
    assert [name for name, value in foreign_values.items() if value in response.text] == []
