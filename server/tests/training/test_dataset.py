import pytest

from tests.training.factories import build_companies, build_rows, format_csv
from training.dataset import TrainingDataError, read_companies

COMPANIES = build_companies(count=120)
CSV_TEXT = format_csv(build_rows(COMPANIES))


@pytest.fixture
def rows():
    return build_rows(COMPANIES)


@pytest.fixture
def read_content(tmp_path):
    def read_bytes(content):
        csv_path = tmp_path / "history.csv"
        csv_path.write_bytes(content)
        return read_companies(csv_path)

    return read_bytes


@pytest.fixture
def read_rows(read_content):
    return lambda rows: read_content(format_csv(rows).encode())


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CSV_TEXT.encode(), id="utf-8"),
        pytest.param(CSV_TEXT.replace("\n", "\r\n").encode("utf-8-sig"), id="bom-crlf"),
        pytest.param(CSV_TEXT.replace(",", "\t").encode("utf-16"), id="utf-16-tabs"),
        pytest.param(CSV_TEXT.replace(",", ";").replace(".", ",").encode(), id="decimal-comma"),
        pytest.param(f"Histórico de crédito\n\n{CSV_TEXT},,\n".encode("cp1252"), id="title-and-empty-rows"),
        pytest.param(CSV_TEXT.upper().replace("_", " ").encode(), id="upper-case-header"),
        pytest.param(CSV_TEXT.replace(",1\n", ",1.0\n").encode(), id="decimal-outcome"),
    ],
)
def test_spreadsheet_exports_are_read_identically(read_content, content):
    assert read_content(content) == COMPANIES


def test_unknown_column_is_ignored(read_rows, rows):
    assert read_rows([['"Acme, S.A."', *row] for row in rows]) == COMPANIES


def test_empty_cell_is_a_missing_value(read_rows, rows):
    rows[1][0] = ""

    assert "operating_margin" not in read_rows(rows)[0].ratios


def test_percent_cell_is_read_as_a_fraction(read_rows, rows):
    rows[1][0] = "12.5%"

    assert read_rows(rows)[0].ratios["operating_margin"] == 0.125


@pytest.mark.parametrize(
    ("row_index", "column_index", "cell", "expected_message"),
    [
        (0, 1, "growth", "missing columns: sales_growth"),
        (0, 1, "sales_growth,sales_growth", "duplicate columns: sales_growth"),
        (3, 0, "n/a", "line 4: operating_margin must be a finite number.*'n/a'"),
        (3, 0, "inf", "line 4: operating_margin must be a finite number.*'inf'"),
        (3, 0, '"1,234"', "a comma .'1,234' on line 4"),
        (3, 0, "0,5", "line 4: expected 7 cells; found 8"),
        (3, 0, '"0.5', "not valid CSV"),
        (3, 6, "2", "line 4: defaulted must be 0 or 1; found '2'"),
        (3, 6, "", "line 4: defaulted must be 0 or 1; found ''"),
    ],
)
def test_invalid_cell_is_reported_with_its_cause(
    read_rows, rows, row_index, column_index, cell, expected_message
):
    rows[row_index][column_index] = cell

    with pytest.raises(TrainingDataError, match=expected_message):
        read_rows(rows)


@pytest.mark.parametrize(
    ("column_index", "cell", "expected_message"),
    [
        (0, "", "operating_margin is empty in every row"),
        (0, "9.4", "operating_margin has a median magnitude of 9.4"),
        (6, "0", "at least 30 rows with defaulted=1 are required; found 0"),
        (6, "1", "at least 30 rows with defaulted=0 are required; found 0"),
    ],
)
def test_unusable_column_is_reported_with_its_cause(read_rows, rows, column_index, cell, expected_message):
    for row in rows[1:]:
        row[column_index] = cell

    with pytest.raises(TrainingDataError, match=expected_message):
        read_rows(rows)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [(b"", "no header row"), (b"a,b\n1,2\n", "no header row"), (bytes(range(256)), "not text")],
    ids=["empty", "unrelated", "binary"],
)
def test_file_without_training_data_is_rejected(read_content, content, expected_message):
    with pytest.raises(TrainingDataError, match=expected_message):
        read_content(content)
