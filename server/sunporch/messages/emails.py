"""The MIME form of an email step."""

import re
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import parseaddr
from uuid import UUID

from flask import render_template
from sqlalchemy import select

from sunporch.auth.models import User
from sunporch.context import get_settings
from sunporch.database import db
from sunporch.leads.models import Lead
from sunporch.messages.models import Message
from sunporch.messages.unsubscribe import create_unsubscribe_url
from sunporch.sequences.placeholders import collapse_whitespace
from sunporch.teams.models import Member, Team

# RFC 5322's limit. At the default of 78, a long List-Unsubscribe URL would be RFC 2047-encoded.
MAX_HEADER_LINE_LENGTH = 998
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f]")
MESSAGE_ID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


@dataclass(frozen=True)
class EmailContent:
    message_id: UUID
    sender_name: str
    sender_address: str
    recipient: str
    reply_to: str
    subject: str
    unsubscribe_url: str
    text: str
    html: str


def render_email_content(message: Message, team: Team) -> EmailContent:
    settings = get_settings()
    rep_name, rep_email = db.session.execute(
        select(Member.display_name, User.email)
        .join_from(Lead, Lead.owner)
        .outerjoin(Member.user)
        .where(Lead.id == message.lead_id)
    ).one()
    unsubscribe_url = create_unsubscribe_url(team.id, message.contact_address)
    context = {"message": message, "team": team, "unsubscribe_url": unsubscribe_url}
    return EmailContent(
        message_id=message.id,
        sender_name=f"{rep_name} at {team.name}",
        sender_address=parseaddr(settings.mail_from)[1],
        recipient=message.contact_address,
        reply_to=settings.mail_reply_to or rep_email or settings.mail_from,
        subject=message.subject or "",
        unsubscribe_url=unsubscribe_url,
        text=render_template("sequence_email.txt", **context),
        html=render_template("sequence_email.html", **context),
    )


def build_email(content: EmailContent) -> EmailMessage:
    email = EmailMessage()
    email.set_content(content.text, cte="quoted-printable")
    email.add_alternative(content.html, subtype="html", cte="quoted-printable")
    # Set after the body, whose lines must keep the default length.
    email.policy = email.policy.clone(max_line_length=MAX_HEADER_LINE_LENGTH)
    sender = Address(sanitize_header_text(content.sender_name), addr_spec=content.sender_address)
    email["From"] = sender
    email["To"] = content.recipient
    email["Reply-To"] = content.reply_to
    email["Subject"] = sanitize_header_text(content.subject)
    email["Message-ID"] = f"<{content.message_id}@{sender.domain}>"
    email["List-Unsubscribe"] = f"<{content.unsubscribe_url}>"
    email["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return email


def sanitize_header_text(text: str) -> str:
    """Remove control characters, and split "=?" because an RFC 2047 word can encode them."""
    return collapse_whitespace(CONTROL_CHARACTERS.sub(" ", text)).replace("=?", "= ?")


def parse_message_id(in_reply_to: str) -> UUID | None:
    """Return the id that `build_email` put into a Message-ID header."""
    match = MESSAGE_ID_PATTERN.search(in_reply_to)
    return UUID(match.group()) if match else None
