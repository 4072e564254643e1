import hashlib
import secrets
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Mapped, Session, mapped_column

from alcada.core.clock import get_current_time
from alcada.core.orm import Base, PrimaryKey


def compute_digest(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()


class SingleUseToken(Base):
    """Stores only a digest, so a copy of the table grants nothing. Using the token deletes the row."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    token_digest: Mapped[str] = mapped_column(unique=True)
    issued_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= get_current_time()

    def set_token(self, token: str, lifetime: timedelta) -> None:
        self.token_digest = compute_digest(token)
        self.issued_at = get_current_time()
        self.expires_at = self.issued_at + lifetime

    def generate_token(self, lifetime: timedelta) -> str:
        """Replace this row's token and return the new one."""
        token = secrets.token_urlsafe(32)
        self.set_token(token, lifetime)
        return token


TokenT = TypeVar("TokenT", bound=SingleUseToken)


def find_unexpired_token(db_session: Session, model: type[TokenT], token: str) -> TokenT | None:
    row = db_session.scalar(select(model).where(model.token_digest == compute_digest(token)))
    return None if row is None or row.is_expired else row
