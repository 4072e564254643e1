import json
from dataclasses import dataclass, field, replace
from string import Template
from urllib.parse import urlencode

from alcada.console.context import SESSION_COOKIE_NAME
from alcada.pages.cookies import COOKIE_PREFIX
from alcada.pages.csrf import CSRF_COOKIE_NAME

CSRF_TOKEN = "csrf-token"
MULTIPART_CONTENT_TYPE = "multipart/form-data; boundary=part"


@dataclass(frozen=True)
class SampleRequest:
    """A request whose path and fields may hold placeholders, such as `$lead`."""

    method: str
    path: str
    query: dict = field(default_factory=dict)
    body: dict = field(default_factory=dict)
    form: dict = field(default_factory=dict)
    file_content: bytes | None = None
    file_name: str = "upload"

    def __str__(self):
        return f"{self.method} {self.path}"

    def list_field_names(self):
        file_names = [] if self.file_content is None else ["file"]
        return [*self.query, *self.body, *self.form, *file_names]

    def build_template(self):
        return Template(json.dumps([self.path, self.query, self.body, self.form]))

    def list_placeholders(self):
        return self.build_template().get_identifiers()

    def fill_placeholders(self, placeholder_values):
        path, query, body, form = json.loads(self.build_template().substitute(placeholder_values))
        return replace(self, path=path, query=query, body=body, form=form)

    def get_content_type(self):
        if self.file_content is not None:
            return MULTIPART_CONTENT_TYPE
        return "application/x-www-form-urlencoded" if self.form else "application/json"

    def encode_content(self):
        """httpx's own encoders refuse NaN and lone surrogates."""
        if self.file_content is not None:
            return encode_multipart(self.form, self.file_name, self.file_content)
        return (json.dumps(self.body) if self.body else encode_fields(self.form)).encode()


def send_request(client, sample, token=None, headers=None, content=None):
    """Send `sample`. `headers` override its own, and `content` replaces its encoded body."""
    default_headers = {"Content-Type": sample.get_content_type(), **build_credential_headers(sample, token)}
    return client.request(
        sample.method,
        f"{sample.path}?{encode_fields(sample.query)}",
        headers=default_headers | (headers or {}),
        content=sample.encode_content() if content is None else content,
    )


def build_credential_headers(sample, token):
    csrf_cookie = f"{COOKIE_PREFIX}{CSRF_COOKIE_NAME}={CSRF_TOKEN}"
    if token is None:
        return {"Cookie": csrf_cookie}
    if sample.path.startswith("/console"):
        return {"Cookie": f"{csrf_cookie}; {COOKIE_PREFIX}{SESSION_COOKIE_NAME}={token}"}
    return {"Cookie": csrf_cookie, "Authorization": f"Bearer {token}"}


def encode_fields(fields):
    return urlencode(fields, errors="surrogatepass")


def encode_multipart(fields, file_name, file_content):
    part_header = "--part\r\nContent-Disposition: form-data"
    text = "".join(f'{part_header}; name="{name}"\r\n\r\n{value}\r\n' for name, value in fields.items())
    text += f'{part_header}; name="file"; filename="{file_name}"\r\n\r\n'
    return text.encode(errors="surrogatepass") + file_content + b"\r\n--part--\r\n"
