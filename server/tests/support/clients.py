from uuid import uuid4

from fastapi.testclient import TestClient

from alcada.accounts.service import build_actor, create_membership, create_user
from alcada.auth.sessions import issue_token

BASE_URL = "https://testserver"


class MemberClient(TestClient):
    def __init__(self, app, membership, token):
        super().__init__(app, base_url=BASE_URL, headers={"Authorization": f"Bearer {token}"})
        self.actor = build_actor(membership)
        self.user_id = membership.id
        self.email = membership.email
        self.token = token


def create_member_client(app, organization, name, roles, *, can_vote=False):
    with app.state.database.begin_write() as db_session:
        user = create_user(db_session, f"{uuid4()}@example.com", name, password_hash="")
        membership = create_membership(db_session, organization.id, user, roles, can_vote=can_vote)
        token = issue_token(db_session, app.state.settings, user.id)
    return MemberClient(app, membership, token)


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json().get("code")


def update_row(database, model, row_id, **column_values):
    with database.begin_write() as db_session:
        row = db_session.get_one(model, row_id)
        for name, value in column_values.items():
            setattr(row, name, value)


def list_synced_records(client, collection):
    return read_json(client.get("/sync"))[collection]
