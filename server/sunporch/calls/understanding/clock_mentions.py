"""Expressions that name times of day: "5 30", "after 5", "between 1 and 3", "the afternoon"."""

import re

from sunporch.calls.understanding.text import compile_phrases
from sunporch.calls.understanding.time_filter import MINUTES_PER_DAY, TimeFilter

_HOUR = 60
_NOON = 12 * _HOUR
# Without AM or PM, 1 to 7 are in the afternoon or evening.
_FIRST_MORNING_HOUR = 8

_HOURS_BY_DAY_PART = {
    r"early (?:in the )?mornings?": (0, 10.5),
    r"(?:late|mid) ?mornings?": (9.5, 12),
    r"early (?:in the )?afternoons?|(?:right |just )?after lunch": (12, 15.5),
    r"mid ?afternoons?": (14, 16.5),
    r"later? (?:in the )?afternoons?": (15, 18),
    r"mornings?|before lunch|earl(?:y|ier) in the day|1st thing|the am": (0, 12),
    r"(?<!late )(?<!long )lunch ?(?:time|break|hour)?|mid ?day|middle of the day": (11.5, 14),
    r"afternoons?": (12, 17),
    r"later? in the day": (15, 24),
    r"during the day|day ?time|(?:work|business) hours": (0, 17),
    r"after (?:dinner|supper)": (18.5, 24),
    r"evenings?|nights?|after (?:i get off )?work|end of the day": (17, 24),
    r"(?:dinner|supper) ?time": (17, 20),
}
DAY_PART_EXPRESSION = compile_phrases(*_HOURS_BY_DAY_PART)

_TIME = re.compile(
    r"(?:(half|quarter) (past|after|to|till) )?(2[0-3]|[01]?[0-9])(?:[:. ]?([0-5][0-9]))?"
    r"(?: oclock)?(?: ([ap])m| (?:in the|at) (morning|afternoon|evening|night))?"
)
_LOWER_LIMIT = r"after|past|later than"
_UPPER_LIMIT = r"before|by|earlier than|until|till?"
CLOCK_EXPRESSION = compile_phrases(
    rf"(?:between|from) (?P<range_start>{_TIME.pattern})(?: (?:and|to|until|till?) |-)"
    rf"(?P<range_end>{_TIME.pattern})",
    rf"(?:(?P<after>{_LOWER_LIMIT}) |(?P<before>{_UPPER_LIMIT}) |(?P<from>from) )?"
    r"(?:(?<!would )like |(?<!how )(?<!what )about |around )?(?<!other )"
    rf"(?P<time>{_TIME.pattern})(?P<onward> or later| or after| onwards?)?"
    r"(?! (?:hours?|minutes|kids|children|people|jobs|more|of)\b)",
)


def read_day_part_expression(match: re.Match[str]) -> TimeFilter:
    """Convert a match of DAY_PART_EXPRESSION."""
    start_hour, end_hour = next(
        hours for pattern, hours in _HOURS_BY_DAY_PART.items() if re.fullmatch(pattern, match[0])
    )
    return TimeFilter(day_parts=frozenset({range(int(start_hour * _HOUR), int(end_hour * _HOUR))}))


def read_clock_expression(match: re.Match[str]) -> TimeFilter:
    """Convert a match of CLOCK_EXPRESSION."""
    if match["range_start"]:
        minutes = range(_read_minute(match["range_start"]), _read_minute(match["range_end"]))
    elif match["after"]:
        minutes = range(_read_minute(match["time"]) + 1, MINUTES_PER_DAY)
    elif match["from"] or match["onward"]:
        minutes = range(_read_minute(match["time"]), MINUTES_PER_DAY)
    elif match["before"]:
        minutes = range(_read_minute(match["time"]))
    else:
        minute = _read_minute(match["time"])
        minutes = range(minute, minute + 1)
    return TimeFilter(clock_ranges=frozenset({minutes}))


def _read_minute(text: str) -> int:
    fraction, direction, hour_text, minute_text, meridiem, day_part = _TIME.findall(text)[0]
    hour = int(hour_text)
    if meridiem or day_part:
        is_morning = meridiem == "a" or day_part == "morning"
    else:
        is_morning = _FIRST_MORNING_HOUR <= hour < 12
    offset = {"half": 30, "quarter": 15, "": 0}[fraction] * (
        -1 if direction in ("to", "till") else 1
    )
    return hour % 12 * _HOUR + (0 if is_morning else _NOON) + int(minute_text or 0) + offset
