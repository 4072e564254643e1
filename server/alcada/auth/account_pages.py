"""The pages that invitation and password reset links open."""

from typing import Annotated

from fastapi import BackgroundTasks, Depends, Form, Query, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from alcada.accounts.invitations import get_invitation_by_token
from alcada.accounts.models import Invitation, Membership
from alcada.accounts.passwords import hash_password
from alcada.accounts.schemas import InvitationAcceptance, PasswordUpdate
from alcada.auth.password_resets import get_member_by_reset_token, request_reset_link, reset_password
from alcada.auth.registration import accept_invitation
from alcada.auth.rendering import renderer
from alcada.core.dependencies import AppDatabase, AppSettings
from alcada.pages.csrf import verify_csrf_token
from alcada.pages.routing import create_page_router

router = create_page_router(renderer)


def load_invitation(token: str, database: AppDatabase) -> Invitation:
    with database.begin_read() as db_session:
        return get_invitation_by_token(db_session, token)


def load_reset_member(token: str, database: AppDatabase) -> Membership:
    with database.begin_read() as db_session:
        return get_member_by_reset_token(db_session, token)


LinkedInvitation = Annotated[Invitation, Depends(load_invitation)]
LinkedMember = Annotated[Membership, Depends(load_reset_member)]
FormText = Annotated[str, Form()]
# Requiring a letter after the slash excludes protocol-relative URLs such as "//example.com".
LocalPath = Annotated[str | None, Query(pattern=r"^/[a-z]")]


@router.get("/invitation")
def show_invitation_form(request: Request, invitation: LinkedInvitation) -> HTMLResponse:
    context = {"invitation": invitation, "name": "", "invalid_fields": []}
    return renderer.render_page(request, "invitation.html", context)


@router.post("/invitation", dependencies=[Depends(verify_csrf_token)])
def submit_invitation_form(
    request: Request,
    token: str,
    invitation: LinkedInvitation,
    database: AppDatabase,
    name: FormText = "",
    password: FormText = "",
) -> HTMLResponse:
    try:
        payload = InvitationAcceptance(name=name, password=password)
    except ValidationError as error:
        invalid_fields = [detail["loc"][0] for detail in error.errors()]
        context = {"invitation": invitation, "name": name, "invalid_fields": invalid_fields}
        return renderer.render_page(request, "invitation.html", context, 422)

    password_hash = hash_password(payload.password)
    with database.begin_write() as db_session:
        accept_invitation(db_session, token, payload.name, password_hash)
    return renderer.render_page(request, "invitation_accepted.html", {"invitation": invitation})


@router.get("/forgot-password")
def show_reset_request_form(request: Request, return_to: LocalPath = None) -> HTMLResponse:
    context = {"return_to": return_to, "can_send_mail": request.app.state.mailer is not None}
    return renderer.render_page(request, "forgot_password.html", context)


@router.post("/forgot-password", dependencies=[Depends(verify_csrf_token)])
def submit_reset_request_form(
    request: Request,
    background_tasks: BackgroundTasks,
    database: AppDatabase,
    settings: AppSettings,
    email: FormText,
    return_to: LocalPath = None,
) -> HTMLResponse:
    def process_request() -> None:
        with database.begin_write() as db_session:
            request_reset_link(db_session, settings, email)

    # Runs after the response, whose duration therefore does not reveal whether the email has an account.
    background_tasks.add_task(process_request)
    return renderer.render_page(request, "reset_requested.html", {"email": email, "return_to": return_to})


@router.get("/reset-password")
def show_password_form(request: Request, member: LinkedMember) -> HTMLResponse:
    return renderer.render_page(request, "reset_password.html", {"member": member, "is_invalid": False})


@router.post("/reset-password", dependencies=[Depends(verify_csrf_token)])
def submit_password_form(
    request: Request, token: str, member: LinkedMember, database: AppDatabase, password: FormText = ""
) -> HTMLResponse:
    try:
        payload = PasswordUpdate(password=password)
    except ValidationError:
        context = {"member": member, "is_invalid": True}
        return renderer.render_page(request, "reset_password.html", context, 422)

    password_hash = hash_password(payload.password)
    with database.begin_write() as db_session:
        reset_password(db_session, token, password_hash)
    return renderer.render_page(request, "password_changed.html", {"member": member})
