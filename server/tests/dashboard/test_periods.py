from datetime import datetime, timedelta

import pytest

from tests.client import create_client
from tests.dashboard.helpers import get_dashboard
from tests.factories.leads import create_knock
from tests.factories.teams import create_team

ONE_SECOND = timedelta(seconds=1)


@pytest.fixture
def team(app):
    """Daylight-saving time starts on 2027-03-14 and ends on 2027-11-07 in this zone."""
    return create_team(time_zone="America/Denver")


@pytest.fixture
def get_dashboard_at(rep, clock):
    def request_dashboard(now, period):
        clock.move_to(datetime.fromisoformat(now))
        return get_dashboard(create_client(rep), period=period)

    return request_dashboard


def create_knocks(rep, timestamps):
    for timestamp in timestamps:
        create_knock(rep, created_at=datetime.fromisoformat(timestamp))


def get_nonzero_knock_counts(dashboard, key_name):
    return {
        point[key_name]: point["knockCount"]
        for point in dashboard["timeSeries"]
        if point["knockCount"]
    }


@pytest.mark.parametrize(
    ("now", "period", "expected_start"),
    [
        pytest.param(
            "2027-01-13T02:00Z", "today", "2027-01-12T00:00-07:00", id="after-utc-midnight"
        ),
        pytest.param("2027-01-13T02:00Z", "7d", "2027-01-06T00:00-07:00", id="7d"),
        pytest.param("2027-01-13T02:00Z", "30d", "2026-12-14T00:00-07:00", id="30d"),
        pytest.param("2027-01-13T07:00Z", "today", "2027-01-13T00:00-07:00", id="local-midnight"),
        pytest.param("2027-03-14T23:30-06:00", "today", "2027-03-14T00:00-07:00", id="23-hour-day"),
        pytest.param("2027-03-16T12:00-06:00", "7d", "2027-03-10T00:00-07:00", id="dst-start"),
        pytest.param("2027-11-07T23:30-07:00", "today", "2027-11-07T00:00-06:00", id="25-hour-day"),
        pytest.param("2027-11-09T12:00-07:00", "7d", "2027-11-03T00:00-06:00", id="dst-end"),
    ],
)
def test_period_starts_at_local_midnight(rep, get_dashboard_at, now, period, expected_start):
    create_knocks(rep, [expected_start, now])
    create_knock(rep, created_at=datetime.fromisoformat(expected_start) - ONE_SECOND)

    assert get_dashboard_at(now, period)["knockCount"] == 2


@pytest.mark.parametrize(
    ("last_second", "next_midnight"),
    [
        ("2027-01-12T23:59:59-07:00", "2027-01-13T00:00-07:00"),
        ("2027-03-14T23:59:59-06:00", "2027-03-15T00:00-06:00"),
        ("2027-11-07T23:59:59-07:00", "2027-11-08T00:00-07:00"),
    ],
)
def test_daily_series_splits_at_local_midnight(rep, get_dashboard_at, last_second, next_midnight):
    create_knocks(rep, [last_second, next_midnight])

    dashboard = get_dashboard_at(next_midnight, "7d")

    expected_counts = {last_second[:10]: 1, next_midnight[:10]: 1}
    assert get_nonzero_knock_counts(dashboard, "date") == expected_counts


@pytest.mark.parametrize(
    ("timestamps", "expected_counts"),
    [
        (["2027-01-12T09:59-07:00", "2027-01-12T19:00-07:00"], {9: 1, 19: 1}),
        (["2027-03-14T01:59-07:00", "2027-03-14T03:00-06:00"], {1: 1, 3: 1}),
        (["2027-11-07T01:30-06:00", "2027-11-07T01:30-07:00"], {1: 2}),
    ],
)
def test_hourly_series_uses_wall_clock_hours(rep, get_dashboard_at, timestamps, expected_counts):
    create_knocks(rep, timestamps)

    dashboard = get_dashboard_at(timestamps[-1], "today")

    assert get_nonzero_knock_counts(dashboard, "hour") == expected_counts


@pytest.mark.parametrize(("period", "expected_length"), [("today", 24), ("7d", 7), ("30d", 30)])
def test_time_series_includes_points_without_activity(rep_client, period, expected_length):
    assert len(get_dashboard(rep_client, period=period)["timeSeries"]) == expected_length
