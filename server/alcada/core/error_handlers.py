"""Maps every exception to an `ErrorBody` response."""

from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from alcada.core.errors import ApiError, FieldValidationError
from alcada.core.schemas import ApiModel

HTTP_ERROR_CODES = {404: "route_not_found", 405: "method_not_allowed", 413: "payload_too_large"}


class ErrorBody(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
    current_record: dict[str, Any] | None = None


def build_error_response(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(by_alias=True, exclude_defaults=True), status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=error.message, field_errors=error.field_errors)
    if error.current_record is not None:
        body.current_record = error.current_record.model_dump(mode="json", by_alias=True)
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None
    return build_error_response(error.status_code, body, headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = {}
    for detail in error.errors():
        source, *field_path = detail["loc"]
        field_name = ".".join(part for part in field_path if isinstance(part, str)) or source
        field_errors[field_name] = detail["msg"].removeprefix("Value error, ")
    return await handle_api_error(request, FieldValidationError(field_errors))


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    body = ErrorBody(code=HTTP_ERROR_CODES.get(error.status_code, "bad_request"), message=error.detail)
    return build_error_response(error.status_code, body, error.headers)


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = ErrorBody(code="server_error", message="The server could not complete this request.")
    return build_error_response(500, body)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(Exception)(handle_unexpected_error)
