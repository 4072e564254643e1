from dataclasses import dataclass
from enum import StrEnum

from alcada.core.errors import PermissionDeniedError


class Role(StrEnum):
    AGENT = "agent"
    MEMBER = "member"
    SECRETARY = "secretary"
    ADMIN = "admin"


@dataclass(frozen=True)
class Actor:
    """The active member on whose behalf a service runs."""

    user_id: str
    org_id: str
    roles: frozenset[Role]
    can_vote: bool
    membership_version: int

    def has_role(self, *roles: Role) -> bool:
        return not self.roles.isdisjoint(roles)

    @property
    def can_read_deliberations(self) -> bool:
        """Whether named votes, minutes, recordings and meeting files are visible."""
        return self.can_vote or self.has_role(Role.MEMBER, Role.SECRETARY, Role.ADMIN)


def require_role(actor: Actor, *roles: Role) -> None:
    """Raise unless `actor` holds at least one of `roles`."""
    if not actor.has_role(*roles):
        raise PermissionDeniedError(user_id=actor.user_id, required_roles=roles)
