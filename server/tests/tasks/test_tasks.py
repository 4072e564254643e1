from datetime import datetime
from uuid import uuid4

import pytest
from sqlalchemy import select

from alcada.audit.models import AuditEvent
from alcada.core.clock import get_current_time
from tests.support.clients import read_error, read_json
from tests.support.leads import create_lead


def post_task(client, headers=None, **overrides):
    payload = {"title": "Call the controller", "dueAt": "2026-11-03T23:30:00-03:00"} | overrides
    return client.post("/tasks", json=payload, headers=headers)


def patch_task(client, task, headers=None, **field_values):
    payload = {"version": task["version"]} | field_values
    return client.patch(f"/tasks/{task['id']}", json=payload, headers=headers)


@pytest.fixture
def task(agent_client, lead):
    return read_json(post_task(agent_client, leadId=lead["id"]))


def test_due_time_is_stored_as_utc(task):
    assert task["dueAt"] == "2026-11-04T02:30:00Z"


def test_task_keeps_the_id_that_the_phone_generated(agent_client):
    task_id = str(uuid4())

    assert read_json(post_task(agent_client, id=task_id))["id"] == task_id


def test_used_id_is_refused(other_agent_client, task):
    assert read_error(post_task(other_agent_client, id=task["id"])) == (409, "record_id_in_use")


@pytest.mark.parametrize("client_name", ["agent_client", "voter_client", "secretary_client"])
def test_task_belongs_to_its_creator(request, client_name):
    client = request.getfixturevalue(client_name)

    assert read_json(post_task(client))["ownerId"] == client.user_id


def test_admin_cannot_create_a_task(admin_client):
    assert read_error(post_task(admin_client)) == (403, "permission_denied")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "  "),
        ("title", "x" * 201),
        ("priority", "urgent"),
        ("dueAt", "2026-11-03T09:00:00"),
        ("dueAt", "0001-01-01T00:00:00+14:00"),
        ("leadId", "42"),
    ],
)
def test_invalid_field_is_named(agent_client, field_name, value):
    assert list(post_task(agent_client, **{field_name: value}).json()["fieldErrors"]) == [field_name]


def test_new_task_cannot_link_another_organizations_lead(other_organization_client, lead):
    assert read_error(post_task(other_organization_client, leadId=lead["id"])) == (404, "not_found")


def test_update_cannot_link_another_organizations_lead(agent_client, other_organization_client, task):
    other_lead = create_lead(other_organization_client)

    assert read_error(patch_task(agent_client, task, leadId=other_lead["id"])) == (404, "not_found")


def test_update_changes_only_the_sent_fields(agent_client, task):
    updated_task = read_json(patch_task(agent_client, task, priority="high"))

    changed_fields = {name for name in task if task[name] != updated_task[name]}
    assert changed_fields == {"priority", "version", "changeSequence"}


def test_null_lead_id_unlinks_the_lead(agent_client, task):
    assert read_json(patch_task(agent_client, task, leadId=None))["leadId"] is None


@pytest.mark.parametrize("field_name", ["title", "priority", "dueAt", "done", "reminder"])
def test_required_field_cannot_be_set_to_null(agent_client, task, field_name):
    assert read_error(patch_task(agent_client, task, **{field_name: None})) == (422, "validation_failed")


def test_offline_completion_time_is_kept(agent_client, task):
    response = patch_task(agent_client, task, done=True, doneAt="2025-03-03T12:00:00Z")

    assert read_json(response)["doneAt"] == "2025-03-03T12:00:00Z"


def test_future_completion_time_is_capped(agent_client, task):
    response = patch_task(agent_client, task, done=True, doneAt="2099-01-01T00:00:00Z")

    assert datetime.fromisoformat(read_json(response)["doneAt"]) <= get_current_time()


def test_editing_a_completed_task_keeps_its_completion_time(agent_client):
    task = read_json(post_task(agent_client, done=True, doneAt="2025-03-03T12:00:00Z"))

    assert read_json(patch_task(agent_client, task, title="Call again"))["doneAt"] == "2025-03-03T12:00:00Z"


def test_undoing_completion_clears_its_time(agent_client):
    task = read_json(post_task(agent_client, done=True))

    reopened_task = read_json(patch_task(agent_client, task, done=False))

    assert (reopened_task["done"], reopened_task["doneAt"]) == (False, None)


def test_stale_version_returns_the_current_record(agent_client, task):
    current_task = read_json(patch_task(agent_client, task, title="From the first phone"))

    response = patch_task(agent_client, task, title="From the second phone")

    assert (response.status_code, response.json()["currentRecord"]) == (409, current_task)


def test_retried_update_is_not_a_conflict(agent_client, task):
    headers = {"Idempotency-Key": "entry-1"}
    completed_task = read_json(patch_task(agent_client, task, headers, done=True))

    assert read_json(patch_task(agent_client, task, headers, done=True)) == completed_task


@pytest.mark.parametrize(("url", "collection"), [("/tasks", "items"), ("/sync", "tasks")])
class TestTaskLists:
    def test_owner_receives_the_task(self, agent_client, task, url, collection):
        assert agent_client.get(url).json()[collection] == [task]

    @pytest.mark.usefixtures("task")
    @pytest.mark.parametrize(
        "client_name", ["other_agent_client", "admin_client", "other_organization_client"]
    )
    def test_other_users_do_not_receive_it(self, request, client_name, url, collection):
        assert request.getfixturevalue(client_name).get(url).json()[collection] == []

    def test_deleted_task_is_omitted(self, agent_client, task, url, collection):
        agent_client.delete(f"/tasks/{task['id']}")

        assert agent_client.get(url).json()[collection] == []

    def test_task_of_a_deleted_lead_is_omitted(self, agent_client, task, url, collection):
        agent_client.delete(f"/leads/{task['leadId']}")

        assert agent_client.get(url).json()[collection] == []


def test_another_user_cannot_update_a_task(other_agent_client, task):
    assert read_error(patch_task(other_agent_client, task, done=True)) == (404, "not_found")


def test_another_user_cannot_delete_a_task(other_agent_client, task):
    assert read_error(other_agent_client.delete(f"/tasks/{task['id']}")) == (404, "not_found")


def test_tombstone_reaches_only_the_owner(agent_client, other_agent_client, task):
    agent_client.delete(f"/tasks/{task['id']}")

    assert agent_client.get("/sync").json()["deletions"] == [{"collection": "tasks", "id": task["id"]}]
    assert other_agent_client.get("/sync").json()["deletions"] == []


def test_audit_event_omits_the_content_of_a_task(database, task):
    with database.begin_read() as db_session:
        event = db_session.scalars(select(AuditEvent).where(AuditEvent.record_id == task["id"])).one()

    assert (event.action, event.lead_id, event.details) == ("task.created", None, {})
