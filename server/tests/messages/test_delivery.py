import time
from collections import Counter
from datetime import timedelta

import pytest

from sunporch.database import db
from sunporch.gateways.interfaces import GatewayError, PermanentGatewayError
from sunporch.messages.channels import Channel
from sunporch.messages.delivery import MAX_SENDS_PER_QUEUE, deliver_messages
from sunporch.messages.models import Message, MessageStatus
from sunporch.sequences.scheduler import run_scheduler
from sunporch.tasks.models import Task
from sunporch.worker.scheduler import run_all_jobs
from sunporch.worker.send_pool import COLLECT_TIMEOUT_SECONDS
from tests.factories.leads import list_timeline_payloads
from tests.factories.sequences import (
    build_sms_step,
    create_sequence,
    enroll_new_lead,
    enroll_new_leads,
)
from tests.helpers import list_records, run_concurrently
from tests.messaging import post_inbound_text, run_worker_pass

NEW_PHONE = "+14805550199"


@pytest.fixture
def queued_enrollment(rep):
    enrollment = enroll_new_lead(rep)
    run_scheduler()
    return enrollment


@pytest.fixture
def failed_message(rep, telephony):
    enroll_new_lead(rep)
    telephony.error = GatewayError("status 503")
    run_worker_pass()
    telephony.error = None
    return list_records(Message)[0]


def test_two_concurrent_workers_send_each_step_once(app, team, rep, telephony):
    lead_count = MAX_SENDS_PER_QUEUE[Channel.SMS] * 2 + 1
    enrollments = enroll_new_leads(rep, create_sequence(team), lead_count)

    run_concurrently(lambda: run_all_jobs(app), lambda: run_all_jobs(app))

    expected_counts = Counter(enrollment.lead.phone for enrollment in enrollments)
    assert Counter(sms.to for sms in telephony.sent_messages) == expected_counts


def test_worker_crash_during_send_retries_the_same_message_id(queued_enrollment, telephony):
    message_id = list_records(Message)[0].id
    telephony.error = SystemExit()
    with pytest.raises(SystemExit):
        deliver_messages()

    telephony.error = None
    run_worker_pass()

    assert [sms.message_id for sms in telephony.sent_messages] == [message_id]


def test_stop_between_queueing_and_sending_prevents_the_send(queued_enrollment, client, telephony):
    post_inbound_text(client, "STOP")

    deliver_messages()

    assert telephony.sent_messages == []


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/leads/{0.lead_id}", {"smsConsent": False}),
        ("PATCH", "/leads/{0.lead_id}", {"phone": NEW_PHONE}),
        ("PATCH", "/sequences/{0.sequence_id}", {"active": False}),
        ("POST", "/enrollments/{0.id}/stop", None),
        ("DELETE", "/leads/{0.lead_id}", None),
    ],
)
def test_change_between_queueing_and_sending_prevents_the_send(
    queued_enrollment, manager_client, telephony, method, path, body
):
    manager_client.open(path.format(queued_enrollment), method=method, json=body)

    deliver_messages()

    assert telephony.sent_messages == []


def test_step_queued_before_the_window_closes_is_deferred(queued_enrollment, clock, telephony):
    clock.shift(timedelta(hours=10))
    deliver_messages()
    evening_count = len(telephony.sent_messages)

    clock.shift(timedelta(hours=12))
    run_worker_pass()

    assert (evening_count, len(telephony.sent_messages)) == (0, 1)


def test_temporary_failure_marks_the_message_failed(failed_message):
    [entry] = list_timeline_payloads(failed_message.lead, "message")

    assert (failed_message.status, entry["status"]) == (MessageStatus.FAILED, "failed")


def test_temporary_failure_is_not_retried_before_the_next_run(failed_message, telephony):
    deliver_messages()

    assert telephony.sent_messages == []


def test_next_run_retries_the_same_message(failed_message, telephony):
    run_worker_pass()

    [entry] = list_timeline_payloads(failed_message.lead, "message")
    assert [sms.message_id for sms in telephony.sent_messages] == [failed_message.id]
    assert entry["status"] == "sent"


def test_retry_honours_the_send_window(failed_message, clock, telephony):
    clock.shift(timedelta(hours=10))

    run_worker_pass()

    assert telephony.sent_messages == []


def test_retry_goes_to_the_corrected_number(failed_message, telephony):
    failed_message.lead.phone = NEW_PHONE

    run_worker_pass()

    assert [sms.to for sms in telephony.sent_messages] == [NEW_PHONE]


def test_permanent_rejection_skips_the_step(rep, telephony):
    enrollment = enroll_new_lead(rep, build_sms_step(), build_sms_step(delay_hours=1))
    telephony.error = PermanentGatewayError("status 422")

    run_worker_pass()

    assert enrollment.next_step.order == 2


def test_repeated_rejections_create_one_task(rep, telephony):
    enroll_new_lead(rep, build_sms_step(), build_sms_step())
    telephony.error = PermanentGatewayError("status 422")

    run_worker_pass()
    run_worker_pass()

    [task] = list_records(Task)
    assert (task.assignee_id, task.title) == (rep.id, "Check the phone number for Elena Brooks")


def test_slow_send_is_not_started_again_while_pending(queued_enrollment, telephony):
    telephony.send_sms = lambda *_, **__: time.sleep(COLLECT_TIMEOUT_SECONDS * 3)

    deliver_messages()

    assert list_records(Message)[0].attempt_count == 1


def test_team_lock_is_free_during_a_send(queued_enrollment, telephony):
    engine = db.engine

    def send_sms(*_, **__):
        with engine.begin() as connection:
            connection.exec_driver_sql("SELECT FROM teams FOR UPDATE NOWAIT")
        return "provider-id"

    telephony.send_sms = send_sms
    deliver_messages()

    assert list_records(Message)[0].provider_id == "provider-id"
