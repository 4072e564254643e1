"""Make the audit log append-only."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    for operation in ("update", "delete"):
        op.execute(
            f"CREATE TRIGGER audit_events_refuse_{operation} BEFORE {operation} ON audit_events "
            "BEGIN SELECT RAISE(ABORT, 'audit_events is append-only'); END"
        )
