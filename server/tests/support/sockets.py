from contextlib import contextmanager

EVENTS_URL = "wss://testserver/events"


@contextmanager
def open_event_socket(client):
    with client.websocket_connect(EVENTS_URL) as socket:
        socket.send_json({"token": client.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket
