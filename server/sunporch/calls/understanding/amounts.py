"""Numeric answers, such as a monthly bill."""

import re
from dataclasses import dataclass
from enum import IntEnum
from statistics import fmean

from sunporch.calls.understanding.corrections import VALUE_CORRECTION, split_corrections
from sunporch.calls.understanding.numbers import replace_number_words
from sunporch.calls.understanding.text import (
    apply_rules,
    compile_phrases,
    compile_rules,
    normalize_utterance,
)
from sunporch.calls.understanding.topics import is_money_question


class Bound(IntEnum):
    """Where the real amount lies relative to the stated value."""

    BELOW = -1
    EXACT = 0
    ABOVE = 1


@dataclass(frozen=True)
class Amount:
    value: float
    bound: Bound = Bound.EXACT


_NUMBER = re.compile(r"(?<![\w.])[0-9]{1,9}(?:\.[0-9]{1,2})?(?![\w.])")
# A recognizer can write "two fifty" as "$2.50". A lower bill than this is taken as misheard.
_MIN_DOLLAR_AMOUNT = 10

_IDIOM_RULES = compile_rules(
    (r"(?<=\w)(?<!fin)ish\b|\$", ""),
    (r"\bhundo\b", "hundred"),
    (r"\b(\w+) and a half hundred\b", r"\1 fifty"),
    (r"\b((?:one|two|three|four) \w+ty) (?=\w+ hundred)", r"\1 to "),
    (r"\b(?:a )?couple(?: of)? (?=hundred|thousand|grand|years)", "two "),
    (r"\b(?:few|several|many) (?:hundred|thousand)\b", ""),
    (r"\b(\w+) and a quarter\b", r"\1 twenty five"),
    (r"\ba buck (?=\w+ty|ten|\w+teen)", "one "),
    (r"\b(?:last|recent|this|that|the|which|no|good|big|\w+est) one\b(?! hundred| \w+ty)", ""),
    (r"\bone (?:of|sec|second|moment|minute)\b", ""),
    (r"\bgrand\b", "thousand"),
    (r"\bmid (\w+) hundreds\b", r"\1 fifty"),
)
_DIGIT_RULES = compile_rules(
    (r"(?: dollars)?(?: and)? (\d\d) cents", r".\1"),
    (r"\b([1-9])00 ([1-9]\d)\b", r"\1\2"),
    (r"\b([1-9]) (\d) (\d)\b", r"\1\2\3"),
    # A repeated digit is a false start, except in the range "two two fifty".
    (r"\b([1-9]) (?=\1 (?!50)[1-9]\d\b)", ""),
    (r"\b(1?\d)(?:,? |:)([1-9]\d)\b", r"\1\2"),
    (r"\b(\d([05])) (?!50)(\d\2)\b", r"\1 to \3"),
    (r"\b(\d{2,3}) ([1-9]\d)\b(?! (?:in|to|or|dollars|bucks))", r"\1.\2"),
    # One end of a range often omits the hundreds: "two or three hundred", "one fifty or sixty".
    (r"(?<![\d.])([1-9])(?=(?:,? (?:to|or|and|maybe)|,)?[ -][1-9]\d\d\b)", r"\g<1>00"),
    (r"\b(([1-9])[1-9]\d(?:,| or| to) )([2-9]\d)\b(?! in)", r"\1\2\3"),
    (r"\b(\d{3} (?:or|to|and) [2-9])(?=,|$)", r"\g<1>00"),
    (r"\b(\d+)'?s\b", r"\1"),
    # A comma between two amounts joins a range, unless the second has its own qualifier.
    (r"(?<=\d\d), (?=\d{2,3}(?: dollars| bucks)?(?: a month| most months)?(?:,|$))", " to "),
)
_THOUSANDS_SUFFIX = re.compile(r"\b([0-9]{1,3}(?:\.[0-9])?) ?k\b")
_NON_MONETARY_NUMBER = compile_phrases(
    r"\d+ (?:kilowatts?|kwh?|kids|children|people|adults|of us|bed\w*|square|sq|percent|degrees"
    r"|years?|months|weeks?|days?|minutes|seconds|times|cents|panels)",
    r"(?:thermostat|number) (?:\w+ ){1,3}\d+",
    r"\d+%|(?:in|since) (?:19|20)\d\d|24[/ ]7|i am \d\d(?= and|,)",
    r"(?:gas|water)(?: bill)? is (?:\w+ )?\d+|\d+ for (?:gas|water)",
)
_IRRELEVANT_NUMBER = compile_phrases(
    r"(?:not|used to (?:be|pay|run)|give or take|plus or minus|(?:gone|went|jumped|up) from"
    r"|(?:gone|went|is) (?:up|down)(?: by)?)(?: about| around| like)? \d+",
)
_TYPICAL_AMOUNT = compile_phrases(
    r"averag\w+|usually|normally|typically|most months|now|these days|call it|say|more like",
    r"(?:comes|works) out|a month$",
)
_RANGE = re.compile(
    r"\d(?: dollars| bucks| a month)?,?[ -](?:(?:to|or|and|maybe|up|about|like|around|even) )*\d"
    r"|summer|winter|sometimes|some months|high|low|month before"
)
_BOUND_PATTERNS = [
    (compile_phrases(r"(?:no|not|never|rarely)(?: \w+)? (?:\w+ than|over|under) \d+"), Bound.EXACT),
    (compile_phrases(r"(?:under|below|less than|not even|shy of|south of) \d+"), Bound.BELOW),
    (compile_phrases(r"(?:over|above|more than|north of|upwards of) \d+|\d+ plus"), Bound.ABOVE),
]
_MONTHLY = compile_phrases(r"(?:a|per|each|every) month|monthly")
_OTHER_PERIOD = compile_phrases(
    r"year(?:ly)?|annual(?:ly)?|quarter(?:ly)?|week(?:ly)?|income|budget"
)
_AGE_QUESTION = compile_phrases(r"how (?:old|long|many years)|age")
_MONTH_COUNT = re.compile(r"\b([0-9]{1,3}) months?\b")
_CALENDAR_YEAR = re.compile(r"\b(?:19|20)[ .]?\d\d\b")
_MONTH_COUNTS_BY_PERIOD = [
    (compile_phrases(r"(?:a|per|each|every|for the(?: whole)?) year|yearly|annual(?:ly)?"), 12.0),
    (compile_phrases(r"(?:a|per|each|every) quarter|quarterly|every 3 months"), 3.0),
    (compile_phrases(r"every (?:2|other|2nd) months?|bi ?monthly"), 2.0),
    (compile_phrases(r"(?:a|per|each|every) week|weekly"), 12 / 52),
]


