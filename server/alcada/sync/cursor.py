import re

from alcada.core.actor import Actor
from alcada.core.changes import SyncState
from alcada.core.errors import ApiError

CURSOR_PATTERN = re.compile(r"(?P<scope>.+)\.(?P<change_sequence>[0-9]{1,18})")


class CursorExpiredError(ApiError):
    status_code = 410
    code = "cursor_expired"
    message = "The records on this device must be downloaded again."


def build_cursor_scope(sync_state: SyncState, actor: Actor) -> str:
    """Identify what a client's copy depends on besides the feed: the database and the member's rights."""
    return f"{sync_state.sync_epoch}.{actor.user_id}.{actor.membership_version}"


def encode_cursor(sync_state: SyncState, actor: Actor, change_sequence: int) -> str:
    return f"{build_cursor_scope(sync_state, actor)}.{change_sequence}"


def decode_cursor(sync_state: SyncState, actor: Actor, cursor: str) -> int:
    """Return the last change sequence that the client has; 0 for an empty `cursor`."""
    if not cursor:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None or match["scope"] != build_cursor_scope(sync_state, actor):
        raise CursorExpiredError(cause="scope mismatch")
    change_sequence = int(match["change_sequence"])
    if change_sequence > sync_state.change_sequence:
        raise CursorExpiredError(cause="cursor is ahead of the database")
    return change_sequence
