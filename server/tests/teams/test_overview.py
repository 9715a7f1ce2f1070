from datetime import timedelta

import pytest

from tests.factories.calls import LINE_NUMBER, create_call, create_call_agent
from tests.factories.invites import post_invite
from tests.factories.sequences import create_sequence, enroll_new_lead
from tests.factories.teams import create_member, create_team


def get_overview(client):
    return client.get("/team/overview").json


def test_overview_counts_active_records(team, manager_client, rep):
    post_invite(manager_client)
    enroll_new_lead(rep)
    create_call_agent(team)
    create_call(team)

    assert get_overview(manager_client) == {
        "memberCount": 2,
        "pendingInviteCount": 1,
        "activeSequenceCount": 1,
        "activeEnrollmentCount": 1,
        "todayCallCount": 1,
        "callAgentEnabled": True,
        "callAgentLineNumber": LINE_NUMBER,
    }


@pytest.mark.parametrize(
    ("create_record", "field_name", "expected"),
    [(create_member, "memberCount", 1), (create_sequence, "activeSequenceCount", 0)],
)
def test_overview_excludes_inactive_records_and_other_teams(
    team, manager_client, create_record, field_name, expected
):
    create_record(team, active=False)
    create_record(create_team())

    assert get_overview(manager_client)[field_name] == expected


def test_overview_excludes_expired_invites(manager_client, clock):
    post_invite(manager_client)
    clock.shift(timedelta(days=7))

    assert get_overview(manager_client)["pendingInviteCount"] == 0


@pytest.mark.parametrize(("hours_after_10_am", "expected"), [(13, 1), (14, 0)])
def test_overview_counts_calls_until_local_midnight(
    team, manager_client, clock, hours_after_10_am, expected
):
    create_call(team)
    clock.shift(timedelta(hours=hours_after_10_am))

    assert get_overview(manager_client)["todayCallCount"] == expected
