from datetime import timedelta

import pytest

from sunporch.appointments.models import AppointmentStatus
from sunporch.clock import get_current_time
from sunporch.knocks.models import Interest
from tests.dashboard.helpers import get_dashboard, get_metric_by_rep
from tests.factories.appointments import create_appointment
from tests.factories.dashboard import create_signed_deal
from tests.factories.leads import create_knock, create_lead
from tests.factories.teams import create_member, create_team
from tests.helpers import count_queries

ADDITIVE_FIELDS = ["knockCount", "leadCount", "appointmentCount", "signedCount", "commission"]


def create_activity(member):
    create_knock(member)
    create_appointment(create_signed_deal(member))


def test_dashboard_of_new_team_has_zeros(manager_client):
    dashboard = get_dashboard(manager_client, scope="team")

    assert [dashboard[field_name] for field_name in ADDITIVE_FIELDS] == [0, 0, 0, 0, 0]


def test_knock_counts_are_filtered_by_interest(rep, rep_client):
    for interest in Interest:
        create_knock(rep, interest=interest)

    dashboard = get_dashboard(rep_client)

    assert dashboard["knockCount"] == 4
    assert dashboard["answeredKnockCount"] == 3
    assert dashboard["interestedKnockCount"] == 1


def test_lead_count_excludes_imported_leads(rep, rep_client):
    create_lead(rep)
    create_lead(rep, imported_at=get_current_time())

    assert get_dashboard(rep_client)["leadCount"] == 1


@pytest.mark.parametrize("status", AppointmentStatus)
def test_appointment_count_excludes_only_cancelled(rep, rep_client, status):
    create_appointment(create_lead(rep), status=status)

    expected_count = 0 if status == AppointmentStatus.CANCELLED else 1
    assert get_dashboard(rep_client)["appointmentCount"] == expected_count


def test_appointment_counts_on_booking_day_not_start_day(rep, rep_client):
    now = get_current_time()
    create_appointment(create_lead(rep), start=now, created_at=now - timedelta(days=1))

    assert get_dashboard(rep_client, period="today")["appointmentCount"] == 0


@pytest.mark.parametrize(("new_lead_count", "expected_rate"), [(0, None), (1, 2), (8, 0.25)])
def test_conversion_divides_signed_deals_by_new_leads(
    rep, rep_client, new_lead_count, expected_rate
):
    for _ in range(2):
        create_signed_deal(rep, created_at=get_current_time() - timedelta(days=40))
    for _ in range(new_lead_count):
        create_lead(rep)

    assert get_dashboard(rep_client, period="30d")["conversionRate"] == expected_rate


@pytest.mark.parametrize(("scope", "expected_count"), [("own", 1), ("team", 2)])
def test_scope_selects_members_of_own_team(manager, rep, manager_client, scope, expected_count):
    for member in (manager, rep, create_member(create_team())):
        create_activity(member)

    dashboard = get_dashboard(manager_client, scope=scope)

    assert {dashboard[field_name] for field_name in ADDITIVE_FIELDS[:4]} == {expected_count}
    assert len(dashboard["repMetrics"]) == expected_count


@pytest.mark.parametrize("path", ["/dashboard", "/dashboard/commission"])
def test_team_scope_returns_403_for_rep(rep_client, path):
    assert rep_client.get(f"{path}?scope=team").status_code == 403


def test_unknown_period_returns_422(rep_client):
    assert rep_client.get("/dashboard?period=90d").status_code == 422


def test_rep_metrics_list_removed_member_only_with_activity(team, manager_client):
    create_knock(create_member(team, display_name="Removed With Knock", active=False))
    create_member(team, display_name="Removed Without Knock", active=False)

    dashboard = get_dashboard(manager_client, scope="team")

    assert get_metric_by_rep(dashboard, "knockCount") == {"Dana Reed": 0, "Removed With Knock": 1}


@pytest.mark.parametrize("breakdown_name", ["timeSeries", "repMetrics"])
def test_breakdown_adds_up_to_totals(team, manager_client, clock, breakdown_name):
    for _ in range(3):
        create_activity(create_member(team, commission_rate=0.1))
        clock.shift(timedelta(days=1))

    dashboard = get_dashboard(manager_client, scope="team", period="7d")

    sums = [sum(part[name] for part in dashboard[breakdown_name]) for name in ADDITIVE_FIELDS]
    assert sums == [dashboard[name] for name in ADDITIVE_FIELDS] == [3, 3, 3, 3, 9000]


@pytest.mark.parametrize("path", ["/dashboard", "/dashboard/commission"])
def test_query_count_does_not_grow_with_team_size(team, manager, manager_client, path):
    create_activity(manager)
    solo_query_count = count_queries(lambda: manager_client.get(f"{path}?scope=team"))
    for _ in range(3):
        create_activity(create_member(team))

    assert count_queries(lambda: manager_client.get(f"{path}?scope=team")) == solo_query_count
