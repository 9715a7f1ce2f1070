"""The hours during which sequence steps may be sent, in a team's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

WINDOW_START = time(8)
WINDOW_END = time(20)


def is_in_send_window(instant: datetime, zone: ZoneInfo) -> bool:
    return WINDOW_START <= instant.astimezone(zone).time() < WINDOW_END


def get_window_start(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, WINDOW_START, zone).astimezone(UTC)


def get_next_window_start(instant: datetime, zone: ZoneInfo) -> datetime:
    """Return the first 08:00 in `zone` that is later than `instant`."""
    day = instant.astimezone(zone).date()
    window_start = get_window_start(day, zone)
    return window_start if window_start > instant else get_window_start(day + timedelta(1), zone)


def get_earliest_send_time(instant: datetime, zone: ZoneInfo) -> datetime:
    return instant if is_in_send_window(instant, zone) else get_next_window_start(instant, zone)
