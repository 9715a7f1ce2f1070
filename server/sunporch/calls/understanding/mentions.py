"""Finds every reference to a time or to an offered slot in an utterance."""

import re
from collections.abc import Callable, Sequence
from datetime import date, datetime
from functools import partial

from sunporch.calls.understanding.clock_mentions import (
    CLOCK_EXPRESSION,
    DAY_PART_EXPRESSION,
    read_clock_expression,
    read_day_part_expression,
)
from sunporch.calls.understanding.day_mentions import DAY_EXPRESSION, WEEKDAY, read_day_expression
from sunporch.calls.understanding.numbers import replace_number_words
from sunporch.calls.understanding.text import (
    apply_rules,
    compile_phrases,
    compile_rules,
    normalize_utterance,
    remove_visit_instructions,
)
from sunporch.calls.understanding.time_filter import Mention, TimeFilter

# The filter for "the third one" when two slots were offered. It matches no slot.
NONEXISTENT_POSITION = TimeFilter(dates=frozenset({date.min}))

_CONNECTOR = re.compile(r"(?: (?:at|on|in|is|the|of|one|slot|for|sometime|anytime))* ")
_WORD_BEFORE_NUMBER = (
    r"(?:at|number|option|around|after|before|between|from|until|about|do|or|to)\b"
)
_REWRITE_RULES = compile_rules(
    (r"(day|morrow|morning|noon|evening|night|week|end|oclock|[ap]m|\d|st|nd|rd|th)'s\b", r"\1 is"),
    # "One" is a pronoun in "the Thursday one", and a number in "Thursday at one".
    (
        r"\b((?:the|that|this|your|which|whichever|either|neither|any|another|a|1st|2nd|3rd|last"
        rf"|middle|\w+est|{WEEKDAY})"
        rf"(?:(?: [\w:]+){{0,2}}? (?!{_WORD_BEFORE_NUMBER})[\w:]+)??) 1\b"
        r"(?![: ]\d\d| pm| oclock)",
        r"\1 one",
    ),
    (r"\b(?:out )?of (?:the|those|these) [23]\b(?![: ]\d)|(?<=\ball) 3\b", ""),
    (r"\bnoon(?:ish| ?time)?\b", "12 pm"),
    (r"\b12 12 pm\b", "12 pm"),
    (
        r"\b(?:not (?:\w+ ){1,2}any\w*(?: \w+)?|nothing(?: \w+)?) (?:but|except|other than)\b",
        "only",
    ),
    (r"\bnot (?:have to )?(?:work|start|leave|go in)(?: work)? (?:until|till?)\b", "only before"),
    (r"\b(?:not(?: \w+){0,3}|nothing) (?:before|until|till?) (?=\d)", "only from "),
    (
        r"\b(?:i|we|s?he|my \w+) (?:gets?|am|are|is|(?:will|can|should) be) (?:off|home|done|back)"
        r"(?: (?:from |with )?work| the \w+)? (?:at|by|around) (?=\d)",
        "only from ",
    ),
    (r"\bnot (?:free|available|home) (?:until|till?)\b", "only"),
    (r"\bno (?=\w+days|mornings|afternoons|evenings|weekends)", "not "),
    (
        r"\b(?:any|all|either|every)\w*(?: \w+){0,3} but"
        rf"(?= (?:the \w+(?: one)?|{WEEKDAY}|tomorrow)$)",
        "except",
    ),
    (r", please$", " please"),
    (r"\b100 percent\b", "definitely"),
    (r"\b(\d\d?) 31\b", r"\1 30 one"),
    (r"\btonight\b", "today evening"),
    (r"\bthis (?=morning|afternoon|evening)", "today "),
    (r"\bwork days\b", "work during the day"),
    (r"(?<!from )\b(\d\d?) to (\d\d?)\b", r"from \1 to \2"),
    (r"\bgood (?:morning|afternoon|evening)\b", ""),
)
_POSITION_EXPRESSION = compile_phrases(
    r"(?:(?:option|number|choice|slot|press|pressed) |#)(?P<number>[1-3])",
    r"(?<!call )(?<!text )(?<!me )(?P<ordinal>[1-3])(?:st|nd|rd)"
    r"(?! thing| of all| thought| to last| week| 2\b)",
    r"(?P<first>earliest|soonest|(?:the|that) (?:earlier|early|sooner)(?! morning| afternoon| eve)"
    r"|former|as (?:soon|early) as (?:possible|you can)|asap)",
    r"(?P<pair>1st|last) 2",
    r"(?P<middle>middle(?! of))",
    r"(?P<last>(?<!to )last(?! week| year| guy| company| name)"
    r"|latest|latter|final|f[au]rthest|(?:the|that) later?(?! morning| after))",
)


def normalize_time_utterance(utterance: str) -> str:
    """Normalize an utterance for find_mentions."""
    text = remove_visit_instructions(normalize_utterance(utterance))
    text = replace_number_words(re.sub(r"(?<!fin)(?<!w)ish\b", "", text))
    return apply_rules(_REWRITE_RULES, text)


def find_mentions(text: str, offered_slots: Sequence[datetime], today: date) -> list[Mention]:
    """Return the time references in order. Adjacent parts ("Friday at 5") form one reference."""
    readers: list[tuple[re.Pattern[str], Callable[[re.Match[str]], TimeFilter]]] = [
        (DAY_EXPRESSION, partial(read_day_expression, today=today)),
        (_POSITION_EXPRESSION, partial(_read_position, offered_slots=offered_slots)),
        (CLOCK_EXPRESSION, read_clock_expression),
        (DAY_PART_EXPRESSION, read_day_part_expression),
    ]
    mentions = []
    unread_text = text
    for pattern, read_expression in readers:
        matches = pattern.finditer(unread_text)
        mentions += [Mention(*match.span(), read_expression(match)) for match in matches]
        unread_text = pattern.sub(lambda match: "*" * len(match[0]), unread_text)
    return _join_adjacent(sorted(mentions, key=lambda mention: mention.start), text)


def _read_position(match: re.Match[str], offered_slots: Sequence[datetime]) -> TimeFilter:
    if match["first"]:
        starts = offered_slots[:1]
    elif match["pair"]:
        starts = offered_slots[:2] if match["pair"] == "1st" else offered_slots[-2:]
    elif match["middle"]:
        starts = offered_slots[1:-1]
    elif match["last"]:
        starts = offered_slots[-1:]
    else:
        position = int(match["number"] or match["ordinal"])
        starts = offered_slots[position - 1 : position]
    return TimeFilter(starts=frozenset(starts)) if starts else NONEXISTENT_POSITION


def _join_adjacent(mentions: list[Mention], text: str) -> list[Mention]:
    joined: list[Mention] = []
    for mention in mentions:
        previous = joined[-1] if joined else None
        if (
            previous
            and _CONNECTOR.fullmatch(text[previous.end : mention.start])
            and previous.time_filter.is_complement_of(mention.time_filter)
        ):
            time_filter = previous.time_filter | mention.time_filter
            joined[-1] = Mention(previous.start, mention.end, time_filter)
        else:
            joined.append(mention)
    return joined
