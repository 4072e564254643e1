"""Keeps an item's evaluation current until its first vote or its decision freezes it."""

import logging
from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from alcada.committees.models import AgendaItem
from alcada.committees.queries import IS_EVALUATION_MUTABLE
from alcada.core.clock import get_current_time
from alcada.core.database import Database
from alcada.scoring.evaluation import evaluate_lead
from alcada.scoring.models import EvaluationRequest
from alcada.scoring.schemas import PendingReason

RETRY_DELAY = timedelta(seconds=15)

logger = logging.getLogger(__name__)


def evaluate_item(db_session: Session, agenda_item: AgendaItem, scorecard_path: Path | None) -> None:
    evaluation = evaluate_lead(db_session, agenda_item.lead, scorecard_path)
    agenda_item.evaluation = evaluation.model_dump(mode="json")
    if evaluation.pending_reason is PendingReason.MODEL_UNAVAILABLE:
        schedule_retry(db_session, agenda_item.lead.id)


def freeze_evaluation(agenda_item: AgendaItem) -> None:
    if agenda_item.frozen_at is None:
        agenda_item.frozen_at = get_current_time()
        # Unlike the other copied columns, `company_name` stays editable on a locked lead.
        agenda_item.company_name = agenda_item.lead.company_name


def process_evaluation_requests(database: Database, scorecard_path: Path | None) -> None:
    with database.begin_read() as db_session:
        lead_ids = db_session.scalars(
            select(EvaluationRequest.lead_id).where(EvaluationRequest.due_at <= get_current_time())
        ).all()

    for lead_id in lead_ids:
        try:
            with database.begin_write() as db_session:
                process_evaluation_request(db_session, lead_id, scorecard_path)
        # An exception for one `lead_id` must not stop the remaining evaluations.
        except Exception:
            logger.exception("Evaluation failed: lead_id=%s", lead_id)
            with database.begin_write() as db_session:
                schedule_retry(db_session, lead_id)


def process_evaluation_request(db_session: Session, lead_id: str, scorecard_path: Path | None) -> None:
    db_session.execute(delete(EvaluationRequest).where(EvaluationRequest.lead_id == lead_id))
    statement = select(AgendaItem).where(AgendaItem.lead_id == lead_id, IS_EVALUATION_MUTABLE)
    if agenda_item := db_session.scalar(statement):
        evaluate_item(db_session, agenda_item, scorecard_path)


def schedule_retry(db_session: Session, lead_id: str) -> None:
    db_session.merge(EvaluationRequest(lead_id=lead_id, due_at=get_current_time() + RETRY_DELAY))
