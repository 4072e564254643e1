from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from alcada.auth.context import ReadContext, WriteContext
from alcada.auth.idempotency import IdempotentRequest, compute_request_digest
from alcada.auth.sessions import authenticate_token
from alcada.core.actor import Actor
from alcada.core.dependencies import AppDatabase, AppSettings
from alcada.core.errors import AuthenticationRequiredError

IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", min_length=1, max_length=200)]


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> str:
    if credentials is None:
        raise AuthenticationRequiredError(cause="missing")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_actor(database: AppDatabase, settings: AppSettings, token: BearerToken) -> Actor:
    return authenticate_token(database, settings, token)


CurrentActor = Annotated[Actor, Depends(get_current_actor)]


async def get_read_context(database: AppDatabase, actor: CurrentActor) -> ReadContext:
    return ReadContext(database, actor)


async def get_write_context(
    request: Request, database: AppDatabase, actor: CurrentActor, idempotency_key: IdempotencyKey = None
) -> WriteContext:
    if idempotency_key is None:
        return WriteContext(database, actor, None)
    digest = compute_request_digest(request.method, request.scope["path"], await request.body())
    return WriteContext(database, actor, IdempotentRequest(actor.user_id, idempotency_key, digest))


Reader = Annotated[ReadContext, Depends(get_read_context)]
Writer = Annotated[WriteContext, Depends(get_write_context)]
