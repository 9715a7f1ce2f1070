"""Routing of an inbound email by the message that it answers."""

from email.utils import parseaddr

from sunporch.database import db
from sunporch.leads.models import Lead
from sunporch.messages.channels import Channel
from sunporch.messages.emails import parse_message_id
from sunporch.messages.intents import Intent, classify_message, extract_email_reply
from sunporch.messages.models import Message
from sunporch.messages.opt_outs import set_opt_out
from sunporch.messages.replies import record_reply, select_latest_outbound_message
from sunporch.messages.schemas import InboundEmail
from sunporch.sync.versioning import lock_team


def receive_email(email: InboundEmail) -> None:
    original = find_original_message(email)
    if original is None:
        return
    lock_team(original.team_id)
    body = extract_email_reply(email.body)
    # START and HELP are SMS keywords, and mean nothing in an email.
    is_opt_out = classify_message(body, Channel.EMAIL) is Intent.OPT_OUT
    if lead := db.session.get(Lead, original.lead_id):
        intent = Intent.OPT_OUT if is_opt_out else Intent.REPLY
        record_reply(lead, Channel.EMAIL, original.contact_address, body or email.body, intent)
    if is_opt_out:
        set_opt_out(original.team_id, Channel.EMAIL, original.contact_address, is_opted_out=True)


def find_original_message(email: InboundEmail) -> Message | None:
    """Match In-Reply-To first, because a homeowner may answer from another address."""
    statement = select_latest_outbound_message().filter_by(channel=Channel.EMAIL)
    message_id = parse_message_id(email.in_reply_to or "")
    if message_id and (message := db.session.scalar(statement.filter_by(id=message_id))):
        return message
    sender_address = parseaddr(email.sender)[1].lower()
    return db.session.scalar(statement.filter_by(contact_address=sender_address))
