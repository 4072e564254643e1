from alcada.core.errors import ApiError


class CommitteeClosedError(ApiError):
    status_code = 409
    code = "committee_closed"
    message = "This meeting is closed and can no longer be changed."


class CommitteeNotStartedError(ApiError):
    status_code = 409
    code = "committee_not_started"
    message = "This meeting has not started yet."


class CommitteeAlreadyStartedError(ApiError):
    status_code = 409
    code = "committee_already_started"
    message = "This meeting has already started."


class CommitteeHasOpenItemsError(ApiError):
    status_code = 409
    code = "committee_has_open_items"
    message = "Withdraw the open items before cancelling this meeting, or reschedule it."


class NoScheduledCommitteeError(ApiError):
    status_code = 409
    code = "no_scheduled_committee"
    message = "No meeting is scheduled. Ask a committee secretary to schedule one."


class MinutesNotAvailableError(ApiError):
    status_code = 409
    code = "minutes_not_available"
    message = "Only a meeting that was held and closed has minutes."


class VoterMarkedAbsentError(ApiError):
    status_code = 409
    code = "voter_marked_absent"
    message = "Someone who has voted cannot be marked absent."


class LeadAlreadyInCommitteeError(ApiError):
    status_code = 409
    code = "lead_already_in_committee"
    message = "This lead is already on a meeting's agenda."


class AgendaItemNotOpenError(ApiError):
    status_code = 409
    code = "agenda_item_not_open"
    message = "This item has already been decided or withdrawn."


class AgendaItemNotDecidedError(ApiError):
    status_code = 409
    code = "agenda_item_not_decided"
    message = "This item has no decision to reopen."


class SecretaryRequiredError(ApiError):
    status_code = 403
    code = "secretary_required"
    message = "Once the meeting is in session, only a secretary can withdraw an item."


class VotingNotPermittedError(ApiError):
    status_code = 403
    code = "voting_not_permitted"
    message = "You do not have voting rights."


class VoterNotAttendingError(ApiError):
    status_code = 403
    code = "voter_not_attending"
    message = "Ask the secretary to mark you as present before you vote."


class EvaluationFrozenError(ApiError):
    status_code = 409
    code = "evaluation_frozen"
    message = "The evaluation cannot change after the first vote or the decision."
