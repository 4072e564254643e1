from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from starlette.concurrency import run_in_threadpool
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from alcada.auth.dependencies import get_bearer_token
from alcada.auth.sessions import authenticate_token
from alcada.core.dependencies import get_database, get_settings
from alcada.core.disk_space import translate_disk_full_errors
from alcada.core.middleware import set_body_limit
from alcada.storage.errors import FileTooLargeError

FORM_OVERHEAD_BYTES = 64 * 1024
MAX_FIELD_COUNT = 20


class UploadRoute(APIRoute):
    """FastAPI reads a form before it runs dependencies. This route checks the token and size first."""

    size_error = FileTooLargeError

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            await authenticate_request(request)
            await receive_form(request, self.size_error)
            return await call_endpoint(request)

        return handle_upload


async def authenticate_request(request: Request) -> None:
    token = await get_bearer_token(await HTTPBearer(auto_error=False)(request))
    await run_in_threadpool(
        authenticate_token, await get_database(request), await get_settings(request), token
    )


async def receive_form(request: Request, size_error: type[FileTooLargeError]) -> None:
    """Parse the body. `request` caches the form for the endpoint, with the file spooled to disk."""
    set_body_limit(request, size_error.max_size_bytes + FORM_OVERHEAD_BYTES)
    try:
        with translate_disk_full_errors():
            await request.form(max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=FORM_OVERHEAD_BYTES)
    except ClientDisconnect as error:
        raise HTTPException(400, "The upload was interrupted.") from error
    except HTTPException as error:
        if error.status_code == size_error.status_code:
            raise size_error from error
        raise
