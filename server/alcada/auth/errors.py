from alcada.core.errors import ApiError


class SignInError(ApiError):
    """A refusal that is the same whether or not the email has an account."""


class InvalidCredentialsError(SignInError):
    status_code = 401
    code = "invalid_credentials"
    message = "Incorrect email or password."


class SignInThrottledError(SignInError):
    status_code = 429
    code = "sign_in_throttled"
    message = "Too many attempts. Try again in 15 minutes."


class ResetLinkExpiredError(ApiError):
    status_code = 410
    code = "reset_link_expired"
    message = "This link has expired or was already used."


class MembershipRequiredError(ApiError):
    status_code = 403
    code = "membership_required"
    message = "Your account is not authorized for this organization."


class IdempotencyKeyReusedError(ApiError):
    status_code = 422
    code = "idempotency_key_reused"
    message = "This Idempotency-Key was already used for a different request."
