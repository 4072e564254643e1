"""Changes one part of each valid request, so that the input passes the checks of all the other parts."""

from dataclasses import replace

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from alcada.pages.cookies import COOKIE_PREFIX
from tests.routes import strategies
from tests.routes.api_samples import API_SAMPLES, API_WRITES
from tests.routes.page_samples import CONSOLE_SAMPLES, PUBLIC_SAMPLES
from tests.routes.sample_request import SampleRequest, build_credential_headers, send_request

PAGE_SAMPLES = CONSOLE_SAMPLES + PUBLIC_SAMPLES
ALL_SAMPLES = API_SAMPLES + PAGE_SAMPLES
FIELD_VALUES = {"query": strategies.texts, "form": strategies.texts, "body": strategies.json_values}
FIELD_LOCATIONS = [
    (sample, location) for sample in ALL_SAMPLES for location in FIELD_VALUES if getattr(sample, location)
]
# The requests that read back, and typeset, whatever a write has stored.
READ_BACK_SAMPLES = [
    SampleRequest("GET", "/sync"),
    SampleRequest("GET", "/console/audit"),
    SampleRequest("GET", "/console/leads/export"),
    SampleRequest("POST", "/committees/$started_committee/close"),
    SampleRequest("GET", "/committees/$started_committee/minutes.pdf"),
]

# Each test runs once per route, so it takes a tenth of the profile's examples.
per_route_settings = hypothesis_settings(
    max_examples=hypothesis_settings().max_examples // 10,
    # `prepare_sample` restores the fixture's data for each example that writes.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def prepare_sample(server, sample):
    if sample.method != "GET":
        server.restore_data()
    return sample.fill_placeholders(server.tenant.placeholder_values)


def replace_one_field(data, sample, location):
    fields = data.draw(strategies.replace_one_value(getattr(sample, location), FIELD_VALUES[location]))
    return replace(sample, **{location: fields})


def fetch_status(server, sample, **options):
    return send_request(server.client, sample, server.tenant.token, **options).status_code


@pytest.mark.parametrize(("sample", "location"), FIELD_LOCATIONS, ids=str)
@per_route_settings
@given(data=st.data())
def test_field_causes_no_server_error(server, sample, location, data):
    sample = replace_one_field(data, prepare_sample(server, sample), location)

    assert fetch_status(server, sample) < 500


@pytest.mark.parametrize(
    ("sample", "location"), [pair for pair in FIELD_LOCATIONS if pair[0] in API_WRITES], ids=str
)
@per_route_settings
@given(data=st.data())
def test_accepted_field_can_be_read_back(server, sample, location, data):
    sample = replace_one_field(data, prepare_sample(server, sample), location)

    is_refused = fetch_status(server, sample) >= 400

    assert is_refused or all(server.send_sample(read).status_code < 500 for read in READ_BACK_SAMPLES)


@pytest.mark.parametrize("sample", [sample for sample in ALL_SAMPLES if sample.path.count("/") > 1], ids=str)
@per_route_settings
@given(data=st.data())
def test_path_segment_causes_no_server_error(server, sample, data):
    sample = prepare_sample(server, sample)
    segments = sample.path.split("/")
    segments[data.draw(st.integers(2, len(segments) - 1))] = data.draw(strategies.path_segments)

    assert fetch_status(server, replace(sample, path="/".join(segments))) < 500


@pytest.mark.parametrize("sample", ALL_SAMPLES, ids=str)
@per_route_settings
@given(name=st.sampled_from(strategies.HEADER_NAMES), value=strategies.header_values)
def test_header_causes_no_server_error(server, sample, name, value):
    assert fetch_status(server, prepare_sample(server, sample), headers={name: value}) < 500


@pytest.mark.parametrize("sample", PAGE_SAMPLES, ids=str)
@per_route_settings
@given(name=st.sampled_from(["csrf", "language", "notice", "session"]), value=strategies.header_values)
def test_cookie_causes_no_server_error(server, sample, name, value):
    valid_cookies = build_credential_headers(sample, server.tenant.token)["Cookie"]
    headers = {"Cookie": f"{valid_cookies}; {COOKIE_PREFIX}{name}=".encode() + value}

    assert fetch_status(server, prepare_sample(server, sample), headers=headers) < 500


@pytest.mark.parametrize("sample", [sample for sample in ALL_SAMPLES if sample.body or sample.form], ids=str)
@per_route_settings
@given(data=st.data())
def test_malformed_body_causes_no_server_error(server, sample, data):
    sample = prepare_sample(server, sample)
    valid_content = sample.encode_content()
    content = data.draw(st.sampled_from(strategies.EDGE_CONTENTS) | strategies.corrupt_content(valid_content))

    assert fetch_status(server, sample, content=content) < 500


@pytest.mark.parametrize("sample", [sample for sample in ALL_SAMPLES if sample.file_content], ids=str)
@per_route_settings
@given(data=st.data(), file_name=strategies.texts)
def test_corrupt_file_causes_no_server_error(server, sample, data, file_name):
    file_content = data.draw(strategies.corrupt_content(sample.file_content))
    sample = replace(prepare_sample(server, sample), file_content=file_content, file_name=file_name)

    assert fetch_status(server, sample) < 500


@hypothesis_settings(per_route_settings, max_examples=hypothesis_settings().max_examples)
@given(sequence=strategies.texts | st.integers().map(str))
def test_sequence_of_a_valid_cursor_causes_no_server_error(server, sequence):
    scope = server.send_sample(SampleRequest("GET", "/sync")).json()["cursor"].rpartition(".")[0]
    sample = SampleRequest("GET", "/sync", query={"cursor": f"{scope}.{sequence}"})

    assert fetch_status(server, sample) in (200, 410)
