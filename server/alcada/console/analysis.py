from fastapi import Response
from pydantic import ValidationError

from alcada.committees import analyst_criteria
from alcada.committees.analyst_criteria import AnalystCriterionInput
from alcada.committees.queries import read_agenda_item
from alcada.console.context import Console, create_section_router
from alcada.console.forms import FormState, build_refused_form
from alcada.console.rendering import build_redirect
from alcada.core.errors import ApiError, NotFoundError
from alcada.scoring.schemas import FinancialFigures

router = create_section_router("analysis")


def render_item_page(
    console: Console, agenda_item_id: str, form: FormState, edited_criterion_id: str | None = None
) -> Response:
    context = {
        "item": console.run_query(read_agenda_item, agenda_item_id),
        "analyst_criteria": console.run_query(analyst_criteria.list_criteria, agenda_item_id),
        "figure_names": list(FinancialFigures.model_fields),
        "edited_criterion_id": edited_criterion_id,
        "form": form,
    }
    return console.render_page("analysis_item.html", context, form.status_code)


def redirect_to_criteria(agenda_item_id: str, notice_name: str) -> Response:
    return build_redirect(f"{router.prefix}/{agenda_item_id}#criteria", notice_name)


@router.get("")
def show_items(console: Console) -> Response:
    agenda_items = console.run_query(analyst_criteria.list_editable_items)
    return console.render_page("analysis.html", {"agenda_items": agenda_items})


@router.get("/{agenda_item_id}")
def show_item(console: Console, agenda_item_id: str) -> Response:
    return render_item_page(console, agenda_item_id, FormState({}))


@router.post("/{agenda_item_id}")
def add_criterion(console: Console, agenda_item_id: str) -> Response:
    field_values = dict(console.form_data)
    try:
        payload = AnalystCriterionInput.model_validate(field_values)
        console.run_command(analyst_criteria.add_criterion, agenda_item_id, payload)
    except (ValidationError, ApiError) as error:
        form = build_refused_form(field_values, error, console.language)
        return render_item_page(console, agenda_item_id, form)
    return redirect_to_criteria(agenda_item_id, "criterion_saved")


@router.get("/{agenda_item_id}/criteria/{criterion_id}")
def show_criterion_form(console: Console, agenda_item_id: str, criterion_id: str) -> Response:
    for criterion in console.run_query(analyst_criteria.list_criteria, agenda_item_id):
        if criterion.id == criterion_id:
            return render_item_page(console, agenda_item_id, FormState(criterion.model_dump()), criterion_id)
    raise NotFoundError(criterion_id=criterion_id)


@router.post("/{agenda_item_id}/criteria/{criterion_id}")
def update_criterion(console: Console, agenda_item_id: str, criterion_id: str) -> Response:
    field_values = dict(console.form_data)
    try:
        payload = AnalystCriterionInput.model_validate(field_values)
        console.run_command(analyst_criteria.update_criterion, agenda_item_id, criterion_id, payload)
    except (ValidationError, ApiError) as error:
        form = build_refused_form(field_values, error, console.language)
        return render_item_page(console, agenda_item_id, form, criterion_id)
    return redirect_to_criteria(agenda_item_id, "criterion_saved")


@router.post("/{agenda_item_id}/criteria/{criterion_id}/remove")
def remove_criterion(console: Console, agenda_item_id: str, criterion_id: str) -> Response:
    console.run_command(analyst_criteria.remove_criterion, agenda_item_id, criterion_id)
    return redirect_to_criteria(agenda_item_id, "criterion_removed")
