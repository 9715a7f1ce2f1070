from datetime import timedelta

import pytest

from sunporch.database import db
from sunporch.gateways.interfaces import GatewayError, PermanentGatewayError
from sunporch.notifications.delivery import (
    MAX_ATTEMPT_COUNT,
    MAX_CONCURRENT_SENDS,
    RETRY_DELAY,
    claim_due_pushes,
    deliver_due_pushes,
)
from sunporch.notifications.jobs import JOBS
from sunporch.notifications.models import Notification, NotificationKind, PushStatus
from sunporch.notifications.service import create_notifications
from sunporch.worker.scheduler import run_job
from tests.factories.leads import create_lead
from tests.factories.teams import create_member
from tests.helpers import list_records, run_concurrently
from tests.stalling import StallingSender


@pytest.fixture
def recipient(team):
    return create_member(team, push_token="device-token", push_platform="ios")


def notify_member(member, **options):
    create_notifications(
        member.team_id,
        [member.id],
        NotificationKind.NEW_LEAD,
        title="New lead",
        body="Grace called.",
        **options,
    )
    db.session.commit()
    return list_records(Notification)


def test_delivery_sends_notification_to_push_token(recipient, push_sender):
    notify_member(recipient)

    deliver_due_pushes()

    [push] = push_sender.sent_messages
    assert (push.push_token, push.title, push.body) == ("device-token", "New lead", "Grace called.")


def test_push_data_identifies_the_notification_and_lead(recipient, push_sender):
    lead = create_lead(recipient)
    [notification] = notify_member(recipient, lead_id=lead.id)

    deliver_due_pushes()

    assert push_sender.sent_messages[0].data == {
        "notificationId": str(notification.id),
        "kind": "new_lead",
        "leadId": str(lead.id),
    }


def test_delivery_does_not_repeat_sent_push(recipient, push_sender, clock):
    notify_member(recipient)
    deliver_due_pushes()
    clock.shift(timedelta(hours=1))

    deliver_due_pushes()

    assert len(push_sender.sent_messages) == 1


def test_concurrent_workers_send_each_push_once(app, recipient, push_sender):
    for _ in range(30):
        notify_member(recipient)

    run_concurrently(lambda: run_job(app, JOBS[0]), lambda: run_job(app, JOBS[0]))

    assert len(push_sender.sent_messages) == 30


def test_push_claimed_by_terminated_worker_is_sent_after_lease(recipient, push_sender, clock):
    notify_member(recipient)
    claim_due_pushes([])
    clock.shift(RETRY_DELAY)

    deliver_due_pushes()

    assert len(push_sender.sent_messages) == 1


def test_stalled_push_token_does_not_block_other_recipients(team, recipient, push_sender, clock):
    for _ in range(MAX_CONCURRENT_SENDS):
        notify_member(recipient)
    clock.shift(timedelta(seconds=1))
    notify_member(create_member(team, push_token="other-token"))
    push_sender.send = sender = StallingSender({recipient.push_token}, other_send_count=1)

    deliver_due_pushes()

    assert not sender.has_timed_out


@pytest.mark.parametrize("error", [GatewayError("status 503"), ValueError("Adapter defect")])
def test_send_error_sets_failed_status(recipient, push_sender, error):
    [notification] = notify_member(recipient)
    push_sender.error = error

    deliver_due_pushes()

    assert notification.push_status == PushStatus.FAILED


def test_retries_stop_at_attempt_limit(recipient, push_sender, clock):
    [notification] = notify_member(recipient)
    push_sender.error = GatewayError()

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        deliver_due_pushes()
        clock.shift(RETRY_DELAY)

    assert notification.push_attempt_count == MAX_ATTEMPT_COUNT


def test_rejected_push_token_is_cleared(recipient, push_sender):
    notify_member(recipient)
    push_sender.error = PermanentGatewayError()

    deliver_due_pushes()

    assert recipient.push_token is None


def test_sign_out_after_queueing_prevents_push(recipient, push_sender):
    notify_member(recipient)
    recipient.push_token = None

    deliver_due_pushes()

    assert push_sender.sent_messages == []


def test_muted_kind_is_stored_but_not_pushed(recipient, push_sender):
    recipient.muted_notification_kinds = ["new_lead"]
    [notification] = notify_member(recipient)

    deliver_due_pushes()

    assert (notification.push_status, push_sender.sent_messages) == (PushStatus.MUTED, [])


def test_recipient_without_push_token_gets_failed_status(rep):
    [notification] = notify_member(rep)

    assert notification.push_status == PushStatus.FAILED


def test_manager_who_is_also_recipient_gets_one_notification(manager):
    assert len(notify_member(manager, include_managers=True)) == 1


def test_removed_member_gets_no_notification(team):
    assert notify_member(create_member(team, active=False)) == []
