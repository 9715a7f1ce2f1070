"""Results of send attempts, and delivery receipts, which may arrive in any order."""

from datetime import datetime

from sqlalchemy import select

from sunporch.clock import get_current_time
from sunporch.database import db
from sunporch.leads.contact import record_contact
from sunporch.messages.entries import update_message_entry
from sunporch.messages.models import FailureReason, Message, MessageOrigin, MessageStatus
from sunporch.messages.schemas import DeliveryReceipt
from sunporch.messages.tasks import complete_reply_task, create_rejection_task
from sunporch.sequences.progress import SkipReason, advance_enrollment, skip_step
from sunporch.sync.versioning import lock_team


def record_acceptance(message: Message, now: datetime) -> None:
    """Record that the gateway has the message. Only the first call has an effect."""
    if message.sent_at:
        return
    message.sent_at = now
    message.is_ready = False
    message.status = MessageStatus.SENT
    message.failure_reason = None
    if message.lead:
        record_contact(message.lead, now)
        if message.origin is MessageOrigin.MEMBER:
            complete_reply_task(message.lead, now)
    if message.enrollment and message.step_id:
        advance_enrollment(message.enrollment, message.step_id, now)


def record_failure(message: Message, reason: FailureReason, now: datetime) -> None:
    """Unless `reason` is a rejection, a step stays due and the next scheduler run retries it."""
    message.is_ready = False
    message.status = MessageStatus.FAILED
    message.failure_reason = reason
    if reason is not FailureReason.REJECTED or message.lead is None:
        return
    create_rejection_task(message.lead, message.channel)
    enrollment = message.enrollment
    if enrollment and (step := enrollment.next_step) and step.id == message.step_id:
        skip_step(enrollment, step, SkipReason.REJECTED, now)


def record_receipt(receipt: DeliveryReceipt) -> None:
    """Only ever raise the status, in the order sent, failed, delivered. Ignore an unknown id."""
    statement = select(Message).where(Message.id == receipt.message_id, Message.attempt_count > 0)
    if team_id := db.session.scalar(statement.with_only_columns(Message.team_id)):
        lock_team(team_id)
        if message := db.session.scalar(statement):
            apply_receipt_status(message, receipt.status, get_current_time())


def apply_receipt_status(message: Message, status: MessageStatus, now: datetime) -> None:
    # A receipt proves acceptance, even if the worker's request timed out or has not returned.
    record_acceptance(message, now)
    if status is MessageStatus.DELIVERED:
        message.status = status
        message.failure_reason = None
    elif status is MessageStatus.FAILED and message.status is MessageStatus.SENT:
        record_failure(message, FailureReason.REJECTED, now)
    update_message_entry(message)
