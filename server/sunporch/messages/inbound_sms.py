"""Routing of an inbound text by the line that it reached."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.leads.models import Lead
from sunporch.messages.channels import Channel
from sunporch.messages.entries import add_message_entry
from sunporch.messages.intents import Intent, classify_message
from sunporch.messages.lines import find_line_team_id, uses_default_line
from sunporch.messages.models import (
    DefaultLineOptOut,
    Message,
    MessageOrigin,
    MessageStatus,
    OptOut,
)
from sunporch.messages.opt_outs import list_leads_by_address, set_opt_out
from sunporch.messages.replies import record_reply, select_latest_outbound_message
from sunporch.messages.schemas import InboundSms
from sunporch.sequences.models import StopReason
from sunporch.sequences.placeholders import collapse_whitespace
from sunporch.sequences.stopping import stop_enrollment
from sunporch.sync.versioning import lock_team
from sunporch.teams.models import Team

SUBSCRIPTION_INTENTS = (Intent.OPT_OUT, Intent.OPT_IN)


def receive_sms(sms: InboundSms) -> None:
    intent = classify_message(sms.body, Channel.SMS)
    if team_id := find_recipient_team_id(sms):
        receive_on_team_line(team_id, sms, intent)
    else:
        receive_on_default_line(sms, intent)


def find_recipient_team_id(sms: InboundSms) -> UUID | None:
    """A line that its team no longer uses still receives the replies to that team's texts."""
    if not sms.to:
        return None
    return find_line_team_id(sms.to) or find_latest_texting_team_id(sms.from_number, sms.to)


def find_latest_texting_team_id(phone: str, line_number: str | None) -> UUID | None:
    return db.session.scalar(
        select_latest_outbound_message()
        .filter_by(contact_address=phone, line_number=line_number)
        .with_only_columns(Message.team_id)
    )


def receive_on_team_line(team_id: UUID, sms: InboundSms, intent: Intent) -> None:
    lock_team(team_id)
    route_to_lead(team_id, sms, intent, line_number=sms.to)
    if intent in SUBSCRIPTION_INTENTS:
        apply_subscription_intent(team_id, sms.from_number, intent)


def receive_on_default_line(sms: InboundSms, intent: Intent) -> None:
    phone = sms.from_number
    texting_team_id = find_latest_texting_team_id(phone, line_number=None)
    team_ids = {texting_team_id} if texting_team_id else set()
    if intent in SUBSCRIPTION_INTENTS:
        update_default_line_opt_out(phone, intent)
        team_ids |= list_default_line_team_ids(phone)
    # A fixed order prevents a deadlock between two webhooks that lock the same teams.
    for team_id in sorted(team_ids):
        lock_team(team_id)

    if texting_team_id:
        route_to_lead(texting_team_id, sms, intent, line_number=None)
    if intent in SUBSCRIPTION_INTENTS:
        for team_id in team_ids:
            apply_subscription_intent(team_id, phone, intent)


def update_default_line_opt_out(phone: str, intent: Intent) -> None:
    if intent is Intent.OPT_OUT:
        db.session.execute(insert(DefaultLineOptOut).values(phone=phone).on_conflict_do_nothing())
    else:
        db.session.execute(delete(DefaultLineOptOut).filter_by(phone=phone))


def list_default_line_team_ids(phone: str) -> set[UUID]:
    """Return the teams on the default line that have a lead or an opt-out with `phone`."""
    lead_teams = select(Lead.team_id).where(Lead.phone == phone, uses_default_line(Lead.team_id))
    opt_out_teams = select(OptOut.team_id).where(
        OptOut.contact_address == phone, uses_default_line(OptOut.team_id)
    )
    return set(db.session.scalars(lead_teams.union(opt_out_teams)))


def apply_subscription_intent(team_id: UUID, phone: str, intent: Intent) -> None:
    is_opted_out = intent is Intent.OPT_OUT
    for lead in set_opt_out(team_id, Channel.SMS, phone, is_opted_out=is_opted_out):
        if is_opted_out:
            stop_enrollment(lead, StopReason.OPTED_OUT)


def route_to_lead(team_id: UUID, sms: InboundSms, intent: Intent, line_number: str | None) -> None:
    lead = find_sender_lead(team_id, sms.from_number)
    if lead:
        record_reply(lead, Channel.SMS, sms.from_number, sms.body, intent)
    if intent is Intent.HELP:
        queue_help_response(db.session.get_one(Team, team_id), lead, sms.from_number, line_number)


def find_sender_lead(team_id: UUID, phone: str) -> Lead | None:
    """Return the lead last texted at `phone`, unless the number has moved to another lead."""
    message = db.session.scalar(
        select_latest_outbound_message().filter_by(team_id=team_id, contact_address=phone)
    )
    texted_lead = message.lead if message else None
    leads = list_leads_by_address(team_id, Channel.SMS, [phone])
    return leads[0] if leads and texted_lead not in leads else texted_lead


def queue_help_response(team: Team, lead: Lead | None, phone: str, line_number: str | None) -> None:
    message = Message(
        team_id=team.id,
        lead=lead,
        origin=MessageOrigin.HELP,
        channel=Channel.SMS,
        contact_address=phone,
        line_number=line_number,
        body=(
            f"{collapse_whitespace(team.name)}: We text about solar for your home. "
            "Reply STOP to opt out. Msg & data rates may apply."
        ),
        status=MessageStatus.QUEUED,
        at=get_current_time(),
        is_ready=True,
    )
    db.session.add(message)
    db.session.flush()
    add_message_entry(message)
