"""The SMTP mail adapter."""

import smtplib
import ssl
from contextlib import closing
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

from sunporch.clock import get_current_time
from sunporch.gateways.interfaces import GatewayError, PermanentGatewayError

SMTP_TIMEOUT_SECONDS = 10
# Lower 5xx codes, such as 530 (authentication required), report this server's configuration.
MIN_PERMANENT_REPLY_CODE = 550


class SmtpMailer:
    def __init__(self, smtp_url: str, mail_from: str) -> None:
        self.url = urlsplit(smtp_url)
        self.mail_from = mail_from
        self.tls_context = ssl.create_default_context()

    def send_email(self, message: EmailMessage) -> None:
        self.add_missing_headers(message)
        try:
            with closing(self.open_connection()) as connection:
                self.authenticate_connection(connection)
                connection.send_message(message)
        except smtplib.SMTPRecipientsRefused as error:
            reply_code = min(code for code, _ in error.recipients.values())
            raise build_refusal_error("RCPT TO", reply_code) from error
        except smtplib.SMTPDataError as error:
            raise build_refusal_error("DATA", error.smtp_code) from error
        except OSError as error:
            raise GatewayError(f"SMTP delivery failed with {error!r}") from error

    def add_missing_headers(self, message: EmailMessage) -> None:
        sender_domain = parseaddr(self.mail_from)[1].rpartition("@")[2]
        default_headers = {
            "From": self.mail_from,
            "Date": format_datetime(get_current_time()),
            "Message-ID": make_msgid(domain=sender_domain),
        }
        for name, value in default_headers.items():
            if name not in message:
                message[name] = value

    def open_connection(self) -> smtplib.SMTP:
        # Port 0 makes smtplib use the scheme's default port.
        host, port = self.url.hostname or "", self.url.port or 0
        if self.url.scheme == "smtps":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self.tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def authenticate_connection(self, connection: smtplib.SMTP) -> None:
        """Send credentials only over verified TLS: `starttls` raises if the server lacks it."""
        if not self.url.username:
            return
        if self.url.scheme == "smtp":
            connection.starttls(context=self.tls_context)
        connection.login(unquote(self.url.username), unquote(self.url.password or ""))


def build_refusal_error(command: str, reply_code: int) -> GatewayError:
    error_class = PermanentGatewayError if reply_code >= MIN_PERMANENT_REPLY_CODE else GatewayError
    return error_class(f"{command} was refused with reply code {reply_code}")
