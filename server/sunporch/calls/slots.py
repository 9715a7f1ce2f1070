"""Computes the bookable appointment start times."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sunporch.appointments.models import DEFAULT_DURATION

MIN_NOTICE = timedelta(hours=2)
MAX_NOTICE = timedelta(days=14)
SLOT_INTERVAL = timedelta(minutes=30)

Interval = tuple[datetime, datetime]


@dataclass(frozen=True)
class WorkingHours:
    iso_weekdays: Collection[int]
    start: time
    end: time
    zone: ZoneInfo


def list_free_slots(
    hours: WorkingHours, busy_intervals: Sequence[Interval], now: datetime
) -> list[datetime]:
    """Return every bookable start time, in order and in the zone of `hours`."""
    today = now.astimezone(hours.zone).date()
    days = (today + timedelta(days=offset) for offset in range(MAX_NOTICE.days + 1))
    earliest_start, latest_start = now + MIN_NOTICE, now + MAX_NOTICE
    return [
        start.astimezone(hours.zone)
        for day in days
        if day.isoweekday() in hours.iso_weekdays
        for start in _generate_day_slots(day, hours, busy_intervals)
        if earliest_start <= start <= latest_start
    ]


def _generate_day_slots(
    day: date, hours: WorkingHours, busy_intervals: Sequence[Interval]
) -> Iterator[datetime]:
    # Arithmetic in UTC skips the hour that a daylight-saving change removes.
    work_start = datetime.combine(day, hours.start, hours.zone).astimezone(UTC)
    work_end = datetime.combine(day, hours.end, hours.zone).astimezone(UTC)
    conflicts = [
        (start, end) for start, end in busy_intervals if start < work_end and end > work_start
    ]
    slot_start = work_start + -timedelta(minutes=hours.start.minute) % SLOT_INTERVAL
    while (slot_end := slot_start + DEFAULT_DURATION) <= work_end:
        if not any(start < slot_end and end > slot_start for start, end in conflicts):
            yield slot_start
        slot_start += SLOT_INTERVAL
