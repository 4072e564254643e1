from dataclasses import replace

import pytest

from alcada.accounts.models import Membership
from alcada.core.actor import Role
from tests.routes.api_samples import API_READS, API_SAMPLES, API_WRITES, SIGN_OUT
from tests.routes.page_samples import CONSOLE_FORMS, CONSOLE_SAMPLES, PUBLIC_SAMPLES
from tests.routes.sample_request import send_request
from tests.support.clients import read_error, update_row

SIGN_IN_PATH = "/console/sign-in"


def send_without_token(server, sample):
    return send_request(server.client, sample.fill_placeholders(server.tenant.placeholder_values))


def send_with_revoked_token(server, sample):
    server.send_sample(SIGN_OUT)
    return server.send_sample(sample)


def send_as_deactivated_member(server, sample):
    update_membership(server, is_active=False)
    return server.send_sample(sample)


def send_as_admin_only(server, sample):
    update_membership(server, roles=[Role.ADMIN], can_vote=False)
    return server.send_sample(sample)


def send_as_agent_only(server, sample):
    update_membership(server, roles=[Role.AGENT], can_vote=False)
    return server.send_sample(sample)


def update_membership(server, **column_values):
    """Change the user who owns the records, so that no refusal can come from an ownership check."""
    update_row(server.database, Membership, server.tenant.placeholder_values["user"], **column_values)


@pytest.mark.parametrize("send_sample", [send_without_token, send_with_revoked_token])
@pytest.mark.parametrize("sample", API_SAMPLES, ids=str)
def test_api_requires_a_valid_token(server, sample, send_sample):
    assert read_error(send_sample(server, sample)) == (401, "authentication_required")


@pytest.mark.parametrize("sample", API_READS + API_WRITES, ids=str)
def test_api_refuses_a_deactivated_member(server, sample):
    assert read_error(send_as_deactivated_member(server, sample)) == (403, "membership_required")


def test_deactivated_member_can_sign_out(server):
    assert send_as_deactivated_member(server, SIGN_OUT).status_code == 204


@pytest.mark.parametrize("sample", API_WRITES, ids=str)
def test_api_refuses_a_write_by_an_admin(server, sample):
    assert send_as_admin_only(server, sample).status_code == 403


@pytest.mark.parametrize("sample", API_READS, ids=str)
def test_api_lets_an_admin_read(server, sample):
    assert send_as_admin_only(server, sample).status_code == 200


@pytest.mark.parametrize(
    "send_sample",
    [send_without_token, send_with_revoked_token, send_as_deactivated_member, send_as_agent_only],
)
@pytest.mark.parametrize("sample", CONSOLE_SAMPLES, ids=str)
def test_console_redirects_an_unauthorized_user_to_sign_in(server, sample, send_sample):
    assert send_sample(server, sample).headers["Location"] == SIGN_IN_PATH


@pytest.mark.parametrize("sample", CONSOLE_FORMS, ids=str)
def test_console_form_requires_the_csrf_token(server, sample):
    forged_sample = replace(sample, form=sample.form | {"csrf_token": "forged"})

    assert server.send_sample(forged_sample).status_code == 403


@pytest.mark.parametrize("sample", PUBLIC_SAMPLES, ids=str)
def test_public_route_needs_no_token(server, sample):
    assert not send_without_token(server, sample).is_error
