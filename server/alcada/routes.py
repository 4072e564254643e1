from fastapi import FastAPI

from alcada.auth.router import router as auth_router
from alcada.committees.agenda_router import router as agenda_router
from alcada.committees.router import router as committees_router
from alcada.console.router import router as console_router
from alcada.console.unknown_route import handle_unknown_route
from alcada.core.error_handlers import ErrorBody
from alcada.documents.router import router as documents_router
from alcada.leads.router import router as leads_router
from alcada.media.router import router as media_router
from alcada.pages.assets import create_static_app
from alcada.scoring.router import router as scoring_router
from alcada.sync.router import router as sync_router
from alcada.tasks.router import router as tasks_router
from alcada.visits.router import router as visits_router

ROUTERS = (
    sync_router,
    leads_router,
    scoring_router,
    tasks_router,
    visits_router,
    committees_router,
    agenda_router,
    documents_router,
    media_router,
    auth_router,
    console_router,
)


def register_routes(app: FastAPI) -> None:
    for router in ROUTERS:
        app.include_router(
            router,
            responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
            generate_unique_id_function=lambda route: route.name,
        )
    app.mount("/static", create_static_app())
    app.exception_handler(404)(handle_unknown_route)
