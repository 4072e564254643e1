from alcada.core.errors import ApiError
from alcada.leads.models import Lead
from alcada.leads.schemas import LeadRecord


class DuplicateDocumentNumberError(ApiError):
    status_code = 409
    code = "duplicate_document_number"
    message = "This number is already registered."

    def __init__(self, existing_lead: Lead) -> None:
        super().__init__(existing_lead_id=existing_lead.id)
        self.current_record = LeadRecord.model_validate(existing_lead)


class OwnerRequiredError(ApiError):
    status_code = 403
    code = "owner_required"
    message = "Only the lead's owner can do this."


class CommitteeStageReservedError(ApiError):
    status_code = 422
    code = "committee_stage_reserved"
    message = "Use “Send to committee” to move a lead to this stage."


class LeadLockedError(ApiError):
    status_code = 409
    code = "lead_locked"
    message = "The stage, amount, product and document number are locked while the lead is in committee."


class DocumentNumberLockedError(ApiError):
    status_code = 409
    code = "document_number_locked"
    message = "The document number cannot change after a committee decision."


class LeadRejectedError(ApiError):
    status_code = 409
    code = "lead_rejected"
    message = "The committee rejected this lead. Send it to committee again."


class LeadNotDeletableError(ApiError):
    status_code = 409
    code = "lead_not_deletable"
    message = "Only a prospect that has never been sent to committee can be deleted."
