from http import HTTPStatus

from fastapi.responses import RedirectResponse

from alcada.core.actor import Role
from alcada.leads.document_number import format_document_number
from alcada.leads.phone_number import format_phone_number
from alcada.pages.cookies import set_cookie
from alcada.pages.rendering import PageRenderer

HOME_PATH = "/console"
SIGN_IN_PATH = "/console/sign-in"
NOTICE_COOKIE_NAME = "notice"

renderer = PageRenderer("alcada.console")
renderer.environment.globals.update(
    Role=Role, format_document_number=format_document_number, format_phone_number=format_phone_number
)


def build_redirect(path: str, notice_name: str | None = None) -> RedirectResponse:
    """`notice_name` is a key of the `notices` table. The next page shows that message once."""
    response = RedirectResponse(path, HTTPStatus.SEE_OTHER)
    if notice_name:
        set_cookie(response, NOTICE_COOKIE_NAME, notice_name)
    return response
