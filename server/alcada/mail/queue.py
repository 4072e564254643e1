import logging
from datetime import timedelta
from email import message_from_bytes

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from alcada.core.clock import get_current_time
from alcada.core.database import Database
from alcada.mail.content import MailAttachment, MailContent
from alcada.mail.mailer import Mailer
from alcada.mail.message import MESSAGE_POLICY, build_message
from alcada.mail.models import QueuedMail

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 5, 15, 60, 180, 360, 720, 1440)]

logger = logging.getLogger(__name__)


def queue_mail(
    db_session: Session, recipient_email: str, content: MailContent, attachment: MailAttachment | None = None
) -> None:
    """Store a mail in the caller's transaction, so that it is sent only if that transaction commits."""
    db_session.add(QueuedMail(message_bytes=build_message(recipient_email, content, attachment).as_bytes()))


def send_queued_mail(database: Database, mailer: Mailer | None) -> None:
    """Deliver the mails that are due, outside any transaction. With `mailer` set to None, discard them."""
    while mail := find_due_mail(database):
        # Scheduled before delivery; otherwise, on a full disk, every run would resend this mail.
        schedule_retry(database, mail.id)
        try:
            if mailer is not None:
                mailer.send_message(message_from_bytes(mail.message_bytes, policy=MESSAGE_POLICY))
        # For any exception type, the row must be deleted after the last of `RETRY_DELAYS`.
        except Exception:
            logger.exception("Delivery failed: mail_id=%d, attempt=%d", mail.id, mail.attempt_count + 1)
            if mail.attempt_count >= len(RETRY_DELAYS):
                logger.error("Mail abandoned after its last retry: mail_id=%d", mail.id)
                delete_mail(database, mail.id)
            # Returning limits each run to one timeout when the SMTP server is unreachable.
            return
        delete_mail(database, mail.id)


def find_due_mail(database: Database) -> QueuedMail | None:
    statement = select(QueuedMail).where(QueuedMail.next_attempt_at <= get_current_time())
    with database.begin_read() as db_session:
        return db_session.scalar(statement.order_by(QueuedMail.next_attempt_at, QueuedMail.id).limit(1))


def schedule_retry(database: Database, mail_id: int) -> None:
    with database.begin_write() as db_session:
        mail = db_session.get_one(QueuedMail, mail_id)
        retry_delay = RETRY_DELAYS[min(mail.attempt_count, len(RETRY_DELAYS) - 1)]
        mail.next_attempt_at = get_current_time() + retry_delay
        mail.attempt_count += 1


def delete_mail(database: Database, mail_id: int) -> None:
    with database.begin_write() as db_session:
        db_session.execute(delete(QueuedMail).where(QueuedMail.id == mail_id))
