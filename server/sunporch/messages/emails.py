"""The MIME form of an email step."""

import re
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
MESSAGE_ID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def build_email(message: Message, team: Team) -> EmailMessage:
    settings = get_settings()
    rep_name, rep_email = db.session.execute(
        select(Member.display_name, User.email)
        .join_from(Lead, Member, Lead.owner_id == Member.id)
        .outerjoin(Member.user)
        .where(Lead.id == message.lead_id)
    ).one()
    sender = Address(
        sanitize_header_text(f"{rep_name} at {team.name}"),
        addr_spec=parseaddr(settings.mail_from)[1],
    )
    unsubscribe_url = create_unsubscribe_url(team.id, message.contact_address)

    email = render_email_body(message, team, unsubscribe_url)
    email.policy = email.policy.clone(max_line_length=MAX_HEADER_LINE_LENGTH)
    email["From"] = sender
    email["To"] = message.contact_address
    email["Reply-To"] = settings.mail_reply_to or rep_email or settings.mail_from
    email["Subject"] = sanitize_header_text(message.subject or "")
    email["Message-ID"] = f"<{message.id}@{sender.domain}>"
    email["List-Unsubscribe"] = f"<{unsubscribe_url}>"
    email["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return email


def render_email_body(message: Message, team: Team, unsubscribe_url: str) -> EmailMessage:
    context = {"message": message, "team": team, "unsubscribe_url": unsubscribe_url}
    email = EmailMessage()
    email.set_content(render_template("sequence_email.txt", **context), cte="quoted-printable")
    email.add_alternative(
        render_template("sequence_email.html", **context), subtype="html", cte="quoted-printable"
    )
    return email


def sanitize_header_text(text: str) -> str:
    """Remove line breaks, and split "=?" because an RFC 2047 encoded word can contain one."""
    return collapse_whitespace(text).replace("=?", "= ?")


def parse_message_id(in_reply_to: str) -> UUID | None:
    """Return the id that `build_email` put into a Message-ID header."""
    match = MESSAGE_ID_PATTERN.search(in_reply_to)
    return UUID(match.group()) if match else None
