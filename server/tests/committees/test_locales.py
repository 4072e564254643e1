import re

from alcada.core.i18n import Language, load_messages


def list_placeholders(language):
    return {
        f"{table_name}.{name}": set(re.findall(r"{(\w+)}", message))
        for table_name, table in load_messages("alcada.committees", language).items()
        for name, message in table.items()
    }


def test_languages_have_the_same_messages_and_placeholders():
    assert list_placeholders(Language.PORTUGUESE) == list_placeholders(Language.ENGLISH)
