from dataclasses import replace
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from sunporch.calls.dialogue.offers import select_offer
from sunporch.calls.dialogue.phrases import format_slot
from sunporch.calls.slots import WorkingHours, list_free_slots

ZONE = ZoneInfo("America/Denver")
HOURS = WorkingHours((1, 2, 3, 4, 5, 6), time(9), time(20), ZONE)


def build_time(day, hour, minute=0, month=1):
    return datetime(2027, month, day, hour, minute, tzinfo=ZONE)


NOW = build_time(12, 10).astimezone(UTC)


def test_slots_run_from_2_hours_to_14_days_ahead():
    slots = list_free_slots(HOURS, [], NOW)

    assert (slots[0], slots[-1]) == (build_time(12, 12), build_time(26, 10))


def test_slots_start_on_the_half_hour_and_end_inside_working_hours():
    hours = replace(HOURS, iso_weekdays=(3,), start=time(9, 10), end=time(11, 20))

    assert list_free_slots(hours, [], NOW)[:3] == [
        build_time(13, 9, 30),
        build_time(13, 10),
        build_time(20, 9, 30),
    ]


def test_slot_may_touch_an_appointment_but_not_overlap_it():
    slots = list_free_slots(HOURS, [(build_time(12, 13), build_time(12, 14))], NOW)

    assert slots[:2] == [build_time(12, 12), build_time(12, 14)]


@pytest.mark.parametrize(("month", "day", "utc_hour"), [(3, 15, 15), (11, 8, 16)])
def test_working_hours_follow_a_daylight_saving_change(month, day, utc_hour):
    saturday_night = build_time(day - 2, 23, month=month).astimezone(UTC)

    first_slot = list_free_slots(HOURS, [], saturday_night)[0]

    assert first_slot == datetime(2027, month, day, utc_hour, tzinfo=UTC)


def test_offer_spans_days_and_times_of_day():
    night = build_time(12, 23)

    assert select_offer(list_free_slots(HOURS, [], night), night) == [
        build_time(13, 10),
        build_time(14, 14),
        build_time(15, 17, 30),
    ]


def test_offer_omits_a_slot_that_expires_during_the_call():
    assert select_offer(list_free_slots(HOURS, [], NOW), NOW)[0] == build_time(12, 12, 30)


@seed(5)
@given(st.lists(st.tuples(st.integers(0, 21_000), st.integers(1, 1440)), max_size=30))
def test_no_slot_overlaps_a_busy_interval(offsets_and_durations):
    intervals = [
        (NOW + timedelta(minutes=offset), NOW + timedelta(minutes=offset + duration))
        for offset, duration in offsets_and_durations
    ]

    slots = list_free_slots(HOURS, intervals, NOW)

    assert not any(
        start - timedelta(hours=1) < slot < end for slot in slots for start, end in intervals
    )


@pytest.mark.parametrize(
    ("slot", "expected"),
    [
        (build_time(12, 12), "today at 12 PM"),
        (build_time(13, 10), "tomorrow at 10 AM"),
        (build_time(18, 17, 30), "Monday at 5:30 PM"),
        (build_time(22, 9), "Friday the 22nd at 9 AM"),
    ],
)
def test_slot_is_formatted_for_speech(slot, expected):
    assert format_slot(slot, NOW.date()) == expected
