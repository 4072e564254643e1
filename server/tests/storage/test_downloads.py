import pytest

from tests.support.clients import read_error, read_json
from tests.support.sample_files import HTML_CONTENT
from tests.support.uploads import JPEG_CONTENT, post_document, post_media


def download_document(client, document):
    return client.get(f"/documents/{document['id']}/content")


@pytest.fixture(params=["documents", "media"])
def content_url(request, agent_client, lead):
    if request.param == "documents":
        response = post_document(agent_client, lead, JPEG_CONTENT)
    else:
        response = post_media(agent_client, "lead", lead, JPEG_CONTENT)
    return f"/{request.param}/{read_json(response)['id']}/content"


def test_any_member_downloads_the_original_bytes(voter_client, content_url):
    assert voter_client.get(content_url).content == JPEG_CONTENT


def test_download_needs_a_token(anonymous_client, content_url):
    assert read_error(anonymous_client.get(content_url)) == (401, "authentication_required")


def test_another_organization_cannot_download(other_organization_client, content_url):
    assert read_error(other_organization_client.get(content_url)) == (404, "not_found")


@pytest.mark.parametrize(
    ("byte_range", "expected_slice"),
    [("0-1", slice(2)), ("100-", slice(100, None)), ("-16", slice(-16, None))],
)
def test_range_selects_part_of_the_file(agent_client, content_url, byte_range, expected_slice):
    response = agent_client.get(content_url, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, JPEG_CONTENT[expected_slice])


def test_range_beyond_the_end_is_refused(agent_client, content_url):
    assert agent_client.get(content_url, headers={"Range": "bytes=999999-"}).status_code == 416


def test_accented_name_is_encoded_in_the_header(agent_client, lead):
    document = read_json(post_document(agent_client, lead, file_name="Balanço.pdf"))

    response = download_document(agent_client, document)

    assert response.headers["Content-Disposition"] == "attachment; filename*=utf-8''Balan%C3%A7o.pdf"


def test_windows_1252_text_is_not_labelled_as_utf_8(agent_client, lead):
    document = read_json(post_document(agent_client, lead, "São João".encode("cp1252"), "clients.csv"))

    assert download_document(agent_client, document).headers["Content-Type"] == "text/csv"


@pytest.mark.parametrize("file_name", ["page", "page.txt", "page.xml", "page.xls"])
def test_markup_is_never_served_as_a_page(agent_client, lead, file_name):
    document = read_json(post_document(agent_client, lead, HTML_CONTENT, file_name))

    headers = download_document(agent_client, document).headers

    assert "html" not in headers["Content-Type"]
    assert headers["Content-Disposition"].startswith("attachment")
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Content-Security-Policy"] == "default-src 'none'; sandbox"
