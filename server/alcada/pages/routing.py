from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute

from alcada.core.errors import ApiError
from alcada.pages.rendering import PageRenderer


class MalformedRequestError(ApiError):
    status_code = 400
    code = "malformed_request"
    message = "This link is incomplete or not valid. Go back and start again."


def build_page_route_class(renderer: PageRenderer) -> type[APIRoute]:
    """Build a route class that renders an `ApiError` as a page instead of the API's JSON body."""

    class PageRoute(APIRoute):
        def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
            call_endpoint = super().get_route_handler()

            async def handle_request(request: Request) -> Response:
                try:
                    return await call_endpoint(request)
                except ApiError as error:
                    return renderer.render_error_page(request, error)
                except RequestValidationError:
                    return renderer.render_error_page(request, MalformedRequestError())

            return handle_request

    return PageRoute


def create_page_router(renderer: PageRenderer, prefix: str = "") -> APIRouter:
    return APIRouter(prefix=prefix, route_class=build_page_route_class(renderer), include_in_schema=False)
