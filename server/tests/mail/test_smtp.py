from email import message_from_string
from smtplib import SMTPNotSupportedError
from ssl import SSLCertVerificationError
from threading import Thread

import pytest

from alcada.mail.message import MESSAGE_POLICY, build_message
from alcada.mail.queue import queue_mail, send_queued_mail
from alcada.mail.smtp import SmtpMailer, SmtpSettings
from tests.support.mail import build_mail_content, read_mail_body
from tests.support.smtp import SmtpListener

TLS_MODES = ["starttls", "implicit"]


@pytest.fixture
def listener(certificate_paths):
    with SmtpListener(certificate_paths) as listener:
        Thread(target=listener.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield listener
        listener.shutdown()


def build_mailer(listener, ca_file):
    host, port = listener.server_address
    return SmtpMailer(
        SmtpSettings(
            host=host,
            port=port,
            tls_mode=listener.tls_mode,
            ca_file=ca_file,
            sender="alcada@example.com",
            username="alcada",
            password="secret",
        )
    )


@pytest.mark.parametrize("tls_mode", TLS_MODES)
def test_queued_mail_is_delivered_over_tls(database, listener, certificate_paths, tls_mode):
    listener.tls_mode = tls_mode
    with database.begin_write() as db_session:
        queue_mail(db_session, "ana@example.com", build_mail_content(subject="Comitê 🚜", heading=".Ipê"))

    send_queued_mail(database, build_mailer(listener, certificate_paths.ca_certificate))

    (message,) = listener.messages
    assert (listener.credentials, listener.recipients) == (["alcada", "secret"], ["ana@example.com"])
    assert (message["From"], message["Subject"]) == ("Alçada <alcada@example.com>", "Comitê 🚜")
    assert read_mail_body(message).strip() == ".Ipê"


@pytest.mark.parametrize("tls_mode", TLS_MODES)
def test_untrusted_certificate_is_refused(listener, tls_mode):
    listener.tls_mode = tls_mode
    mailer = build_mailer(listener, ca_file=None)

    with pytest.raises(SSLCertVerificationError):
        mailer.send_message(build_message("ana@example.com", build_mail_content()))


def test_server_without_tls_is_refused(listener, certificate_paths):
    mailer = build_mailer(listener, certificate_paths.ca_certificate)
    listener.tls_mode = None

    with pytest.raises(SMTPNotSupportedError):
        mailer.send_message(build_message("ana@example.com", build_mail_content()))


@pytest.mark.parametrize(("second_subject", "expected_count"), [("Agenda", 1), ("Minutes", 2)])
def test_only_copies_of_one_mail_share_a_message_id(
    listener, certificate_paths, second_subject, expected_count
):
    mailer = build_mailer(listener, certificate_paths.ca_certificate)

    for subject in ("Agenda", second_subject):
        mailer.send_message(
            message_from_string(f"To: ana@example.com\nSubject: {subject}\n\n", policy=MESSAGE_POLICY)
        )

    assert len({message["Message-ID"] for message in listener.messages}) == expected_count
