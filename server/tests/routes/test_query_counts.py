from uuid import uuid4

import pytest
from sqlalchemy import event

from alcada.core.actor import Role
from tests.support import committees
from tests.support.clients import create_member_client, read_json
from tests.support.console import create_browser
from tests.support.leads import create_lead
from tests.support.services import create_invitation_url
from tests.support.statements import save_statement
from tests.support.uploads import post_document, post_media
from tests.support.visits import create_visit

LIST_PATHS = [
    "/sync",
    "/leads",
    "/leads/search?q=serra",
    "/tasks",
    "/visits",
    "/committees",
    "/console/members",
    "/console/leads",
    "/console/leads/export",
    "/console/analysis",
    "/console/audit",
    "/console/organization",
]


@pytest.fixture
def client(app, organization):
    client = create_member_client(app, organization, "Tiago Ramos", list(Role), can_vote=True)
    client.cookies = create_browser(client).cookies
    return client


def add_row_to_each_list(client, organization):
    agent_client = create_member_client(client.app, organization, "Ana Souza", [Role.AGENT])
    create_invitation_url(client, email=f"{uuid4()}@example.com")
    lead = create_lead(agent_client)
    task_payload = {"title": "Call", "leadId": lead["id"], "dueAt": committees.build_timestamp()}
    read_json(client.post("/tasks", json=task_payload))
    read_json(post_media(agent_client, "visit", create_visit(agent_client, lead)))
    read_json(post_document(agent_client, lead))
    save_statement(agent_client, lead)
    read_json(client.delete(f"/leads/{create_lead(client)['id']}"))

    committee = committees.schedule_committee(client)
    voted_item = read_json(committees.send_to_committee(agent_client, lead))
    read_json(committees.send_to_committee(agent_client, create_lead(agent_client)))
    read_json(committees.mark_attendance(client, committee, client))
    read_json(committees.start_committee(client, committee))
    read_json(committees.cast_vote(client, voted_item))


def count_queries(client, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(client.app.state.database.read_engine, "before_cursor_execute", record_statement)
    client.get(path, follow_redirects=False).raise_for_status()
    return len(statements)


@pytest.mark.parametrize("path", LIST_PATHS)
def test_query_count_does_not_grow_with_rows(client, organization, path):
    add_row_to_each_list(client, organization)
    initial_query_count = count_queries(client, path)

    add_row_to_each_list(client, organization)

    assert count_queries(client, path) == initial_query_count


def test_list_paths_include_each_route_with_a_cursor(app):
    paginated_paths = {
        path
        for path, operations in app.openapi()["paths"].items()
        if any(parameter["name"] == "cursor" for parameter in operations.get("get", {}).get("parameters", []))
    }

    assert paginated_paths <= {path.partition("?")[0] for path in LIST_PATHS}


def test_added_rows_fill_each_sync_collection(client, organization):
    add_row_to_each_list(client, organization)

    page = read_json(client.get("/sync"))

    assert [name for name, value in page.items() if value == []] == []
