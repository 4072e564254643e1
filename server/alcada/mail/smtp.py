import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from hashlib import sha256
from typing import Literal, Self

from pydantic import EmailStr, Field, FilePath, SecretStr, model_validator
from pydantic_settings import BaseSettings

from alcada.core.settings import Settings

SENDER_NAME = "Alçada"
TIMEOUT_SECONDS = 20


class SmtpSettings(BaseSettings):
    model_config = Settings.model_config | {"env_prefix": "ALCADA_SMTP_"}

    # Empty disables mail.
    host: str = ""
    port: int = Field(default=587, ge=1, le=65535)
    tls_mode: Literal["starttls", "implicit"] = "starttls"
    sender: EmailStr | None = None
    username: str = ""
    password: SecretStr = SecretStr("")
    ca_file: FilePath | None = None

    @model_validator(mode="after")
    def require_sender(self) -> Self:
        if self.host and self.sender is None:
            raise ValueError("ALCADA_SMTP_SENDER is required when ALCADA_SMTP_HOST is set.")
        return self


class SmtpMailer:
    """Sends neither credentials nor a message before it has verified the server's certificate."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._sender = Address(SENDER_NAME, addr_spec=settings.sender)
        self._tls_context = ssl.create_default_context(cafile=settings.ca_file)

    def send_message(self, message: EmailMessage) -> None:
        message["From"] = self._sender
        # The same on each attempt, so that a mailbox can discard a copy that is sent again after a crash.
        message["Message-ID"] = f"<{sha256(message.as_bytes()).hexdigest()[:32]}@{self._sender.domain}>"
        with self._open_connection() as connection:
            if self._settings.tls_mode == "starttls":
                connection.starttls(context=self._tls_context)
            if self._settings.username:
                connection.login(self._settings.username, self._settings.password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port, helo_name = self._settings.host, self._settings.port, self._sender.domain
        if self._settings.tls_mode == "implicit":
            return smtplib.SMTP_SSL(host, port, helo_name, timeout=TIMEOUT_SECONDS, context=self._tls_context)
        return smtplib.SMTP(host, port, helo_name, timeout=TIMEOUT_SECONDS)
