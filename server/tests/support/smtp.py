"""An SMTP listener for loopback, with STARTTLS or implicit TLS and AUTH PLAIN."""

import ssl
from base64 import b64decode
from contextlib import suppress
from email import message_from_bytes
from email.policy import default as default_policy
from socketserver import BaseRequestHandler, TCPServer


class SmtpListener(TCPServer):
    def __init__(self, certificate_paths):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.tls_context.load_cert_chain(certificate_paths.server_certificate, certificate_paths.server_key)
        self.tls_mode = "starttls"
        self.credentials = None
        self.recipients = []
        self.messages = []


class SmtpHandler(BaseRequestHandler):
    def setup(self):
        self.reader = self.request.makefile("rb")

    def handle(self):
        # A client that refuses the certificate aborts the handshake.
        with suppress(ssl.SSLError, ConnectionError):
            if self.server.tls_mode == "implicit":
                self.start_tls()
            self.send_reply("220 Ready")
            while line := self.reader.readline():
                verb, _, argument = line.decode().strip().partition(" ")
                self.handle_command(verb.upper(), argument)

    def finish(self):
        self.reader.close()
        self.request.close()

    def handle_command(self, verb, argument):
        match verb:
            case "EHLO" if self.server.tls_mode == "starttls":
                self.send_reply("250-localhost", "250-STARTTLS", "250 AUTH PLAIN")
            case "EHLO":
                self.send_reply("250-localhost", "250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 Ready")
                self.start_tls()
            case "AUTH":
                self.server.credentials = b64decode(argument.removeprefix("PLAIN ")).decode().split("\0")[1:]
                self.send_reply("235 Authenticated")
            case "MAIL":
                self.send_reply("250 OK")
            case "RCPT":
                self.server.recipients.append(argument.partition(":")[2].strip("<>"))
                self.send_reply("250 OK")
            case "DATA":
                self.receive_message()
            case "QUIT":
                self.send_reply("221 Closing")

    def receive_message(self):
        self.send_reply("354 Start mail input")
        message_bytes = b"".join(line.removeprefix(b".") for line in iter(self.reader.readline, b".\r\n"))
        self.server.messages.append(message_from_bytes(message_bytes, policy=default_policy))
        self.send_reply("250 OK")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def send_reply(self, *lines):
        self.request.sendall("".join(f"{line}\r\n" for line in lines).encode())
