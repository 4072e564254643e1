from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alcada.accounts.single_use_tokens import SingleUseToken
from alcada.core.clock import get_current_time
from alcada.core.orm import Base, PrimaryKey


class AuthSession(Base):
    """Backs one token. Deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]


class AuthorizationCode(SingleUseToken):
    """Its methods and `code_challenge_method` are the interface that Authlib calls."""

    __tablename__ = "authorization_codes"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]

    code_challenge_method = "S256"

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> str:
        return ""


class PasswordReset(SingleUseToken):
    __tablename__ = "password_resets"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))


class FailedSignIn(Base):
    __tablename__ = "failed_sign_ins"

    id: Mapped[int] = mapped_column(primary_key=True)
    # A digest, because people sometimes type their password in the email field.
    email_digest: Mapped[str] = mapped_column(index=True)
    client_address: Mapped[str] = mapped_column(index=True)
    occurred_at: Mapped[datetime] = mapped_column(default=get_current_time)


class StoredResponse(Base):
    """Never expires, because a phone may retry a write after any length of time offline."""

    __tablename__ = "stored_responses"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    request_digest: Mapped[str]
    response_json: Mapped[str]
