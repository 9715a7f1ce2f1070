from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from sunporch.sequences.send_window import get_earliest_send_time, is_in_send_window

NEW_YORK = ZoneInfo("America/New_York")


@pytest.mark.parametrize(
    ("instant", "expected_time"),
    [
        ("2027-01-08T07:59:59-05:00", "2027-01-08T08:00:00-05:00"),
        ("2027-01-08T08:00:00-05:00", "2027-01-08T08:00:00-05:00"),
        ("2027-01-08T19:59:59-05:00", "2027-01-08T19:59:59-05:00"),
        ("2027-01-08T20:00:00-05:00", "2027-01-09T08:00:00-05:00"),
        pytest.param("2027-03-13T21:00:00-05:00", "2027-03-14T08:00:00-04:00", id="DST starts"),
        pytest.param("2027-11-06T21:00:00-04:00", "2027-11-07T08:00:00-05:00", id="DST ends"),
    ],
)
def test_get_earliest_send_time_defers_to_next_window(instant, expected_time):
    send_time = get_earliest_send_time(datetime.fromisoformat(instant), NEW_YORK)

    assert send_time == datetime.fromisoformat(expected_time)


@seed(1)
@given(offset=st.timedeltas(timedelta(0), timedelta(days=730)), zone=st.timezones())
def test_earliest_send_time_is_in_window_in_every_zone(offset, zone):
    instant = datetime(2027, 1, 1, tzinfo=UTC) + offset

    send_time = get_earliest_send_time(instant, zone)

    assert is_in_send_window(send_time, zone)
    assert timedelta(0) <= send_time - instant <= timedelta(hours=14)
