import pytest

from alcada.accounts.models import Organization
from alcada.core.i18n import Language
from alcada.leads.models import Lead
from alcada.scoring.evaluation import evaluate_lead
from alcada.scoring.scorecard import compute_score
from tests.scoring.factories import SCORECARD
from tests.support.clients import update_row
from tests.support.leads import create_lead
from tests.support.statements import save_statement


@pytest.fixture
def statement(agent_client, lead):
    return save_statement(agent_client, lead, 2024)


@pytest.fixture
def model_path(tmp_path):
    return tmp_path / "scorecard.json"


def run_evaluation(database, lead, scorecard_path=None):
    with database.begin_read() as db_session:
        return evaluate_lead(db_session, db_session.get_one(Lead, lead["id"]), scorecard_path)


@pytest.mark.usefixtures("statement")
def test_bundled_model_is_the_default(database, lead):
    evaluation = run_evaluation(database, lead)

    assert evaluation.score == compute_score({ratio.key: ratio.value for ratio in evaluation.ratios})


@pytest.mark.usefixtures("statement")
def test_configured_model_replaces_the_bundled_one(database, lead, model_path):
    model_path.write_text(SCORECARD.model_dump_json())

    evaluation = run_evaluation(database, lead, model_path)

    assert (evaluation.score, evaluation.model_version) == (530, "test-model")


def test_evaluation_keeps_its_inputs_oldest_first(agent_client, database, lead, statement):
    earlier_statement = save_statement(agent_client, lead, 2023)

    evaluation = run_evaluation(database, lead)

    assert evaluation.model_dump(mode="json", by_alias=True)["statements"] == [earlier_statement, statement]


@pytest.mark.usefixtures("statement")
def test_evaluation_uses_the_organizations_language(database, organization, lead):
    update_row(database, Organization, organization.id, language=Language.PORTUGUESE)

    assert run_evaluation(database, lead).criteria[0].name == "Rentabilidade"


@pytest.mark.usefixtures("statement")
def test_lead_without_statements_is_pending(agent_client, database):
    evaluation = run_evaluation(database, create_lead(agent_client))

    assert (evaluation.score, evaluation.criteria, evaluation.pending_reason) == (None, [], "no_statements")


@pytest.mark.usefixtures("statement")
def test_missing_model_gives_a_pending_evaluation(database, lead, model_path):
    evaluation = run_evaluation(database, lead, model_path)

    assert (evaluation.score, evaluation.pending_reason) == (None, "model_unavailable")


@pytest.mark.usefixtures("statement")
@pytest.mark.parametrize("content", [b"", b"{}", b'{"format_version": 1', b"\xff\xfe\x00"])
def test_corrupt_model_gives_a_pending_evaluation(database, lead, model_path, content):
    model_path.write_bytes(content)

    assert run_evaluation(database, lead, model_path).pending_reason == "model_unavailable"


@pytest.mark.usefixtures("statement")
def test_ratios_are_available_without_the_model(database, lead, model_path):
    assert run_evaluation(database, lead, model_path).ratios == run_evaluation(database, lead).ratios


@pytest.mark.usefixtures("statement")
def test_replaced_model_applies_without_a_restart(database, lead, model_path):
    model_path.write_text(SCORECARD.model_dump_json())
    run_evaluation(database, lead, model_path)

    model_path.write_text(SCORECARD.model_copy(update={"version": "refitted"}).model_dump_json())

    assert run_evaluation(database, lead, model_path).model_version == "refitted"