def parse_amount(utterance: str, question: str) -> Amount | None:
    """Return the amount in an answer. Two values are a range and give their midpoint."""
    text = _convert_to_digits(normalize_utterance(utterance))
    month_count = _get_month_count(text) if _is_monthly_question(question) else 1
    if _AGE_QUESTION.search(question.lower()):
        text = _convert_to_years(text)
    elif is_money_question(question):
        text = _NUMBER.sub(_remove_implausible_amount, _NON_MONETARY_NUMBER.sub("", text))
    text = _select_relevant_text(_IRRELEVANT_NUMBER.sub("", text))
    values = {float(number) for number in _NUMBER.findall(text)}
    if not (len(values) == 1 or (len(values) == 2 and _RANGE.search(text))):
        return None
    bounds = (bound for pattern, bound in _BOUND_PATTERNS if pattern.search(text))
    bound = next(bounds, Bound.EXACT) if len(values) == 1 else Bound.EXACT
    return Amount(round(fmean(values) / month_count, 2), bound)


def _is_monthly_question(question: str) -> bool:
    """A bill is monthly unless the question names another period."""
    text = question.lower()
    return bool(
        _MONTHLY.search(text) or (is_money_question(text) and not _OTHER_PERIOD.search(text))
    )


def _convert_to_years(text: str) -> str:
    """Convert months to years, and remove calendar years, which are not ages."""
    text = _CALENDAR_YEAR.sub("", text)
    return _MONTH_COUNT.sub(lambda match: f"{int(match[1]) / 12:.1f}", text)


def _remove_implausible_amount(match: re.Match[str]) -> str:
    return "" if 0 < float(match[0]) < _MIN_DOLLAR_AMOUNT else match[0]


def _convert_to_digits(text: str) -> str:
    text = apply_rules(_DIGIT_RULES, replace_number_words(apply_rules(_IDIOM_RULES, text)))
    return _THOUSANDS_SUFFIX.sub(lambda match: str(round(float(match[1]) * 1000)), text)


def _get_month_count(text: str) -> float:
    month_counts = (count for pattern, count in _MONTH_COUNTS_BY_PERIOD if pattern.search(text))
    return 1 if _MONTHLY.search(text) else next(month_counts, 1)


def _select_relevant_text(text: str) -> str:
    """Keep the last correction and, within it, the clause that gives the typical amount."""
    corrections = [
        part for part in split_corrections(text, VALUE_CORRECTION) if _NUMBER.search(part)
    ]
    text = corrections[-1] if corrections else text
    typical_clauses = [
        clause
        for clause in re.split(r",| but | so ", text)
        if _TYPICAL_AMOUNT.search(clause) and _NUMBER.search(clause)
    ]
    return typical_clauses[-1] if typical_clauses else text
