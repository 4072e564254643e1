"""Runs a service function in a transaction, on behalf of the authenticated member."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Concatenate, ParamSpec, TypeVar

from pydantic import BaseModel
from sqlalchemy.orm import Session

from alcada.auth.idempotency import IdempotentRequest, find_response_json, store_response_json
from alcada.core.actor import Actor
from alcada.core.changes import SyncedModel, Tombstone
from alcada.core.database import Database
from alcada.core.records import retire_unused_id
from alcada.core.schemas import Deletion

ResponseT = TypeVar("ResponseT", bound=BaseModel)
ServiceParameters = ParamSpec("ServiceParameters")


@dataclass(frozen=True)
class ReadContext:
    database: Database
    actor: Actor

    def call_service(
        self,
        response_type: type[ResponseT],
        service_function: Callable[Concatenate[Session, Actor, ServiceParameters], object],
        *args: ServiceParameters.args,
        **kwargs: ServiceParameters.kwargs,
    ) -> ResponseT:
        with self.database.begin_read() as db_session:
            return response_type.model_validate(service_function(db_session, self.actor, *args, **kwargs))


@dataclass(frozen=True)
class WriteContext:
    database: Database
    actor: Actor
    idempotent_request: IdempotentRequest | None

    def call_service(
        self,
        response_type: type[ResponseT],
        service_function: Callable[Concatenate[Session, Actor, ServiceParameters], object],
        *args: ServiceParameters.args,
        **kwargs: ServiceParameters.kwargs,
    ) -> ResponseT:
        """Commit the write together with its response, or replay the response of an earlier attempt."""
        request = self.idempotent_request
        with self.database.begin_write() as db_session:
            if request and (response_json := find_response_json(db_session, request)):
                return response_type.model_validate_json(response_json)

            result = service_function(db_session, self.actor, *args, **kwargs)
            db_session.flush()
            response = response_type.model_validate(result)
            if request:
                store_response_json(db_session, request, response.model_dump_json())
            return response

    def delete_record(
        self,
        model: type[SyncedModel],
        service_function: Callable[[Session, Actor, str], Tombstone],
        record_id: str,
    ) -> Deletion:
        """Call `service_function`, and retire `record_id` so that a delayed create request is refused."""
        # In its own transaction, which the `NotFoundError` of `service_function` does not roll back.
        with self.database.begin_write() as db_session:
            retire_unused_id(db_session, model, record_id)
        return self.call_service(Deletion, service_function, record_id)
