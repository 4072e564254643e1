from fastapi import Response
from pydantic import ValidationError

from alcada.accounts.errors import LastAdminError
from alcada.accounts.invitations import list_invitations
from alcada.accounts.members import get_member, list_members, update_permissions
from alcada.accounts.schemas import MemberPermissions
from alcada.auth import member_access
from alcada.auth.password_resets import send_member_reset_link
from alcada.console.context import Console, create_section_router
from alcada.console.forms import FormState, build_refused_form, read_permission_values
from alcada.console.rendering import HOME_PATH, build_redirect
from alcada.core.dependencies import AppSettings
from alcada.core.errors import ApiError
from alcada.leads import reassignment

router = create_section_router("members")


@router.get("")
def show_members(console: Console) -> Response:
    context = {
        "members": console.run_query(list_members),
        "invitations": console.run_query(list_invitations),
        "lead_counts": console.run_query(reassignment.count_leads_by_owner),
    }
    return console.render_page("members.html", context)


def get_saved_permissions(console: Console, user_id: str) -> dict[str, object]:
    member = console.run_query(get_member, user_id)
    return {"roles": member.roles, "can_vote": member.can_vote}


def render_member_page(console: Console, user_id: str, form: FormState) -> Response:
    agents = console.run_query(reassignment.list_active_agents)
    context = {
        "member": console.run_query(get_member, user_id),
        "lead_count": console.run_query(reassignment.count_leads_by_owner).get(user_id, 0),
        "other_agents": [agent for agent in agents if agent.id != user_id],
        "form": form,
    }
    return console.render_page("member.html", context, form.status_code)


def render_refused_action(console: Console, user_id: str, error: ApiError) -> Response:
    form = build_refused_form(get_saved_permissions(console, user_id), error, console.language)
    return render_member_page(console, user_id, form)


@router.get("/{user_id}")
def show_member(console: Console, user_id: str) -> Response:
    return render_member_page(console, user_id, FormState(get_saved_permissions(console, user_id)))


@router.post("/{user_id}")
def save_permissions(console: Console, user_id: str) -> Response:
    field_values = read_permission_values(console.form_data)
    try:
        console.run_command(update_permissions, user_id, MemberPermissions.model_validate(field_values))
    except (ValidationError, LastAdminError) as error:
        return render_member_page(console, user_id, build_refused_form(field_values, error, console.language))
    # An admin who removed their own admin role can no longer open the member list.
    return build_redirect(HOME_PATH, "permissions_saved")


@router.post("/{user_id}/reassign-leads")
def reassign_leads(console: Console, user_id: str) -> Response:
    try:
        console.run_command(reassignment.reassign_leads, user_id, str(console.form_data.get("owner_id")))
    except reassignment.ActiveAgentRequiredError as error:
        return render_refused_action(console, user_id, error)
    return build_redirect(f"{router.prefix}/{user_id}", "leads_reassigned")


@router.post("/{user_id}/deactivate")
def deactivate_member(console: Console, user_id: str) -> Response:
    try:
        console.run_command(member_access.deactivate_member, user_id)
    except LastAdminError as error:
        return render_refused_action(console, user_id, error)
    return build_redirect(f"{router.prefix}/{user_id}", "member_deactivated")


@router.post("/{user_id}/reactivate")
def reactivate_member(console: Console, user_id: str) -> Response:
    console.run_command(member_access.reactivate_member, user_id)
    return build_redirect(f"{router.prefix}/{user_id}", "member_reactivated")


@router.post("/{user_id}/sign-out")
def sign_out_member(console: Console, user_id: str) -> Response:
    console.run_command(member_access.sign_out_member, user_id)
    return build_redirect(f"{router.prefix}/{user_id}", "member_signed_out")


@router.post("/{user_id}/reset-link")
def create_reset_link(console: Console, settings: AppSettings, user_id: str) -> Response:
    url = console.run_command(send_member_reset_link, settings, user_id)
    return console.render_page("link.html", {"link_type": "password_reset", "url": url})
