"""Emails to users. They are sent within the request, because the user is waiting for them."""

from email.message import EmailMessage

import structlog
from flask import render_template

from sunporch.context import get_gateways
from sunporch.database import run_after_commit
from sunporch.errors import InvalidFieldError, UnavailableError
from sunporch.gateways.interfaces import GatewayError, PermanentGatewayError

logger = structlog.get_logger()


def send_email_after_commit(
    recipient: str, subject: str, template_name: str, **context: object
) -> None:
    """Render the text and HTML templates named `template_name`, and send them after the commit."""
    template_path = f"account_emails/{template_name}"
    message = EmailMessage()
    message["To"] = recipient
    message["Subject"] = subject
    message.set_content(render_template(f"{template_path}.txt", **context))
    message.add_alternative(render_template(f"{template_path}.html", **context), subtype="html")
    run_after_commit(lambda: send_email(message))


def send_email(message: EmailMessage) -> None:
    try:
        get_gateways().mailer.send_email(message)
    except PermanentGatewayError as error:
        raise InvalidFieldError(
            "email", "That address can’t receive email. Check the spelling.", detail=str(error)
        ) from error
    except GatewayError as error:
        logger.error("account_email_failed", error=str(error))
        raise UnavailableError(
            "The email didn’t go out. Send it again in a moment.",
            detail="The SMTP server did not accept the message",
            code="email_not_sent",
        ) from error
