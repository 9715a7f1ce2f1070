from datetime import timedelta

import pytest

from sunporch.clock import get_current_time
from sunporch.leads.models import Stage
from sunporch.sequences.models import Enrollment, SequenceKind
from tests.factories.leads import create_lead
from tests.factories.sequences import PHONE, build_sms_step, create_enrollment, create_sequence
from tests.helpers import count_records, list_records
from tests.messaging import run_worker_pass


def subtract_days(day_count):
    return get_current_time() - timedelta(days=day_count)


def create_campaign(team, quiet_days=14, **overrides):
    return create_sequence(
        team, kind=SequenceKind.RE_ENGAGEMENT, quiet_days=quiet_days, **overrides
    )


def create_quiet_lead(owner, quiet_days=15, **overrides):
    return create_lead(owner, last_contact_at=subtract_days(quiet_days), **overrides)


@pytest.mark.parametrize(("quiet_days", "expected_count"), [(13, 0), (14, 1), (15, 1)])
def test_quiet_lead_is_enrolled_once(team, rep, quiet_days, expected_count):
    create_campaign(team)
    create_quiet_lead(rep, quiet_days, stage=Stage.INTERESTED)

    run_worker_pass()
    run_worker_pass()

    assert count_records(Enrollment) == expected_count


def test_first_step_is_sent_in_the_enrolling_pass(team, rep, telephony):
    create_campaign(team)
    create_quiet_lead(rep, phone=PHONE)

    run_worker_pass()

    assert [sms.to for sms in telephony.sent_messages] == [PHONE]


@pytest.mark.parametrize("stage", [Stage.LOST, Stage.INSTALLED])
def test_closed_lead_is_not_enrolled(team, rep, stage):
    create_campaign(team)
    create_quiet_lead(rep, stage=stage)

    run_worker_pass()

    assert count_records(Enrollment) == 0


def test_inactive_campaign_enrolls_no_lead(team, rep):
    create_campaign(team, active=False)
    create_quiet_lead(rep)

    run_worker_pass()

    assert count_records(Enrollment) == 0


def test_lead_with_an_active_enrollment_is_skipped(team, rep):
    campaign = create_campaign(team)
    create_enrollment(create_quiet_lead(rep), create_sequence(team, build_sms_step(delay_hours=9)))

    run_worker_pass()

    assert count_records(Enrollment, sequence_id=campaign.id) == 0


@pytest.mark.parametrize(("import_age_days", "expected_count"), [(15, 0), (16, 1)])
def test_imported_lead_is_skipped_until_its_first_contact(
    team, rep, import_age_days, expected_count
):
    create_campaign(team)
    create_quiet_lead(rep, quiet_days=15, imported_at=subtract_days(import_age_days))

    run_worker_pass()

    assert count_records(Enrollment) == expected_count


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(29, 1), (30, 2)])
def test_limit_of_30_days_applies_across_campaigns(
    team, rep, manager_client, clock, elapsed_days, expected_count
):
    first_campaign = create_campaign(team)
    create_quiet_lead(rep, phone=PHONE)
    run_worker_pass()
    manager_client.delete(f"/sequences/{first_campaign.id}")
    create_campaign(team, quiet_days=1)

    clock.shift(timedelta(days=elapsed_days))
    run_worker_pass()

    assert count_records(Enrollment) == expected_count


def test_campaign_with_the_most_quiet_days_applies(team, rep):
    create_campaign(team, quiet_days=14)
    expected_campaign = create_campaign(team, quiet_days=60)
    create_quiet_lead(rep, quiet_days=90)

    run_worker_pass()

    assert [enrollment.sequence for enrollment in list_records(Enrollment)] == [expected_campaign]


def test_audience_counts_eligible_and_reachable_leads(rep, manager_client):
    create_quiet_lead(rep, phone=PHONE)
    create_quiet_lead(rep, phone="+14805550143", sms_consent=False)
    create_quiet_lead(rep, quiet_days=3, phone="+14805550144")

    response = manager_client.get("/re-engagement/audience?quietDays=14")

    assert response.json == {"leadCount": 2, "reachableCount": 1}
