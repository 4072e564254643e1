from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from alcada.auth.models import AuthorizationCode, AuthSession, FailedSignIn, PasswordReset
from alcada.auth.purge import purge_expired_rows
from alcada.auth.sessions import SESSION_IDLE_TIMEOUT
from alcada.core.clock import get_current_time
from tests.support.clients import read_error
from tests.support.pages import submit_form
from tests.support.sign_in import request_code, submit_credentials

ONE_DAY = timedelta(days=1)


def count_rows(database, model):
    with database.begin_read() as db_session:
        return db_session.scalar(select(func.count()).select_from(model))


def test_sign_out_revokes_the_token(agent_client):
    agent_client.delete("/auth/session")

    assert read_error(agent_client.get("/leads")) == (401, "authentication_required")


def test_token_signed_with_another_key_is_refused(agent_client):
    claims = jwt.decode(agent_client.token, options={"verify_signature": False})

    response = agent_client.get("/leads", headers={"Authorization": f"Bearer {jwt.encode(claims, 'x' * 32)}"})

    assert read_error(response) == (401, "authentication_required")


def test_unused_session_expires(agent_client, time_machine):
    time_machine.move_to(get_current_time() + SESSION_IDLE_TIMEOUT + ONE_DAY)

    assert read_error(agent_client.get("/leads")) == (401, "authentication_required")


def test_use_extends_the_session(agent_client, time_machine):
    time_machine.move_to(get_current_time() + SESSION_IDLE_TIMEOUT - ONE_DAY)
    agent_client.get("/leads")

    time_machine.shift(SESSION_IDLE_TIMEOUT - ONE_DAY)

    assert agent_client.get("/leads").status_code == 200


@pytest.mark.parametrize(
    ("elapsed_time", "expected_row_count"), [(timedelta(0), 1), (SESSION_IDLE_TIMEOUT + ONE_DAY, 0)]
)
def test_purge_deletes_only_expired_rows(
    anonymous_client, database, email, time_machine, elapsed_time, expected_row_count
):
    request_code(anonymous_client, email)
    submit_credentials(anonymous_client, email, "wrong")
    submit_form(anonymous_client, "/auth/forgot-password", email=email)
    time_machine.move_to(get_current_time() + elapsed_time)

    purge_expired_rows(database)

    for model in (AuthSession, AuthorizationCode, FailedSignIn, PasswordReset):
        assert count_rows(database, model) == expected_row_count, model
