import errno
import sqlite3
from contextlib import contextmanager
from unittest.mock import patch

import pytest
from sqlalchemy.exc import OperationalError

from alcada.auth.sessions import LAST_USE_RESOLUTION
from alcada.core.clock import get_current_time
from alcada.core.errors import StorageFullError
from alcada.mail.queue import queue_mail, send_queued_mail
from tests.support.clients import read_error, read_json
from tests.support.console import create_browser, read_main_text, upload_lead_file
from tests.support.leads import build_lead_payload
from tests.support.mail import build_mail_content
from tests.support.uploads import post_media


@contextmanager
def simulate_full_disk():
    sqlite_error = sqlite3.OperationalError()
    sqlite_error.sqlite_errorcode = sqlite3.SQLITE_FULL
    with (
        patch("sqlalchemy.orm.SessionTransaction.commit", side_effect=OperationalError("", (), sqlite_error)),
        patch("os.fsync", side_effect=OSError(errno.ENOSPC, "No space left on device")),
    ):
        yield


def test_write_is_refused_with_a_code(agent_client):
    with simulate_full_disk():
        response = agent_client.post("/leads", json=build_lead_payload())

    assert read_error(response) == (507, "storage_full")


def test_console_page_names_the_cause(admin_client):
    with simulate_full_disk():
        response = upload_lead_file(create_browser(admin_client), b"CNPJ")

    assert "no space left" in read_main_text(response)


def test_first_read_of_the_day_succeeds(agent_client, time_machine):
    time_machine.move_to(get_current_time() + 2 * LAST_USE_RESOLUTION)

    with simulate_full_disk():
        assert agent_client.get("/sync").status_code == 200


def test_uncached_thumbnail_is_served(agent_client, lead):
    photo = read_json(post_media(agent_client, "lead", lead))

    with simulate_full_disk():
        assert agent_client.get(f"/media/{photo['id']}/thumbnail").status_code == 200


def test_mail_is_delivered_only_once(database, mailer):
    with database.begin_write() as db_session:
        queue_mail(db_session, "ana@example.com", build_mail_content())
    with simulate_full_disk(), pytest.raises(StorageFullError):
        send_queued_mail(database, mailer)

    send_queued_mail(database, mailer)

    assert len(mailer.messages) == 1
