import pytest
from typer.testing import CliRunner

from alcada.scoring.scorecard import TrainingSummary, load_scorecard
from tests.training.factories import build_companies, build_rows, format_csv
from training.cli import app


@pytest.fixture
def csv_path(tmp_path):
    path = tmp_path / "history.csv"
    path.write_text(format_csv(build_rows(build_companies(count=200))))
    return path


def run_training(csv_path, model_path):
    return CliRunner().invoke(app, [str(csv_path), "--output", str(model_path)])


def test_refit_writes_a_model_that_the_server_loads(csv_path, tmp_path):
    run_training(csv_path, tmp_path / "model.json")

    expected_summary = TrainingSummary(source="organization", company_count=200, default_count=50)
    assert load_scorecard(tmp_path / "model.json").training == expected_summary


def test_invalid_file_exits_with_its_cause(csv_path, tmp_path):
    csv_path.write_text(csv_path.read_text().replace("defaulted", "status"))

    result = run_training(csv_path, tmp_path / "model.json")

    assert (result.exit_code, result.stderr) == (1, "Error: missing columns: defaulted\n")


def test_failed_refit_keeps_the_existing_model(csv_path, tmp_path):
    csv_path.write_text("")
    model_path = tmp_path / "model.json"
    model_path.write_text("existing model")

    run_training(csv_path, model_path)

    assert model_path.read_text() == "existing model"
