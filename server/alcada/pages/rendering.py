from collections.abc import Mapping
from datetime import timedelta
from functools import partial
from urllib.parse import urlsplit

from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined

from alcada.core.errors import ApiError
from alcada.core.i18n import Language
from alcada.pages.cookies import set_cookie
from alcada.pages.csrf import CSRF_COOKIE_NAME, get_or_create_csrf_token
from alcada.pages.language import LANGUAGE_COOKIE_NAME, LANGUAGE_PARAMETER, get_language
from alcada.pages.messages import PAGES_PACKAGE, load_page_messages

LANGUAGE_COOKIE_LIFETIME = timedelta(days=365)
# form-action is last so that `allow_form_redirect` can append to it.
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; img-src 'self'; "
    "base-uri 'none'; frame-ancestors 'none'; form-action 'self'"
)
PAGE_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    # The URL of an invitation or a password reset holds its token.
    "Referrer-Policy": "no-referrer",
}


class PageRenderer:
    """Renders the templates and messages of `package` together with the shared ones."""

    def __init__(self, package: str) -> None:
        self._package = package
        self.environment = Environment(
            loader=ChoiceLoader([PackageLoader(package), PackageLoader(PAGES_PACKAGE)]),
            autoescape=True,
            undefined=StrictUndefined,
            trim_blocks=True,
            lstrip_blocks=True,
        )

    def translate(self, language: Language, key: str, /, **values: object) -> str:
        return load_page_messages(self._package, language)[key].format(**values)

    def translate_error(self, language: Language, error: ApiError) -> str:
        messages = load_page_messages(self._package, language)
        return messages.get(f"errors.{error.code}", messages["errors.default"])

    def render_page(
        self, request: Request, template_name: str, context: Mapping[str, object], status_code: int = 200
    ) -> HTMLResponse:
        language = get_language(request)
        csrf_token = get_or_create_csrf_token(request)
        html = self.environment.get_template(template_name).render(
            context,
            request=request,
            language=language,
            csrf_token=csrf_token,
            t=partial(self.translate, language),
        )
        response = HTMLResponse(html, status_code, PAGE_HEADERS)
        set_cookie(response, CSRF_COOKIE_NAME, csrf_token)
        if LANGUAGE_PARAMETER in request.query_params:
            set_cookie(response, LANGUAGE_COOKIE_NAME, language, LANGUAGE_COOKIE_LIFETIME)
        return response

    def render_error_page(self, request: Request, error: ApiError) -> HTMLResponse:
        message = self.translate_error(get_language(request), error)
        return self.render_page(request, "pages/error.html", {"message": message}, error.status_code)


def allow_form_redirect(response: HTMLResponse, redirect_uri: str) -> None:
    """Browsers apply form-action to the redirect that follows a submission, too."""
    uri = urlsplit(redirect_uri)
    source = f"{uri.scheme}://{uri.netloc}" if uri.scheme in ("http", "https") else f"{uri.scheme}:"
    response.headers["Content-Security-Policy"] += f" {source}"
