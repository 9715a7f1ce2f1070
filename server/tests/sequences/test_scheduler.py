from datetime import datetime, timedelta

import pytest

from sunporch.context import get_settings
from sunporch.messages.channels import Channel
from sunporch.messages.opt_outs import store_opt_outs
from sunporch.sequences.models import EnrollmentStatus
from sunporch.sequences.scheduler import run_scheduler
from tests.factories.calls import LINE_NUMBER, create_call_agent
from tests.factories.leads import list_timeline_payloads
from tests.factories.sequences import (
    EMAIL,
    PHONE,
    build_email_step,
    build_sms_step,
    create_sequence,
    enroll_new_lead,
    enroll_new_leads,
)
from tests.factories.teams import create_member, create_team
from tests.helpers import count_queries
from tests.messaging import list_first_lines, run_worker_pass


def test_run_worker_once_queues_and_sends_a_due_step(app, rep):
    lead = enroll_new_lead(rep).lead

    app.test_cli_runner().invoke(args=["run-worker", "--once"])

    [entry] = list_timeline_payloads(lead, "message")
    assert (entry["direction"], entry["status"]) == ("out", "sent")


def test_only_the_first_text_names_the_team_and_the_opt_out(rep, telephony):
    enroll_new_lead(rep, build_sms_step("Hi {firstName}"), build_sms_step("It's {repName}"))

    run_worker_pass()
    run_worker_pass()

    assert [sms.body for sms in telephony.sent_messages] == [
        "Hi Elena\nMesa Solar: Reply STOP to opt out.",
        "It's Luis Ortega",
    ]


def test_name_with_markup_and_line_break_stays_text_in_sms(rep, telephony):
    enroll_new_lead(rep, name="<b>{repName}</b>&\nBrooks")

    run_worker_pass()

    assert list_first_lines(telephony) == ["Hi <b>{repName}</b>&"]


def test_text_is_sent_from_the_team_line(team, rep, telephony):
    create_call_agent(team)
    enroll_new_lead(rep)

    run_worker_pass()

    assert [(sms.from_number, sms.to) for sms in telephony.sent_messages] == [(LINE_NUMBER, PHONE)]


def test_last_step_completes_the_enrollment(rep):
    enrollment = enroll_new_lead(rep)

    run_worker_pass()

    assert enrollment.status is EnrollmentStatus.COMPLETED


def test_sent_step_updates_last_contact_time(rep, clock):
    enrollment = enroll_new_lead(rep)
    clock.shift(timedelta(hours=1))

    run_worker_pass()

    assert enrollment.lead.last_contact_at == enrollment.enrolled_at + timedelta(hours=1)


@pytest.mark.parametrize(
    ("local_time", "expected_count"), [("07:59", 0), ("08:00", 1), ("19:59", 1), ("20:00", 0)]
)
def test_step_is_sent_only_in_the_window(rep, clock, telephony, local_time, expected_count):
    enroll_new_lead(rep)
    clock.move_to(datetime.fromisoformat(f"2027-01-13T{local_time}-07:00"))

    run_worker_pass()

    assert len(telephony.sent_messages) == expected_count


def test_delay_runs_from_the_previous_send_after_an_outage(rep, clock, telephony):
    enroll_new_lead(rep, build_sms_step("A"), build_sms_step("B", delay_hours=1))
    clock.shift(timedelta(days=7))

    run_worker_pass()
    clock.shift(timedelta(minutes=59))
    run_worker_pass()

    assert list_first_lines(telephony) == ["A"]


def test_inactive_sequence_pauses_until_reactivated(rep, telephony):
    sequence = enroll_new_lead(rep).sequence
    sequence.active = False
    run_worker_pass()
    paused_count = len(telephony.sent_messages)

    sequence.active = True
    run_worker_pass()

    assert (paused_count, len(telephony.sent_messages)) == (0, 1)


@pytest.mark.parametrize(
    ("step", "lead_overrides", "expected_reason"),
    [
        (build_sms_step(), {"phone": None}, "no_address"),
        (build_sms_step(), {"sms_consent": False}, "no_consent"),
        (build_email_step(), {"email": None}, "no_address"),
    ],
)
def test_unsendable_step_is_skipped(rep, step, lead_overrides, expected_reason):
    lead = enroll_new_lead(rep, step, **lead_overrides).lead

    run_worker_pass()

    [entry] = list_timeline_payloads(lead, "step_skipped")
    assert entry["reason"] == expected_reason


@pytest.mark.parametrize(
    ("channel", "address", "expected_counts"),
    [(Channel.SMS, PHONE, (0, 1)), (Channel.EMAIL, EMAIL, (1, 0))],
)
def test_only_the_opted_out_channel_is_skipped(
    team, rep, telephony, mailer, channel, address, expected_counts
):
    enroll_new_lead(rep, build_sms_step(), build_email_step())
    store_opt_outs(team.id, channel, [address])

    run_worker_pass()
    run_worker_pass()

    assert (len(telephony.sent_messages), len(mailer.sent_messages)) == expected_counts


def test_daily_limit_defers_the_excess_to_the_next_day(team, rep, clock, telephony):
    get_settings().daily_message_limit = 2
    enroll_new_leads(rep, create_sequence(team), 3)
    sent_counts = []

    for elapsed_hours in (0, 9, 13):
        clock.shift(timedelta(hours=elapsed_hours))
        run_worker_pass()
        sent_counts.append(len(telephony.sent_messages))

    assert sent_counts == [2, 2, 3]


def test_daily_limit_counts_earlier_runs(team, rep, telephony):
    get_settings().daily_message_limit = 1

    for _ in range(2):
        enroll_new_leads(rep, create_sequence(team), 1)
        run_worker_pass()

    assert len(telephony.sent_messages) == 1


def test_failing_team_does_not_block_other_teams(rep, telephony):
    enroll_new_lead(create_member(create_team(time_zone="Removed/Zone")))
    enroll_new_lead(rep)

    run_worker_pass()

    assert len(telephony.sent_messages) == 1


def test_idle_pass_does_not_change_the_team_version(team, rep):
    enroll_new_lead(rep, build_sms_step(delay_hours=1))
    expected_version = team.sync_version

    run_worker_pass()

    assert team.sync_version == expected_version


def test_scheduler_query_count_is_constant(team, rep):
    sequence = create_sequence(team)
    enroll_new_leads(rep, sequence, 2)
    expected_count = count_queries(run_scheduler)
    enroll_new_leads(rep, sequence, 8)

    assert count_queries(run_scheduler) == expected_count
