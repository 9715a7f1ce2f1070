"""A slow or failing send must not block the other sends."""

from collections import Counter

import pytest
from sqlalchemy import update

from sunporch.database import db
from sunporch.messages.channels import Channel
from sunporch.messages.delivery import (
    FAILED_QUEUE_RETRY_DELAY,
    MAX_SENDS_PER_CHANNEL,
    MAX_SENDS_PER_QUEUE,
)
from sunporch.messages.models import Message
from sunporch.sequences.scheduler import run_scheduler
from sunporch.teams.models import Team
from tests.client import create_client
from tests.factories.sequences import (
    EMAIL,
    PHONE,
    build_email_step,
    create_sequence,
    enroll_new_lead,
    enroll_new_leads,
)
from tests.factories.teams import create_member, create_team
from tests.helpers import list_records
from tests.messaging import run_worker_pass
from tests.stalling import StallingSender

# More texts than a queue starts at once, so that some start while a send is stalled.
TEXT_COUNT = MAX_SENDS_PER_QUEUE[Channel.SMS] * 2


@pytest.fixture
def failing_team(app):
    """A team whose queue is served first, and raises because of an invalid time zone."""
    rep = create_member(create_team())
    lead = enroll_new_lead(rep).lead
    run_scheduler()
    create_client(rep).post(f"/leads/{lead.id}/messages", json={"body": "On my way"})
    rep.team.time_zone = "Removed/Zone"
    return rep.team


def test_stalled_text_does_not_block_the_rest_of_its_queue(team, rep, telephony, clock):
    enroll_new_lead(rep)
    run_scheduler()
    clock.shift(1)
    enroll_new_leads(rep, create_sequence(team), TEXT_COUNT)
    telephony.send_sms = sender = StallingSender({PHONE}, TEXT_COUNT)

    run_worker_pass()

    assert not sender.has_timed_out


def test_stalled_team_does_not_block_other_teams(team, rep, telephony):
    stalled_rep = create_member(create_team())
    stalled_enrollments = enroll_new_leads(
        stalled_rep, create_sequence(stalled_rep.team), MAX_SENDS_PER_CHANNEL[Channel.SMS]
    )
    enroll_new_leads(rep, create_sequence(team), TEXT_COUNT)
    stalled_phones = {enrollment.lead.phone for enrollment in stalled_enrollments}
    telephony.send_sms = sender = StallingSender(stalled_phones, TEXT_COUNT)

    run_worker_pass()

    assert not sender.has_timed_out


def test_stalled_mail_relay_does_not_block_texts(team, rep, telephony, mailer):
    for _ in range(MAX_SENDS_PER_CHANNEL[Channel.EMAIL]):
        enroll_new_lead(rep, build_email_step(), phone=None)
    enroll_new_leads(rep, create_sequence(team), TEXT_COUNT)
    telephony.send_sms = sender = StallingSender({EMAIL}, TEXT_COUNT)
    mailer.send_email = lambda email: sender(email["To"])

    run_worker_pass()

    assert not sender.has_timed_out


def test_failing_queue_does_not_block_other_teams(failing_team, rep, telephony):
    enroll_new_lead(rep)

    run_worker_pass()

    assert len(telephony.sent_messages) == 1


def test_failed_queue_is_retried_within_the_same_pass(failing_team, rep, telephony, clock):
    enroll_new_lead(rep)
    engine = db.engine

    def repair_failing_team(*_, **__):
        with engine.begin() as connection:
            connection.execute(update(Team).values(time_zone="America/Phoenix"))
        clock.shift(FAILED_QUEUE_RETRY_DELAY)

    telephony.send_sms = repair_failing_team
    run_worker_pass()

    assert [message.status for message in list_records(Message)] == ["sent"] * 3


def test_unexpected_error_for_one_lead_does_not_block_others(team, rep, telephony):
    failing_phone = enroll_new_leads(rep, create_sequence(team), 3)[0].lead.phone

    def send_sms(to, *_, **__):
        if to == failing_phone:
            raise ValueError("Adapter defect")
        return "provider-id"

    telephony.send_sms = send_sms
    run_worker_pass()

    assert Counter(message.status for message in list_records(Message)) == {"sent": 2, "failed": 1}
