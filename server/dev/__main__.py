import secrets
import socket
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from fastapi.responses import RedirectResponse
from pydantic import SecretStr

from alcada.app import create_app
from alcada.core.migration import migrate_database
from alcada.core.settings import APP_REDIRECT_URI, Settings
from dev.certificates import ensure_certificates
from dev.file_mailer import FileMailer
from dev.seed import seed_empty_database


def serve_development(
    port: Annotated[int, typer.Option(help="0 selects a free port.")] = 8443,
    data_directory: Path = Path(".dev-data"),
    preview_origin: str = "http://localhost:8082",
    lan_address: Annotated[
        str | None, typer.Option(envvar="DEV_HOST", help="IPv4 address for a phone.")
    ] = None,
) -> None:
    """Migrate the database, seed it if it is empty, and serve HTTPS."""
    ip_addresses = ["127.0.0.1", lan_address] if lan_address else ["127.0.0.1"]
    sockets = [socket.create_server((address, port)) for address in ip_addresses]
    _, bound_port = sockets[-1].getsockname()

    data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    settings = Settings(
        secret_key=SecretStr(ensure_secret_key(data_directory)),
        public_url=f"https://{lan_address or 'localhost'}:{bound_port}",
        data_directory=data_directory,
        redirect_uris=[APP_REDIRECT_URI, f"{preview_origin}/auth/callback"],
        cors_origins=[preview_origin],
    )
    app = create_development_app(settings, preview_origin)

    paths = ensure_certificates(data_directory, ip_addresses)
    config = uvicorn.Config(
        app,
        ssl_certfile=paths.server_certificate,
        ssl_keyfile=paths.server_key,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )
    typer.echo(f"Serving {settings.public_url}")
    uvicorn.Server(config).run(sockets)


def ensure_secret_key(data_directory: Path) -> str:
    key_path = data_directory / "secret-key"
    if not key_path.exists():
        key_path.write_text(secrets.token_urlsafe())
    return key_path.read_text()


def create_development_app(settings: Settings, preview_origin: str) -> FastAPI:
    migrate_database(settings.database_path)
    app = create_app(settings, FileMailer(settings.data_directory / "mail"))
    seed_empty_database(app.state.database, settings)
    # A browser reaches this route only after its user has accepted the certificate.
    app.add_route("/dev/trust", lambda _request: RedirectResponse(preview_origin))
    return app


if __name__ == "__main__":
    typer.run(serve_development)
