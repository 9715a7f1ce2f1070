"""A lead's conversation, and the texts that members write."""

from uuid import UUID

from sqlalchemy import select

from sunporch.api.pagination import PageQuery, RecordPage, fetch_page
from sunporch.clock import get_current_time
from sunporch.context import get_gateways
from sunporch.database import db
from sunporch.errors import InvalidInputError
from sunporch.leads.access import get_lead
from sunporch.leads.models import Lead
from sunporch.messages.channels import Channel
from sunporch.messages.entries import add_message_entry
from sunporch.messages.lines import find_team_line_number
from sunporch.messages.models import Message, MessageOrigin, MessageStatus
from sunporch.messages.opt_outs import apply_opt_outs
from sunporch.messages.schemas import TextCreate
from sunporch.sequences.progress import SkipReason, find_skip_reason
from sunporch.teams.models import Member

REFUSAL_MESSAGES = {
    SkipReason.NO_ADDRESS: "Add a phone number to text this lead.",
    SkipReason.OPTED_OUT: "They opted out of texts. Only they can undo it, by texting START.",
    SkipReason.NO_CONSENT: "“OK to text” is off. Turn it on once they agree to texts.",
}


def list_messages(member: Member, lead_id: UUID, query: PageQuery) -> RecordPage[Message]:
    lead = get_lead(member, lead_id)
    return fetch_page(select(Message).filter_by(lead_id=lead.id), Message.at, query)


def queue_text(member: Member, lead_id: UUID, body: TextCreate) -> Message:
    lead = get_lead(member, lead_id)
    if saved_message := db.session.scalar(select(Message).filter_by(id=body.id, lead_id=lead.id)):
        return saved_message
    check_text_allowed(lead)
    message = Message(
        id=body.id,
        team_id=lead.team_id,
        lead=lead,
        origin=MessageOrigin.MEMBER,
        channel=Channel.SMS,
        contact_address=lead.phone,
        line_number=find_team_line_number(lead.team_id),
        body=body.body,
        status=MessageStatus.QUEUED,
        at=get_current_time(),
        is_ready=True,
    )
    db.session.add(message)
    add_message_entry(message, member.id)
    db.session.flush()
    return message


def check_text_allowed(lead: Lead) -> None:
    if not get_gateways().telephony.is_connected:
        raise InvalidInputError(
            "Texting isn’t connected for your team.",
            detail="TELEPHONY_URL or GATEWAY_SECRET is not set",
            code="not_connected",
        )
    apply_opt_outs(lead.team_id, [lead])
    if reason := find_skip_reason(lead, Channel.SMS):
        raise InvalidInputError(
            REFUSAL_MESSAGES[reason],
            detail=f"Lead {lead.id} cannot be texted: {reason}",
            code=reason,
        )
