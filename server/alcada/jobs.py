import logging

from apscheduler.schedulers.background import BackgroundScheduler

from alcada.auth.purge import purge_expired_rows
from alcada.committees.evaluations import process_evaluation_requests
from alcada.committees.notices import queue_due_agendas
from alcada.committees.publication import publish_closed_meetings
from alcada.core.database import Database
from alcada.core.settings import Settings
from alcada.mail.mailer import Mailer
from alcada.mail.queue import send_queued_mail
from alcada.storage.cleanup import remove_abandoned_files


def create_scheduler(database: Database, settings: Settings, mailer: Mailer | None) -> BackgroundScheduler:
    """Schedule the periodic jobs. Their work is stored in rows, so a restart loses none of it."""
    # A job that runs longer than its interval is normal, but APScheduler logs a warning for each skipped run.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    scheduler = BackgroundScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(remove_abandoned_files, "interval", hours=1, args=[settings])
    scheduler.add_job(send_queued_mail, "interval", seconds=5, args=[database, mailer])
    scheduler.add_job(
        process_evaluation_requests, "interval", seconds=1, args=[database, settings.scorecard_path]
    )
    scheduler.add_job(purge_expired_rows, "interval", hours=1, args=[database])
    scheduler.add_job(publish_closed_meetings, "interval", seconds=1, args=[database, settings])
    scheduler.add_job(queue_due_agendas, "interval", minutes=1, args=[database])
    return scheduler
