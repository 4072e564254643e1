from dataclasses import dataclass

from python_multipart.multipart import parse_options_header
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from alcada.core.error_handlers import ErrorBody, build_error_response

DEFAULT_MAX_BODY_BYTES = 1024 * 1024
FORM_CHARSETS = (b"utf-8", b"us-ascii", b"iso-8859-1")
DEFAULT_HEADERS = {
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "no-store",
}


@dataclass
class HttpsOnlyMiddleware:
    """Refuses cleartext instead of redirecting, so that a misconfigured client fails visibly."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_default_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in DEFAULT_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        if scope.get("scheme") == "http":
            body = ErrorBody(code="https_required", message="This server accepts only HTTPS connections.")
            await build_error_response(403, body)(scope, receive, send)
        elif scope.get("scheme") == "ws":
            await WebSocketClose()(scope, receive, send)
        else:
            await self.app(scope, receive, send_with_default_headers)


def set_body_limit(request: Request, max_body_bytes: int) -> None:
    """Replace the default limit. An upload endpoint calls it after authenticating, before reading."""
    request.state.max_body_bytes = max_body_bytes


@dataclass
class BodyLimitMiddleware:
    """Unlike Starlette's own, its 413 passes through the error handlers and so carries a code."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request = Request(scope)
        set_body_limit(request, DEFAULT_MAX_BODY_BYTES)
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > request.state.max_body_bytes:
                raise HTTPException(413, f"The limit is {request.state.max_body_bytes // 1024**2} MB.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(request.headers.get("Content-Length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


@dataclass
class FormCharsetMiddleware:
    """Starlette decodes a form with any codec that it names; some raise, or produce lone surrogates."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and has_unsupported_form_charset(Headers(scope=scope)):
            body = ErrorBody(code="bad_request", message="The charset of a multipart body must be UTF-8.")
            await build_error_response(400, body)(scope, receive, send)
        else:
            await self.app(scope, receive, send)


def has_unsupported_form_charset(headers: Headers) -> bool:
    media_type, parameters = parse_options_header(headers.get("Content-Type"))
    charset = parameters.get(b"charset", b"utf-8").lower()
    return media_type.lower() == b"multipart/form-data" and charset not in FORM_CHARSETS
