from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alcada.core.clock import get_current_time
from alcada.core.orm import Base, PrimaryKey


class AuthSession(Base):
    """Backs one token. Deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]


class StoredResponse(Base):
    """Never expires, because a phone may retry a write after any length of time offline."""

    __tablename__ = "stored_responses"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    request_digest: Mapped[str]
    response_json: Mapped[str]
