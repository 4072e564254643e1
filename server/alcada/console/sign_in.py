from datetime import timedelta

from fastapi import Depends, Request, Response

from alcada.auth.credentials import begin_sign_in
from alcada.auth.errors import MembershipRequiredError, SignInError
from alcada.auth.sessions import issue_token, revoke_token
from alcada.auth.sign_in_page import SignInForm, get_client_address, render_sign_in_page
from alcada.console.context import SESSION_COOKIE_NAME, Console, authenticate_console_token, list_sections
from alcada.console.rendering import HOME_PATH, SIGN_IN_PATH, build_redirect, renderer
from alcada.core.dependencies import AppDatabase, AppSettings
from alcada.core.errors import PermissionDeniedError
from alcada.pages.cookies import delete_cookie, read_cookie, set_cookie
from alcada.pages.csrf import verify_csrf_token
from alcada.pages.routing import create_page_router

CONSOLE_SESSION_LIFETIME = timedelta(hours=12)

router = create_page_router(renderer)


@router.get("/")
async def redirect_to_console() -> Response:
    return build_redirect(HOME_PATH)


@router.get(HOME_PATH)
def redirect_to_first_section(console: Console) -> Response:
    return build_redirect(f"/console/{list_sections(console.actor)[0]}")


@router.get(SIGN_IN_PATH)
def show_sign_in_form(request: Request) -> Response:
    return render_sign_in_page(request, "console")


@router.post(SIGN_IN_PATH, dependencies=[Depends(verify_csrf_token)])
def create_session(
    request: Request, database: AppDatabase, settings: AppSettings, form: SignInForm
) -> Response:
    try:
        with begin_sign_in(database, form, get_client_address(request)) as (db_session, user_id):
            token = issue_token(db_session, settings, user_id, CONSOLE_SESSION_LIFETIME)
        authenticate_console_token(database, settings, token)
    except (SignInError, MembershipRequiredError, PermissionDeniedError) as error:
        return render_sign_in_page(request, "console", form.email, error)
    response = build_redirect(HOME_PATH)
    set_cookie(response, SESSION_COOKIE_NAME, token)
    return response


@router.post("/console/sign-out")
def delete_session(console: Console, settings: AppSettings) -> Response:
    with console.database.begin_write() as db_session:
        revoke_token(db_session, settings, read_cookie(console.request, SESSION_COOKIE_NAME))
    response = build_redirect(SIGN_IN_PATH)
    delete_cookie(response, SESSION_COOKIE_NAME)
    return response
