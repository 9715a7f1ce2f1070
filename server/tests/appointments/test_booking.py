from datetime import UTC, datetime, timedelta

import pytest

from sunporch.appointments.models import Appointment, BookedBy
from sunporch.appointments.service import book_appointment
from sunporch.leads.models import Stage
from sunporch.leads.stages import change_stage
from sunporch.notifications.models import Notification
from sunporch.timeline.models import TimelineEntryType
from tests.factories.appointments import build_appointment_body, create_appointment
from tests.factories.lead_aliases import create_lead_alias
from tests.factories.leads import create_lead, list_timeline_payloads
from tests.helpers import count_records, list_records

START = datetime(2027, 1, 13, 17, tzinfo=UTC)


def post_appointment(client, lead, **overrides):
    return client.post("/appointments", json=build_appointment_body(lead.id, **overrides))


def test_create_appointment_lasts_60_minutes_by_default(rep, rep_client):
    response = post_appointment(rep_client, create_lead(rep), start="2027-01-13T10:00:00-07:00")

    assert response.status_code == 201
    assert response.json["end"] == "2027-01-13T18:00:00Z"


def test_create_appointment_is_scheduled_and_booked_by_rep(rep, rep_client):
    response = post_appointment(rep_client, create_lead(rep), bookedBy="agent")

    assert (response.json["status"], response.json["bookedBy"]) == ("scheduled", "rep")


@pytest.mark.parametrize(
    ("stage", "expected_stage"),
    [
        (Stage.KNOCKED, Stage.APPOINTMENT_SET),
        (Stage.INTERESTED, Stage.APPOINTMENT_SET),
        (Stage.PROPOSAL_SENT, Stage.PROPOSAL_SENT),
        (Stage.SIGNED, Stage.SIGNED),
        (Stage.LOST, Stage.LOST),
    ],
)
def test_create_appointment_advances_only_early_stages(rep, rep_client, stage, expected_stage):
    lead = create_lead(rep, stage=stage)

    post_appointment(rep_client, lead)

    assert lead.stage == expected_stage


def test_queued_appointment_does_not_override_later_stage_move(rep, rep_client):
    lead = create_lead(rep)
    change_stage(lead, Stage.INTERESTED, actor_id=rep.id)

    post_appointment(rep_client, lead, createdAt="2027-01-12T08:00:00-07:00")

    assert lead.stage == Stage.INTERESTED


def test_create_appointment_adds_timeline_entry(rep, rep_client):
    lead = create_lead(rep)

    post_appointment(rep_client, lead, start=START.isoformat())

    [payload] = list_timeline_payloads(lead, TimelineEntryType.APPOINTMENT)
    assert (payload["action"], payload["start"]) == ("booked", "2027-01-13T17:00:00Z")


def test_create_appointment_accepts_overlap(rep, rep_client):
    create_appointment(create_lead(rep), start=START)

    response = post_appointment(rep_client, create_lead(rep), start=START.isoformat())

    assert response.status_code == 201


def test_create_appointment_with_existing_id_returns_that_appointment(rep, rep_client):
    lead = create_lead(rep)
    appointment = create_appointment(lead)

    response = post_appointment(rep_client, lead, id=appointment.id)

    assert response.json["id"] == str(appointment.id)
    assert count_records(Appointment) == 1


@pytest.mark.parametrize("duration", [timedelta(0), timedelta(hours=-1), timedelta(hours=25)])
def test_create_appointment_returns_422_for_invalid_duration(rep, rep_client, duration):
    response = post_appointment(
        rep_client, create_lead(rep), start=START.isoformat(), end=(START + duration).isoformat()
    )

    assert response.status_code == 422
    assert list(response.json["fields"]) == ["end"]


def test_create_appointment_returns_403_for_teammate_lead(manager, rep_client):
    assert post_appointment(rep_client, create_lead(manager)).status_code == 403


def test_manager_booking_goes_to_lead_owner(rep, manager_client):
    assert post_appointment(manager_client, create_lead(rep)).json["repId"] == str(rep.id)


def test_manager_booking_notifies_lead_owner(rep, manager_client):
    post_appointment(manager_client, create_lead(rep), start="2027-01-13T12:30:00-07:00")

    [notification] = list_records(Notification, recipient_id=rep.id)
    assert notification.title == "Dana Reed booked an appointment"
    assert notification.body == "Elena Brooks · Wed, Jan 13 at 12:30 PM MST"


def test_own_booking_creates_no_notification(rep, rep_client):
    post_appointment(rep_client, create_lead(rep))

    assert count_records(Notification) == 0


def test_appointment_for_lead_merged_into_colleague_goes_to_owner(manager, rep, rep_client):
    alias = create_lead_alias(create_lead(manager), rep)

    response = post_appointment(rep_client, alias)

    assert response.json["repId"] == str(manager.id)


def test_appointment_for_lead_merged_into_colleague_notifies_both_once(manager, rep, rep_client):
    post_appointment(rep_client, create_lead_alias(create_lead(manager), rep))

    recipient_ids = [notification.recipient_id for notification in list_records(Notification)]
    assert sorted(recipient_ids) == sorted([manager.id, rep.id])


def test_book_appointment_is_attributed_to_agent(rep):
    lead = create_lead(rep)

    appointment = book_appointment(lead, START)

    [payload] = list_timeline_payloads(lead, TimelineEntryType.APPOINTMENT)
    assert (appointment.booked_by, payload["byId"]) == (BookedBy.AGENT, "agent")


def test_book_appointment_reopens_lost_lead(rep):
    lead = create_lead(rep, stage=Stage.LOST, lost_reason="No response")

    book_appointment(lead, START)

    assert (lead.stage, lead.lost_reason) == (Stage.APPOINTMENT_SET, None)
