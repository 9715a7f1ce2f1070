from uuid import uuid4

import pytest

from sunporch.sequences import service
from sunporch.sequences.models import EnrollmentStatus, Sequence, StopReason
from tests.factories.leads import list_timeline_payloads
from tests.factories.sequences import (
    build_sms_step,
    create_sequence,
    enroll_new_lead,
    enroll_new_leads,
)
from tests.helpers import count_queries, count_records
from tests.messaging import post_inbound_text, run_worker_pass

SMS_STEP = {"channel": "sms", "delayHours": 0, "body": "Hi {firstName}"}
EMAIL_STEP = {"channel": "email", "delayHours": 720, "subject": "Hello", "body": "{repName}"}


def build_sequence_body(**overrides):
    return {"id": uuid4(), "name": "Welcome", "kind": "follow_up", "steps": [SMS_STEP]} | overrides


def test_create_sequence_numbers_steps_in_order(manager_client):
    body = build_sequence_body(steps=[SMS_STEP, EMAIL_STEP])

    steps = manager_client.post("/sequences", json=body).json["steps"]

    assert [(step["order"], step["channel"]) for step in steps] == [(1, "sms"), (2, "email")]


def test_create_sequence_with_repeated_id_stores_one(manager_client):
    body = build_sequence_body()
    manager_client.post("/sequences", json=body)

    response = manager_client.post("/sequences", json=body)

    assert (response.status_code, count_records(Sequence)) == (201, 1)


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"name": " "}, "name"),
        ({"steps": []}, "steps"),
        ({"steps": [SMS_STEP] * 11}, "steps"),
        ({"steps": [SMS_STEP | {"delayHours": -1}]}, "steps.0.delayHours"),
        ({"steps": [SMS_STEP | {"delayHours": 721}]}, "steps.0.delayHours"),
        ({"steps": [SMS_STEP, SMS_STEP | {"body": "Hi {lastName}"}]}, "steps.1.body"),
        ({"steps": [SMS_STEP | {"body": "a" * 1401}]}, "steps.0.body"),
        ({"steps": [SMS_STEP | {"channel": "email"}]}, "steps.0.subject"),
        ({"steps": [EMAIL_STEP | {"subject": "{city}"}]}, "steps.0.subject"),
        ({"kind": "re_engagement"}, "quietDays"),
        ({"kind": "re_engagement", "quietDays": 0}, "quietDays"),
        ({"kind": "re_engagement", "quietDays": 181}, "quietDays"),
    ],
)
def test_create_sequence_returns_422_naming_the_field(manager_client, overrides, field_name):
    response = manager_client.post("/sequences", json=build_sequence_body(**overrides))

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_create_sequence_returns_422_at_the_team_limit(team, manager_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_SEQUENCE_COUNT", 1)
    create_sequence(team)

    assert manager_client.post("/sequences", json=build_sequence_body()).status_code == 422


def test_update_sequence_keeps_omitted_fields(team, manager_client):
    sequence = create_sequence(team)

    response = manager_client.patch(f"/sequences/{sequence.id}", json={"active": False})

    assert (response.json["active"], len(response.json["steps"])) == (False, 1)


def test_list_sequences_counts_enrollments_and_replies(team, rep, rep_client, client):
    sequence = create_sequence(team, build_sms_step(), build_sms_step(delay_hours=24))
    replied, opted_out, _ = enroll_new_leads(rep, sequence, 3)
    run_worker_pass()
    post_inbound_text(client, "Friday works", phone=replied.lead.phone)
    post_inbound_text(client, "STOP", phone=opted_out.lead.phone)

    [item] = rep_client.get("/sequences").json["items"]

    assert (item["enrolledCount"], item["activeCount"], item["repliedCount"]) == (3, 1, 1)


def test_reply_to_the_last_step_is_counted(rep, rep_client, client):
    enrollment = enroll_new_lead(rep)
    run_worker_pass()

    post_inbound_text(client, "Friday works")

    assert rep_client.get(f"/sequences/{enrollment.sequence_id}").json["repliedCount"] == 1


def test_list_sequences_query_count_is_constant(team, rep, rep_client):
    enroll_new_leads(rep, create_sequence(team), 1)
    expected_count = count_queries(lambda: rep_client.get("/sequences"))
    for _ in range(4):
        enroll_new_leads(rep, create_sequence(team), 1)

    assert count_queries(lambda: rep_client.get("/sequences")) == expected_count


def test_delete_sequence_stops_its_enrollments(rep, manager_client):
    enrollment = enroll_new_lead(rep)

    manager_client.delete(f"/sequences/{enrollment.sequence_id}")

    assert enrollment.status is EnrollmentStatus.STOPPED
    assert enrollment.stop_reason is StopReason.SEQUENCE_DELETED


def test_delete_sequence_writes_a_timeline_entry(rep, manager_client, clock):
    enrollment = enroll_new_lead(rep)
    clock.shift(1)

    manager_client.delete(f"/sequences/{enrollment.sequence_id}")

    entry = list_timeline_payloads(enrollment.lead, "enrollment")[-1]
    assert (entry["event"], entry["stopReason"]) == ("stopped", "sequence_deleted")


def test_deleted_sequence_is_not_readable(team, manager_client):
    sequence = create_sequence(team)

    manager_client.delete(f"/sequences/{sequence.id}")

    assert manager_client.get(f"/sequences/{sequence.id}").status_code == 404


def test_deleted_sequence_is_not_listed(team, manager_client):
    manager_client.delete(f"/sequences/{create_sequence(team).id}")

    assert manager_client.get("/sequences").json["items"] == []
