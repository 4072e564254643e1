"""The sign-in form that the app's authorization endpoint and the console share."""

from typing import Annotated, Literal

from fastapi import Form, Request
from fastapi.responses import HTMLResponse

from alcada.auth.rendering import renderer
from alcada.auth.schemas import Credentials
from alcada.core.errors import ApiError
from alcada.pages.language import get_language

SignInForm = Annotated[Credentials, Form()]


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


def render_sign_in_page(
    request: Request, destination: Literal["app", "console"], email: str = "", error: ApiError | None = None
) -> HTMLResponse:
    error_message = renderer.translate_error(get_language(request), error) if error else ""
    context = {"destination": destination, "email": email, "error_message": error_message}
    return renderer.render_page(request, "sign_in.html", context, error.status_code if error else 200)
