from typing import Annotated

from authlib.oauth2 import OAuth2Error
from fastapi import APIRouter, Depends, Form, Query, Request, Response
from fastapi.responses import HTMLResponse, JSONResponse

from alcada.auth.credentials import begin_sign_in
from alcada.auth.errors import SignInError
from alcada.auth.oauth import OAuthResponse, OAuthServer
from alcada.auth.rendering import renderer
from alcada.auth.schemas import AuthorizationQuery, TokenErrorBody, TokenRequest, TokenResponse
from alcada.auth.sign_in_page import SignInForm, get_client_address, render_sign_in_page
from alcada.core.dependencies import AppDatabase, AppSettings
from alcada.pages.rendering import allow_form_redirect
from alcada.pages.routing import MalformedRequestError, build_page_route_class

HTML_RESPONSE = {"content": {"text/html": {"schema": {"type": "string"}}}}

authorization_router = APIRouter(route_class=build_page_route_class(renderer), responses={400: HTML_RESPONSE})
token_router = APIRouter()


def validate_authorization_query(
    query: Annotated[AuthorizationQuery, Query()], database: AppDatabase, settings: AppSettings
) -> AuthorizationQuery:
    try:
        with database.begin_read() as db_session:
            OAuthServer(db_session, settings).get_consent_grant(query)
    except OAuth2Error as error:
        raise MalformedRequestError(oauth_error=error.error) from error
    return query


ValidQuery = Annotated[AuthorizationQuery, Depends(validate_authorization_query)]


@authorization_router.get("/authorize", response_class=Response, responses={200: HTML_RESPONSE})
def show_authorization_form(request: Request, query: ValidQuery) -> HTMLResponse:
    page = render_sign_in_page(request, "app")
    allow_form_redirect(page, query.redirect_uri)
    return page


@authorization_router.post(
    "/authorize", status_code=302, response_class=Response, responses={401: HTML_RESPONSE, 429: HTML_RESPONSE}
)
def submit_authorization_form(
    request: Request, query: ValidQuery, form: SignInForm, database: AppDatabase, settings: AppSettings
) -> Response:
    """Needs no CSRF token: it opens no browser session, and PKCE binds the code to its client."""
    try:
        with begin_sign_in(database, form, get_client_address(request)) as (db_session, user_id):
            server = OAuthServer(db_session, settings)
            grant = server.get_consent_grant(query)
            redirect: OAuthResponse = server.create_authorization_response(query, user_id, grant)
    except SignInError as error:
        page = render_sign_in_page(request, "app", form.email, error)
        allow_form_redirect(page, query.redirect_uri)
        return page

    return Response(status_code=redirect.status_code, headers=redirect.headers)


@token_router.post("/token", response_model=TokenResponse, responses={400: {"model": TokenErrorBody}})
def exchange_code(
    form: Annotated[TokenRequest, Form()], database: AppDatabase, settings: AppSettings
) -> JSONResponse:
    with database.begin_write() as db_session:
        response: OAuthResponse = OAuthServer(db_session, settings).create_token_response(form)
    body = response.body
    if "error" in body:
        body = TokenErrorBody(
            code=body["error"], message="Sign-in did not finish. Try again.", **body
        ).model_dump()
    return JSONResponse(body, response.status_code, response.headers)
