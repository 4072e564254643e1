from email.message import EmailMessage
from email.policy import default as default_policy

from alcada.core.clock import get_current_time
from alcada.mail.content import MailAttachment, MailContent

# 7-bit transfer encodings pass through relays that lack the 8BITMIME extension.
MESSAGE_POLICY = default_policy.clone(cte_type="7bit")


def sanitize_header_text(text: str) -> str:
    """Reduce `text` to one printable line."""
    printable_text = "".join(character if character.isprintable() else " " for character in text)
    # The email package would decode "=?" as the start of an RFC 2047 word, which can encode a line break.
    return " ".join(printable_text.replace("=?", "= ?").split())


def build_message(
    recipient_email: str, content: MailContent, attachment: MailAttachment | None = None
) -> EmailMessage:
    message = EmailMessage(MESSAGE_POLICY)
    message["To"] = recipient_email
    message["Subject"] = sanitize_header_text(content.subject)
    message["Date"] = get_current_time()
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(content.render_text(), cte="quoted-printable")
    message.add_alternative(content.render_html(), subtype="html", cte="quoted-printable")
    if attachment is not None:
        maintype, subtype = attachment.media_type.split("/")
        file_name = sanitize_header_text(attachment.file_name)
        message.add_attachment(attachment.content, maintype=maintype, subtype=subtype, filename=file_name)
    return message
