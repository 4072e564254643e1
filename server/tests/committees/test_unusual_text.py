import pytest

from alcada.accounts.models import Organization, User
from alcada.committees.pdf.text import split_printable_lines
from alcada.committees.publication import publish_meeting
from alcada.leads.models import Lead
from tests.support.clients import read_json, update_row
from tests.support.committees import (
    add_attachment,
    cast_vote,
    close_committee,
    decide_item,
    deliver_mail,
    download_extract,
    download_minutes,
    patch_committee,
)
from tests.support.pdf import read_pdf_pages, read_pdf_text

TEXT_PATTERNS = {
    "markup": "<b>A & B</i> <img src='x'/> &amp; {name} ",
    "emoji": "👩🏽‍💼 信用 مرحبا ",
    "control characters": "a\x00\x1b\u202e\t",
    "line breaks": "line\r\n",
    "one word": "W",
}


def repeat_text(pattern, length):
    return (pattern * length)[:length]


@pytest.mark.parametrize(
    ("text", "expected_lines"),
    [
        ("Ok 👍", ["Ok □"]),
        ("Sa\u0303o Joa\u0303o", ["São João"]),
        ("a\x00b\u202ec", ["abc"]),
        ("first\r\n\n \nsecond", ["first", "second"]),
    ],
)
def test_text_is_reduced_to_printable_lines(text, expected_lines):
    assert split_printable_lines(text) == expected_lines


@pytest.mark.parametrize("pattern", TEXT_PATTERNS.values(), ids=TEXT_PATTERNS)
def test_meeting_is_published_with_every_field_at_its_limit(
    database, settings, organization, secretary_client, voter_client, started_committee, agenda_item, pattern
):
    name, text = repeat_text(pattern, 200), repeat_text(pattern, 1000)
    terms = {"guarantees": text, "conditions": text}
    update_row(database, Organization, organization.id, name=name)
    update_row(database, User, voter_client.user_id, name=name)
    update_row(database, Lead, agenda_item["leadId"], company_name=name)
    add_attachment(database, started_committee, file_name=name)
    read_json(cast_vote(voter_client, agenda_item, comment=text))
    read_json(decide_item(secretary_client, agenda_item, reason=text, justification=text, terms=terms))
    read_json(patch_committee(secretary_client, started_committee, minutes=repeat_text(pattern, 5000)))
    read_json(close_committee(secretary_client, started_committee))

    publish_meeting(database, settings, started_committee["id"])

    assert len(read_pdf_pages(download_extract(voter_client, agenda_item).content)) == 1
    assert len(deliver_mail(database)) == 3


@pytest.mark.parametrize(
    "pattern", ["§", "§§§§ ", "§" * 79 + "\n"], ids=["one word", "one paragraph", "many lines"]
)
def test_long_minutes_are_printed_in_full(secretary_client, started_committee, pattern):
    minutes = repeat_text(pattern, 50_000)
    patch_committee(secretary_client, started_committee, minutes=minutes)
    close_committee(secretary_client, started_committee)

    text = read_pdf_text(download_minutes(secretary_client, started_committee).content)

    assert text.count("§") == minutes.count("§")


def test_fields_taller_than_a_page_are_printed_in_full(
    secretary_client, voter_client, started_committee, agenda_item
):
    cast_vote(voter_client, agenda_item, comment="§\n" * 500)
    decide_item(secretary_client, agenda_item, justification="¶\n" * 500)
    close_committee(secretary_client, started_committee)

    text = read_pdf_text(download_minutes(secretary_client, started_committee).content)

    assert (text.count("§"), text.count("¶")) == (500, 500)


def test_markup_is_printed_as_text(secretary_client, started_committee):
    patch_committee(secretary_client, started_committee, minutes=TEXT_PATTERNS["markup"])
    close_committee(secretary_client, started_committee)

    assert TEXT_PATTERNS["markup"] in read_pdf_text(
        download_minutes(secretary_client, started_committee).content
    )


def test_company_name_cannot_add_a_mail_header(database, settings, secretary_client, started_committee, lead):
    update_row(database, Lead, lead["id"], company_name="<b>A & B\r\nBcc: other@example.com")
    close_committee(secretary_client, started_committee)

    publish_meeting(database, settings, started_committee["id"])

    message = deliver_mail(database)[0]
    assert (message["Subject"], message["Bcc"]) == ("Postponed: <b>A & B Bcc: other@example.com", None)
