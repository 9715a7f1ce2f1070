"""The caller's response to an offer of appointment times."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from functools import reduce
from operator import or_

from sunporch.calls.understanding.corrections import split_corrections
from sunporch.calls.understanding.day_mentions import MONTH
from sunporch.calls.understanding.mentions import (
    NONEXISTENT_POSITION,
    find_mentions,
    normalize_time_utterance,
)
from sunporch.calls.understanding.stance import UNAVAILABILITY, Stance, find_stances
from sunporch.calls.understanding.text import (
    DEFERRAL,
    OPENING_FILLER,
    UNCERTAINTY,
    compile_phrases,
)
from sunporch.calls.understanding.time_filter import (
    MINUTES_PER_DAY,
    Mention,
    TimeFilter,
    get_minute_of_day,
)


@dataclass(frozen=True)
class SlotRequest:
    """A request for a new offer. `preferred.starts` narrows the previous offer."""

    preferred: TimeFilter = field(default_factory=TimeFilter)
    rejected: tuple[TimeFilter, ...] = ()

    @property
    def has_preference(self) -> bool:
        return self.preferred != TimeFilter()

    def matches_slot(self, start: datetime) -> bool:
        return self.preferred.matches_slot(start) and not self.rejects_slot(start)

    def rejects_slot(self, start: datetime) -> bool:
        return any(time_filter.matches_slot(start) for time_filter in self.rejected)

    def list_declined_slots(self, offered_slots: Sequence[datetime]) -> list[datetime]:
        """A request that names no time ("none of those") declines the whole offer."""
        names_no_time = self == SlotRequest()
        return [slot for slot in offered_slots if names_no_time or not self.matches_slot(slot)]


_KEYPAD_DIGIT = re.compile(r"\s*([0-9])#?\s*")
_BARE_NUMBER = re.compile(r"(?<!at )(?<!the )[1-3]")
_PROPOSAL = compile_phrases(
    r"instead|(?:how|what) about|(?:can|could) (?:you|we|s?he|they|some\w+)|come|around|only",
    r"(?:got|have|there|need) (?:any|some)\w*|do you (?:have|do|work)|you got",
    r"look like|open|your next",
)
_CLARIFYING_QUESTION = compile_phrases(
    r"what (?:time|day|date) (?:was|is|on|did)|did you say|was (?:that|it)|is that (?:this|next)",
    r"(?:what|when|which) (?:was|is) the|how (?:long|much)|again|^is \w+ the \d+\w\w|am or pm",
    r"^(?:is|was|what is) (?!there"
    r"|.*(?:ok|okay|alright|good|open|available|possible|option|free$))\w+",
    r"at what time|when$|^(?:no,? )?the other one$",
)
_OTHER_TIMES_REQUEST = compile_phrases(
    UNAVAILABILITY.pattern,
    r"none|no|nope|nah|else|others?|another|different|more (?:options|times)|alternatives?",
    r"later|earlier|sooner|further out|during \w+|shifts?|after (?!all)\w+|all (?:\w+ ){0,2}days",
    rf"weeks?|months?|{MONTH}(?! i)|spring|summer|fall|winter|next year",
    r"is that all|keep going|(?:any|me) more",
)
_ALTERNATIVE_REQUEST = compile_phrases(
    r"else|another|different|(?:any|some) other|(?:none|neither) of th(?:ose|em)$",
    r"(?<!the )(?<!that )(?<!or )(?:later|earlier)(?! in| than| one| is)",
)
_REASON = re.compile(r"^.+ so\b(?! that| much|,? ?$)|\b(?:because|since|cause|as long as) [^,]*")
_REMAINING_SLOT = compile_phrases(
    r"the (?:other|remaining) (?:one|day)(?: is (?:fine|good|okay)| works| then| please|$)"
)
_INDIFFERENCE = compile_phrases(
    r"whichever|whatever|whenever|not (?:really )?(?:matter|care|mind|picky)|no preference",
    r"you (?:pick|choose|decide)|up to you",
    r"^(?:any|either|all|they (?:are )?all)(?: \w+){0,3} (?:works?|fine|good|okay)$",
)
_RELATIVE_TIME = compile_phrases(
    r"(?<!not )(?:(?P<later>later)|earlier)(?=$|,| please| than| that day)"
)


def parse_slot_choice(
    utterance: str, offered_slots: Sequence[datetime], today: date
) -> datetime | SlotRequest | None:
    """Return the offered slot that the caller chose, or their request for other times.

    `offered_slots` and `today` must be in the team's time zone.
    """
    if keypad_match := _KEYPAD_DIGIT.fullmatch(utterance):
        return dict(enumerate(offered_slots, start=1)).get(int(keypad_match[1]))
    text = OPENING_FILLER.sub("", normalize_time_utterance(utterance))
    if any(pattern.search(text) for pattern in (UNCERTAINTY, DEFERRAL, _CLARIFYING_QUESTION)):
        return None
    corrected_text = split_corrections(text)[-1]
    if find_mentions(corrected_text, offered_slots, today):
        text = corrected_text
    mentions = find_mentions(text, offered_slots, today)
    if not mentions:
        return _resolve_general_request(text, offered_slots)
    return _resolve_mentions(text, mentions, offered_slots)


def find_relative_request(text: str, offered_slots: Sequence[datetime]) -> SlotRequest | None:
    """Read "later" or "earlier" in normalized `text` as a time of day, if one day was offered."""
    match = _RELATIVE_TIME.search(text)
    if match is None or offered_slots[0].date() != offered_slots[-1].date():
        return None
    if match["later"]:
        minutes = range(get_minute_of_day(offered_slots[-1]) + 1, MINUTES_PER_DAY)
    else:
        minutes = range(get_minute_of_day(offered_slots[0]))
    return SlotRequest(TimeFilter(clock_ranges=frozenset({minutes})))


def _resolve_general_request(text: str, offered_slots: Sequence[datetime]) -> SlotRequest | None:
    """Read a reply that names no time. A caller with no preference is offered the first slot."""
    if _INDIFFERENCE.search(text):
        return SlotRequest(TimeFilter(starts=frozenset(offered_slots[:1])))
    if _OTHER_TIMES_REQUEST.search(text):
        return find_relative_request(text, offered_slots) or SlotRequest()
    return None


def _resolve_mentions(
    text: str, mentions: list[Mention], offered_slots: Sequence[datetime]
) -> datetime | SlotRequest | None:
    groups = _group_by_stance(text, mentions)
    accepted = groups[Stance.ACCEPTED] + groups[Stance.NAMED]
    rejected, unknown = groups[Stance.REJECTED], groups[Stance.UNKNOWN]
    if NONEXISTENT_POSITION in accepted:
        return None
    # A bare time after one of unknown stance may continue it: "I'm teaching Wednesday, Thursday".
    if unknown and not groups[Stance.ACCEPTED] and mentions[0].time_filter not in accepted:
        return _resolve_unknown_times(text, accepted + unknown, offered_slots)
    number_match = _BARE_NUMBER.fullmatch(text, mentions[0].start, mentions[-1].end)
    if number_match and accepted and len(offered_slots) > 1 and not _PROPOSAL.search(text):
        return _resolve_bare_number(int(number_match[0]), accepted[0], offered_slots)
    if _ALTERNATIVE_REQUEST.search(text):
        rejected.append(TimeFilter(starts=frozenset(offered_slots)))
    elif _REMAINING_SLOT.search(text):
        accepted.append(TimeFilter(starts=frozenset(offered_slots)))
    choice = _resolve_filters(accepted, rejected, offered_slots)
    # A clause of unknown stance ("I'm teaching Thursday") matters only if it covers the choice.
    if isinstance(choice, datetime) and any(item.matches_slot(choice) for item in unknown):
        return None
    return choice


def _resolve_unknown_times(
    text: str, time_filters: list[TimeFilter], offered_slots: Sequence[datetime]
) -> SlotRequest | None:
    """Days that cover the whole offer are a conflict. Times outside it may be a proposal."""
    conflict = SlotRequest(rejected=tuple(time_filters))
    covered_slots = list(filter(conflict.rejects_slot, offered_slots))
    if not covered_slots and _PROPOSAL.search(text):
        return SlotRequest(reduce(or_, time_filters))
    has_days = all(time_filter.has_days for time_filter in time_filters)
    return conflict if has_days and len(covered_slots) == len(offered_slots) > 1 else None


def _group_by_stance(text: str, mentions: list[Mention]) -> dict[Stance, list[TimeFilter]]:
    """A reason ("I get off at five, so Friday") can reject a time but does not choose one."""
    reason_spans = [range(*match.span()) for match in _REASON.finditer(text)]
    reasons = [item for item in mentions if any(item.start in span for span in reason_spans)]
    groups: dict[Stance, list[TimeFilter]] = {stance: [] for stance in Stance}
    for mention, stance in zip(mentions, find_stances(text, mentions), strict=True):
        if stance is Stance.REJECTED or mention not in reasons or reasons == mentions:
            groups[stance].append(mention.time_filter)
    return groups


def _resolve_bare_number(
    number: int, clock_filter: TimeFilter, offered_slots: Sequence[datetime]
) -> datetime | None:
    """Read "two" as the second slot or as 2 PM, unless these are different slots."""
    starts = {
        *offered_slots[number - 1 : number],
        *filter(clock_filter.matches_slot, offered_slots),
    }
    return starts.pop() if len(starts) == 1 else None


def _resolve_filters(
    accepted: list[TimeFilter], rejected: list[TimeFilter], offered_slots: Sequence[datetime]
) -> datetime | SlotRequest | None:
    request = SlotRequest(reduce(or_, accepted, TimeFilter()), tuple(rejected))
    starts = list(filter(request.matches_slot, offered_slots)) if accepted else []
    if len(starts) > 1:
        return SlotRequest(TimeFilter(starts=frozenset(starts)))
    if starts and all(time_filter.matches_slot(starts[0]) for time_filter in accepted):
        return starts[0]
    # A position that contradicts the rest ("the first one, Thursday") is not a request.
    return None if request.preferred.starts else request
