"""Expressions that name days: "tomorrow", "next Thursday", "the 14th", "the weekend"."""

import re
from collections.abc import Iterable
from datetime import date, timedelta

from sunporch.calls.understanding.text import compile_phrases
from sunporch.calls.understanding.time_filter import TimeFilter

_WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
_MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]

WEEKDAY = r"(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|mon|tues?|weds?|thu(?:rs?)?|fri)"
MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept(?:ember)?"
    r"|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
_ORDINAL_SUFFIX = r"(?:st|nd|rd|th)"
_DAY_OFFSETS = {
    r"a week from tomorrow": 8,
    r"a week from (?:today|now)|in a week": 7,
    r"(?:the )?day after tomorrow|in 2 days|2 days from (?:now|today)": 2,
    r"tomorrows?": 1,
    r"todays?": 0,
}
_WEEKDAY_GROUPS = {
    r"weekends?": {5, 6},
    r"week ?days?|during the week": {0, 1, 2, 3, 4},
    r"later? in the week": {3, 4},
    r"end of the week": {4},
    r"(?:early|earlier|start|beginning) (?:in|of) the week": {0, 1},
    r"mid ?week|middle of the week": {2},
}
_WEEK_OFFSETS = {
    r"week after next|in (?:2|a couple(?: of)?) weeks|2 weeks from now": 2,
    r"(?:next|following) week|week after": 1,
    r"this week|all week|(?:the |this )whole week|rest of the week": 0,
}

# Without a month or a weekday, "the 1st" to "the 3rd" are positions in the offer.
DAY_EXPRESSION = compile_phrases(
    rf"(?P<month>{MONTH}) (?:the )?(?P<day_after_month>\d\d?){_ORDINAL_SUFFIX}?",
    rf"(?P<day_before_month>\d\d?){_ORDINAL_SUFFIX} of (?P<trailing_month>{MONTH})",
    r"(?P<month_number>\d\d?)/(?P<day_after_slash>\d\d?)",
    rf"(?P<first_weekday>{WEEKDAY}) (?:through|thru) (?P<last_weekday>{WEEKDAY})",
    rf"(?:(?P<next>next|following|a week from) )?(?P<weekday>{WEEKDAY})"
    rf"(?: the (?P<day_after_weekday>\d\d?){_ORDINAL_SUFFIX}(?! one| option| of))?",
    rf"(?P<day>[4-9]|[123]\d){_ORDINAL_SUFFIX}(?! one| option)",
    *_DAY_OFFSETS,
    *_WEEKDAY_GROUPS,
    *_WEEK_OFFSETS,
)
_DAY_GROUP_NAMES = [name for name in DAY_EXPRESSION.groupindex if name.startswith("day")]


def read_day_expression(match: re.Match[str], today: date) -> TimeFilter:
    """Convert a match of DAY_EXPRESSION."""
    if match["first_weekday"]:
        first, last = (
            _WEEKDAYS.index(match[name][:3]) for name in ("first_weekday", "last_weekday")
        )
        offsets = range((last - first) % 7 + 1)
        return TimeFilter(weekdays=frozenset((first + offset) % 7 for offset in offsets))
    day_of_month = next((int(match[name]) for name in _DAY_GROUP_NAMES if match[name]), None)
    if match["weekday"] or day_of_month is not None:
        weekdays = [_WEEKDAYS.index(match["weekday"][:3])] if match["weekday"] else []
        if day_of_month is None:
            dates = _get_week_dates(today, 1) if match["next"] else frozenset()
        else:
            dates = frozenset({_find_next_date(today, day_of_month, _read_month(match))})
        return TimeFilter(dates=dates, weekdays=frozenset(weekdays))
    if pattern := _find_pattern(_DAY_OFFSETS, match[0]):
        return TimeFilter(dates=frozenset({today + timedelta(days=_DAY_OFFSETS[pattern])}))
    if pattern := _find_pattern(_WEEKDAY_GROUPS, match[0]):
        return TimeFilter(weekdays=frozenset(_WEEKDAY_GROUPS[pattern]))
    week_offset = _WEEK_OFFSETS[_find_pattern(_WEEK_OFFSETS, match[0])]
    return TimeFilter(dates=_get_week_dates(today, week_offset))


def _find_pattern(patterns: Iterable[str], text: str) -> str:
    return next((pattern for pattern in patterns if re.fullmatch(pattern, text)), "")


def _read_month(match: re.Match[str]) -> int | None:
    if month_name := match["month"] or match["trailing_month"]:
        return _MONTHS.index(month_name[:3]) + 1
    return int(match["month_number"]) if match["month_number"] else None


def _find_next_date(today: date, day_of_month: int, month: int | None) -> date:
    """Return date.max, which no slot matches, for a date that does not exist."""
    dates = (today + timedelta(days=offset) for offset in range(366))
    return next(
        (day for day in dates if day.day == day_of_month and month in (None, day.month)), date.max
    )


def _get_week_dates(today: date, week_offset: int) -> frozenset[date]:
    monday = today + timedelta(days=7 * week_offset - today.weekday())
    return frozenset(monday + timedelta(days=offset) for offset in range(7))
