from functools import cache
from pathlib import Path

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from alcada.accounts.passwords import hash_password
from alcada.accounts.service import build_actor, create_membership, create_organization, create_user
from alcada.core.actor import Actor, Role
from alcada.core.i18n import Language
from alcada.core.schemas import ApiModel

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"


class Account(ApiModel):
    email: str
    password: str
    name: str
    organization: str | None
    roles: list[Role]
    can_vote: bool


def seed_accounts(db_session: Session) -> dict[str, Actor]:
    """Create the test logins and their organizations. Return each member's actor by email local part."""
    accounts = TypeAdapter(list[Account]).validate_json(ACCOUNTS_PATH.read_bytes())
    organization_names = {account.organization for account in accounts if account.organization}
    org_ids = {
        name: create_organization(db_session, name, Language.ENGLISH).id for name in organization_names
    }
    get_password_hash = cache(hash_password)

    actors = {}
    for account in accounts:
        user = create_user(db_session, account.email, account.name, get_password_hash(account.password))
        if account.organization:
            org_id = org_ids[account.organization]
            membership = create_membership(db_session, org_id, user, account.roles, can_vote=account.can_vote)
            actors[account.email.partition("@")[0]] = build_actor(membership)
    return actors
