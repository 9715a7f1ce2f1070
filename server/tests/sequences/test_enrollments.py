from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from sunporch.messages.models import Message
from sunporch.sequences.models import Enrollment, EnrollmentStatus, StopReason
from tests.factories.leads import build_knock_body, create_lead, list_timeline_payloads
from tests.factories.sequences import build_sms_step, create_sequence, enroll_new_lead
from tests.helpers import count_records
from tests.messaging import run_worker_pass


def post_enrollment(client, lead, sequence):
    body = {"id": uuid4(), "leadId": lead.id, "sequenceId": sequence.id}
    return client.post("/enrollments", json=body)


@pytest.mark.parametrize(
    ("delay_hours", "expected_time"),
    [(2, "2027-01-12T12:00-07:00"), (11, "2027-01-13T08:00-07:00")],
)
def test_create_enrollment_schedules_first_step(team, rep, rep_client, delay_hours, expected_time):
    sequence = create_sequence(team, build_sms_step(delay_hours=delay_hours))

    enrollment = post_enrollment(rep_client, create_lead(rep), sequence).json

    assert (enrollment["status"], enrollment["nextStepOrder"]) == ("active", 1)
    assert datetime.fromisoformat(enrollment["nextRunAt"]) == datetime.fromisoformat(expected_time)


def test_overdue_step_reports_the_next_window_at_night(rep, rep_client, clock):
    lead = enroll_new_lead(rep).lead
    clock.shift(timedelta(hours=12))

    [enrollment] = rep_client.get(f"/enrollments?leadId={lead.id}").json["items"]

    assert enrollment["nextRunAt"] == "2027-01-13T15:00:00Z"


def test_create_enrollment_replaces_the_active_one(team, rep, rep_client):
    enrollment = enroll_new_lead(rep)

    post_enrollment(rep_client, enrollment.lead, create_sequence(team))

    assert enrollment.stop_reason is StopReason.REPLACED
    assert count_records(Enrollment, status=EnrollmentStatus.ACTIVE) == 1


def test_create_enrollment_does_not_restart_the_running_sequence(rep, rep_client):
    enrollment = enroll_new_lead(rep)

    response = post_enrollment(rep_client, enrollment.lead, enrollment.sequence)

    assert response.json["id"] == str(enrollment.id)


def test_stop_enrollment_writes_a_timeline_entry(rep, rep_client):
    enrollment = enroll_new_lead(rep)

    rep_client.post(f"/enrollments/{enrollment.id}/stop")

    expected = {"event": "stopped", "sequenceName": "After the knock", "stopReason": "manual"}
    assert expected in list_timeline_payloads(enrollment.lead, "enrollment")


@pytest.mark.parametrize(
    ("stage", "expected_status"),
    [
        ("proposal_sent", EnrollmentStatus.ACTIVE),
        ("signed", EnrollmentStatus.STOPPED),
        ("permitting", EnrollmentStatus.STOPPED),
        ("installed", EnrollmentStatus.STOPPED),
        ("lost", EnrollmentStatus.STOPPED),
    ],
)
def test_closing_stage_stops_the_enrollment(rep, rep_client, stage, expected_status):
    enrollment = enroll_new_lead(rep)
    body = {"stage": stage, "lostReason": "Price"}

    rep_client.patch(f"/leads/{enrollment.lead_id}/stage", json=body)

    assert enrollment.status is expected_status


def test_not_interested_knock_stops_the_enrollment(rep, rep_client):
    enrollment = enroll_new_lead(rep)
    body = build_knock_body(address=enrollment.lead.address, interest="not_interested")

    rep_client.post("/knocks", json=body)

    assert enrollment.stop_reason is StopReason.NOT_INTERESTED


def test_delete_lead_removes_its_enrollments_and_messages(rep, rep_client):
    lead = enroll_new_lead(rep).lead
    run_worker_pass()

    rep_client.delete(f"/leads/{lead.id}")

    assert (count_records(Enrollment), count_records(Message)) == (0, 0)
