import hashlib
from dataclasses import dataclass

from sqlalchemy.orm import Session

from alcada.auth.errors import IdempotencyKeyReusedError
from alcada.auth.models import StoredResponse


@dataclass(frozen=True)
class IdempotentRequest:
    user_id: str
    key: str
    digest: str


def compute_request_digest(method: str, path: str, content: bytes) -> str:
    return hashlib.sha256(f"{method} {path}\n".encode() + content).hexdigest()


def find_response_json(db_session: Session, request: IdempotentRequest) -> str | None:
    stored_response = db_session.get(StoredResponse, (request.user_id, request.key))
    if stored_response is None:
        return None
    if stored_response.request_digest != request.digest:
        raise IdempotencyKeyReusedError(idempotency_key=request.key)
    return stored_response.response_json


def store_response_json(db_session: Session, request: IdempotentRequest, response_json: str) -> None:
    db_session.add(
        StoredResponse(
            user_id=request.user_id,
            idempotency_key=request.key,
            request_digest=request.digest,
            response_json=response_json,
        )
    )
