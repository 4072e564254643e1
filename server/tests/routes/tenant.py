"""Creates an organization with a record for each placeholder of the sample requests."""

from dataclasses import dataclass
from uuid import uuid4

from alcada.accounts.invitations import list_invitations
from alcada.accounts.models import Membership, User
from alcada.accounts.service import create_organization
from alcada.auth.password_resets import send_member_reset_link
from alcada.committees.analyst_criteria import AnalystCriterionInput, add_criterion
from alcada.core.actor import Role
from alcada.core.i18n import Language
from tests.routes.page_samples import CRITERION_FIELDS, LEAD_FILE_UPLOAD
from tests.routes.sample_request import send_request
from tests.support import committees
from tests.support.clients import create_member_client, read_json, update_row
from tests.support.leads import create_lead
from tests.support.services import call_service, create_invitation_url
from tests.support.sign_in import get_password_hash, parse_query, request_code
from tests.support.statements import save_statement
from tests.support.uploads import post_document, post_media
from tests.support.visits import create_visit, generate_ids


@dataclass(frozen=True)
class Tenant:
    """`token` belongs to the user who holds every role and owns every record."""

    token: str
    placeholder_values: dict[str, str]


def create_tenant(app, name):
    with app.state.database.begin_write() as db_session:
        organization = create_organization(db_session, name, Language.ENGLISH)
    client = create_member_client(app, organization, "Tiago Ramos", list(Role), can_vote=True)
    client.follow_redirects = False
    placeholder_values = {
        **create_accounts(client, organization),
        **create_field_records(client),
        **create_meetings(client),
    }
    return Tenant(client.token, placeholder_values)


def create_accounts(client, organization):
    database, settings = client.app.state.database, client.app.state.settings
    colleague = create_member_client(client.app, organization, "Ana Souza", [Role.AGENT])
    inactive_colleague = create_member_client(client.app, organization, "Rafael Moura", [Role.AGENT])
    update_row(database, Membership, inactive_colleague.user_id, is_active=False)
    update_row(database, User, client.user_id, password_hash=get_password_hash())
    invitation_url = create_invitation_url(client, email=f"{uuid4()}@example.com")
    reset_url = call_service(client, send_member_reset_link, settings, colleague.user_id)
    return {
        "user": client.user_id,
        "email": client.email,
        "colleague": colleague.user_id,
        "inactive_colleague": inactive_colleague.user_id,
        "invitation": call_service(client, list_invitations)[0].id,
        "invitation_token": parse_query(invitation_url)["token"],
        "reset_token": parse_query(reset_url)["token"],
        "authorization_code": request_code(client, client.email),
    }


def create_field_records(client):
    lead = create_lead(client)
    task = read_json(client.post("/tasks", json={"title": "Call", "dueAt": committees.build_timestamp()}))
    preview_path = send_request(client, LEAD_FILE_UPLOAD, client.token).headers["Location"]
    return {
        "lead": lead["id"],
        "task": task["id"],
        "visit": create_visit(client, lead, mediaIds=generate_ids(1))["id"],
        "document": read_json(post_document(client, lead))["id"],
        "photo": read_json(post_media(client, "lead", lead))["id"],
        "statement": save_statement(client, lead, 2023)["id"],
        "lead_file": preview_path.rpartition("/")[2],
    }


def create_meetings(client):
    closed_committee = committees.schedule_committee(client)
    read_json(committees.start_committee(client, closed_committee))
    read_json(committees.close_committee(client, closed_committee))

    started_committee = committees.schedule_committee(client)
    open_item = read_json(committees.send_to_committee(client, create_lead(client)))
    decided_item = read_json(committees.send_to_committee(client, create_lead(client)))
    criterion = call_service(
        client, add_criterion, open_item["id"], AnalystCriterionInput(**CRITERION_FIELDS)
    )
    read_json(committees.mark_attendance(client, started_committee, client))
    read_json(committees.start_committee(client, started_committee))
    read_json(committees.decide_item(client, decided_item))

    return {
        "scheduled_committee": committees.schedule_committee(client)["id"],
        "started_committee": started_committee["id"],
        "closed_committee": closed_committee["id"],
        "open_item": open_item["id"],
        "decided_item": decided_item["id"],
        "criterion": criterion.id,
    }
