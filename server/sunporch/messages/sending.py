"""The gateway call of one send attempt."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from uuid import UUID

import structlog

from sunporch.context import get_gateways
from sunporch.gateways.interfaces import GatewayError, PermanentGatewayError
from sunporch.messages.channels import Channel
from sunporch.messages.emails import build_email, render_email_content
from sunporch.messages.models import FailureReason, Message
from sunporch.teams.models import Team

GatewayCall = Callable[[], str | None]

logger = structlog.get_logger()


@dataclass(frozen=True)
class SendResult:
    provider_id: str | None = None
    failure_reason: FailureReason | None = None


def build_send_function(message: Message, team: Team) -> Callable[[], SendResult]:
    """Bind the attempt to plain values, because it runs in a thread with no session."""
    return partial(attempt_send, message.id, build_gateway_call(message, team))


def build_gateway_call(message: Message, team: Team) -> GatewayCall:
    gateways = get_gateways()
    if message.channel is Channel.EMAIL:
        content = render_email_content(message, team)
        # Built inside the attempt, so that an invalid header fails only this message.
        return lambda: gateways.mailer.send_email(build_email(content))
    return partial(
        gateways.telephony.send_sms,
        message.contact_address,
        message.body,
        message_id=message.id,
        from_number=message.line_number,
    )


def attempt_send(message_id: UUID, call_gateway: GatewayCall) -> SendResult:
    try:
        return SendResult(provider_id=call_gateway())
    except PermanentGatewayError as error:
        logger.warning("message_rejected", message_id=str(message_id), error=str(error))
        return SendResult(failure_reason=FailureReason.REJECTED)
    except GatewayError as error:
        logger.warning("message_send_failed", message_id=str(message_id), error=str(error))
    except Exception:
        # Raising would discard the results of other messages, which were sent.
        logger.exception("message_send_failed", message_id=str(message_id))
    return SendResult(failure_reason=FailureReason.TEMPORARY)
