"""Runs the configuration of `serve` in a child process, with its scheduler, over HTTPS on loopback."""

import multiprocessing
import os
import resource
import signal
import socket
import ssl
from unittest.mock import patch

import httpx2
import uvicorn

from alcada.app import create_app
from alcada.operations.server import ListenerSettings, build_server_config

TIMEOUT_SEC = 60
# Crash points: functions that a write calls just before and just after its commit.
BEFORE_COMMIT = "alcada.auth.context.store_response_json"
AFTER_COMMIT = "alcada.sync.broker.ChangeBroker.publish_change"
# `BEFORE_COMMIT` is reached only by a request with a key, which every request of the app has.
IDEMPOTENCY_HEADERS = {"Idempotency-Key": "entry-1"}

# The fork server imports these modules once, which makes each start fast.
process_context = multiprocessing.get_context("forkserver")
process_context.set_forkserver_preload([__name__, "pytest"])


class ServerProcess:
    def __init__(self, settings, mailer, certificate_paths, token, inject_fault):
        """The child calls `inject_fault`, if given, before it serves. A request waits for the startup."""
        with socket.create_server(("127.0.0.1", 0)) as listening_socket:
            arguments = (settings, mailer, certificate_paths, listening_socket, inject_fault)
            self._process = process_context.Process(target=serve_app, args=arguments)
            self._process.start()
            self.client = httpx2.Client(
                base_url=f"https://127.0.0.1:{listening_socket.getsockname()[1]}",
                headers={"Authorization": f"Bearer {token}"},
                verify=ssl.create_default_context(cafile=certificate_paths.ca_certificate),
                timeout=TIMEOUT_SEC,
                trust_env=False,
            )

    def kill_process(self):
        self._process.kill()
        self._process.join(TIMEOUT_SEC)

    def stop_gracefully(self):
        self.client.close()
        self._process.terminate()
        self._process.join(TIMEOUT_SEC)

    def wait_for_crash(self):
        self._process.join(TIMEOUT_SEC)
        assert self._process.exitcode == -signal.SIGKILL


def serve_app(settings, mailer, certificate_paths, listening_socket, inject_fault):
    if inject_fault:
        inject_fault()
    listener = ListenerSettings(
        tls_certificate_file=certificate_paths.server_certificate, tls_key_file=certificate_paths.server_key
    )
    uvicorn.Server(build_server_config(create_app(settings, mailer), listener)).run([listening_socket])


def inject_crash(crash_point):
    """Send SIGKILL to the current process when it calls the function that `crash_point` names."""
    patch(crash_point, lambda *_arguments: os.kill(os.getpid(), signal.SIGKILL)).start()


def limit_file_size(max_size_bytes):
    """Make the kernel refuse to grow any file of the current process past `max_size_bytes`."""
    resource.setrlimit(resource.RLIMIT_FSIZE, (max_size_bytes, max_size_bytes))
