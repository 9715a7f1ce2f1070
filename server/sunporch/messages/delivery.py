"""Message delivery: check a batch, send it outside the team lock, then record the results."""

from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import exists, func, select

from sunporch.clock import get_current_time
from sunporch.context import get_gateways
from sunporch.database import db
from sunporch.gateways.interfaces import GatewayError, PermanentGatewayError
from sunporch.messages.attempts import select_messages_with_context, start_attempts
from sunporch.messages.channels import Channel
from sunporch.messages.emails import build_email, render_email_content
from sunporch.messages.entries import update_message_entry
from sunporch.messages.models import FailureReason, Message
from sunporch.messages.outcomes import record_acceptance, record_failure
from sunporch.sync.versioning import team_transaction
from sunporch.teams.models import Team

# A whole batch is sent concurrently, so no message waits between its checks and its send.
BATCH_SIZE = 25

SendFunction = Callable[[], str | None]

logger = structlog.get_logger()


@dataclass(frozen=True)
class SendResult:
    provider_id: str | None = None
    failure_reason: FailureReason | None = None


def deliver_messages() -> None:
    """Send one batch per team in rotation, so that one team's backlog delays no other team."""
    has_progressed = True
    while has_progressed:
        team_ids = db.session.scalars(select(Message.team_id).where(Message.is_ready).distinct())
        results = [try_deliver_batch(team_id) for team_id in team_ids.all()]
        has_progressed = any(results)


def try_deliver_batch(team_id: UUID) -> bool:
    """Return False if another worker is delivering for the team, or if the batch failed."""
    with try_delivery_lock(team_id) as is_acquired:
        if not is_acquired:
            return False
        try:
            return deliver_batch(team_id, get_current_time())
        except Exception:
            db.session.rollback()
            logger.exception("team_delivery_failed", team_id=str(team_id))
            return False


@contextmanager
def try_delivery_lock(team_id: UUID) -> Iterator[bool]:
    """Claim a team's ready messages with an advisory lock on a separate connection.

    PostgreSQL releases the lock as soon as its worker dies, which a lease would not do. Row locks
    would make a receipt or a lead's deletion wait for the gateway while holding the team lock.
    """
    key = func.hashtextextended(f"message_delivery:{team_id}", 0)
    with db.engine.begin() as connection:
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(key))))


def deliver_batch(team_id: UUID, now: datetime) -> bool:
    """Return whether the team had a ready message. The caller holds the delivery lock."""
    has_ready_message = exists().where(Message.team_id == team_id, Message.is_ready)
    if not db.session.scalar(select(has_ready_message)):
        return False
    with team_transaction(team_id):
        team = db.session.get_one(Team, team_id)
        messages = start_attempts(team, now, BATCH_SIZE)
        message_ids = [message.id for message in messages]
        send_functions = [build_send_function(message, team) for message in messages]
    with ThreadPoolExecutor(BATCH_SIZE) as executor:
        results = list(executor.map(attempt_send, message_ids, send_functions))
    with team_transaction(team_id):
        record_results(dict(zip(message_ids, results, strict=True)), now)
    return True


def build_send_function(message: Message, team: Team) -> SendFunction:
    """Bind the gateway call to plain values, because it runs in a thread with no session."""
    gateways = get_gateways()
    if message.channel is Channel.EMAIL:
        content = render_email_content(message, team)
        # Built inside the attempt, so that an invalid header fails one message, not its batch.
        return lambda: gateways.mailer.send_email(build_email(content))
    return partial(
        gateways.telephony.send_sms,
        message.contact_address,
        message.body,
        message_id=message.id,
        from_number=message.line_number,
    )


def attempt_send(message_id: UUID, send_message: SendFunction) -> SendResult:
    try:
        return SendResult(provider_id=send_message())
    except PermanentGatewayError as error:
        logger.warning("message_rejected", message_id=str(message_id), error=str(error))
        return SendResult(failure_reason=FailureReason.REJECTED)
    except GatewayError as error:
        logger.warning("message_send_failed", message_id=str(message_id), error=str(error))
    except Exception:
        # Raising would discard the results of the batch's other messages, which were sent.
        logger.exception("message_send_failed", message_id=str(message_id))
    return SendResult(failure_reason=FailureReason.TEMPORARY)


def record_results(results: dict[UUID, SendResult], now: datetime) -> None:
    statement = select_messages_with_context().where(Message.id.in_(results))
    # One flush for the batch, instead of one before each timeline update.
    with db.session.no_autoflush:
        for message in db.session.scalars(statement).all():
            result = results[message.id]
            if result.failure_reason is None:
                message.provider_id = result.provider_id
                record_acceptance(message, now)
            elif message.sent_at is None:
                record_failure(message, result.failure_reason, now)
            update_message_entry(message)
