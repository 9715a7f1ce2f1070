"""The checks before each send attempt, and its result. Call these under the team lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from sunporch.database import db
from sunporch.messages.entries import add_message_entry, update_message_entry
from sunporch.messages.models import FailureReason, Message, MessageOrigin
from sunporch.messages.opt_outs import apply_opt_outs
from sunporch.messages.outcomes import record_acceptance, record_failure
from sunporch.messages.sending import SendResult
from sunporch.sequences.models import Enrollment
from sunporch.sequences.progress import find_skip_reason, get_contact_address
from sunporch.sequences.send_window import is_in_send_window
from sunporch.teams.models import Team

# An immediate text (a member's, or a HELP response) is cancelled rather than sent late.
IMMEDIATE_TEXT_TIMEOUT = timedelta(minutes=5)


def select_messages_with_context() -> Select[Message]:
    return select(Message).options(
        joinedload(Message.lead), joinedload(Message.enrollment).joinedload(Enrollment.sequence)
    )


def start_attempts(team: Team, message_ids: Select[UUID], now: datetime) -> list[Message]:
    """Return the messages that may be sent now, and cancel the others."""
    statement = select_messages_with_context().where(Message.id.in_(message_ids))
    messages = db.session.scalars(statement).all()
    apply_opt_outs(team.id, [message.lead for message in messages if message.lead])
    allowed_messages = []
    for message in messages:
        if is_send_allowed(message, team, now):
            count_attempt(message)
            allowed_messages.append(message)
        else:
            cancel_message(message, now)
    return allowed_messages


def finish_attempts(results_by_id: dict[UUID, SendResult], now: datetime) -> None:
    statement = select_messages_with_context().where(Message.id.in_(results_by_id))
    # One flush for all messages, instead of one before each timeline update.
    with db.session.no_autoflush:
        for message in db.session.scalars(statement).all():
            result = results_by_id[message.id]
            if result.failure_reason is None:
                message.provider_id = result.provider_id
                record_acceptance(message, now)
            elif message.sent_at is None:
                record_failure(message, result.failure_reason, now)
            update_message_entry(message)


def is_send_allowed(message: Message, team: Team, now: datetime) -> bool:
    if enrollment := message.enrollment:
        return (
            enrollment.next_step is not None
            and enrollment.next_step.id == message.step_id
            and enrollment.sequence.active
            and is_in_send_window(now, team.zone_info)
            and is_recipient_allowed(message)
        )
    if now - message.at > IMMEDIATE_TEXT_TIMEOUT:
        return False
    # The homeowner asked for the HELP response, so it needs no consent.
    return message.origin is MessageOrigin.HELP or is_recipient_allowed(message)


def is_recipient_allowed(message: Message) -> bool:
    return (
        message.lead is not None
        and get_contact_address(message.lead, message.channel) == message.contact_address
        and find_skip_reason(message.lead, message.channel) is None
    )


def is_unattempted_step(message: Message) -> bool:
    return message.origin is MessageOrigin.SEQUENCE and message.attempt_count == 0


def count_attempt(message: Message) -> None:
    if is_unattempted_step(message):
        add_message_entry(message)
    message.attempt_count += 1


def cancel_message(message: Message, now: datetime) -> None:
    """A cancelled step stays due, so the scheduler later skips it or queues it again."""
    if is_unattempted_step(message):
        db.session.delete(message)
    else:
        record_failure(message, FailureReason.CANCELLED, now)
        update_message_entry(message)
