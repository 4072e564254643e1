"""A valid request, with every field, for each endpoint that needs a bearer token."""

from tests.routes.sample_request import SampleRequest
from tests.support.committees import TERMS
from tests.support.leads import build_lead_payload
from tests.support.sample_files import PDF_CONTENT, build_mp4
from tests.support.statements import STATEMENT_FIGURES
from tests.support.uploads import JPEG_CONTENT

UNUSED_ID = "00000000-0000-4000-8000-000000000000"
TIMESTAMP = "2090-11-03T14:00:00-03:00"
CREATE_FIELDS = {"id": UNUSED_ID}
UPDATE_FIELDS = {"version": 1}
PAGE_QUERY = {"cursor": "", "limit": "10"}
LEAD_FIELDS = build_lead_payload(stage="lost", lostReason="Chose another lender", notes="Call in March")
TASK_FIELDS = {
    "leadId": "$lead",
    "title": "Send the proposal",
    "priority": "high",
    "dueAt": TIMESTAMP,
    "done": True,
    "doneAt": TIMESTAMP,
    "reminder": True,
}
VISIT_TEXT = {"address": "Rua Ipê, 40", "purpose": "Audit", "findings": "Two shifts", "nextSteps": "Quote"}
VISIT_FIELDS = VISIT_TEXT | {
    "leadId": "$lead",
    "visitedAt": TIMESTAMP,
    "lat": -19.92,
    "lng": -43.94,
    "accuracyMeters": 12,
    "mediaIds": [UNUSED_ID],
}
DOCUMENT_FIELDS = {"leadId": "$lead", "category": "contract", "title": "Pledge", "fileName": "pledge.pdf"}
MEETING_FIELDS = {"scheduledAt": TIMESTAMP, "minutes": "Opened at nine.", "attendeeIds": ["$colleague"]}
VOTE_FIELDS = {"choice": "abstain", "comment": "I am a partner.", "conflictOfInterest": True}
DECISION_FIELDS = {"decision": "approved", "reason": "Low debt", "justification": "Urgent", "terms": TERMS}


def build_media_sample(parent_type, parent_id, kind, file_content):
    fields = {
        "parentType": parent_type,
        "parentId": parent_id,
        "kind": kind,
        "fileName": "capture",
        "durationSec": "12",
        "capturedAt": TIMESTAMP,
    }
    return SampleRequest("POST", "/media", form=CREATE_FIELDS | fields, file_content=file_content)


SIGN_OUT = SampleRequest("DELETE", "/auth/session")

API_READS = [
    SampleRequest("POST", "/auth/session"),
    SampleRequest("GET", "/sync", query={"cursor": ""}),
    SampleRequest("GET", "/leads", query=PAGE_QUERY),
    SampleRequest("GET", "/leads/search", query=PAGE_QUERY | {"q": "serra"}),
    SampleRequest("GET", "/leads/$lead"),
    SampleRequest("GET", "/tasks", query=PAGE_QUERY),
    SampleRequest("GET", "/visits", query=PAGE_QUERY),
    SampleRequest("GET", "/visits", query=PAGE_QUERY | {"leadId": "$lead"}),
    SampleRequest("GET", "/documents/$document/content"),
    SampleRequest("GET", "/media/$photo/content"),
    SampleRequest("GET", "/media/$photo/thumbnail"),
    SampleRequest("GET", "/committees", query=PAGE_QUERY),
    SampleRequest("GET", "/committees/$started_committee"),
    SampleRequest("GET", "/committees/$closed_committee/minutes.pdf"),
    SampleRequest("GET", "/agenda-items/$open_item"),
]

API_WRITES = [
    SampleRequest("POST", "/leads", body=CREATE_FIELDS | LEAD_FIELDS),
    SampleRequest("PATCH", "/leads/$lead", body=UPDATE_FIELDS | LEAD_FIELDS),
    SampleRequest("DELETE", "/leads/$lead"),
    SampleRequest(
        "PUT",
        "/leads/$lead/financial-statements/2024",
        body=CREATE_FIELDS | STATEMENT_FIGURES | {"version": 0},
    ),
    SampleRequest("POST", "/tasks", body=CREATE_FIELDS | TASK_FIELDS),
    SampleRequest("PATCH", "/tasks/$task", body=UPDATE_FIELDS | TASK_FIELDS),
    SampleRequest("DELETE", "/tasks/$task"),
    SampleRequest("POST", "/visits", body=CREATE_FIELDS | VISIT_FIELDS),
    SampleRequest(
        "PATCH", "/visits/$visit", body=UPDATE_FIELDS | VISIT_TEXT | {"discardedMediaIds": [UNUSED_ID]}
    ),
    SampleRequest("DELETE", "/visits/$visit"),
    SampleRequest("POST", "/documents", form=CREATE_FIELDS | DOCUMENT_FIELDS, file_content=PDF_CONTENT),
    SampleRequest("DELETE", "/documents/$document"),
    build_media_sample("visit", "$visit", "photo", JPEG_CONTENT),
    build_media_sample("lead", "$lead", "video", build_mp4()),
    build_media_sample("meeting", "$started_committee", "audio", build_mp4()),
    SampleRequest("POST", "/committees", body=CREATE_FIELDS | {"scheduledAt": TIMESTAMP}),
    SampleRequest("PATCH", "/committees/$scheduled_committee", body=UPDATE_FIELDS | MEETING_FIELDS),
    SampleRequest("PATCH", "/committees/$started_committee", body=UPDATE_FIELDS | {"minutes": "Adjourned."}),
    SampleRequest("POST", "/committees/$scheduled_committee/start"),
    SampleRequest("POST", "/committees/$scheduled_committee/cancel"),
    SampleRequest("POST", "/committees/$started_committee/close", body={"pendingMediaIds": [UNUSED_ID]}),
    SampleRequest("POST", "/agenda-items", body=CREATE_FIELDS | {"leadId": "$lead"}),
    SampleRequest("PATCH", "/agenda-items/$open_item", body=UPDATE_FIELDS | {"order": 2}),
    SampleRequest("POST", "/agenda-items/$open_item/withdraw"),
    SampleRequest("POST", "/agenda-items/$open_item/votes", body=VOTE_FIELDS),
    SampleRequest("PUT", "/agenda-items/$open_item/decision", body=DECISION_FIELDS),
    SampleRequest("DELETE", "/agenda-items/$decided_item/decision"),
]

API_SAMPLES = [*API_READS, *API_WRITES, SIGN_OUT]
