from uuid import uuid4

import pytest

from sunporch.gateways.interfaces import GatewayError
from sunporch.messages.models import Message, MessageStatus
from sunporch.sequences.models import EnrollmentStatus
from sunporch.tasks.models import Task
from tests.factories.leads import list_timeline_payloads
from tests.factories.sequences import enroll_new_lead
from tests.helpers import count_records, list_records
from tests.messaging import post_receipt, run_worker_pass


@pytest.fixture
def sent_message(rep):
    enroll_new_lead(rep)
    run_worker_pass()
    return list_records(Message)[0]


@pytest.mark.parametrize(
    ("statuses", "expected_status"),
    [
        (["sent", "delivered", "delivered"], "delivered"),
        (["delivered", "sent", "queued"], "delivered"),
        (["delivered", "failed"], "delivered"),
        (["failed", "delivered"], "delivered"),
        (["failed", "sent"], "failed"),
    ],
)
def test_receipt_order_does_not_change_the_status(sent_message, client, statuses, expected_status):
    for status in statuses:
        post_receipt(client, sent_message.id, status)

    [entry] = list_timeline_payloads(sent_message.lead, "message")
    assert entry["status"] == expected_status


def test_duplicated_failure_receipt_creates_one_task(sent_message, client):
    post_receipt(client, sent_message.id, "failed")
    post_receipt(client, sent_message.id, "failed")

    assert count_records(Task) == 1


def test_failure_receipt_does_not_resend_the_step(sent_message, client, telephony):
    post_receipt(client, sent_message.id, "failed")

    run_worker_pass()

    assert len(telephony.sent_messages) == 1


def test_receipt_for_an_unknown_message_changes_nothing(sent_message, client):
    post_receipt(client, uuid4(), "failed")

    assert sent_message.status is MessageStatus.SENT


def test_receipt_during_a_timed_out_send_counts_as_sent(rep, client, telephony):
    enrollment = enroll_new_lead(rep)

    def send_sms(*_, message_id, **__):
        post_receipt(client, message_id, "delivered")
        raise GatewayError("Read timeout")

    telephony.send_sms = send_sms
    run_worker_pass()

    assert list_records(Message)[0].status is MessageStatus.DELIVERED
    assert enrollment.status is EnrollmentStatus.COMPLETED
