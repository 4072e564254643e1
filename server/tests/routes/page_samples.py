"""A valid request for each console page and each public route."""

from alcada.core.settings import APP_REDIRECT_URI
from tests.routes.sample_request import CSRF_TOKEN, SampleRequest
from tests.support.sign_in import AUTHORIZATION_QUERY, CODE_VERIFIER, PASSWORD
from tests.support.spreadsheets import HEADER, build_csv, build_row

CREDENTIALS = {"email": "$email", "password": PASSWORD}
TOKEN_FIELDS = {
    "grant_type": "authorization_code",
    "client_id": "alcada-app",
    "redirect_uri": APP_REDIRECT_URI,
    "code": "$authorization_code",
    "code_verifier": CODE_VERIFIER,
}
SIGN_IN_QUERY = AUTHORIZATION_QUERY | {"ui_locales": "en"}
INVITATION_QUERY = {"token": "$invitation_token"}
RESET_QUERY = {"token": "$reset_token"}
RETURN_QUERY = {"return_to": "/console"}
AUDIT_QUERY = {
    "lead": "serra",
    "actor_id": "",
    "start_date": "2020-01-01",
    "end_date": "2090-01-01",
    "page": "1",
}
CRITERION_FIELDS = {"name": "Management", "result": "pass", "rationale": "Twenty years in the sector"}
ORGANIZATION_FIELDS = {"name": "Horizonte", "language": "pt-BR", "time_zone": "America/Manaus", "quorum": "3"}


def build_form_sample(path, query=None, file_content=None, **fields):
    form = fields | {"csrf_token": CSRF_TOKEN}
    return SampleRequest("POST", path, query=query or {}, form=form, file_content=file_content)


LEAD_FILE_UPLOAD = build_form_sample("/console/leads", file_content=build_csv([HEADER, build_row()]))

CONSOLE_READS = [
    SampleRequest("GET", "/console"),
    SampleRequest("GET", "/console/members"),
    SampleRequest("GET", "/console/members/$colleague"),
    SampleRequest("GET", "/console/members/invitations/new"),
    SampleRequest("GET", "/console/leads"),
    SampleRequest("GET", "/console/leads/template"),
    SampleRequest("GET", "/console/leads/export"),
    SampleRequest("GET", "/console/leads/imports/$lead_file"),
    SampleRequest("GET", "/console/analysis"),
    SampleRequest("GET", "/console/analysis/$open_item"),
    SampleRequest("GET", "/console/analysis/$open_item/criteria/$criterion"),
    SampleRequest("GET", "/console/audit", query=AUDIT_QUERY),
    SampleRequest("GET", "/console/organization"),
]

CONSOLE_WRITES = [
    build_form_sample("/console/members/invitations/new", email="ines@example.com", roles="agent"),
    build_form_sample("/console/members/invitations/$invitation/resend"),
    build_form_sample("/console/members/invitations/$invitation/revoke"),
    build_form_sample("/console/members/$colleague", roles="member", can_vote="on"),
    build_form_sample("/console/members/$user/reassign-leads", owner_id="$colleague"),
    build_form_sample("/console/members/$colleague/deactivate"),
    build_form_sample("/console/members/$inactive_colleague/reactivate"),
    build_form_sample("/console/members/$colleague/sign-out"),
    build_form_sample("/console/members/$colleague/reset-link"),
    build_form_sample("/console/leads/imports/$lead_file", owner_id="$colleague"),
    build_form_sample("/console/analysis/$open_item", **CRITERION_FIELDS),
    build_form_sample("/console/analysis/$open_item/criteria/$criterion", **CRITERION_FIELDS),
    build_form_sample("/console/analysis/$open_item/criteria/$criterion/remove"),
    build_form_sample("/console/organization", **ORGANIZATION_FIELDS),
]

CONSOLE_FORMS = [*CONSOLE_WRITES, LEAD_FILE_UPLOAD, build_form_sample("/console/sign-out")]
CONSOLE_SAMPLES = [*CONSOLE_READS, *CONSOLE_FORMS]

PUBLIC_SAMPLES = [
    SampleRequest("GET", "/"),
    SampleRequest("GET", "/health"),
    SampleRequest("GET", "/openapi.json"),
    SampleRequest("GET", "/static/styles.css"),
    SampleRequest("GET", "/auth/authorize", query=SIGN_IN_QUERY),
    SampleRequest("POST", "/auth/authorize", query=SIGN_IN_QUERY, form=CREDENTIALS),
    SampleRequest("POST", "/auth/token", form=TOKEN_FIELDS),
    SampleRequest("GET", "/auth/invitation", query=INVITATION_QUERY),
    build_form_sample("/auth/invitation", INVITATION_QUERY, name="Paula Dias", password=PASSWORD),
    SampleRequest("GET", "/auth/forgot-password", query=RETURN_QUERY),
    build_form_sample("/auth/forgot-password", RETURN_QUERY, email="$email"),
    SampleRequest("GET", "/auth/reset-password", query=RESET_QUERY),
    build_form_sample("/auth/reset-password", RESET_QUERY, password=PASSWORD),
    SampleRequest("GET", "/console/sign-in"),
    build_form_sample("/console/sign-in", **CREDENTIALS),
]
