from datetime import timedelta
from uuid import uuid4

import pytest

from sunporch.gateways.interfaces import GatewayError
from sunporch.messages.models import Message
from sunporch.tasks.models import Task
from tests.factories.leads import create_lead
from tests.factories.sequences import PHONE
from tests.helpers import count_queries, count_records
from tests.messaging import post_inbound_text, run_worker_pass


@pytest.fixture
def lead(rep):
    return create_lead(rep, phone=PHONE)


def post_text(client, lead, message_id=None):
    body = {"id": message_id or uuid4(), "body": "On my way {firstName}"}
    return client.post(f"/leads/{lead.id}/messages", json=body)


def list_messages(client, lead):
    return client.get(f"/leads/{lead.id}/messages").json["items"]


def test_text_is_sent_as_typed_outside_the_window(lead, rep_client, clock, telephony):
    clock.shift(timedelta(hours=10, minutes=30))
    post_text(rep_client, lead)

    run_worker_pass()

    assert [sms.body for sms in telephony.sent_messages] == ["On my way {firstName}"]


def test_repeated_id_sends_one_text(lead, rep_client, telephony):
    message_id = uuid4()

    for _ in range(2):
        post_text(rep_client, lead, message_id)
        run_worker_pass()

    assert [sms.message_id for sms in telephony.sent_messages] == [message_id]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [({"phone": None}, "no_address"), ({"phone": PHONE, "sms_consent": False}, "no_consent")],
)
def test_text_to_an_unreachable_lead_returns_422(rep, rep_client, overrides, expected_code):
    response = post_text(rep_client, create_lead(rep, **overrides))

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_text_without_a_gateway_stores_nothing(lead, rep_client, telephony):
    telephony.is_connected = False

    response = post_text(rep_client, lead)

    assert (response.json["code"], count_records(Message)) == ("not_connected", 0)


def test_stop_cancels_a_queued_text(lead, rep_client, client, telephony):
    post_text(rep_client, lead)
    post_inbound_text(client, "STOP")

    run_worker_pass()

    assert telephony.sent_messages == []


def test_text_is_dropped_after_a_worker_outage(lead, rep_client, clock):
    post_text(rep_client, lead)
    clock.shift(timedelta(minutes=6))

    run_worker_pass()

    [message] = list_messages(rep_client, lead)
    assert (message["status"], message["failureReason"]) == ("failed", "cancelled")


def test_failed_text_is_not_retried(lead, rep_client, telephony):
    post_text(rep_client, lead)
    telephony.error = GatewayError("status 503")
    run_worker_pass()

    telephony.error = None
    run_worker_pass()

    assert telephony.sent_messages == []


def test_sent_text_completes_the_reply_task(texted_enrollment, rep_client, client):
    post_inbound_text(client, "Friday works")
    post_text(rep_client, texted_enrollment.lead)

    run_worker_pass()

    assert (count_records(Task), count_records(Task, completed_at=None)) == (1, 0)


def test_list_messages_returns_newest_first(texted_enrollment, rep_client, client, clock):
    clock.shift(timedelta(minutes=1))
    post_inbound_text(client, "Friday works")

    messages = list_messages(rep_client, texted_enrollment.lead)

    assert [message["direction"] for message in messages] == ["in", "out"]


def test_list_messages_query_count_is_constant(lead, rep_client):
    post_text(rep_client, lead)
    expected_count = count_queries(lambda: list_messages(rep_client, lead))
    for _ in range(4):
        post_text(rep_client, lead)

    assert count_queries(lambda: list_messages(rep_client, lead)) == expected_count
