"""Accessors for the objects that `create_app` stores. They are async to skip the thread pool."""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from alcada.core.database import Database
from alcada.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
