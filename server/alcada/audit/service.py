from collections.abc import Mapping

from pydantic_core import to_jsonable_python
from sqlalchemy.orm import Session

from alcada.audit.models import AuditEvent
from alcada.core.actor import Actor


def record_event(
    db_session: Session,
    actor: Actor,
    action: str,
    record_id: str,
    *,
    lead_id: str | None = None,
    details: Mapping[str, object] | None = None,
) -> None:
    """Append an event in the caller's transaction.

    `action` has the form "lead.updated". `details` maps field names to a value or to a `FieldChange`.
    """
    db_session.add(
        AuditEvent(
            org_id=actor.org_id,
            actor_id=actor.user_id,
            action=action,
            record_id=record_id,
            lead_id=lead_id,
            details=to_jsonable_python(details or {}),
        )
    )


def record_operator_event(
    db_session: Session, org_id: str, action: str, record_id: str, details: Mapping[str, str]
) -> None:
    """Append an event for a command that the server's operator ran from a shell."""
    db_session.add(AuditEvent(org_id=org_id, action=action, record_id=record_id, details=dict(details)))
