"""Analyst-entered criteria. They are listed after the model's criteria and never change the score."""

from collections.abc import Sequence
from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy.orm import Session, contains_eager

from alcada.committees.audit import record_item_event
from alcada.committees.errors import EvaluationFrozenError
from alcada.committees.models import AgendaItem, Committee
from alcada.committees.queries import IS_EVALUATION_MUTABLE, get_agenda_item, select_agenda_items
from alcada.committees.status_checks import check_item_is_open
from alcada.core.actor import Actor, Role, require_role
from alcada.core.errors import NotFoundError
from alcada.core.orm import generate_id
from alcada.core.schemas import ApiModel, MediumText, RequiredShortText
from alcada.scoring.grading import CriterionResult

ANALYST_ROLES = (Role.MEMBER, Role.SECRETARY)


class AnalystCriterionInput(ApiModel):
    name: RequiredShortText
    result: CriterionResult
    rationale: Annotated[MediumText, StringConstraints(min_length=1)]


class AnalystCriterion(AnalystCriterionInput):
    id: str


def list_editable_items(db_session: Session, actor: Actor) -> Sequence[AgendaItem]:
    require_role(actor, *ANALYST_ROLES)
    return db_session.scalars(
        select_agenda_items(actor)
        .join(Committee)
        .where(IS_EVALUATION_MUTABLE)
        .options(contains_eager(AgendaItem.committee))
        .order_by(Committee.sort_key, AgendaItem.order)
    ).all()


def list_criteria(db_session: Session, actor: Actor, agenda_item_id: str) -> list[AnalystCriterion]:
    agenda_item = get_agenda_item(db_session, actor, agenda_item_id)
    return [AnalystCriterion.model_validate(criterion) for criterion in agenda_item.analyst_criteria]


def add_criterion(
    db_session: Session, actor: Actor, agenda_item_id: str, payload: AnalystCriterionInput
) -> AnalystCriterion:
    agenda_item = get_editable_item(db_session, actor, agenda_item_id)
    criterion = {"id": generate_id(), **payload.model_dump(mode="json")}
    agenda_item.analyst_criteria = [*agenda_item.analyst_criteria, criterion]
    record_item_event(db_session, actor, "agenda_item.criterion_added", agenda_item, criterion)
    return AnalystCriterion.model_validate(criterion)


def update_criterion(
    db_session: Session, actor: Actor, agenda_item_id: str, criterion_id: str, payload: AnalystCriterionInput
) -> None:
    agenda_item = get_editable_item(db_session, actor, agenda_item_id)
    criterion = {"id": criterion_id, **payload.model_dump(mode="json")}
    criteria = agenda_item.analyst_criteria.copy()
    criteria[get_criterion_index(agenda_item, criterion_id)] = criterion
    agenda_item.analyst_criteria = criteria
    record_item_event(db_session, actor, "agenda_item.criterion_updated", agenda_item, criterion)


def remove_criterion(db_session: Session, actor: Actor, agenda_item_id: str, criterion_id: str) -> None:
    agenda_item = get_editable_item(db_session, actor, agenda_item_id)
    criteria = agenda_item.analyst_criteria.copy()
    criterion = criteria.pop(get_criterion_index(agenda_item, criterion_id))
    agenda_item.analyst_criteria = criteria
    record_item_event(db_session, actor, "agenda_item.criterion_removed", agenda_item, criterion)


def get_editable_item(db_session: Session, actor: Actor, agenda_item_id: str) -> AgendaItem:
    agenda_item = get_agenda_item(db_session, actor, agenda_item_id)
    require_role(actor, *ANALYST_ROLES)
    if agenda_item.frozen_at is not None:
        raise EvaluationFrozenError(agenda_item_id=agenda_item.id)
    check_item_is_open(agenda_item)
    return agenda_item


def get_criterion_index(agenda_item: AgendaItem, criterion_id: str) -> int:
    criterion_ids = [criterion["id"] for criterion in agenda_item.analyst_criteria]
    if criterion_id not in criterion_ids:
        raise NotFoundError(criterion_id=criterion_id)
    return criterion_ids.index(criterion_id)
