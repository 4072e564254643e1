"""Runs the configuration of `serve` on a real loopback socket."""

import logging
import ssl

import httpx2
import pytest

from alcada.core.commands import CommandError
from alcada.operations.logs import RedactingFormatter
from alcada.operations.server import ListenerSettings, build_server_config
from tests.support.live_server import serve_app


def fetch_url(url, **options):
    return httpx2.get(url, trust_env=False, timeout=30, **options)


def test_certificate_serves_https(app, certificate_paths):
    tls_context = ssl.create_default_context(cafile=certificate_paths.ca_certificate)

    with serve_app(
        app,
        tls_certificate_file=certificate_paths.server_certificate,
        tls_key_file=certificate_paths.server_key,
    ) as address:
        response = fetch_url(f"https://{address}/health", verify=tls_context)

    assert response.status_code == 200


def test_key_of_another_certificate_is_refused(app, certificate_paths):
    listener = ListenerSettings(
        tls_certificate_file=certificate_paths.ca_certificate, tls_key_file=certificate_paths.server_key
    )

    with pytest.raises(CommandError, match="ALCADA_TLS_KEY_FILE"):
        build_server_config(app, listener)


@pytest.mark.parametrize(
    ("trusted_proxy", "forwarded_scheme", "expected_status"),
    [("127.0.0.1", "https", 200), ("127.0.0.1", "http", 403), ("192.0.2.1", "https", 403)],
)
def test_only_https_through_the_named_proxy_is_served(app, trusted_proxy, forwarded_scheme, expected_status):
    with serve_app(app, trusted_proxy=trusted_proxy) as address:
        response = fetch_url(f"http://{address}/health", headers={"X-Forwarded-Proto": forwarded_scheme})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [("/auth/invitation?token=secret", "GET show_invitation_form 410"), ("/secret", "GET - 404")],
)
def test_access_log_names_the_route_instead_of_the_url(app, caplog, path, expected_text):
    caplog.set_level(logging.INFO, "alcada")
    caplog.set_level(logging.INFO, "uvicorn")

    with serve_app(app, trusted_proxy="127.0.0.1") as address:
        fetch_url(f"http://{address}{path}", headers={"X-Forwarded-Proto": "https"})

    assert expected_text in caplog.text
    assert "secret" not in caplog.text


def test_logged_exception_has_its_types_and_no_messages():
    error = ValueError("Café Três Rios")
    error.__cause__ = KeyError("ana@example.com")

    text = RedactingFormatter().format(
        logging.makeLogRecord({"msg": "Failed", "exc_info": (ValueError, error, None)})
    )

    assert text == "Failed\nValueError\nCaused by KeyError"
