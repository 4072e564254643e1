from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from alcada.core.clock import get_current_time
from alcada.core.orm import Base


class QueuedMail(Base):
    """Deleted once delivered or abandoned, because a body may hold a single-use link or client data."""

    __tablename__ = "queued_mails"

    id: Mapped[int] = mapped_column(primary_key=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    # The serialized MIME message. The mailer adds the sender.
    message_bytes: Mapped[bytes]
