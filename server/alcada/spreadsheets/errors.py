from alcada.core.i18n import Language
from alcada.spreadsheets.labels import get_labels


class SpreadsheetError(Exception):
    """An invalid file or cell. `code` is a key of the `errors` table in the locale files."""

    def __init__(self, code: str, **parameters: object) -> None:
        super().__init__(code, parameters)
        self.code = code
        self.parameters = parameters

    def format_message(self, language: Language) -> str:
        return get_labels("errors", language)[self.code].format(**self.parameters)


class MissingColumnsError(SpreadsheetError):
    def __init__(self, field_names: list[str]) -> None:
        super().__init__("missing_columns", field_names=field_names)
        self.field_names = field_names

    def format_message(self, language: Language) -> str:
        columns = ", ".join(get_labels("columns", language)[name] for name in self.field_names)
        return get_labels("errors", language)[self.code].format(columns=columns)
