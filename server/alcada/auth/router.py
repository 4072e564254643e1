from fastapi import APIRouter

from alcada.accounts.service import get_profile
from alcada.auth.account_pages import router as account_pages_router
from alcada.auth.dependencies import BearerToken, Reader
from alcada.auth.oauth_router import authorization_router, token_router
from alcada.auth.schemas import SessionProfile
from alcada.auth.sessions import revoke_token
from alcada.core.dependencies import AppDatabase, AppSettings

router = APIRouter(prefix="/auth", tags=["auth"])
router.include_router(authorization_router)
router.include_router(token_router)
router.include_router(account_pages_router)


@router.post("/session")
def check_session(reader: Reader) -> SessionProfile:
    """Answers 403 `membership_required` when the signed-in user has no active membership."""
    return reader.call_service(SessionProfile, get_profile)


@router.delete("/session", status_code=204)
def delete_session(token: BearerToken, database: AppDatabase, settings: AppSettings) -> None:
    with database.begin_write() as db_session:
        revoke_token(db_session, settings, token)
