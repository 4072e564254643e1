from pathlib import Path
from typing import Annotated

import typer

from alcada.scoring.scorecard import DataSource, Scorecard
from training.cross_validation import FOLD_COUNT, REPEAT_COUNT, ValidationReport, cross_validate_scorecard
from training.dataset import TrainingDataError, read_companies
from training.fitting import fit_scorecard

app = typer.Typer(add_completion=False)


@app.command()
def train_scorecard(
    csv_path: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="CSV with the six ratios and `defaulted`.")
    ],
    output_path: Annotated[
        Path | None, typer.Option("--output", dir_okay=False, help="Model file to write.")
    ] = None,
    source: Annotated[
        DataSource, typer.Option(help="Origin of the data, which the methodology text names.")
    ] = DataSource.ORGANIZATION,
) -> None:
    """Fit a scorecard and report its cross-validated AUC."""
    try:
        companies = read_companies(csv_path)
        scorecard = fit_scorecard(companies, source)
        report = cross_validate_scorecard(companies)
        if output_path is not None:
            output_path.write_text(scorecard.model_dump_json(indent=2) + "\n", encoding="utf-8")
    except (TrainingDataError, OSError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(code=1) from error
    print_scorecard(scorecard)
    print_report(report)
    typer.echo(f"Wrote {output_path}" if output_path else "No model written; pass --output to save it.")


def print_scorecard(scorecard: Scorecard) -> None:
    summary = scorecard.training
    typer.echo(
        f"Model {scorecard.version}: {summary.company_count} companies, {summary.default_count} defaults"
    )
    for table in scorecard.tables:
        typer.echo(f"  {table.key:<28}{table.max_points:>5} points")


def print_report(report: ValidationReport) -> None:
    typer.echo(
        f"Cross-validated AUC ({FOLD_COUNT} folds, {REPEAT_COUNT} repeats): {report.mean_auc:.3f}, "
        f"standard deviation across folds {report.auc_standard_deviation:.3f}"
    )
    if baseline := report.baseline:
        typer.echo(
            "On the rows with every Altman input: "
            f"scorecard {baseline.scorecard_auc:.3f}, Altman Z'' {baseline.altman_auc:.3f}"
        )
    for summary in report.bands:
        typer.echo(
            f"  {summary.band:<10}{summary.company_share:>7.1%} of companies,"
            f"{summary.default_rate:>6.1%} defaulted"
        )
