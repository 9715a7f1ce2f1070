import pytest

from sunporch.clock import get_current_time
from sunporch.messages.channels import Channel
from sunporch.messages.delivery import MAX_SENDS_PER_QUEUE
from sunporch.messages.models import Message, MessageStatus
from sunporch.notifications.delivery import BATCH_SIZE, deliver_due_pushes
from sunporch.notifications.models import Notification, PushStatus
from sunporch.worker.shutdown import shutdown_requested
from tests.factories.notifications import create_notification
from tests.factories.sequences import (
    build_sms_step,
    create_sequence,
    enroll_new_lead,
    enroll_new_leads,
)
from tests.factories.teams import create_member
from tests.helpers import count_records
from tests.messaging import run_worker_pass


@pytest.fixture
def request_shutdown():
    """Return a function that accepts any arguments, so that it can replace a gateway's send."""
    yield lambda *_arguments, **_options: shutdown_requested.set()
    shutdown_requested.clear()


def test_shutdown_ends_message_delivery_after_pending_sends(rep, telephony, request_shutdown):
    sequence = create_sequence(rep.team, build_sms_step())
    enroll_new_leads(rep, sequence, MAX_SENDS_PER_QUEUE[Channel.SMS] + 1)
    telephony.send_sms = request_shutdown

    run_worker_pass()

    assert count_records(Message, status=MessageStatus.SENT) == MAX_SENDS_PER_QUEUE[Channel.SMS]


def test_shutdown_ends_push_delivery_after_pending_sends(team, push_sender, request_shutdown):
    recipient = create_member(team, push_token="device-token")
    for _ in range(BATCH_SIZE + 1):
        create_notification(
            recipient, push_status=PushStatus.PENDING, push_due_at=get_current_time()
        )
    push_sender.send = request_shutdown

    deliver_due_pushes()

    assert count_records(Notification, push_status=PushStatus.SENT) == BATCH_SIZE


def test_scheduler_starts_no_team_after_shutdown(rep, request_shutdown):
    enroll_new_lead(rep, build_sms_step())
    request_shutdown()

    run_worker_pass()

    assert count_records(Message) == 0
