from datetime import timedelta
from unittest.mock import Mock

import pytest

from sunporch.appointments.models import Appointment
from sunporch.calls.dialogue import phrases
from sunporch.calls.dialogue.state import CallOutcome
from sunporch.calls.jobs import IDLE_TIMEOUT, close_stale_calls
from sunporch.calls.models import Call
from sunporch.clock import get_current_time
from sunporch.leads.models import Lead
from sunporch.notifications.models import Notification
from sunporch.tasks.models import Task
from sunporch.timeline.models import TimelineEntry, TimelineEntryType
from tests.factories.calls import (
    CALLER_DETAILS,
    CALLER_PHONE,
    LINE_NUMBER,
    QUALIFYING_ANSWERS,
    PhoneCall,
    start_call,
)
from tests.factories.leads import create_lead, list_timeline_payloads
from tests.helpers import count_records, list_records

pytestmark = pytest.mark.usefixtures("call_agent")

VOICEMAIL_REPLY = {
    "speechText": phrases.VOICEMAIL,
    "action": "voicemail",
    "expectedInputType": None,
    "slotStartTimes": [],
}


def count_call_records():
    models = (Call, Lead, Appointment, Task, Notification, TimelineEntry)
    return [count_records(model) for model in models]


def test_offer_lists_slot_start_times_in_the_team_zone(client):
    reply = start_call(client, *QUALIFYING_ANSWERS).say_utterances(*CALLER_DETAILS)

    assert (reply["action"], reply["expectedInputType"]) == ("listen", "slot")
    assert reply["slotStartTimes"] == [
        "2027-01-12T12:30:00-07:00",
        "2027-01-13T14:00:00-07:00",
        "2027-01-14T17:30:00-07:00",
    ]


def test_unqualified_caller_becomes_a_lead_without_consent_or_address(client):
    call = start_call(client, "We rent", "200", "Yes").get_record()

    assert call.outcome == CallOutcome.UNQUALIFIED
    assert (call.lead.phone, call.lead.address, call.lead.sms_consent) == (CALLER_PHONE, "", False)


def test_qualified_caller_who_declines_a_visit_has_no_sms_consent(client):
    call = start_call(client, *QUALIFYING_ANSWERS, "I'm not interested").get_record()

    assert call.lead.sms_consent is False


@pytest.mark.parametrize("utterance_count", range(7))
def test_hang_up_at_every_step_abandons_the_call(client, utterance_count):
    utterances = (*QUALIFYING_ANSWERS, *CALLER_DETAILS, "The first one")
    phone_call = start_call(client, *utterances[:utterance_count])

    phone_call.end_call()

    assert phone_call.get_record().outcome == CallOutcome.ABANDONED


def test_hang_up_keeps_the_details(client):
    phone_call = start_call(client, *QUALIFYING_ANSWERS, "Grace Lindqvist")

    phone_call.end_call()

    assert phone_call.get_record().lead.name == "Grace Lindqvist"


def test_call_without_number_or_address_creates_no_lead(client):
    start_call(client, "Yes", from_number=None).end_call()

    assert count_records(Lead) == 0


def test_call_updates_last_contact(client, rep):
    lead = create_lead(
        rep, phone=CALLER_PHONE, last_contact_at=get_current_time() - timedelta(days=9)
    )

    start_call(client).end_call()

    assert lead.last_contact_at == get_current_time()


def test_timeline_entry_has_the_final_duration_and_transcript(client, rep):
    lead = create_lead(rep, phone=CALLER_PHONE)

    start_call(client, "Operator").end_call(durationSec=31, voicemailTranscript="Call me.")

    (payload,) = list_timeline_payloads(lead, TimelineEntryType.CALL)
    assert payload["durationSec"] == 31
    assert payload["transcript"].splitlines()[1:] == [
        "Caller: Operator",
        f"Agent: {phrases.VOICEMAIL}",
        "Voicemail: Call me.",
    ]


def test_disabled_agent_plays_voicemail_and_abandons_the_call(client, call_agent):
    call_agent.enabled = False
    phone_call = PhoneCall(client)

    assert phone_call.dial_line() == VOICEMAIL_REPLY
    assert phone_call.get_record().outcome == CallOutcome.ABANDONED


