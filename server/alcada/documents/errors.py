from alcada.core.errors import ApiError


class UploaderRequiredError(ApiError):
    status_code = 403
    code = "uploader_required"
    message = "Only the person who attached this document can delete it."


class GeneratedDocumentError(ApiError):
    status_code = 409
    code = "document_generated"
    message = "A minutes extract cannot be deleted."


class DocumentLockedError(ApiError):
    status_code = 409
    code = "document_locked"
    message = "Documents cannot be deleted while the lead is in committee."
