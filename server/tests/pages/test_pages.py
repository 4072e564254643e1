import re

import pytest

from tests.support.pages import submit_form

PAGE_URL = "/auth/forgot-password"


@pytest.mark.parametrize(
    ("accept_language", "expected_language"),
    [
        ("pt-BR,pt;q=0.9,en;q=0.8", "pt-BR"),
        ("es, pt-PT;q=0.5", "pt-BR"),
        ("en-US,pt;q=0.5", "en"),
        ("*", "en"),
    ],
)
def test_page_follows_the_browser_language(anonymous_client, accept_language, expected_language):
    response = anonymous_client.get(PAGE_URL, headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected_language}">' in response.text


def test_chosen_language_applies_to_later_pages(anonymous_client):
    anonymous_client.get(PAGE_URL, params={"ui_locales": "pt-BR"})

    response = anonymous_client.get(PAGE_URL, headers={"Accept-Language": "en"})

    assert "Redefina sua senha" in response.text


@pytest.mark.parametrize("csrf_token", ["", "wrong", "ç"])
@pytest.mark.parametrize("url", [PAGE_URL, "/auth/invitation?token=a", "/auth/reset-password?token=a"])
def test_form_with_a_wrong_csrf_token_is_refused(anonymous_client, url, csrf_token):
    response = submit_form(anonymous_client, url, csrf_token=csrf_token)

    assert response.status_code == 403
    assert "This form has expired." in response.text


def test_form_without_a_cookie_is_refused(anonymous_client):
    assert anonymous_client.post(PAGE_URL, data={"email": "ana@example.com"}).status_code == 403


def test_cookies_are_limited_to_this_host_and_https(anonymous_client):
    name_and_value, *attributes = anonymous_client.get(PAGE_URL).headers["Set-Cookie"].split("; ")

    assert name_and_value.startswith("__Host-")
    assert set(attributes) == {"HttpOnly", "Path=/", "SameSite=lax", "Secure"}


def test_policy_blocks_external_content_and_framing(anonymous_client):
    directives = anonymous_client.get(PAGE_URL).headers["Content-Security-Policy"].split("; ")

    assert {"default-src 'none'", "frame-ancestors 'none'", "form-action 'self'"} <= set(directives)


def test_assets_of_a_page_are_served(anonymous_client):
    asset_paths = re.findall(r'"(/static/[^"]+)"', anonymous_client.get(PAGE_URL).text)

    assert {anonymous_client.get(path).status_code for path in asset_paths} == {200}


def test_browser_gets_a_page_for_an_unknown_address(anonymous_client):
    response = anonymous_client.get("/console/unknown", headers={"Accept": "text/html"})

    assert response.status_code == 404
    assert "There is no page at this address." in response.text
