"""Logging without URLs and exception messages, which can contain tokens, links or client data."""

import logging
import time
import traceback
from dataclasses import dataclass
from types import TracebackType

from starlette.types import ASGIApp, Message, Receive, Scope, Send

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]

access_logger = logging.getLogger("alcada.access")


class RedactingFormatter(logging.Formatter):
    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802 (overrides logging.Formatter)
        _, error, _ = exception_info
        sections = []
        while error is not None:
            sections.append(format_redacted_error(error))
            error = error.__cause__
        return "\nCaused by ".join(sections)


def format_redacted_error(error: BaseException) -> str:
    summary = type(error).__name__
    # Unlike the message, these attributes come from a fixed set of values.
    for attribute in ("strerror", "smtp_code", "sqlite_errorname"):
        if value := getattr(error, attribute, None):
            summary += f": {value}"
    return "".join([summary, "\n", *traceback.format_tb(error.__traceback__)]).rstrip()


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    # Below WARNING, uvicorn logs whole URLs and Authlib logs tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("alcada").setLevel(logging.INFO)


@dataclass
class AccessLogMiddleware:
    """Logs the name of the route that a request matched, in place of its URL."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.monotonic()

        async def send_logged_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                route_name = getattr(scope.get("route"), "name", None) or "-"
                duration_ms = (time.monotonic() - start_time) * 1000
                access_logger.info(
                    "%s %s %d %.0f ms", scope["method"], route_name, message["status"], duration_ms
                )
            await send(message)

        await self.app(scope, receive, send_logged_message)
