import json
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import bindparam, literal, select, union_all
from sqlalchemy.orm import Session

from alcada.core.actor import Actor
from alcada.core.changes import SyncState
from alcada.sync.cursor import decode_cursor, encode_cursor
from alcada.sync.feeds import FEEDS, Feed
from alcada.sync.row_json import select_json_array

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


def read_page_json(db_session: Session, actor: Actor, cursor: str) -> str:
    """Return the `SyncPage` that follows `cursor`, serialized."""
    sync_state = db_session.get_one(SyncState, actor.org_id)
    start_sequence = decode_cursor(sync_state, actor, cursor)
    changes = db_session.execute(
        NEXT_CHANGES_QUERY, {"org_id": actor.org_id, "start_sequence": start_sequence, "page_size": PAGE_SIZE}
    ).all()
    end_sequence = changes[-1].change_sequence if len(changes) == PAGE_SIZE else sync_state.change_sequence

    json_by_field_name = {
        "cursor": json.dumps(encode_cursor(sync_state, actor, end_sequence)),
        "change_sequence": json.dumps(end_sequence),
        "has_more": json.dumps(end_sequence < sync_state.change_sequence),
        **dict.fromkeys(FEEDS, "[]"),
    }
    for name in {feed_name for _, feed_name in changes}:
        json_by_field_name[name] = read_feed_json(
            db_session, actor, FEEDS[name], start_sequence, end_sequence
        )
    return "{" + ",".join(f'"{to_camel(name)}":{value}' for name, value in json_by_field_name.items()) + "}"


def read_feed_json(
    db_session: Session, actor: Actor, feed: Feed[Any], start_sequence: int, end_sequence: int
) -> str:
    """Return the JSON array of the records changed after `start_sequence`, up to `end_sequence` inclusive."""
    is_in_page = feed.model.change_sequence.between(start_sequence + 1, end_sequence)
    statement = feed.select_visible_rows(actor).where(is_in_page)
    if feed.has_only_columns:
        return db_session.scalars(select_json_array(statement, feed.record_type)).one()

    records = (
        feed.build_record(actor, row) if feed.build_record else feed.record_type.model_validate(row)
        for row in db_session.scalars(statement)
    )
    return "[" + ",".join(record.model_dump_json(by_alias=True) for record in records) + "]"
