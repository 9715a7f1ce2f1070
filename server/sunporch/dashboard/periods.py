"""Periods are calendar days in the team's time zone, today included."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from sunporch.clock import get_current_time

HOURS_PER_DAY = 24


class Period(StrEnum):
    TODAY = "today"
    SEVEN_DAYS = "7d"
    THIRTY_DAYS = "30d"


DAY_COUNTS = {Period.TODAY: 1, Period.SEVEN_DAYS: 7, Period.THIRTY_DAYS: 30}


@dataclass(frozen=True)
class PeriodRange:
    bucket_starts: list[datetime]
    """The local start of each point of the time series: an hour for today, otherwise a day."""
    end: datetime
    """Exclusive."""

    @property
    def start(self) -> datetime:
        return self.bucket_starts[0]


def get_period_range(period: Period, zone: ZoneInfo) -> PeriodRange:
    # Arithmetic on a local datetime keeps its wall-clock time across a daylight-saving change.
    today_start = datetime.combine(get_current_time().astimezone(zone).date(), time(), zone)
    if period == Period.TODAY:
        offsets = [timedelta(hours=hour) for hour in range(HOURS_PER_DAY)]
    else:
        offsets = [timedelta(days=day) for day in range(1 - DAY_COUNTS[period], 1)]
    return PeriodRange(
        bucket_starts=[today_start + offset for offset in offsets],
        end=today_start + timedelta(days=1),
    )
