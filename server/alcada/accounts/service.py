from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from alcada.accounts.models import Membership, Organization, User
from alcada.accounts.schemas import OrganizationUpdate
from alcada.audit.service import record_event
from alcada.core.actor import Actor, Role, require_role
from alcada.core.changes import SyncState
from alcada.core.i18n import Language
from alcada.core.orm import generate_id
from alcada.core.records import apply_changes, compute_changes

DEFAULT_TIME_ZONE = "America/Sao_Paulo"


@dataclass(frozen=True)
class Profile:
    user: Membership
    organization: Organization


def get_profile(db_session: Session, actor: Actor) -> Profile:
    return Profile(
        db_session.get_one(Membership, actor.user_id), db_session.get_one(Organization, actor.org_id)
    )


def select_organization(actor: Actor) -> Select[Organization]:
    return select(Organization).where(Organization.id == actor.org_id)


def select_memberships(actor: Actor) -> Select[Membership]:
    return select(Membership).where(Membership.org_id == actor.org_id)


def list_active_members(db_session: Session, org_id: str) -> Sequence[Membership]:
    return db_session.scalars(select(Membership).filter_by(org_id=org_id, is_active=True)).all()


def create_organization(
    db_session: Session, name: str, language: Language, time_zone: str = DEFAULT_TIME_ZONE
) -> Organization:
    org_id = generate_id()
    # Flushing the organization increments this counter, so the counter is inserted first.
    db_session.add(SyncState(org_id=org_id))
    db_session.flush()
    organization = Organization(id=org_id, org_id=org_id, name=name, language=language, time_zone=time_zone)
    db_session.add(organization)
    db_session.flush()
    return organization


def update_organization(db_session: Session, actor: Actor, payload: OrganizationUpdate) -> Organization:
    require_role(actor, Role.ADMIN)
    organization = db_session.get_one(Organization, actor.org_id)
    if changes := compute_changes(organization, payload.model_dump()):
        apply_changes(organization, changes)
        record_event(db_session, actor, "organization.updated", organization.id, details=changes)
    return organization


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_user(db_session: Session, email: str) -> User | None:
    return db_session.scalar(select(User).where(User.email == normalize_email(email)))


def find_membership(db_session: Session, email: str) -> Membership | None:
    return db_session.scalar(select(Membership).join(User).where(User.email == normalize_email(email)))


def create_user(db_session: Session, email: str, name: str, password_hash: str) -> User:
    user = User(email=normalize_email(email), name=name, password_hash=password_hash)
    db_session.add(user)
    db_session.flush()
    return user


def create_membership(
    db_session: Session, org_id: str, user: User, roles: Iterable[Role], *, can_vote: bool
) -> Membership:
    membership = Membership(org_id=org_id, user=user, roles=sorted(roles), can_vote=can_vote)
    db_session.add(membership)
    db_session.flush()
    return membership


def build_actor(membership: Membership) -> Actor:
    return Actor(
        user_id=membership.id,
        org_id=membership.org_id,
        roles=frozenset(map(Role, membership.roles)),
        can_vote=membership.can_vote,
        membership_version=membership.membership_version,
    )
