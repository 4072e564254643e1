from datetime import timedelta

from fastapi import Request, Response

# Browsers accept a cookie with this prefix only over HTTPS, and never from another subdomain.
COOKIE_PREFIX = "__Host-"


def read_cookie(request: Request, name: str) -> str:
    return request.cookies.get(COOKIE_PREFIX + name, "")


def set_cookie(response: Response, name: str, value: str, lifetime: timedelta | None = None) -> None:
    """With `lifetime` set to None, the cookie lasts until the browser closes."""
    max_age = None if lifetime is None else int(lifetime.total_seconds())
    response.set_cookie(COOKIE_PREFIX + name, value, max_age, secure=True, httponly=True, samesite="lax")


def delete_cookie(response: Response, name: str) -> None:
    set_cookie(response, name, "", timedelta(0))
