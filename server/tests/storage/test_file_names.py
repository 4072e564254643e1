import unicodedata
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from alcada.storage.metadata import sanitize_file_name
from tests.support.clients import read_json
from tests.support.uploads import list_stored_files, post_document


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        (unicodedata.normalize("NFD", "Cessão.pdf"), "Cessão.pdf"),
        ("../../contract.pdf", "contract.pdf"),
        ("C:\\Users\\ana\\contract.pdf", "contract.pdf"),
        ("first\r\nsecond.pdf", "first second.pdf"),
        ('"final"?.pdf', "_final__.pdf"),
        ("con\x00tract\u202e.pdf", "contract.pdf"),
        ("..", "file"),
        ("", "file"),
    ],
)
def test_file_name_is_sanitized(file_name, expected_name):
    assert sanitize_file_name(file_name) == expected_name


@given(st.text())
def test_sanitized_name_is_one_printable_path_segment(file_name):
    sanitized_name = sanitize_file_name(file_name)

    assert sanitized_name.strip(".")
    assert sanitized_name.isprintable()
    assert set(sanitized_name).isdisjoint("/\\")


def test_accented_name_is_preserved(agent_client, lead):
    response = post_document(agent_client, lead, file_name="Balanço São João nº 2.pdf")

    assert read_json(response)["fileName"] == "Balanço São João nº 2.pdf"


def test_file_name_field_overrides_the_name_of_the_part(agent_client, lead):
    response = post_document(agent_client, lead, file_name="7f3a.tmp", fileName="Cessão.pdf")

    assert read_json(response)["fileName"] == "Cessão.pdf"


def test_long_name_is_truncated_at_a_character_boundary(agent_client, lead):
    response = post_document(agent_client, lead, file_name=f"a{'ç' * 300}.pdf")

    assert read_json(response)["fileName"] == f"a{'ç' * 99}.pdf"


def test_storage_name_is_generated(agent_client, settings, lead):
    post_document(agent_client, lead, file_name="../contract.pdf")

    [storage_name] = list_stored_files(settings)
    assert str(UUID(storage_name)) == storage_name
