from alcada.core.errors import ApiError


class LastAdminError(ApiError):
    status_code = 409
    code = "last_admin"
    message = "The organization needs at least one active admin."


class EmailInUseError(ApiError):
    status_code = 409
    code = "email_in_use"
    message = "This email already has an account."


class InvitationExpiredError(ApiError):
    status_code = 410
    code = "invitation_expired"
    message = "This invitation has expired or was already used."
