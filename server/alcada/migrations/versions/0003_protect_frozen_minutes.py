"""Make the record of a closed meeting immutable."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    for name, event in (("update", "UPDATE OF committee_id, snapshot"), ("delete", "DELETE")):
        op.execute(
            f"CREATE TRIGGER frozen_minutes_refuse_{name} BEFORE {event} ON frozen_minutes "
            "BEGIN SELECT RAISE(ABORT, 'frozen_minutes.snapshot is immutable'); END"
        )
