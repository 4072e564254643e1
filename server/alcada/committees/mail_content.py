from alcada.committees.localizer import Localizer
from alcada.committees.summaries import Fields
from alcada.mail.content import MailContent


def build_mail_content(
    localizer: Localizer,
    table_name: str,
    rows: Fields | None = None,
    *,
    organization_name: str,
    **parameters: str,
) -> MailContent:
    """`table_name` names the table of the locale files that holds the subject, heading and body."""
    return MailContent(
        language=localizer.language,
        subject=localizer.translate(f"{table_name}.subject", **parameters),
        heading=localizer.translate(f"{table_name}.heading", **parameters),
        paragraphs=[localizer.translate(f"{table_name}.body", **parameters)],
        rows=rows or [],
        footer=localizer.translate("mail.footer", organization_name=organization_name),
    )
