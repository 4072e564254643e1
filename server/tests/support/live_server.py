import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn

from alcada.operations.server import ListenerSettings, build_server_config


@contextmanager
def serve_app(app, **listener_fields):
    """Yield the host and port. The socket already listens, so a request waits for startup."""
    server = uvicorn.Server(build_server_config(app, ListenerSettings(**listener_fields)))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        host, port = listening_socket.getsockname()
        thread = Thread(target=server.run, args=[[listening_socket]])
        thread.start()
        try:
            yield f"{host}:{port}"
        finally:
            server.should_exit = True
            thread.join()
