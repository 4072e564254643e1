"""Double-submit protection: a form must repeat the value of a cookie that other sites cannot read or set."""

import secrets

from fastapi import Request

from alcada.core.errors import ApiError
from alcada.pages.cookies import read_cookie

CSRF_COOKIE_NAME = "csrf"


class CsrfTokenError(ApiError):
    status_code = 403
    code = "csrf_token_invalid"
    message = "This form has expired. Go back, reload the page and try again."


def get_or_create_csrf_token(request: Request) -> str:
    return read_cookie(request, CSRF_COOKIE_NAME) or secrets.token_urlsafe()


async def verify_csrf_token(request: Request) -> None:
    if request.method in ("GET", "HEAD"):
        return
    cookie_token = read_cookie(request, CSRF_COOKIE_NAME)
    form_token = str((await request.form()).get("csrf_token", ""))
    if not cookie_token or not secrets.compare_digest(cookie_token.encode(), form_token.encode()):
        raise CsrfTokenError(has_cookie=bool(cookie_token))
