from alcada.core.i18n import Language
from alcada.mail.content import MailContent


class FakeMailer:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)


def build_mail_content(**overrides):
    return MailContent(**{"language": Language.ENGLISH, "subject": "Agenda", "heading": "Agenda"} | overrides)


def read_mail_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()
