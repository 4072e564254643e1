from alcada.pages.cookies import COOKIE_PREFIX
from alcada.pages.csrf import CSRF_COOKIE_NAME


def submit_form(client, url, /, **fields):
    """Post `fields` with the CSRF token that any page gives a browser."""
    cookie_name = COOKIE_PREFIX + CSRF_COOKIE_NAME
    if cookie_name not in client.cookies:
        client.get("/auth/forgot-password")
    return client.post(url, data={"csrf_token": client.cookies[cookie_name], **fields})
