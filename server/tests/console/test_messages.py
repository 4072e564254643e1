import ast
import re
from pathlib import Path

import pytest

import alcada
from alcada.committees.models import VoteChoice
from alcada.core.actor import Role
from alcada.core.i18n import Language
from alcada.documents.models import DocumentCategory
from alcada.leads.models import Decision
from alcada.media.models import MediaKind, MediaParentType
from alcada.pages.messages import load_page_messages
from alcada.scoring.grading import CriterionResult, RiskBand

ENUMS_BY_FIELD_NAME = {
    "category": DocumentCategory,
    "choice": VoteChoice,
    "decision": Decision,
    "kind": MediaKind,
    "language": Language,
    "parent_type": MediaParentType,
    "result": CriterionResult,
    "risk_band": RiskBand,
    "roles": Role,
}


def list_message_keys(language, prefix):
    messages = load_page_messages("alcada.console", language)
    return {key.removeprefix(prefix) for key in messages if key.startswith(prefix)}


def iterate_recorded_actions():
    """Yield the literal that each call of `record_event` or of a `record_*_event` wrapper passes."""
    for path in Path(alcada.__file__).parent.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text("utf-8"))):
            if isinstance(node, ast.Call) and re.search(r"record_\w*event$", ast.unparse(node.func)):
                yield from (argument.value for argument in node.args if isinstance(argument, ast.Constant))


@pytest.mark.parametrize("language", Language)
def test_every_recorded_action_has_a_label(language):
    assert list_message_keys(language, "actions.") == set(iterate_recorded_actions())


@pytest.mark.parametrize(("field_name", "enum_class"), ENUMS_BY_FIELD_NAME.items())
def test_every_enum_value_has_a_label(field_name, enum_class):
    assert list_message_keys(Language.ENGLISH, f"values.{field_name}.") == set(enum_class)
