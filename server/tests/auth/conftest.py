import pytest

from alcada.accounts.models import User
from tests.support.clients import update_row
from tests.support.sign_in import get_password_hash


@pytest.fixture
def email(database, agent_client):
    """The email of `agent_client`, whose password is `PASSWORD`."""
    update_row(database, User, agent_client.user_id, password_hash=get_password_hash())
    return agent_client.email
