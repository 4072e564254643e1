import re
from pathlib import Path

import pytest

import alcada
from alcada.core.i18n import Language, load_messages
from alcada.pages.messages import flatten_table

LOCALIZED_PACKAGES = sorted(
    f"alcada.{path.parent.name}" for path in Path(alcada.__file__).parent.glob("*/locales")
)


def list_placeholders_by_key(package, language):
    messages = flatten_table(load_messages(package, language))
    return {key: set(re.findall(r"{(\w+)", message)) for key, message in messages}


@pytest.mark.parametrize("package", LOCALIZED_PACKAGES)
def test_languages_have_the_same_messages_and_placeholders(package):
    expected_placeholders = list_placeholders_by_key(package, Language.ENGLISH)

    assert list_placeholders_by_key(package, Language.PORTUGUESE) == expected_placeholders
