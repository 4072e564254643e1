from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from alcada.core.clock import get_current_time
from alcada.mail.content import MailAttachment
from alcada.mail.models import QueuedMail
from alcada.mail.queue import RETRY_DELAYS, queue_mail, send_queued_mail
from tests.support.mail import build_mail_content, read_mail_body


@pytest.fixture
def failing_mailer():
    return Mock(send_message=Mock(side_effect=SMTPServerDisconnected))


def queue_sample_mail(database, recipient_email="ana@example.com", attachment=None, **content_fields):
    with database.begin_write() as db_session:
        queue_mail(db_session, recipient_email, build_mail_content(**content_fields), attachment)


def count_queued_mails(database):
    with database.begin_read() as db_session:
        return db_session.scalar(select(func.count(QueuedMail.id)))


def test_mails_are_sent_in_order(database, mailer):
    queue_sample_mail(database, "bruno@example.com")
    queue_sample_mail(database, "ana@example.com")

    send_queued_mail(database, mailer)

    assert [message["To"] for message in mailer.messages] == ["bruno@example.com", "ana@example.com"]


def test_sent_mail_is_not_kept(database, mailer):
    queue_sample_mail(database)

    send_queued_mail(database, mailer)

    assert count_queued_mails(database) == 0


def test_queue_is_emptied_without_a_mailer(database):
    queue_sample_mail(database)

    send_queued_mail(database, None)

    assert count_queued_mails(database) == 0


def test_write_connection_is_free_during_delivery(database):
    queue_sample_mail(database)
    connection_counts = []
    mailer = Mock(send_message=lambda _: connection_counts.append(database.write_engine.pool.checkedout()))

    send_queued_mail(database, mailer)

    assert connection_counts == [0]


def test_failed_mail_waits_while_later_mail_is_sent(database, mailer, failing_mailer):
    queue_sample_mail(database, "bruno@example.com")
    queue_sample_mail(database, "ana@example.com")
    send_queued_mail(database, failing_mailer)

    send_queued_mail(database, mailer)

    assert [message["To"] for message in mailer.messages] == ["ana@example.com"]


def test_failed_mail_is_retried_after_the_delay(database, mailer, failing_mailer, time_machine):
    queue_sample_mail(database)
    send_queued_mail(database, failing_mailer)
    time_machine.move_to(get_current_time() + RETRY_DELAYS[0])

    send_queued_mail(database, mailer)

    assert len(mailer.messages) == 1


def test_mail_is_abandoned_after_the_last_retry(database, failing_mailer, time_machine):
    queue_sample_mail(database)
    send_queued_mail(database, failing_mailer)

    for retry_delay in RETRY_DELAYS:
        time_machine.move_to(get_current_time() + retry_delay)
        send_queued_mail(database, failing_mailer)

    assert failing_mailer.send_message.call_count == len(RETRY_DELAYS) + 1
    assert count_queued_mails(database) == 0


@pytest.mark.parametrize(
    ("subject", "expected_subject"),
    [
        ("Café <b>Três</b> & Rios 🚜", "Café <b>Três</b> & Rios 🚜"),
        ("Ipê\r\nBcc: other@example.com", "Ipê Bcc: other@example.com"),
        ("Ipê\u2028Ltda\x00", "Ipê Ltda"),
        ("=?utf-8?q?a=0D=0Ab?=", "= ?utf-8?q?a=0D=0Ab?="),
    ],
)
def test_subject_stays_one_line_of_text(database, mailer, subject, expected_subject):
    queue_sample_mail(database, subject=subject)

    send_queued_mail(database, mailer)

    assert mailer.messages[0]["Subject"] == expected_subject


@pytest.mark.parametrize(
    ("subtype", "expected_text"), [("plain", "<b>A & B</b>"), ("html", "&lt;b&gt;A &amp; B&lt;/b&gt;")]
)
def test_markup_in_the_body_stays_text(database, mailer, subtype, expected_text):
    queue_sample_mail(database, rows=[("Company", "<b>A & B</b>")])

    send_queued_mail(database, mailer)

    assert expected_text in read_mail_body(mailer.messages[0], subtype)


def test_attachment_is_sent_unchanged(database, mailer):
    queue_sample_mail(database, attachment=MailAttachment("reunião.pdf", "application/pdf", b"%PDF\n\xff"))

    send_queued_mail(database, mailer)

    (attachment,) = mailer.messages[0].iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("reunião.pdf", b"%PDF\n\xff")
