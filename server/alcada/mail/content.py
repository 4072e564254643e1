from collections.abc import Sequence
from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from alcada.core.i18n import Language

templates = Environment(
    loader=PackageLoader("alcada.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailAction:
    label: str
    url: str


@dataclass(frozen=True)
class MailAttachment:
    file_name: str
    media_type: str
    content: bytes


@dataclass(frozen=True, kw_only=True)
class MailContent:
    """The parts of the one mail layout, in display order. Every string is plain text."""

    language: Language
    subject: str
    heading: str
    paragraphs: Sequence[str] = ()
    # Pairs of label and value.
    rows: Sequence[tuple[str, str]] = ()
    action: MailAction | None = None
    footer: str = ""

    def render_text(self) -> str:
        return templates.get_template("mail.txt").render(content=self)

    def render_html(self) -> str:
        return templates.get_template("mail.html").render(content=self)
