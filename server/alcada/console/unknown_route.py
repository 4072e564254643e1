from fastapi import Request, Response
from starlette.exceptions import HTTPException

from alcada.console.rendering import renderer
from alcada.core.error_handlers import handle_http_error
from alcada.pages.language import get_language


async def handle_unknown_route(request: Request, error: HTTPException) -> Response:
    """Respond with a page to a browser navigation, and with the API's error body to any other request."""
    if "text/html" not in request.headers.get("Accept", ""):
        return await handle_http_error(request, error)
    message = renderer.translate(get_language(request), "errors.page_not_found")
    return renderer.render_page(request, "pages/error.html", {"message": message}, error.status_code)
