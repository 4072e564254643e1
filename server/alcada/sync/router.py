import gzip
from collections.abc import AsyncIterator
from typing import Literal

from fastapi import APIRouter, Depends, Request, Response, WebSocket

from alcada.auth.dependencies import CurrentActor
from alcada.core.dependencies import AppDatabase, AppSettings
from alcada.core.schemas import ApiModel
from alcada.sync.event_socket import serve_event_socket
from alcada.sync.schemas import SyncPage
from alcada.sync.service import read_page_json

router = APIRouter(tags=["sync"])


class Health(ApiModel):
    status: Literal["ok"]


async def acquire_sync_semaphore(request: Request) -> AsyncIterator[None]:
    async with request.app.state.sync_semaphore:
        yield


@router.get("/health")
async def check_health() -> Health:
    return Health(status="ok")


# With this scope the semaphore is released before the response is sent, so a slow network cannot hold it.
@router.get(
    "/sync", response_model=SyncPage, dependencies=[Depends(acquire_sync_semaphore, scope="function")]
)
def get_changes(request: Request, database: AppDatabase, actor: CurrentActor, cursor: str = "") -> Response:
    """Answers 410 `cursor_expired` when the client must replace its records."""
    with database.begin_read() as db_session:
        body = read_page_json(db_session, actor, cursor).encode()
    # GZipMiddleware would also compress downloads, and pages that hold CSRF tokens.
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(body, media_type="application/json")
    return Response(
        gzip.compress(body, compresslevel=1),
        media_type="application/json",
        headers={"Content-Encoding": "gzip"},
    )


@router.websocket("/events")
async def stream_events(socket: WebSocket, database: AppDatabase, settings: AppSettings) -> None:
    await serve_event_socket(socket, database, settings, socket.app.state.broker)
