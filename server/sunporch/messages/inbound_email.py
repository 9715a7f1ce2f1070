"""Routing of an inbound email by the message that it replies to."""

import re
from email.utils import parseaddr

from sunporch.database import db
from sunporch.leads.models import Lead
from sunporch.messages.channels import Channel
from sunporch.messages.emails import parse_message_id
from sunporch.messages.intents import Intent, classify_message
from sunporch.messages.models import Message
from sunporch.messages.opt_outs import set_opt_out
from sunporch.messages.replies import record_reply, select_latest_outbound_message
from sunporch.messages.schemas import InboundEmail
from sunporch.sync.versioning import lock_team

# First line of the quoted original, as Gmail, Apple Mail and Outlook write it.
QUOTE_START = re.compile(
    r"^(?:>|On [^\n]{1,200}(?:\n[^\n]{0,200})?wrote:|-{2,10} ?Original Message|_{10}|From: )",
    re.MULTILINE,
)
QUOTED_LINE = re.compile(r"^>.*", re.MULTILINE)
SIGNATURE_START = re.compile(r"^(?:-- ?$|Sent from my )", re.MULTILINE)


def receive_email(email: InboundEmail) -> None:
    original = find_original_message(email)
    if original is None:
        return
    lock_team(original.team_id)
    body = extract_email_reply(email.body)
    intent = classify_message(body, Channel.EMAIL)
    if lead := db.session.get(Lead, original.lead_id):
        record_reply(lead, Channel.EMAIL, original.contact_address, body or email.body, intent)
    if intent is Intent.OPT_OUT:
        set_opt_out(original.team_id, Channel.EMAIL, original.contact_address, is_opted_out=True)


def find_original_message(email: InboundEmail) -> Message | None:
    """Match In-Reply-To first, because a homeowner may reply from another address."""
    statement = select_latest_outbound_message().filter_by(channel=Channel.EMAIL)
    message_id = parse_message_id(email.in_reply_to or "")
    if message_id and (message := db.session.scalar(statement.filter_by(id=message_id))):
        return message
    sender_address = parseaddr(email.sender)[1].lower()
    return db.session.scalar(statement.filter_by(contact_address=sender_address))


def extract_email_reply(body: str) -> str:
    """Return the text above the quoted original, else below it. The quote says "Unsubscribe"."""
    text = body.replace("\r\n", "\n")
    if text_above := remove_signature(QUOTE_START.split(text, maxsplit=1)[0]):
        return text_above
    parts = QUOTED_LINE.split(text)
    return remove_signature(parts[-1]) if len(parts) > 1 else ""


def remove_signature(text: str) -> str:
    return SIGNATURE_START.split(text, maxsplit=1)[0].strip()
