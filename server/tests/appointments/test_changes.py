from datetime import UTC, datetime, timedelta

import pytest

from sunporch.appointments.models import Appointment, AppointmentStatus
from sunporch.clock import get_current_time
from sunporch.notifications.models import Notification
from sunporch.sync.models import Tombstone
from sunporch.timeline.models import TimelineEntryType
from tests.factories.appointments import create_appointment
from tests.factories.leads import create_lead, list_timeline_payloads
from tests.helpers import count_records, list_records

START = datetime(2027, 1, 13, 17, tzinfo=UTC)
NEW_START = "2027-01-14T20:00:00Z"
STALE_UPDATED_AT = "2027-01-12T08:00:00-07:00"


@pytest.fixture
def appointment(rep):
    return create_appointment(create_lead(rep), start=START, end=START + timedelta(minutes=90))


def patch_appointment(client, appointment, **body):
    return client.patch(f"/appointments/{appointment.id}", json=body)


def test_update_start_keeps_duration(appointment, rep_client):
    response = patch_appointment(rep_client, appointment, start=NEW_START)

    assert (response.json["start"], response.json["end"]) == (NEW_START, "2027-01-14T21:30:00Z")


@pytest.mark.parametrize(
    "body", [{"end": "2027-01-13T16:00:00Z"}, {"start": None}, {"status": "postponed"}]
)
def test_update_appointment_returns_422_naming_invalid_field(appointment, rep_client, body):
    response = patch_appointment(rep_client, appointment, **body)

    assert response.status_code == 422
    assert response.json["fields"].keys() == body.keys()


@pytest.mark.parametrize(
    ("body", "expected_actions"),
    [
        ({"start": NEW_START}, ["rescheduled"]),
        ({"status": "done"}, ["done"]),
        ({"status": "no_show"}, ["no_show"]),
        ({"status": "cancelled"}, ["cancelled"]),
        ({"start": START.isoformat(), "status": "scheduled"}, []),
    ],
)
def test_update_appointment_records_only_changes(appointment, rep_client, body, expected_actions):
    patch_appointment(rep_client, appointment, **body)

    payloads = list_timeline_payloads(appointment.lead, TimelineEntryType.APPOINTMENT)
    assert [payload["action"] for payload in payloads] == expected_actions


@pytest.mark.parametrize(("status", "is_contact"), [("done", True), ("no_show", False)])
def test_only_completed_appointment_updates_last_contact(
    appointment, rep_client, clock, status, is_contact
):
    clock.shift(timedelta(days=1))

    patch_appointment(rep_client, appointment, status=status)

    assert (appointment.lead.last_contact_at == get_current_time()) is is_contact


@pytest.mark.parametrize(
    ("field_name", "newer_value", "stale_value"),
    [("status", "cancelled", "done"), ("start", NEW_START, "2027-01-20T20:00:00Z")],
)
def test_stale_update_loses_to_newer_one(
    appointment, rep_client, field_name, newer_value, stale_value
):
    patch_appointment(rep_client, appointment, **{field_name: newer_value})

    response = patch_appointment(
        rep_client, appointment, updatedAt=STALE_UPDATED_AT, **{field_name: stale_value}
    )

    assert response.json[field_name] == newer_value


def test_stale_update_stays_on_timeline(appointment, rep_client):
    patch_appointment(rep_client, appointment, start="2027-01-20T20:00:00Z")

    patch_appointment(rep_client, appointment, start=NEW_START, updatedAt=STALE_UPDATED_AT)

    stale_payload, _ = list_timeline_payloads(appointment.lead, TimelineEntryType.APPOINTMENT)
    assert (stale_payload["start"], stale_payload["superseded"]) == (NEW_START, True)


def test_stale_status_survives_newer_reschedule(appointment, rep_client):
    patch_appointment(rep_client, appointment, start=NEW_START)

    patch_appointment(rep_client, appointment, status="cancelled", updatedAt=STALE_UPDATED_AT)

    assert appointment.status == AppointmentStatus.CANCELLED


@pytest.mark.parametrize(
    ("body", "expected_titles"),
    [
        ({"start": NEW_START}, ["Dana Reed moved an appointment"]),
        ({"status": "cancelled"}, ["Dana Reed cancelled an appointment"]),
        ({"status": "done"}, []),
    ],
)
def test_manager_schedule_change_notifies_rep(appointment, manager_client, body, expected_titles):
    patch_appointment(manager_client, appointment, **body)

    notifications = list_records(Notification, recipient_id=appointment.rep_id)
    assert [notification.title for notification in notifications] == expected_titles


def test_delete_appointment_replaces_it_with_tombstone(appointment, rep, rep_client):
    appointment_id = appointment.id

    rep_client.delete(f"/appointments/{appointment_id}")

    assert count_records(Appointment) == 0
    assert count_records(Tombstone, record_id=appointment_id, member_id=rep.id) == 1
