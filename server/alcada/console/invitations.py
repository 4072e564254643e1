from fastapi import Response
from pydantic import ValidationError

from alcada.accounts import invitations
from alcada.accounts.errors import EmailInUseError
from alcada.accounts.schemas import InvitationCreate
from alcada.console.context import Console, create_section_router
from alcada.console.forms import FormState, build_refused_form, read_permission_values
from alcada.console.rendering import build_redirect
from alcada.core.actor import Role
from alcada.core.dependencies import AppSettings

router = create_section_router("members")


def render_link_page(console: Console, url: str) -> Response:
    """Only a hash of the link is stored, so a redirect could not show it."""
    return console.render_page("link.html", {"link_type": "invitation", "url": url})


@router.get("/invitations/new")
def show_invitation_form(console: Console) -> Response:
    form = FormState({"email": "", "roles": [Role.AGENT], "can_vote": False})
    return console.render_page("invite.html", {"form": form})


@router.post("/invitations/new")
def invite_member(console: Console, settings: AppSettings) -> Response:
    field_values = {"email": console.form_data.get("email", ""), **read_permission_values(console.form_data)}
    try:
        payload = InvitationCreate.model_validate(field_values)
        url = console.run_command(invitations.invite_member, settings, payload)
    except (ValidationError, EmailInUseError) as error:
        form = build_refused_form(field_values, error, console.language)
        return console.render_page("invite.html", {"form": form}, form.status_code)
    return render_link_page(console, url)


@router.post("/invitations/{invitation_id}/resend")
def resend_invitation(console: Console, settings: AppSettings, invitation_id: str) -> Response:
    url = console.run_command(invitations.resend_invitation, settings, invitation_id)
    return render_link_page(console, url)


@router.post("/invitations/{invitation_id}/revoke")
def revoke_invitation(console: Console, invitation_id: str) -> Response:
    console.run_command(invitations.revoke_invitation, invitation_id)
    return build_redirect(router.prefix, "invitation_revoked")
