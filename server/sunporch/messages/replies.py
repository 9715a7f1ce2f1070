"""The effects of a homeowner's message on its lead. Call these under the team lock."""

from uuid import uuid4

from sqlalchemy import Select, select

from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.leads.contact import record_contact
from sunporch.leads.models import Lead
from sunporch.messages.channels import Channel
from sunporch.messages.entries import add_message_entry
from sunporch.messages.intents import Intent
from sunporch.messages.models import Message, MessageOrigin, MessageStatus
from sunporch.messages.tasks import create_reply_task
from sunporch.notifications.models import NotificationKind
from sunporch.notifications.service import create_notifications
from sunporch.sequences.models import StopReason
from sunporch.sequences.stopping import find_active_enrollment, stop_enrollment

MAX_NOTIFICATION_BODY_LENGTH = 200
NOTIFICATION_TITLES = {
    Intent.REPLY: "{name} replied",
    Intent.HELP: "{name} asked for help",
    Intent.OPT_OUT: "{name} opted out",
    Intent.OPT_IN: "{name} opted back in",
}


def select_latest_outbound_message() -> Select[Message]:
    """Prefer an accepted message, but a timed-out attempt may have reached the homeowner too."""
    return (
        select(Message)
        .where(Message.attempt_count > 0, Message.origin != MessageOrigin.HELP)
        .order_by(Message.sent_at.desc().nulls_last(), Message.at.desc())
        .limit(1)
    )


def store_inbound_message(lead: Lead, channel: Channel, address: str, body: str) -> None:
    message = Message(
        id=uuid4(),
        team_id=lead.team_id,
        lead=lead,
        origin=MessageOrigin.HOMEOWNER,
        channel=channel,
        contact_address=address,
        body=body,
        status=MessageStatus.DELIVERED,
        at=get_current_time(),
    )
    db.session.add(message)
    add_message_entry(message)
    record_contact(lead)


def record_reply(lead: Lead, channel: Channel, address: str, body: str, intent: Intent) -> None:
    store_inbound_message(lead, channel, address, body)
    create_notifications(
        lead.team_id,
        [lead.owner_id],
        NotificationKind.REPLY,
        title=NOTIFICATION_TITLES[intent].format(name=lead.display_name),
        body=body[:MAX_NOTIFICATION_BODY_LENGTH],
        lead_id=lead.id,
    )
    if intent is Intent.OPT_OUT:
        stop_enrollment(lead, StopReason.OPTED_OUT)
    elif intent is not Intent.OPT_IN:
        mark_enrollment_replied(lead)
        stop_enrollment(lead, StopReason.REPLIED)
        create_reply_task(lead)


def mark_enrollment_replied(lead: Lead) -> None:
    """Count the reply for the enrollment that sent the latest message, else the active one."""
    message = db.session.scalar(select_latest_outbound_message().filter_by(lead_id=lead.id))
    enrollment = (message.enrollment if message else None) or find_active_enrollment(lead)
    if enrollment:
        enrollment.has_reply = True
