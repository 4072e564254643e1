from uuid import uuid4

from tests.support.clients import read_json


def generate_ids(id_count):
    return [str(uuid4()) for _ in range(id_count)]


def post_visit(client, lead, **overrides):
    payload = {"leadId": lead["id"], "visitedAt": "2026-11-03T14:00:00-03:00", "purpose": "Inspect the plant"}
    return client.post("/visits", json=payload | overrides)


def create_visit(client, lead, **overrides):
    return read_json(post_visit(client, lead, **overrides))


def patch_visit(client, visit, **field_values):
    return client.patch(f"/visits/{visit['id']}", json={"version": visit["version"]} | field_values)
