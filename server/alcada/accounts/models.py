from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from alcada.accounts.single_use_tokens import SingleUseToken
from alcada.core.changes import SyncedModel, build_change_index
from alcada.core.clock import get_current_time
from alcada.core.i18n import Language
from alcada.core.orm import Base, PrimaryKey


class Organization(SyncedModel):
    """Its `org_id` equals its `id`, so that it syncs like any other record."""

    __tablename__ = "organizations"
    __table_args__ = (build_change_index(),)

    name: Mapped[str]
    language: Mapped[Language]
    time_zone: Mapped[str]
    # Null means more than half of the active voters.
    quorum: Mapped[int | None]


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Membership(SyncedModel):
    """Shares its primary key with its user, who therefore belongs to at most one organization."""

    __tablename__ = "memberships"
    __table_args__ = (build_change_index(),)

    id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    roles: Mapped[list[str]]
    can_vote: Mapped[bool]
    is_active: Mapped[bool] = mapped_column(default=True)
    # Incremented with each change to the three columns above, which invalidates the member's sync cursors.
    membership_version: Mapped[int] = mapped_column(default=1)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def name(self) -> str:
        return self.user.name

    @property
    def email(self) -> str:
        return self.user.email


class Invitation(SingleUseToken):
    """The row remains after its token expires, so that an admin can resend the invitation."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("org_id", "email"),)

    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    email: Mapped[str]
    roles: Mapped[list[str]]
    can_vote: Mapped[bool]

    organization: Mapped[Organization] = relationship(lazy="joined", innerjoin=True)
