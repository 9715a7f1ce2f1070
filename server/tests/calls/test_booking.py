from datetime import datetime, timedelta
from functools import partial

import pytest

from sunporch.appointments.models import Appointment, AppointmentStatus, BookedBy
from sunporch.calls.dialogue import phrases
from sunporch.calls.dialogue.state import CallOutcome
from sunporch.clock import get_current_time
from sunporch.leads.models import Lead, LeadSource, Stage
from sunporch.notifications.models import Notification, NotificationKind
from sunporch.tasks.models import Task
from tests.factories.appointments import create_appointment
from tests.factories.calls import (
    CALLER_DETAILS,
    CALLER_PHONE,
    FIRST_SLOT_BOOKING,
    QUALIFYING_ANSWERS,
    start_call,
)
from tests.factories.leads import create_lead
from tests.factories.teams import create_member
from tests.helpers import count_queries, count_records, list_records, run_concurrently

pytestmark = pytest.mark.usefixtures("call_agent")


def book_new_caller(client):
    return start_call(client, *QUALIFYING_ANSWERS, *CALLER_DETAILS, *FIRST_SLOT_BOOKING)


def book_known_caller(client):
    return start_call(client, *QUALIFYING_ANSWERS, *FIRST_SLOT_BOOKING)


def list_alerts():
    return sorted((alert.recipient_id, alert.kind) for alert in list_records(Notification))


def test_booking_creates_the_lead(client, rep):
    lead = book_new_caller(client).get_record().lead

    assert (lead.name, lead.address, lead.phone) == (
        "Grace Lindqvist",
        "5 Ocotillo Place",
        CALLER_PHONE,
    )
    assert (lead.source, lead.owner_id, lead.sms_consent) == (LeadSource.INBOUND_CALL, rep.id, True)


def test_booking_creates_an_appointment_at_the_chosen_slot(client, rep):
    phone_call = start_call(client, *QUALIFYING_ANSWERS, *CALLER_DETAILS)

    reply = phone_call.say_utterances("Tomorrow at 10 AM", "Yes")

    appointment = phone_call.get_record().appointment
    assert reply["action"] == "hangup"
    assert appointment.start == datetime.fromisoformat("2027-01-13T10:00-07:00")
    assert (appointment.rep_id, appointment.booked_by) == (rep.id, BookedBy.AGENT)


def test_booking_changes_the_stage_as_the_agent(client, manager_client):
    lead = book_new_caller(client).get_record().lead

    entries = manager_client.get(f"/leads/{lead.id}/timeline").json["items"]

    (stage_change,) = [entry for entry in entries if entry["type"] == "stage_change"]
    assert (stage_change["to"], stage_change["byId"]) == ("appointment_set", "agent")


def test_nothing_is_booked_before_confirmation(client):
    start_call(client, *QUALIFYING_ANSWERS, *CALLER_DETAILS, "The first one").end_call()

    assert count_records(Appointment) == 0


def test_new_lead_alerts_its_owner_and_the_managers_once(client, manager, rep):
    book_new_caller(client).end_call()

    assert list_alerts() == sorted(
        (member.id, NotificationKind.NEW_LEAD) for member in (manager, rep)
    )


def test_booking_for_a_known_lead_alerts_only_its_owner(client, rep):
    create_lead(rep, phone=CALLER_PHONE)

    book_known_caller(client).end_call()

    assert list_alerts() == [(rep.id, NotificationKind.APPOINTMENT)]


@pytest.mark.parametrize(
    ("stage", "expected"), [(Stage.LOST, Stage.APPOINTMENT_SET), (Stage.SIGNED, Stage.SIGNED)]
)
def test_booking_reopens_a_lost_lead_and_never_lowers_a_stage(client, rep, stage, expected):
    lead = create_lead(rep, phone=CALLER_PHONE, stage=stage)

    book_known_caller(client)

    assert lead.stage == expected


def test_agent_never_speaks_stored_details(client, rep):
    create_lead(rep, phone=CALLER_PHONE, name="Elena Brooks", address="1426 Larkspur Dr")

    transcript = book_known_caller(client).get_record().transcript

    assert "Elena" not in transcript
    assert "Larkspur" not in transcript


def test_caller_matched_by_address_fills_the_leads_phone(client, rep):
    lead = create_lead(rep, address="5 Ocotillo Pl")

    book_new_caller(client)

    assert (count_records(Lead), lead.phone) == (1, CALLER_PHONE)


@pytest.mark.parametrize("from_number", [None, "", "anonymous"])
def test_withheld_number_is_replaced_by_the_callback_number(client, from_number):
    utterances = (*QUALIFYING_ANSWERS, *CALLER_DETAILS, "602 555 0177", *FIRST_SLOT_BOOKING)

    call = start_call(client, *utterances, from_number=from_number).get_record()

    assert (call.from_number, call.lead.phone) == (None, "+16025550177")


def test_caller_with_a_future_appointment_gets_a_task_and_no_second_booking(client, rep):
    create_appointment(create_lead(rep, phone=CALLER_PHONE))

    call = start_call(client, *QUALIFYING_ANSWERS).get_record()

    assert call.outcome == CallOutcome.QUALIFIED_NO_SLOT
    assert (count_records(Appointment), count_records(Task, assignee_id=rep.id)) == (1, 1)


@pytest.mark.parametrize(
    ("status", "expected_input_type"),
    [(AppointmentStatus.SCHEDULED, "slot"), (AppointmentStatus.CANCELLED, "confirmation")],
)
def test_only_a_scheduled_appointment_blocks_its_slot(client, rep, status, expected_input_type):
    create_appointment(create_lead(rep), status=status)
    phone_call = start_call(client, *QUALIFYING_ANSWERS, *CALLER_DETAILS)

    reply = phone_call.say_utterances("Tomorrow at 10 AM")

    assert reply["expectedInputType"] == expected_input_type


@pytest.mark.parametrize("event_type", ["call.ended", "call.failed"])
def test_booking_survives_the_end_of_the_call(client, event_type):
    phone_call = book_new_caller(client)

    phone_call.post_event(event_type)

    assert phone_call.get_record().outcome == CallOutcome.QUALIFIED_BOOKED
    assert count_records(Appointment) == 1


def test_concurrent_confirmations_of_one_slot_book_it_once(app):
    phone_calls = [
        start_call(app.test_client(), *QUALIFYING_ANSWERS, name, address, "1", from_number=phone)
        for name, address, phone in [
            ("Ann Lee", "10 Elm Street", "+14805550111"),
            ("Raj Patel", "20 Oak Street", "+14805550122"),
        ]
    ]

    replies = run_concurrently(*(partial(call.say_utterances, "Yes") for call in phone_calls))

    (appointment,) = list_records(Appointment)
    (new_offer,) = [reply for reply in replies if reply["expectedInputType"] == "slot"]
    assert new_offer["speechText"].startswith(phrases.SLOT_TAKEN)
    assert appointment.start not in map(datetime.fromisoformat, new_offer["slotStartTimes"])


def test_slot_search_query_count_is_independent_of_team_size(client, team, rep):
    def count_offer_queries(from_number):
        phone_call = start_call(client, *QUALIFYING_ANSWERS, "Ann Lee", from_number=from_number)
        return count_queries(lambda: phone_call.say_utterances("10 Elm Street"))

    initial_query_count = count_offer_queries("+14805550111")
    for day_count in range(1, 6):
        start = get_current_time() + timedelta(days=day_count)
        create_appointment(create_lead(create_member(team)), start=start)

    assert count_offer_queries("+14805550122") == initial_query_count
