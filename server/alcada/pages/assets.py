from pathlib import Path

from starlette.middleware.gzip import GZipMiddleware
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp, Scope

STATIC_DIRECTORY = Path(__file__).parent / "static"
FONTS_DIRECTORY = STATIC_DIRECTORY / "fonts"


class RevalidatedStaticFiles(StaticFiles):
    """Browsers keep each file and check its ETag, so an upgrade never shows a stale stylesheet."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "no-cache"
        return response


def create_static_app() -> ASGIApp:
    return GZipMiddleware(RevalidatedStaticFiles(directory=STATIC_DIRECTORY), compresslevel=4)
