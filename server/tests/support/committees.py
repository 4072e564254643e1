from datetime import timedelta
from uuid import uuid4

from alcada.committees.models import MeetingAttachment
from alcada.core.clock import get_current_time
from alcada.mail.queue import send_queued_mail
from tests.support.clients import list_synced_records, read_json
from tests.support.mail import FakeMailer

TERMS = {
    "approvedAmount": 2_000_000_00,
    "monthlyRateBasisPoints": 185,
    "termMonths": 24,
    "guarantees": "Receivables pledge",
    "conditions": "Tax certificates",
    "validUntil": "2091-03-31",
}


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
    agenda_items = sorted(list_synced_records(client, "agendaItems"), key=lambda item: item["order"])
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


def download_minutes(client, committee):
    return client.get(f"/committees/{committee['id']}/minutes.pdf")


def list_documents(client):
    return list_synced_records(client, "documents")


def download_extract(client, agenda_item):
    [extract] = [
        document for document in list_documents(client) if document["leadId"] == agenda_item["leadId"]
    ]
    return client.get(f"/documents/{extract['id']}/content")


def add_attachment(database, committee, file_name="part-1.m4a"):
    attachment = MeetingAttachment(
        media_id=str(uuid4()),
        committee_id=committee["id"],
        is_recording=True,
        file_name=file_name,
        size_bytes=2 * 1024**2,
        sha256="0" * 64,
    )
    with database.begin_write() as db_session:
        db_session.add(attachment)
    return attachment.media_id


def deliver_mail(database):
    mailer = FakeMailer()
    send_queued_mail(database, mailer)
    return mailer.messages