def test_gateway_failure_plays_voicemail_and_abandons_the_call(client):
    phone_call = start_call(client, "Yes")

    assert phone_call.post_event("call.failed") == VOICEMAIL_REPLY
    assert phone_call.get_record().outcome == CallOutcome.ABANDONED


def test_exception_in_a_turn_rolls_it_back_and_plays_voicemail(client, monkeypatch):
    phone_call = start_call(client, *QUALIFYING_ANSWERS, *CALLER_DETAILS, "The first one")
    create_notifications = Mock(side_effect=[RuntimeError, None])
    monkeypatch.setattr("sunporch.calls.outcomes.create_notifications", create_notifications)

    assert phone_call.say_utterances("Yes") == VOICEMAIL_REPLY
    assert phone_call.get_record().outcome == CallOutcome.ABANDONED
    assert (count_records(Lead), count_records(Appointment)) == (1, 0)


@pytest.mark.parametrize("utterance", ["Operator", "Yes"])
def test_voicemail_creates_one_task(client, rep, utterance):
    start_call(client, utterance).end_call(voicemailTranscript="Call me.")

    assert count_records(Task, assignee_id=rep.id) == 1


def test_voicemail_from_a_withheld_number_creates_a_task_with_the_message(client):
    start_call(client, "Operator", from_number=None).end_call(voicemailTranscript="It's Ann.")

    (task,) = list_records(Task)
    assert (task.lead_id, task.note) == (None, "It's Ann.")


def test_unknown_line_gets_voicemail_and_stores_nothing(client):
    assert PhoneCall(client).dial_line("+14805550199") == VOICEMAIL_REPLY
    assert count_records(Call) == 0


def test_speech_of_an_unknown_call_gets_voicemail(client):
    assert PhoneCall(client).say_utterances("Hello?") == VOICEMAIL_REPLY


def test_live_call_keeps_its_questions_after_the_configuration_changes(client, call_agent):
    phone_call = start_call(client)
    call_agent.questions, call_agent.qualify_rule = [], ""

    assert phone_call.say_utterances("Yes")["expectedInputType"] == "question"


def test_replayed_speech_does_not_answer_the_next_question(client):
    phone_call = start_call(client)

    replies = [phone_call.post_event("call.speech", "webhook-1", text="Yes") for _ in range(2)]

    assert replies[0] == replies[1]
    assert len(phone_call.get_record().turns) == 3


@pytest.mark.parametrize(
    ("event_type", "data"),
    [
        ("call.started", {"from": CALLER_PHONE, "to": LINE_NUMBER}),
        ("call.speech", {"text": "Yes"}),
        ("call.failed", {}),
        ("call.ended", {"durationSec": 112, "voicemailTranscript": "Call me."}),
    ],
)
def test_event_after_the_end_of_the_call_creates_nothing(client, event_type, data):
    phone_call = start_call(client)
    phone_call.end_call(voicemailTranscript="Call me.")
    record_counts = count_call_records()

    phone_call.post_event(event_type, **data)

    assert count_call_records() == record_counts


@pytest.mark.parametrize(
    ("event_type", "data"),
    [
        ("call.unknown", {"callId": "1"}),
        ("call.started", {"callId": "1", "to": "reception"}),
        ("call.speech", {"callId": "1"}),
        ("call.speech", {"callId": "1", "text": "\x00"}),
        ("call.ended", {"callId": "1", "durationSec": -1}),
    ],
)
def test_malformed_event_returns_422(client, event_type, data):
    assert client.post_webhook("/webhooks/calls", event_type, data).status_code == 422


@pytest.mark.parametrize(("extra_seconds", "expected"), [(0, None), (1, CallOutcome.ABANDONED)])
def test_worker_closes_a_call_after_the_idle_timeout(client, clock, extra_seconds, expected):
    phone_call = start_call(client, "Yes")
    clock.shift(IDLE_TIMEOUT + timedelta(seconds=extra_seconds))

    close_stale_calls()

    assert phone_call.get_record().outcome == expected


def test_stale_call_lasts_until_its_last_event(client, clock):
    phone_call = start_call(client)
    clock.shift(timedelta(seconds=20))
    phone_call.say_utterances("Yes")
    clock.shift(2 * IDLE_TIMEOUT)

    close_stale_calls()

    assert phone_call.get_record().duration_sec == 20
