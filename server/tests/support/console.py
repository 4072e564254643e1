import html
import re

from fastapi.testclient import TestClient

from alcada.console.context import SESSION_COOKIE_NAME
from alcada.pages.cookies import COOKIE_PREFIX
from alcada.pages.csrf import CSRF_COOKIE_NAME
from tests.support.clients import BASE_URL


def create_browser(member_client):
    """Create a client that follows redirects and holds the member's session in the console's cookie."""
    cookies = {COOKIE_PREFIX + SESSION_COOKIE_NAME: member_client.token}
    return TestClient(member_client.app, base_url=BASE_URL, cookies=cookies)


def read_main_text(response):
    main_html = re.search(r"<main.*</main>", response.text, re.DOTALL)[0]
    return " ".join(html.unescape(re.sub(r"<[^>]*>", " ", main_html)).split())


def read_input_value(response, name):
    return html.unescape(re.search(rf'<input[^>]* name="{name}"[^>]* value="([^"]*)"', response.text)[1])


def upload_lead_file(browser, content):
    browser.get("/console/leads")
    fields = {"csrf_token": browser.cookies[COOKIE_PREFIX + CSRF_COOKIE_NAME]}
    return browser.post("/console/leads", data=fields, files={"file": ("leads.csv", content)})
