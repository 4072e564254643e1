import gc
import logging
import ssl
from typing import Self

import uvicorn
from fastapi import FastAPI
from pydantic import Field, FilePath, IPvAnyNetwork, model_validator
from pydantic_settings import BaseSettings

from alcada.app import create_app
from alcada.core.commands import CommandError
from alcada.core.settings import Settings
from alcada.mail.smtp import SmtpMailer, SmtpSettings
from alcada.operations.logs import AccessLogMiddleware, configure_logging

SHUTDOWN_TIMEOUT_SECONDS = 10
# A client sends only its token on the event socket.
MAX_SOCKET_MESSAGE_BYTES = 8192

logger = logging.getLogger(__name__)


class ListenerSettings(BaseSettings):
    model_config = Settings.model_config

    host: str = "127.0.0.1"
    port: int = Field(default=8443, ge=1, le=65535)
    tls_certificate_file: FilePath | None = None
    tls_key_file: FilePath | None = None
    trusted_proxy: IPvAnyNetwork | None = None

    @model_validator(mode="after")
    def require_tls(self) -> Self:
        if (self.tls_certificate_file is None) != (self.tls_key_file is None):
            raise ValueError("ALCADA_TLS_CERTIFICATE_FILE and ALCADA_TLS_KEY_FILE must be set together.")
        if self.tls_certificate_file is None and self.trusted_proxy is None:
            raise ValueError(
                "The server is HTTPS only. Set ALCADA_TLS_CERTIFICATE_FILE and ALCADA_TLS_KEY_FILE, "
                "or set ALCADA_TRUSTED_PROXY to the address of a TLS proxy."
            )
        return self


def run_server(settings: Settings, listener: ListenerSettings, smtp: SmtpSettings) -> None:
    configure_logging()
    app = create_app(settings, SmtpMailer(smtp) if smtp.host else None)
    config = build_server_config(app, listener)
    logger.info("Starting: host=%s, port=%d, mail_enabled=%s", listener.host, listener.port, bool(smtp.host))
    # The objects of the loaded modules are permanent. Each full collection would pause to traverse them.
    gc.freeze()
    uvicorn.Server(config).run()


def build_server_config(app: FastAPI, listener: ListenerSettings) -> uvicorn.Config:
    config = uvicorn.Config(
        AccessLogMiddleware(app),
        host=listener.host,
        port=listener.port,
        ssl_certfile=listener.tls_certificate_file,
        ssl_keyfile=listener.tls_key_file,
        forwarded_allow_ips=[str(listener.trusted_proxy)] if listener.trusted_proxy else [],
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        server_header=False,
        log_config=None,
        access_log=False,
    )
    try:
        config.load()
    except (ssl.SSLError, PermissionError) as error:
        raise CommandError(
            f"Cannot load ALCADA_TLS_CERTIFICATE_FILE and ALCADA_TLS_KEY_FILE: {error}"
        ) from error
    return config
