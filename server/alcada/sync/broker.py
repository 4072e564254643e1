import asyncio
from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import partial


class ChangeBroker:
    """Signals an organization's open sockets from the thread that committed a change."""

    def __init__(self) -> None:
        self._callbacks_by_org_id: dict[str, set[Callable[[], object]]] = defaultdict(set)

    def publish_change(self, org_id: str) -> None:
        for callback in self._callbacks_by_org_id[org_id].copy():
            callback()

    @contextmanager
    def subscribe_to_changes(self, org_id: str) -> Iterator[asyncio.Event]:
        """Yield an event that each change sets, so a burst of changes coalesces into one message."""
        change_event = asyncio.Event()
        callback = partial(asyncio.get_running_loop().call_soon_threadsafe, change_event.set)
        self._callbacks_by_org_id[org_id].add(callback)
        try:
            yield change_event
        finally:
            self._callbacks_by_org_id[org_id].remove(callback)
