"""Push delivery: claim a batch, send it with no lock held, then record the results."""

from contextlib import closing, suppress
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from textwrap import shorten
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from sunporch.clock import get_current_time
from sunporch.context import get_gateways
from sunporch.database import db
from sunporch.errors import NotFoundError
from sunporch.gateways.interfaces import GatewayError, PermanentGatewayError, PushData, PushSender
from sunporch.notifications.models import Notification, PushStatus
from sunporch.sync.versioning import team_transaction
from sunporch.worker.send_pool import SendPool
from sunporch.worker.shutdown import shutdown_requested

BATCH_SIZE = 20
MAX_CONCURRENT_SENDS = 80
MAX_ATTEMPT_COUNT = 3
# APNs and FCM reject a payload over 4 KB.
MAX_BODY_LENGTH = 300
# Also the lease of a claimed row: it is sent again if its worker crashes during the send.
RETRY_DELAY = timedelta(minutes=1)

logger = structlog.get_logger()


@dataclass(frozen=True)
class Push:
    notification_id: UUID
    team_id: UUID
    recipient_id: UUID
    token: str | None
    platform: str | None
    title: str
    body: str
    data: PushData


def deliver_due_pushes() -> None:
    push_sender = get_gateways().push_sender
    with closing(SendPool[Push, Exception | None](MAX_CONCURRENT_SENDS)) as pool:
        while True:
            if not shutdown_requested.is_set():
                for push in claim_due_pushes(pool.pending_keys):
                    pool.start_send(push, partial(send_push, push_sender, push))
            if not pool.pending_keys:
                return
            for push, error in pool.collect_results():
                # The team may have been deleted during the send.
                with suppress(NotFoundError), team_transaction(push.team_id):
                    record_push_result(push, error)


def claim_due_pushes(pending_pushes: list[Push]) -> list[Push]:
    """Skip the recipients of `pending_pushes`, so that one slow token cannot use every thread."""
    now = get_current_time()
    notifications = db.session.scalars(
        select(Notification)
        .options(joinedload(Notification.recipient, innerjoin=True))
        .where(
            Notification.push_due_at <= now,
            Notification.recipient_id.not_in(push.recipient_id for push in pending_pushes),
        )
        .order_by(Notification.push_due_at)
        .limit(min(BATCH_SIZE, MAX_CONCURRENT_SENDS - len(pending_pushes)))
        .with_for_update(of=Notification, skip_locked=True)
    )
    pushes = [build_push(notification) for notification in notifications]
    if pushes:
        db.session.execute(
            update(Notification)
            .where(Notification.id.in_(push.notification_id for push in pushes))
            .values(
                push_due_at=now + RETRY_DELAY,
                push_attempt_count=Notification.push_attempt_count + 1,
            )
        )
    db.session.commit()
    return pushes


def build_push(notification: Notification) -> Push:
    return Push(
        notification_id=notification.id,
        team_id=notification.team_id,
        recipient_id=notification.recipient_id,
        token=notification.recipient.push_token,
        platform=notification.recipient.push_platform,
        title=notification.title,
        body=shorten(notification.body, MAX_BODY_LENGTH, placeholder="…"),
        data={
            "notificationId": str(notification.id),
            "kind": notification.kind,
            "leadId": str(notification.lead_id) if notification.lead_id else None,
        },
    )


def send_push(push_sender: PushSender, push: Push) -> Exception | None:
    if push.token is None:
        return PermanentGatewayError("push_token was cleared after the push was queued")
    try:
        push_sender.send(push.token, push.title, push.body, platform=push.platform, data=push.data)
    except GatewayError as error:
        logger.warning("push_failed", notification_id=str(push.notification_id), error=str(error))
        return error
    except Exception as error:
        # Raising would discard the results of other pushes, which would then be sent again.
        logger.exception("push_failed", notification_id=str(push.notification_id))
        return error
    return None


def record_push_result(push: Push, error: Exception | None) -> None:
    notification = db.session.get(Notification, push.notification_id)
    if notification is None:
        return
    notification.push_status = PushStatus.FAILED if error else PushStatus.SENT
    is_token_rejected = isinstance(error, PermanentGatewayError)
    if not error or is_token_rejected or notification.push_attempt_count >= MAX_ATTEMPT_COUNT:
        notification.push_due_at = None
    if is_token_rejected and notification.recipient.push_token == push.token:
        notification.recipient.push_token = None
