from typer.testing import CliRunner

from alcada.cli import cli


def run_command(*arguments, **environment):
    return CliRunner().invoke(
        cli, [str(argument) for argument in arguments], env=environment, catch_exceptions=False
    )


def read_failure(result):
    assert result.exit_code == 1, result.output
    return result.output


def read_printed_url(result):
    assert result.exit_code == 0, result.output
    return result.output.splitlines()[-1]
