import pytest

from tests.support.clients import read_json
from tests.support.console import read_input_value, read_main_text
from tests.support.pages import submit_form


def submit_organization(browser, **overrides):
    fields = {"name": "Aurora", "language": "pt-BR", "time_zone": "America/Manaus", "quorum": ""}
    return submit_form(browser, "/console/organization", **fields | overrides)


@pytest.mark.parametrize(("quorum_text", "expected_quorum"), [("3", 3), ("", None)])
def test_saved_settings_reach_the_app(admin_browser, agent_client, quorum_text, expected_quorum):
    submit_organization(admin_browser, quorum=quorum_text)

    organization = read_json(agent_client.post("/auth/session"))["organization"]
    expected = {
        "name": "Aurora",
        "language": "pt-BR",
        "timeZone": "America/Manaus",
        "quorum": expected_quorum,
    }
    assert expected.items() <= organization.items()


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"quorum": "0"}, "Enter a whole number"),
        ({"quorum": "três"}, "Enter a whole number"),
        ({"time_zone": "Brasília"}, "Choose a time zone."),
    ],
)
def test_refused_form_keeps_what_was_typed(admin_browser, overrides, expected_message):
    response = submit_organization(admin_browser, **overrides)

    assert expected_message in read_main_text(response)
    assert read_input_value(response, "name") == "Aurora"


@pytest.mark.usefixtures("voter_client")
def test_quorum_above_the_voter_count_shows_a_warning(admin_browser):
    assert "no meeting can reach it" in read_main_text(submit_organization(admin_browser, quorum="2"))
