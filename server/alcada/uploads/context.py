from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, TypeVar

import aiofiles
from fastapi import Depends, Request, UploadFile
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from alcada.auth.context import WriteContext
from alcada.auth.dependencies import CurrentActor, IdempotencyKey
from alcada.auth.idempotency import IdempotentRequest, compute_request_digest
from alcada.core.actor import Actor
from alcada.core.dependencies import AppDatabase, AppSettings
from alcada.core.errors import ApiError
from alcada.storage.files import generate_file_path, move_file_durably, reserve_temporary_path
from alcada.storage.metadata import FileMetadata
from alcada.storage.schemas import StoredFileRecord
from alcada.uploads.schemas import UploadForm

CHUNK_SIZE_BYTES = 1024 * 1024

FormT = TypeVar("FormT", bound=UploadForm)
RecordT = TypeVar("RecordT", bound=StoredFileRecord)


@dataclass(frozen=True)
class UploadContext:
    request: Request
    database: AppDatabase
    settings: AppSettings
    actor: CurrentActor
    idempotency_key: IdempotencyKey = None

    async def store_upload(
        self,
        response_type: type[RecordT],
        form: FormT,
        inspect_file: Callable[[FormT, Path], FileMetadata],
        add_row: Callable[[Session, Actor, FormT, FileMetadata, str], object],
    ) -> RecordT:
        """Validate and store the file of `form`. Only then take the write lock, to call `add_row`."""
        file_path = generate_file_path(self.settings)
        with reserve_temporary_path(self.settings) as temporary_path:
            await copy_upload(form.file, temporary_path)
            metadata = await run_in_threadpool(inspect_file, form, temporary_path)
            await run_in_threadpool(move_file_durably, temporary_path, file_path)

        writer = self.build_write_context(form, metadata)
        try:
            record = await run_in_threadpool(
                lambda: writer.call_service(response_type, add_row, form, metadata, file_path.name)
            )
        # After any other failure the row may have committed, so the file is left to the cleanup job.
        except ApiError:
            await run_in_threadpool(file_path.unlink)
            raise

        is_replay = record.storage_path != file_path.name
        if is_replay:
            await run_in_threadpool(file_path.unlink)
        return record

    def build_write_context(self, form: UploadForm, metadata: FileMetadata) -> WriteContext:
        if self.idempotency_key is None:
            return WriteContext(self.database, self.actor, None)
        # The raw body cannot identify a retry, because each attempt has a new multipart boundary.
        content = (form.model_dump_json(exclude={"file"}) + metadata.sha256).encode()
        digest = compute_request_digest(self.request.method, self.request.scope["path"], content)
        idempotent_request = IdempotentRequest(self.actor.user_id, self.idempotency_key, digest)
        return WriteContext(self.database, self.actor, idempotent_request)


async def copy_upload(upload: UploadFile, target_path: Path) -> None:
    async with aiofiles.open(target_path, "wb") as target_file:
        while chunk := await upload.read(CHUNK_SIZE_BYTES):
            await target_file.write(chunk)


Uploader = Annotated[UploadContext, Depends()]
