from sqlalchemy import select
from sqlalchemy.orm import Session

from alcada.accounts.invitations import build_invitation, create_invitation_link
from alcada.accounts.models import Invitation
from alcada.accounts.schemas import InvitationCreate, OrganizationUpdate
from alcada.accounts.service import create_organization, find_membership, normalize_email
from alcada.audit.service import record_operator_event
from alcada.auth.password_resets import create_reset_link
from alcada.core.commands import CommandError
from alcada.core.settings import Settings


def provision_organization(
    db_session: Session, settings: Settings, payload: OrganizationUpdate, first_admin: InvitationCreate
) -> str:
    """Create an organization, and return the URL of the invitation of `first_admin`."""
    if find_membership(db_session, first_admin.email):
        raise CommandError(f"{first_admin.email} already belongs to an organization.")
    organization = create_organization(db_session, payload.name, payload.language, payload.time_zone)
    details = {"name": organization.name, "email": first_admin.email}
    record_operator_event(db_session, organization.id, "organization.created", organization.id, details)
    return create_invitation_link(db_session, settings, build_invitation(organization.id, first_admin))


def create_recovery_link(db_session: Session, settings: Settings, email: str) -> str:
    """Return a password reset URL for an active member, or a new URL for the latest invitation to `email`."""
    if member := find_membership(db_session, email):
        if not member.is_active:
            raise CommandError(f"The membership of {email} is deactivated.")
        record_operator_event(db_session, member.org_id, "member.reset_link_created", member.id, {})
        return create_reset_link(db_session, settings, member)

    statement = select(Invitation).filter_by(email=normalize_email(email))
    invitation = db_session.scalar(statement.order_by(Invitation.issued_at.desc()))
    if invitation is None:
        raise CommandError(f"No member or invitation has the email {email}.")
    record_operator_event(
        db_session, invitation.org_id, "invitation.resent", invitation.id, {"email": invitation.email}
    )
    return create_invitation_link(db_session, settings, invitation)
