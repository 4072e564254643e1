from alcada.accounts.schemas import OrganizationRecord, UserRecord
from alcada.core.schemas import ApiModel


class SessionProfile(ApiModel):
    user: UserRecord
    organization: OrganizationRecord
