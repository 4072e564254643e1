from typing import ClassVar

from pydantic import BaseModel


class ApiError(Exception):
    """An expected request failure. `message` is shown to users; `context` is for tracebacks and tests."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message: str
    field_errors: dict[str, str] | None = None
    current_record: BaseModel | None = None

    def __init__(self, **context: object) -> None:
        details = ", ".join(f"{name}={value}" for name, value in context.items())
        super().__init__(f"{self.code}({details})")


class AuthenticationRequiredError(ApiError):
    status_code = 401
    code = "authentication_required"
    message = "Sign in to continue."


class PermissionDeniedError(ApiError):
    status_code = 403
    code = "permission_denied"
    message = "Your role does not allow this action."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "This record no longer exists."


class RecordIdInUseError(ApiError):
    status_code = 409
    code = "record_id_in_use"
    message = "This record has already been saved."


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"
    message = "The server has no space left. Tell your administrator."


class VersionConflictError(ApiError):
    status_code = 409
    code = "version_conflict"
    message = "Changed by someone else; reloaded."

    def __init__(self, current_record: BaseModel) -> None:
        super().__init__()
        self.current_record = current_record


class FieldValidationError(ApiError):
    status_code = 422
    code = "validation_failed"
    message = "Some fields are not valid."

    def __init__(self, field_errors: dict[str, str]) -> None:
        """`field_errors` maps camelCase field names to messages."""
        super().__init__(fields=list(field_errors))
        self.field_errors = field_errors
