"""Rendering due steps into messages for the delivery job."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from sunporch.database import assign_attributes, db
from sunporch.leads.models import Lead
from sunporch.messages.channels import Channel
from sunporch.messages.lines import find_team_line_number
from sunporch.messages.models import Message, MessageOrigin, MessageStatus
from sunporch.sequences.models import Enrollment, SequenceStep
from sunporch.sequences.placeholders import collapse_whitespace, fill_placeholders
from sunporch.sequences.progress import get_contact_address
from sunporch.teams.models import Member, Team


def queue_step_messages(
    team: Team, due_steps: list[tuple[Enrollment, SequenceStep]], now: datetime
) -> None:
    """Queue each step. A retry reuses the earlier attempt's row, and so its `messageId`."""
    enrollments = [enrollment for enrollment, _ in due_steps]
    unsent_messages = load_unsent_messages(enrollments)
    notified_phones = find_notified_phones(team.id, [enrollment.lead for enrollment in enrollments])
    rep_names = load_member_names(team.id)
    line_number = find_team_line_number(team.id)

    for enrollment, step in due_steps:
        lead = enrollment.lead
        message = unsent_messages.get((enrollment.id, step.id)) or add_message(enrollment, step)
        assign_attributes(message, render_step(step, lead, rep_names[lead.owner_id]))
        message.at = now
        message.is_ready = True
        message.line_number = line_number if step.channel is Channel.SMS else None
        if step.channel is Channel.SMS and lead.phone not in notified_phones:
            message.body += f"\n{collapse_whitespace(team.name)}: Reply STOP to opt out."


def add_message(enrollment: Enrollment, step: SequenceStep) -> Message:
    message = Message(
        team_id=enrollment.team_id,
        lead_id=enrollment.lead_id,
        enrollment_id=enrollment.id,
        step_id=step.id,
        origin=MessageOrigin.SEQUENCE,
        status=MessageStatus.QUEUED,
    )
    db.session.add(message)
    return message


def render_step(step: SequenceStep, lead: Lead, rep_name: str) -> dict[str, str | None]:
    names = {"lead_name": lead.name, "rep_name": rep_name}
    return {
        "channel": step.channel,
        "contact_address": get_contact_address(lead, step.channel),
        "subject": step.subject and fill_placeholders(step.subject, **names),
        "body": fill_placeholders(step.body, **names),
    }


def load_unsent_messages(
    enrollments: Collection[Enrollment],
) -> dict[tuple[UUID | None, UUID | None], Message]:
    messages = db.session.scalars(
        select(Message).where(
            Message.enrollment_id.in_(enrollment.id for enrollment in enrollments),
            Message.sent_at.is_(None),
        )
    )
    return {(message.enrollment_id, message.step_id): message for message in messages}


def find_notified_phones(team_id: UUID, leads: Collection[Lead]) -> set[str]:
    """Return the phones of `leads` that already got the team's name and the opt-out notice."""
    phones = db.session.scalars(
        select(Message.contact_address).where(
            Message.contact_address.in_(lead.phone for lead in leads),
            Message.team_id == team_id,
            Message.origin == MessageOrigin.SEQUENCE,
            Message.status.in_([MessageStatus.SENT, MessageStatus.DELIVERED]),
        )
    )
    return set(phones)


def load_member_names(team_id: UUID) -> dict[UUID, str]:
    rows = db.session.execute(select(Member.id, Member.display_name).filter_by(team_id=team_id))
    return {row.id: row.display_name for row in rows}
