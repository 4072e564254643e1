import asyncio
from collections.abc import Callable
from contextlib import suppress
from functools import partial

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from alcada.auth.sessions import authenticate_token
from alcada.core.database import Database
from alcada.core.errors import ApiError
from alcada.core.settings import Settings
from alcada.sync.broker import ChangeBroker
from alcada.sync.schemas import SocketCredentials, SocketEventType

CREDENTIALS_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 15


async def serve_event_socket(
    socket: WebSocket, database: Database, settings: Settings, broker: ChangeBroker
) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_token(socket)
            authenticate_member = partial(authenticate_token, database, settings, token)
            actor = await run_in_threadpool(authenticate_member)
            with broker.subscribe_to_changes(actor.org_id) as change_event:
                await send_events(socket, change_event, authenticate_member)
        except (ApiError, ValidationError, TimeoutError):
            await socket.close(status.WS_1008_POLICY_VIOLATION)


async def receive_token(socket: WebSocket) -> str:
    message = await asyncio.wait_for(socket.receive(), CREDENTIALS_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return SocketCredentials.model_validate_json(message.get("text") or "").token


async def send_events(
    socket: WebSocket, change_event: asyncio.Event, authenticate_member: Callable[[], object]
) -> None:
    disconnect_task = asyncio.create_task(wait_for_disconnect(socket))
    disconnect_task.add_done_callback(lambda _task: change_event.set())
    event_type: SocketEventType = "ready"
    try:
        while not disconnect_task.done():
            await socket.send_json({"type": event_type})
            event_type = await wait_for_event(change_event)
            # A revoked token or a deactivated member must not receive change notifications.
            async with socket.app.state.sync_semaphore:
                await run_in_threadpool(authenticate_member)
    finally:
        disconnect_task.cancel()


async def wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        continue


async def wait_for_event(change_event: asyncio.Event) -> SocketEventType:
    try:
        await asyncio.wait_for(change_event.wait(), HEARTBEAT_INTERVAL_SECONDS)
    except TimeoutError:
        return "heartbeat"
    change_event.clear()
    return "changed"
