"""A parsed time expression, as a predicate on slots."""

from dataclasses import dataclass, fields
from datetime import date, datetime
from typing import Self

MINUTES_PER_DAY = 24 * 60


def get_minute_of_day(start: datetime) -> int:
    return start.hour * 60 + start.minute


@dataclass(frozen=True)
class TimeFilter:
    """A slot matches if it satisfies one member of every field that is not empty.

    A range holds minutes after midnight. `day_parts` are vague ("afternoon") and `clock_ranges`
    are explicit ("at 2", "after 5").
    """

    starts: frozenset[datetime] = frozenset()
    dates: frozenset[date] = frozenset()
    weekdays: frozenset[int] = frozenset()
    day_parts: frozenset[range] = frozenset()
    clock_ranges: frozenset[range] = frozenset()

    @property
    def has_days(self) -> bool:
        return bool(self.dates or self.weekdays)

    def matches_slot(self, start: datetime) -> bool:
        """Test a slot's start, given in the team's time zone."""
        minute = get_minute_of_day(start)
        return (
            (not self.starts or start in self.starts)
            and (not self.dates or start.date() in self.dates)
            and (not self.weekdays or start.weekday() in self.weekdays)
            and (not self.day_parts or any(minute in part for part in self.day_parts))
            and (not self.clock_ranges or any(minute in span for span in self.clock_ranges))
        )

    def is_complement_of(self, other: Self) -> bool:
        """Return whether both can be parts of one expression, as "Friday" and "next week" can."""
        dates, weekdays = self.dates | other.dates, self.weekdays | other.weekdays
        if dates and weekdays and weekdays.isdisjoint(day.weekday() for day in dates):
            return False
        return not any(
            getattr(self, field.name) and getattr(other, field.name) for field in fields(self)
        )

    def __or__(self, other: Self) -> Self:
        return type(self)(
            *(getattr(self, field.name) | getattr(other, field.name) for field in fields(self))
        )


@dataclass(frozen=True)
class Mention:
    """A time expression and its character offsets in the text."""

    start: int
    end: int
    time_filter: TimeFilter
