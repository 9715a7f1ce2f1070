from datetime import timedelta

import pytest

from sunporch.sequences.models import StopReason
from sunporch.tasks.models import Task
from tests.factories.calls import LINE_NUMBER, create_call_agent
from tests.factories.leads import build_lead_body, create_lead, list_timeline_payloads
from tests.factories.sequences import PHONE, enroll_new_lead
from tests.factories.teams import create_member, create_team
from tests.helpers import count_records
from tests.messaging import post_inbound_text, run_worker_pass


@pytest.mark.parametrize(
    "body", ["STOP", "please stop texting me", "STOP\x00", "Stop. " + "a" * 20_000], ids=len
)
def test_stop_sets_the_opt_out_flag(texted_enrollment, client, body):
    post_inbound_text(client, body)

    assert texted_enrollment.lead.opted_out_sms


def test_stop_stops_the_enrollment(texted_enrollment, client):
    post_inbound_text(client, "STOP")

    assert texted_enrollment.stop_reason is StopReason.OPTED_OUT


def test_stop_before_the_first_text_stops_the_enrollment(rep, client):
    enrollment = enroll_new_lead(rep)

    post_inbound_text(client, "STOP")

    assert enrollment.stop_reason is StopReason.OPTED_OUT


def test_stop_prevents_later_steps(texted_enrollment, client, clock, telephony):
    post_inbound_text(client, "STOP")

    clock.shift(timedelta(days=1))
    run_worker_pass()

    assert len(telephony.sent_messages) == 1


def test_stop_creates_no_reply_task(texted_enrollment, client):
    post_inbound_text(client, "STOP")

    assert count_records(Task) == 0


def test_repeated_stop_writes_one_opt_out_entry(texted_enrollment, client):
    post_inbound_text(client, "STOP")
    post_inbound_text(client, "STOP")

    payloads = list_timeline_payloads(texted_enrollment.lead, "opt_out")
    assert payloads == [{"channel": "sms", "optedOut": True}]


@pytest.mark.parametrize("line_number", [None, LINE_NUMBER])
def test_start_allows_texts_again(team, rep, client, telephony, line_number):
    create_call_agent(team, line_number=line_number)
    post_inbound_text(client, "STOP", line_number=line_number)
    enroll_new_lead(rep, opted_out_sms=True)

    post_inbound_text(client, "START", line_number=line_number)
    run_worker_pass()

    assert len(telephony.sent_messages) == 1


def test_opt_out_survives_lead_deletion(team, rep, rep_client, client):
    create_call_agent(team)
    lead = create_lead(rep, phone=PHONE)
    post_inbound_text(client, "STOP", line_number=LINE_NUMBER)
    rep_client.delete(f"/leads/{lead.id}")

    response = rep_client.post("/leads", json=build_lead_body(phone=PHONE))

    assert response.json["lead"]["optedOutSms"]


def test_opt_out_applies_to_a_phone_copied_by_a_merge(rep, rep_client, client):
    lead = create_lead(rep)
    post_inbound_text(client, "STOP")

    rep_client.post("/leads", json=build_lead_body(address=lead.address, phone=PHONE))

    assert lead.opted_out_sms


def test_member_cannot_clear_an_opt_out(texted_enrollment, manager_client, client):
    post_inbound_text(client, "STOP")
    path = f"/leads/{texted_enrollment.lead_id}"

    manager_client.patch(path, json={"phone": None})
    manager_client.patch(path, json={"phone": PHONE, "smsConsent": True, "optedOutSms": False})

    assert texted_enrollment.lead.opted_out_sms


@pytest.mark.parametrize(
    ("line_number", "expected_flags"),
    [(None, [True, True, False]), (LINE_NUMBER, [False, False, True])],
)
def test_stop_applies_to_every_team_on_the_line(app, client, line_number, expected_flags):
    teams = [create_team() for _ in range(3)]
    create_call_agent(teams[2])
    leads = [create_lead(create_member(team), phone=PHONE) for team in teams]

    post_inbound_text(client, "STOP", line_number=line_number)

    assert [lead.opted_out_sms for lead in leads] == expected_flags


def test_default_line_stop_applies_to_a_team_created_later(app, client, telephony):
    post_inbound_text(client, "STOP")
    enroll_new_lead(create_member(create_team()))

    run_worker_pass()

    assert telephony.sent_messages == []


def test_default_line_stop_persists_after_the_team_gets_a_line(team, rep_client, client):
    post_inbound_text(client, "STOP")
    lead_id = rep_client.post("/leads", json=build_lead_body(phone=PHONE)).json["lead"]["id"]
    create_call_agent(team)

    response = rep_client.post(f"/leads/{lead_id}/messages", json={"body": "Hello"})

    assert response.json["code"] == "opted_out"


def test_default_line_stop_applies_to_a_team_that_texted_from_it(texted_enrollment, team, client):
    create_call_agent(team)

    post_inbound_text(client, "STOP")

    assert texted_enrollment.lead.opted_out_sms


def test_stop_to_a_former_team_line_applies_to_its_team(team, rep, client):
    call_agent = create_call_agent(team)
    lead = enroll_new_lead(rep).lead
    run_worker_pass()
    call_agent.line_number = "+14805550111"

    post_inbound_text(client, "STOP", line_number=LINE_NUMBER)

    assert lead.opted_out_sms
