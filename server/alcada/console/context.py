"""The request context of an authenticated console page: actor, verified form, services and rendering."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, Concatenate, ParamSpec, TypeVar
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Depends, HTTPException, Request, Response
from sqlalchemy.orm import Session
from starlette.datastructures import FormData

from alcada.accounts.service import Profile, get_profile
from alcada.auth.errors import MembershipRequiredError
from alcada.auth.sessions import authenticate_token
from alcada.committees.analyst_criteria import ANALYST_ROLES
from alcada.console.formatting import Formatter
from alcada.console.rendering import NOTICE_COOKIE_NAME, SIGN_IN_PATH, renderer
from alcada.core.actor import Actor, Role, require_role
from alcada.core.database import Database
from alcada.core.dependencies import AppDatabase, AppSettings
from alcada.core.errors import AuthenticationRequiredError, PermissionDeniedError
from alcada.core.i18n import Language, load_messages
from alcada.core.settings import Settings
from alcada.pages.cookies import delete_cookie, read_cookie
from alcada.pages.csrf import verify_csrf_token
from alcada.pages.language import get_language
from alcada.pages.routing import create_page_router

SESSION_COOKIE_NAME = "session"
SECTION_ROLES = {
    "members": (Role.ADMIN,),
    "leads": (Role.ADMIN,),
    "analysis": ANALYST_ROLES,
    "audit": (Role.ADMIN,),
    "organization": (Role.ADMIN,),
}

ResultT = TypeVar("ResultT")
ServiceParameters = ParamSpec("ServiceParameters")


def list_sections(actor: Actor) -> list[str]:
    return [section for section, roles in SECTION_ROLES.items() if actor.has_role(*roles)]


@dataclass(frozen=True)
class ConsoleContext:
    request: Request
    database: Database
    actor: Actor
    profile: Profile
    form_data: FormData

    @property
    def language(self) -> Language:
        return get_language(self.request)

    @property
    def formatter(self) -> Formatter:
        return Formatter(self.language, ZoneInfo(self.profile.organization.time_zone))

    def run_query(
        self,
        service_function: Callable[Concatenate[Session, Actor, ServiceParameters], ResultT],
        *args: ServiceParameters.args,
        **kwargs: ServiceParameters.kwargs,
    ) -> ResultT:
        with self.database.begin_read() as db_session:
            return service_function(db_session, self.actor, *args, **kwargs)

    def run_command(
        self,
        service_function: Callable[Concatenate[Session, Actor, ServiceParameters], ResultT],
        *args: ServiceParameters.args,
        **kwargs: ServiceParameters.kwargs,
    ) -> ResultT:
        with self.database.begin_write() as db_session:
            return service_function(db_session, self.actor, *args, **kwargs)

    def render_page(
        self, template_name: str, context: Mapping[str, object], status_code: int = 200
    ) -> Response:
        notices = load_messages("alcada.console", self.language)["notices"]
        layout_context = {
            "profile": self.profile,
            "sections": list_sections(self.actor),
            "notice": notices.get(read_cookie(self.request, NOTICE_COOKIE_NAME)),
            "formatter": self.formatter,
        }
        response = renderer.render_page(
            self.request, template_name, {**layout_context, **context}, status_code
        )
        delete_cookie(response, NOTICE_COOKIE_NAME)
        return response


def authenticate_console_token(database: Database, settings: Settings, token: str) -> Actor:
    actor = authenticate_token(database, settings, token)
    if not list_sections(actor):
        raise PermissionDeniedError(user_id=actor.user_id)
    return actor


def get_console_actor(request: Request, database: AppDatabase, settings: AppSettings) -> Actor:
    try:
        return authenticate_console_token(database, settings, read_cookie(request, SESSION_COOKIE_NAME))
    except (AuthenticationRequiredError, MembershipRequiredError, PermissionDeniedError) as error:
        raise HTTPException(HTTPStatus.SEE_OTHER, headers={"Location": SIGN_IN_PATH}) from error


ConsoleActor = Annotated[Actor, Depends(get_console_actor)]


async def read_verified_form(request: Request) -> FormData:
    await verify_csrf_token(request)
    return await request.form()


def get_console_context(
    request: Request,
    database: AppDatabase,
    actor: ConsoleActor,
    form_data: Annotated[FormData, Depends(read_verified_form)],
) -> ConsoleContext:
    with database.begin_read() as db_session:
        return ConsoleContext(request, database, actor, get_profile(db_session, actor), form_data)


Console = Annotated[ConsoleContext, Depends(get_console_context)]


def create_section_router(section: str) -> APIRouter:
    """Create a router under /console/`section` that admits only the roles of that section."""

    async def require_section_role(actor: ConsoleActor) -> None:
        require_role(actor, *SECTION_ROLES[section])

    router = create_page_router(renderer, f"/console/{section}")
    router.dependencies.append(Depends(require_section_role))
    return router
