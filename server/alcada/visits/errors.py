from alcada.core.errors import ApiError
from alcada.visits.models import MAX_VISIT_MEDIA_COUNT


class AuthorRequiredError(ApiError):
    status_code = 403
    code = "author_required"
    message = "Only the visit's author can do this."


class VisitNotDeletableError(ApiError):
    status_code = 409
    code = "visit_not_deletable"
    message = "A synced visit cannot be deleted."


class TooManyMediaItemsError(ApiError):
    status_code = 422
    code = "too_many_media_items"
    message = f"A visit can have at most {MAX_VISIT_MEDIA_COUNT} photos and videos."
