from collections.abc import Mapping
from dataclasses import dataclass, field

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from starlette.datastructures import FormData

from alcada.console.rendering import renderer
from alcada.core.errors import ApiError
from alcada.core.i18n import Language


@dataclass(frozen=True)
class FormState:
    """A form's field values and, after a failed submission, its translated error messages."""

    field_values: Mapping[str, object]
    field_errors: Mapping[str, str] = field(default_factory=dict)
    error_message: str = ""
    status_code: int = 200


def build_refused_form(
    field_values: Mapping[str, object], error: ValidationError | ApiError, language: Language
) -> FormState:
    if isinstance(error, ApiError):
        error_message = renderer.translate_error(language, error)
        return FormState(field_values, error_message=error_message, status_code=error.status_code)
    field_names = (to_snake(str(detail["loc"][0])) for detail in error.errors())
    field_errors = {name: renderer.translate(language, f"field_errors.{name}") for name in field_names}
    return FormState(field_values, field_errors, status_code=422)


def read_permission_values(form_data: FormData) -> dict[str, object]:
    return {"roles": form_data.getlist("roles"), "can_vote": "can_vote" in form_data}
