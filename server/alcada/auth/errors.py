from alcada.core.errors import ApiError


class MembershipRequiredError(ApiError):
    status_code = 403
    code = "membership_required"
    message = "Your account is not authorized for this organization."


class IdempotencyKeyReusedError(ApiError):
    status_code = 422
    code = "idempotency_key_reused"
    message = "This Idempotency-Key was already used for a different request."
