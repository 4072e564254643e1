from functools import cache
from zoneinfo import available_timezones

from fastapi import Response
from pydantic import ValidationError

from alcada.accounts.members import list_members
from alcada.accounts.schemas import OrganizationUpdate
from alcada.accounts.service import update_organization
from alcada.console.context import Console, create_section_router
from alcada.console.forms import FormState, build_refused_form
from alcada.console.rendering import build_redirect

router = create_section_router("organization")


@cache
def build_time_zone_labels() -> dict[str, str]:
    return {name: name.replace("_", " ") for name in sorted(available_timezones())}


def render_organization_page(console: Console, form: FormState) -> Response:
    voter_count = sum(member.is_active and member.can_vote for member in console.run_query(list_members))
    context = {"form": form, "time_zone_labels": build_time_zone_labels(), "voter_count": voter_count}
    return console.render_page("organization.html", context, form.status_code)


@router.get("")
def show_organization(console: Console) -> Response:
    field_values = OrganizationUpdate.model_validate(console.profile.organization).model_dump()
    return render_organization_page(console, FormState(field_values))


@router.post("")
def save_organization(console: Console) -> Response:
    field_values = {**console.form_data, "quorum": console.form_data.get("quorum") or None}
    try:
        console.run_command(update_organization, OrganizationUpdate.model_validate(field_values))
    except ValidationError as error:
        return render_organization_page(console, build_refused_form(field_values, error, console.language))
    return build_redirect(router.prefix, "organization_saved")
