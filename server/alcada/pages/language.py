import re

from fastapi import Request

from alcada.core.i18n import Language
from alcada.pages.cookies import read_cookie

# OpenID Connect's name for the parameter with which an app passes its own language.
LANGUAGE_PARAMETER = "ui_locales"
LANGUAGE_COOKIE_NAME = "language"
LANGUAGES_BY_SUBTAG = {"en": Language.ENGLISH, "pt": Language.PORTUGUESE}
PRIMARY_SUBTAG_PATTERN = re.compile(r"(?:^|[, ])([a-z]+)")


def get_language(request: Request) -> Language:
    """Return the first supported language in the query, the cookie or Accept-Language, in that order."""
    preferences = [
        request.query_params.get(LANGUAGE_PARAMETER, ""),
        read_cookie(request, LANGUAGE_COOKIE_NAME),
        request.headers.get("Accept-Language", ""),
    ]
    for subtag in PRIMARY_SUBTAG_PATTERN.findall(",".join(preferences).lower()):
        if subtag in LANGUAGES_BY_SUBTAG:
            return LANGUAGES_BY_SUBTAG[subtag]
    return Language.ENGLISH
