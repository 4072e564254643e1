from collections.abc import Sequence
from typing import Any

from sqlalchemy import bindparam, literal, select, union_all
from sqlalchemy.orm import Session

from alcada.core.actor import Actor
from alcada.core.changes import SyncState
from alcada.sync.cursor import decode_cursor, encode_cursor
from alcada.sync.feeds import FEEDS, Feed
from alcada.sync.schemas import SyncPage

PAGE_SIZE = 1000

# One merge of the tables' change indexes finds where the page ends and which feeds it touches.
NEXT_CHANGES_QUERY = (
    union_all(
        *(
            select(feed.model.change_sequence, literal(feed_name).label("feed_name")).where(
                feed.model.org_id == bindparam("org_id"),
                feed.model.change_sequence > bindparam("start_sequence"),
            )
            for feed_name, feed in FEEDS.items()
        )
    )
    .order_by("change_sequence")
    .limit(bindparam("page_size"))
)


def read_sync_page(db_session: Session, actor: Actor, cursor: str) -> SyncPage:
    sync_state = db_session.get_one(SyncState, actor.org_id)
    start_sequence = decode_cursor(sync_state, actor, cursor)
    changes = db_session.execute(
        NEXT_CHANGES_QUERY, {"org_id": actor.org_id, "start_sequence": start_sequence, "page_size": PAGE_SIZE}
    ).all()
    end_sequence = changes[-1].change_sequence if len(changes) == PAGE_SIZE else sync_state.change_sequence

    collections: dict[str, Sequence[Any]] = {feed_name: [] for feed_name in FEEDS}
    for feed_name in {feed_name for _, feed_name in changes}:
        collections[feed_name] = read_feed(db_session, actor, FEEDS[feed_name], start_sequence, end_sequence)

    return SyncPage(
        cursor=encode_cursor(sync_state, actor, end_sequence),
        change_sequence=end_sequence,
        has_more=end_sequence < sync_state.change_sequence,
        **collections,
    )


def read_feed(
    db_session: Session, actor: Actor, feed: Feed[Any], start_sequence: int, end_sequence: int
) -> Sequence[Any]:
    """Read the records changed after `start_sequence`, up to and including `end_sequence`."""
    is_in_page = feed.model.change_sequence.between(start_sequence + 1, end_sequence)
    statement = feed.select_visible_rows(actor).where(is_in_page)
    if feed.has_only_columns:
        result = db_session.connection().execute(statement)
        column_names = list(result.keys())
        return [dict(zip(column_names, row, strict=True)) for row in result.all()]
    rows = db_session.scalars(statement).all()
    if feed.build_record is None:
        return rows
    return [feed.build_record(actor, row) for row in rows]
