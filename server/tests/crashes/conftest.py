from contextlib import ExitStack, suppress
from functools import partial

import httpx2
import pytest

from alcada.core.actor import Role
from dev.file_mailer import FileMailer
from tests.crashes.server_process import ServerProcess, inject_crash
from tests.support.clients import create_member_client


@pytest.fixture
def mailer(tmp_path):
    return FileMailer(tmp_path / "mail")


@pytest.fixture
def setup_client(app, organization):
    """An in-process client that arranges records. The server processes receive the same user's token."""
    return create_member_client(app, organization, "Tiago Ramos", list(Role), can_vote=True)


@pytest.fixture
def start_server(settings, database, mailer, certificate_paths, setup_client):
    with ExitStack() as exit_stack:

        def start_process(inject_fault=None):
            # With no other connection open, the new process has to recover the write-ahead log.
            database.close()
            server = ServerProcess(settings, mailer, certificate_paths, setup_client.token, inject_fault)
            exit_stack.callback(server.kill_process)
            exit_stack.callback(server.client.close)
            return server

        yield start_process


@pytest.fixture
def crash_and_restart(start_server):
    def restart_after_crash(crash_point, send_request):
        """Call `send_request(client)` on a server killed at `crash_point`; return the restarted server."""
        server = start_server(partial(inject_crash, crash_point))
        with suppress(httpx2.TransportError):
            send_request(server.client)
        server.wait_for_crash()
        return start_server()

    return restart_after_crash
