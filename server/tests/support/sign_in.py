from functools import cache
from urllib.parse import parse_qsl, urlsplit

from alcada.accounts.passwords import hash_password
from alcada.core.settings import APP_REDIRECT_URI

PASSWORD = "alçada de crédito"
# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
AUTHORIZATION_QUERY = {
    "response_type": "code",
    "client_id": "alcada-app",
    "redirect_uri": APP_REDIRECT_URI,
    "state": "state-1",
    "code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    "code_challenge_method": "S256",
}


@cache
def get_password_hash():
    return hash_password(PASSWORD)


def submit_credentials(client, email, password=PASSWORD, **query_overrides):
    query = AUTHORIZATION_QUERY | query_overrides
    return client.post("/auth/authorize", params=query, data={"email": email, "password": password})


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def request_code(client, email, password=PASSWORD):
    return parse_query(submit_credentials(client, email, password).headers["Location"])["code"]


def exchange_code(client, code, /, **overrides):
    fields = {
        "grant_type": "authorization_code",
        "client_id": "alcada-app",
        "redirect_uri": APP_REDIRECT_URI,
        "code": code,
        "code_verifier": CODE_VERIFIER,
    }
    return client.post("/auth/token", data=fields | overrides)


def open_session(client, email, password=PASSWORD):
    """Sign in as the app does, and return the response to `POST /auth/session`."""
    token = exchange_code(client, request_code(client, email, password)).json()["access_token"]
    return client.post("/auth/session", headers={"Authorization": f"Bearer {token}"})
