from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from alcada.accounts.models import Organization
from alcada.core.clock import get_current_time


def get_start_of_today(db_session: Session, org_id: str) -> datetime:
    """Return the latest midnight in the organization's time zone."""
    time_zone = ZoneInfo(db_session.get_one(Organization, org_id).time_zone)
    return get_current_time().astimezone(time_zone).replace(hour=0, minute=0, second=0, microsecond=0)
