"""The caller's response to "Shall I book it?"."""

import re
from collections.abc import Sequence
from datetime import date, datetime

from sunporch.calls.understanding.corrections import split_corrections
from sunporch.calls.understanding.mentions import (
    NONEXISTENT_POSITION,
    find_mentions,
    normalize_time_utterance,
)
from sunporch.calls.understanding.slot_choice import (
    SlotRequest,
    find_relative_request,
    parse_slot_choice,
)
from sunporch.calls.understanding.stance import AVAILABILITY_IDIOM
from sunporch.calls.understanding.text import (
    DEFERRAL,
    OPENING_FILLER,
    compile_phrases,
    normalize_utterance,
)
from sunporch.calls.understanding.yes_no import KEYPAD_ANSWERS, parse_yes_no

CONFIRMATION_QUESTION = "Shall I book it?"

_CONSENT = compile_phrases(
    r"(?:book|do|schedule|take|confirm|lock|set) (?:it|that|this|me)",
    r"go (?:right )?(?:ahead|for it)",
    r"works|(?:will|would|should) (?:work|do)|please do(?! not)|^please(?=$| and)|confirm\w*",
    r"^(?:ok|okay|alright),? thank\w*|see (?:you|ya|them|him|her)|i am in$|might as well|^you may$",
    r"(?:put|sign|count|pencil) (?:me|us)|(?:it is a )?deal|sounds like a plan|it is a date",
    r"will be (?:here|there|home)|that is (?:it|the one|what i want)|looking forward|awesome|cool",
    r"wonderful|lovely|fantastic|super|terrific",
    r"by all means|let us go|suits me|can make (?:it|that)",
    r"would (?:like|love|appreciate) that|go on",
    r"(?:put|get) it (?:on|in) the (?:calendar|books)|make it happen",
)
_OBJECTION = compile_phrases(
    r"stop(?! by)|hang up|cancel|change|reschedule|switch|(?:move|push) (?:it|that)|different",
    r"another|instead|never ?mind|forget (?:it|that)|scratch that|(?<!you )later|earlier|sooner",
    r"other|changed my|too (?:early|late|soon)|busy|conflict|hold off|pass|skip|out of town",
    r"something else|(?:i|we) (?:have to |have |am |are |will be )?(?:at )?work(?:ing)?|myself",
    r"(?:i|we) have (?:plans|an? (?:[\w']+ )?(?:appointment|meeting))|no need(?! to ask)",
    r"(?:us|will|rather|to|should|we) wait",
)
_RESERVATION = compile_phrases(
    r"not|never|but|wait|unless|only if|as long as|although|though|except|probably|maybe|might",
    r"before (?:that|you|we)|forgot|how|what|who|question",
    r"(?:i am|we are) (?:good|fine|okay|ok|all set)(?! with| to go| for)",
    r"(?<!is )(?<!all )(?<!go )right,? (?:my|i|we|so)",
    r"(?:is|does|will) (?:it|this|there) (?:free|cost|a|any)",
)
_QUESTION = compile_phrases(
    r"what|how (?!about)\w+|can i (?:cancel|reschedule|change it) (?:later|if)"
)
_NEGATED_TEXT = re.compile(r"\b(?:not|never)\b[^,]*$")
_EXPLICIT_CONSENT = compile_phrases(r"yes|yeah|yep|book it|go ahead")
_FINAL_CONSENT = compile_phrases(r"(?<!not )(?:yes|go ahead)(?:,? (?:and )?book it| please)?$")
_UNCONTRASTED_YES = re.compile(
    r"(?:yes|yep|yup)\b(?!.*\b(?:but|no|not|wait|actually|except|oh|sorry)\b)"
)
_REFUSAL = compile_phrases(r"no(?! need)|nope|nah|not (?:yet|(?:right )?now)")


def parse_confirmation(utterance: str, slot: datetime, today: date) -> bool | SlotRequest | None:
    """Return True only for unreserved consent to `slot`, and a request if another time is named."""
    full_text = normalize_utterance(utterance)
    if full_text in KEYPAD_ANSWERS:
        return KEYPAD_ANSWERS[full_text]
    text = split_corrections(full_text)[-1]
    is_corrected = text != full_text

    mentions = find_mentions(normalize_time_utterance(text), [], today)
    # A position ("I meant the first one") refers to the earlier offer, and never to `slot`.
    if any(mention.time_filter == NONEXISTENT_POSITION for mention in mentions):
        return False if is_corrected or _REFUSAL.search(text) else None
    answer = _read_named_time(utterance, slot, today) if mentions else _read_answer(text)
    if answer is False:
        return None if _FINAL_CONSENT.search(text) else find_relative_request(text, [slot]) or False
    # What follows "wait" or "no, actually" must be more than "okay" or "please".
    is_weak_correction = is_corrected and not _EXPLICIT_CONSENT.search(text)
    return None if answer is True and (is_weak_correction or _has_reservation(text)) else answer


def find_changed_choice(
    utterance: str, slot: datetime, previous_offer: Sequence[datetime], today: date
) -> datetime | None:
    """Return the slot of `previous_offer` that the caller now chooses in place of `slot`."""
    mentions = find_mentions(normalize_time_utterance(utterance), previous_offer, today)
    # A time of day alone ("make it two") refers to the day of `slot`.
    if not any(item.time_filter.has_days or item.time_filter.starts for item in mentions):
        return None
    choice = parse_slot_choice(utterance, previous_offer, today)
    return choice if isinstance(choice, datetime) and choice != slot else None


def _read_named_time(utterance: str, slot: datetime, today: date) -> bool | SlotRequest | None:
    choice = parse_slot_choice(utterance, [slot], today)
    text = OPENING_FILLER.sub("", normalize_utterance(utterance))
    if isinstance(choice, SlotRequest):
        # "It's next week that I'm away" neither rejects `slot` nor proposes another time.
        is_unrelated = choice.matches_slot(slot) or _UNCONTRASTED_YES.match(text)
        return None if choice.rejected and is_unrelated else choice
    if choice is None:
        return None
    return None if _REFUSAL.search(_remove_idioms(text)) else True


def _read_answer(text: str) -> bool | None:
    if DEFERRAL.search(text) or _QUESTION.match(text):
        return False if _REFUSAL.search(text) else None
    answer = parse_yes_no(_CONSENT.sub(_replace_consent, text), CONFIRMATION_QUESTION)
    return False if answer is None and _OBJECTION.search(_remove_idioms(text)) else answer


def _has_reservation(text: str) -> bool:
    return any(pattern.search(_remove_idioms(text)) for pattern in (_OBJECTION, _RESERVATION))


def _remove_idioms(text: str) -> str:
    return AVAILABILITY_IDIOM.sub("", _CONSENT.sub(_replace_consent, text))


def _replace_consent(match: re.Match[str]) -> str:
    is_negated = _NEGATED_TEXT.search(match.string[: match.start()])
    return match[0] if is_negated else "yes"
