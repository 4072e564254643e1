"""Runs the deployment steps on a wheel that is installed outside the checkout."""

import os
import socket
import ssl
import subprocess
import sys
from pathlib import Path

import httpx2
import pytest
from hatchling.builders.wheel import WheelBuilder

from dev.certificates import ensure_certificates
from tests.support.clients import read_json
from tests.support.committees import schedule_committee, send_to_committee
from tests.support.console import read_input_value, upload_lead_file
from tests.support.leads import create_lead
from tests.support.pages import submit_form
from tests.support.sign_in import PASSWORD, exchange_code, request_code
from tests.support.spreadsheets import HEADER, build_csv, build_distinct_rows
from tests.support.statements import save_statement

PROJECT_DIRECTORY = Path(__file__).parents[2]
ADMIN_EMAIL = "marina@example.com"
AGENT_EMAIL = "ana@example.com"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


def run_module(*arguments, **process_options):
    return subprocess.check_output([sys.executable, "-m", *arguments], text=True, **process_options)


@pytest.fixture(scope="module")
def install_directory(tmp_path_factory):
    install_directory = tmp_path_factory.mktemp("installation")
    builder = WheelBuilder(str(PROJECT_DIRECTORY))
    (wheel_path,) = builder.build(directory=str(install_directory), versions=["standard"])
    run_module("pip", "install", "--no-index", "--no-deps", "--target", install_directory / "lib", wheel_path)
    return install_directory


@pytest.fixture(scope="module")
def certificate_paths(install_directory):
    return ensure_certificates(install_directory, ["127.0.0.1"])


@pytest.fixture(scope="module")
def process_options(install_directory, certificate_paths):
    port = find_free_port()
    environment = {
        "PYTHONPATH": str(install_directory / "lib"),
        "ALCADA_SECRET_KEY": "k" * 32,
        "ALCADA_DATA_DIRECTORY": str(install_directory / "data"),
        "ALCADA_PUBLIC_URL": f"https://127.0.0.1:{port}",
        "ALCADA_PORT": str(port),
        "ALCADA_TLS_CERTIFICATE_FILE": str(certificate_paths.server_certificate),
        "ALCADA_TLS_KEY_FILE": str(certificate_paths.server_key),
    }
    return {"cwd": install_directory, "env": os.environ | environment}


@pytest.fixture(scope="module")
def client(process_options, certificate_paths):
    run_module("alcada", "migrate", **process_options)
    base_url = process_options["env"]["ALCADA_PUBLIC_URL"]
    ssl_context = ssl.create_default_context(cafile=certificate_paths.ca_certificate)
    # The transport retries a refused connection, with backoff, while the server starts.
    transport = httpx2.HTTPTransport(verify=ssl_context, retries=8)
    with subprocess.Popen([sys.executable, "-m", "alcada", "serve"], **process_options) as server:
        try:
            with httpx2.Client(base_url=base_url, transport=transport, timeout=60) as client:
                yield client
        finally:
            server.terminate()


@pytest.fixture(scope="module")
def admin_session(client, process_options):
    arguments = ["create-organization", "Horizonte", "--admin-email", ADMIN_EMAIL]
    invitation_url = run_module("alcada", *arguments, **process_options).split()[-1]
    submit_form(client, invitation_url, name="Marina Costa", password=PASSWORD)
    submit_form(client, "/console/sign-in", email=ADMIN_EMAIL, password=PASSWORD)


@pytest.fixture(scope="module")
def invited_agent(client, admin_session):
    """From here on, `client` is the admin in the console and the agent in the API."""
    response = submit_form(
        client, "/console/members/invitations/new", email=AGENT_EMAIL, roles=["agent", "secretary"]
    )
    submit_form(client, read_input_value(response, "link"), name="Ana Souza", password=PASSWORD)
    token = read_json(exchange_code(client, request_code(client, AGENT_EMAIL)))["access_token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return read_json(client.post("/auth/session"))["user"]


def test_invited_agent_sees_the_imported_leads(client, invited_agent):
    preview_path = upload_lead_file(client, build_csv([HEADER, *build_distinct_rows(2)])).headers["Location"]

    submit_form(client, preview_path, owner_id=invited_agent["id"])

    company_names = {lead["companyName"] for lead in read_json(client.get("/sync"))["leads"]}
    assert company_names >= {"Empresa 0", "Empresa 1"}


@pytest.mark.usefixtures("invited_agent")
def test_bundled_model_scores_a_lead(client):
    lead = create_lead(client)
    save_statement(client, lead)
    schedule_committee(client)

    assert read_json(send_to_committee(client, lead))["score"] > 0


@pytest.mark.parametrize("path", ["console/layout.css", "fonts/Inter-Regular.ttf"])
def test_static_file_is_bundled(client, path):
    assert client.get(f"/static/{path}").status_code == 200
