from typing import Literal

from sqlalchemy.orm import Session

from alcada.accounts.models import Organization
from alcada.core.i18n import load_messages
from alcada.mail.content import MailAction, MailContent
from alcada.mail.queue import queue_mail


def queue_link_mail(
    db_session: Session,
    mail_type: Literal["invitation", "password_reset"],
    organization: Organization,
    recipient_email: str,
    url: str,
) -> None:
    messages = load_messages("alcada.accounts", organization.language)[mail_type]
    content = MailContent(
        language=organization.language,
        subject=messages["subject"].format(organization=organization.name),
        heading=messages["heading"],
        paragraphs=[messages["body"].format(organization=organization.name)],
        action=MailAction(messages["action"], url),
        footer=messages["footer"],
    )
    queue_mail(db_session, recipient_email, content)
