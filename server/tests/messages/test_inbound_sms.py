import json
from datetime import timedelta

import pytest

from sunporch.clock import get_current_time
from sunporch.gateways.signatures import build_signature_headers
from sunporch.messages.models import Message, MessageOrigin
from sunporch.notifications.models import Notification
from sunporch.sequences.models import EnrollmentStatus, StopReason
from sunporch.tasks.models import Task
from tests.client import GATEWAY_SECRET
from tests.factories.calls import LINE_NUMBER, create_call_agent
from tests.factories.leads import create_lead, list_timeline_payloads
from tests.factories.sequences import PHONE, enroll_new_lead
from tests.factories.teams import create_member, create_team
from tests.helpers import count_records, list_records
from tests.messaging import post_inbound_text, run_worker_pass

STOP_EVENT = json.dumps({"type": "sms.received", "data": {"from": PHONE, "body": "STOP"}}).encode()


def list_replying_leads():
    return [message.lead for message in list_records(Message, origin=MessageOrigin.HOMEOWNER)]


def test_reply_stops_the_enrollment(texted_enrollment, client):
    post_inbound_text(client, "Can you stop by at 5?")

    assert texted_enrollment.stop_reason is StopReason.REPLIED


def test_reply_appears_on_the_timeline(texted_enrollment, client, clock):
    clock.shift(timedelta(minutes=1))

    post_inbound_text(client, "Friday works")

    entry = list_timeline_payloads(texted_enrollment.lead, "message")[-1]
    assert (entry["direction"], entry["body"]) == ("in", "Friday works")


def test_reply_updates_last_contact_time(texted_enrollment, client, clock):
    clock.shift(timedelta(hours=2))

    post_inbound_text(client, "Friday works")

    assert texted_enrollment.lead.last_contact_at == get_current_time()


def test_reply_notifies_only_the_owner(texted_enrollment, rep, manager, client):
    post_inbound_text(client, "Friday works")

    [notification] = list_records(Notification)
    assert (notification.recipient_id, notification.title) == (rep.id, "Elena Brooks replied")


def test_consecutive_replies_create_one_task(texted_enrollment, client):
    post_inbound_text(client, "Friday works")
    post_inbound_text(client, "After 5")

    assert [task.title for task in list_records(Task)] == ["Reply to Elena Brooks"]


def test_replayed_webhook_stores_one_reply(texted_enrollment, client):
    for _ in range(2):
        post_inbound_text(client, "Friday works", webhook_id="event-1")

    assert len(list_replying_leads()) == 1


def test_default_line_routes_to_the_most_recently_texted_lead(texted_enrollment, client, clock):
    clock.shift(timedelta(minutes=5))
    expected_lead = enroll_new_lead(create_member(create_team())).lead
    run_worker_pass()

    post_inbound_text(client, "Friday works", line_number="+18005550100")

    assert list_replying_leads() == [expected_lead]


def test_team_line_routes_to_its_own_team(texted_enrollment, client):
    other_team = create_team()
    create_call_agent(other_team)
    expected_lead = create_lead(create_member(other_team), phone=PHONE)

    post_inbound_text(client, "Friday works", line_number=LINE_NUMBER)

    assert list_replying_leads() == [expected_lead]


def test_former_team_line_routes_to_the_team_that_texted_from_it(team, rep, client):
    call_agent = create_call_agent(team)
    expected_lead = enroll_new_lead(rep).lead
    enroll_new_lead(create_member(create_team()))
    run_worker_pass()
    call_agent.line_number = "+14805550111"

    post_inbound_text(client, "Friday works", line_number=LINE_NUMBER)

    assert list_replying_leads() == [expected_lead]


def test_default_line_reply_reaches_no_team_that_never_texted(rep, client):
    create_lead(rep, phone=PHONE)

    post_inbound_text(client, "Friday works")

    assert count_records(Message) == 0


def test_help_response_names_the_team_and_the_opt_out(texted_enrollment, client, clock, telephony):
    clock.shift(timedelta(hours=12))
    post_inbound_text(client, "HELP")

    run_worker_pass()

    body = telephony.sent_messages[1].body
    assert body.startswith("Mesa Solar:")
    assert "Reply STOP to opt out" in body


def test_help_from_an_unknown_number_gets_a_response_on_a_team_line(team, client, telephony):
    create_call_agent(team)
    post_inbound_text(client, "help", line_number=LINE_NUMBER)

    run_worker_pass()

    assert [(sms.from_number, sms.to) for sms in telephony.sent_messages] == [(LINE_NUMBER, PHONE)]


def test_unsigned_webhook_changes_nothing(texted_enrollment, client):
    response = client.post("/webhooks/sms", data=STOP_EVENT)

    assert (response.status_code, texted_enrollment.status) == (401, EnrollmentStatus.ACTIVE)


def test_stale_webhook_changes_nothing(texted_enrollment, client, clock):
    headers = build_signature_headers(GATEWAY_SECRET, "event-1", STOP_EVENT)
    clock.shift(timedelta(minutes=6))

    response = client.post("/webhooks/sms", data=STOP_EVENT, headers=headers)

    assert (response.status_code, texted_enrollment.status) == (401, EnrollmentStatus.ACTIVE)


@pytest.mark.parametrize(
    ("event_type", "data"),
    [
        ("sms.unknown", {"from": PHONE, "body": "STOP"}),
        ("sms.received", {"from": PHONE}),
        ("sms.received", {"from": PHONE, "body": 5}),
        ("sms.received", {"from": "480-555-0142", "body": "STOP"}),
        ("sms.received", None),
        ("sms.status", {"messageId": "1", "status": "delivered"}),
    ],
)
def test_malformed_webhook_changes_nothing(texted_enrollment, client, event_type, data):
    response = client.post_webhook("/webhooks/sms", event_type, data)

    assert (response.status_code, texted_enrollment.status) == (422, EnrollmentStatus.ACTIVE)
