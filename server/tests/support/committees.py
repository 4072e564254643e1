from datetime import timedelta

from alcada.core.clock import get_current_time
from tests.support.clients import read_json


def build_timestamp(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def schedule_committee(client, scheduled_at=None):
    payload = {"scheduledAt": scheduled_at or build_timestamp(days=3)}
    return read_json(client.post("/committees", json=payload))


def get_committee(client, committee):
    return read_json(client.get(f"/committees/{committee['id']}"))


def patch_committee(client, committee, **field_values):
    payload = {"version": committee["version"]} | field_values
    return client.patch(f"/committees/{committee['id']}", json=payload)


def mark_attendance(client, committee, *attendee_clients):
    attendee_ids = [attendee_client.user_id for attendee_client in attendee_clients]
    return patch_committee(client, get_committee(client, committee), attendeeIds=attendee_ids)


def start_committee(client, committee):
    return client.post(f"/committees/{committee['id']}/start")


def cancel_committee(client, committee):
    return client.post(f"/committees/{committee['id']}/cancel")


def close_committee(client, committee, **field_values):
    return client.post(f"/committees/{committee['id']}/close", json=field_values or None)


def send_to_committee(client, lead):
    return client.post("/agenda-items", json={"leadId": lead["id"]})


def get_agenda_item(client, agenda_item):
    return read_json(client.get(f"/agenda-items/{agenda_item['id']}"))


def get_item_lead(client, agenda_item):
    return read_json(client.get(f"/leads/{agenda_item['leadId']}"))


def list_agenda_items(client, committee):
    agenda_items = sorted(read_json(client.get("/sync"))["agendaItems"], key=lambda item: item["order"])
    return [item for item in agenda_items if item["committeeId"] == committee["id"]]


def move_item(client, agenda_item, order=1):
    payload = {"version": agenda_item["version"], "order": order}
    return client.patch(f"/agenda-items/{agenda_item['id']}", json=payload)


def withdraw_item(client, agenda_item):
    return client.post(f"/agenda-items/{agenda_item['id']}/withdraw")


def cast_vote(client, agenda_item, choice="approve", **field_values):
    return client.post(f"/agenda-items/{agenda_item['id']}/votes", json={"choice": choice} | field_values)


def decide_item(client, agenda_item, decision="approved", **field_values):
    """Send a justification unless `field_values` replaces it, so that the decision needs no votes."""
    payload = {"decision": decision, "justification": "Within the director's authority."} | field_values
    return client.put(f"/agenda-items/{agenda_item['id']}/decision", json=payload)


def reopen_item(client, agenda_item):
    return client.delete(f"/agenda-items/{agenda_item['id']}/decision")
