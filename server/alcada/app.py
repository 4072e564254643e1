import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from alcada.core.database import Database
from alcada.core.error_handlers import register_error_handlers
from alcada.core.middleware import BodyLimitMiddleware, FormCharsetMiddleware, HttpsOnlyMiddleware
from alcada.core.settings import Settings
from alcada.jobs import create_scheduler
from alcada.mail.mailer import Mailer
from alcada.routes import register_routes
from alcada.sync.broker import ChangeBroker

API_TITLE = "Alçada API"
API_VERSION = "1.0.0"
# One change makes every phone pull at once. More threads only contend for the GIL and use more memory.
MAX_SYNC_THREAD_COUNT = 2


def create_app(settings: Settings, mailer: Mailer | None) -> FastAPI:
    """Build the application. With `mailer` set to None, no mail is sent."""
    database = Database(settings.database_path)
    broker = ChangeBroker()
    database.add_change_listener(broker.publish_change)

    @asynccontextmanager
    async def run_jobs(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(database, settings, mailer)
        scheduler.start()
        yield
        scheduler.shutdown()
        database.close()

    # The interactive documentation pages load their scripts from a CDN.
    app = FastAPI(title=API_TITLE, version=API_VERSION, lifespan=run_jobs, docs_url=None, redoc_url=None)
    app.state.settings = settings
    app.state.database = database
    app.state.broker = broker
    app.state.mailer = mailer
    app.state.sync_semaphore = asyncio.Semaphore(MAX_SYNC_THREAD_COUNT)

    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(FormCharsetMiddleware)
    app.add_middleware(
        CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["*"], allow_headers=["*"]
    )
    app.add_middleware(HttpsOnlyMiddleware)
    register_error_handlers(app)
    register_routes(app)
    return app
