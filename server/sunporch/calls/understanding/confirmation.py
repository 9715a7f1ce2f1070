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
from sunporch.calls.understanding.stance import AVAILABILITY_IDIOM, Stance, find_stances
from sunporch.calls.understanding.text import (
    DEFERRAL,
    OPENING_FILLER,
    compile_phrases,
    normalize_utterance,
    remove_visit_instructions,
)
from sunporch.calls.understanding.yes_no import KEYPAD_ANSWERS, parse_yes_no

CONFIRMATION_QUESTION = "Shall I book it?"

_CONSENT = compile_phrases(
    r"(?:book|do|schedule|take|confirm|lock|set|reserve) (?:it|that|this|me)",
    r"go (?:right )?(?:ahead|for it)",
    r"works|(?:will|would|should) (?:work|do)|please do(?! not)|^please(?=$|,? and)|confirm\w*",
    r"^(?:ok|okay|alright),? thank\w*|see (?:you|ya|them|him|her)|might as well|^you may$",
    r"(?:put|sign|count|pencil|write) (?:me|us)|(?:it is a )?deal|sounds like a plan|it is a date",
    r"will be (?:here|there|home)|that is (?:it|the one|what i (?:want|said))|looking forward",
    r"cool|the sooner the better|before i (?:forget|change my mind)|if you would",
    r"proceed|^(?:sold|done|very well)$|is a go|be my guest|give it a (?:shot|try|go)",
    r"send (?:him|her|them) (?:on )?(?:over|out)|talked me into it|i am (?:in|down|ready)$",
    r"by all means|let us go|suits me|can make (?:it|that)",
    r"would (?:like|love|appreciate) (?:it|that)|go on",
    r"(?:put|get) it (?:on|in) the (?:calendar|books)|make it (?:happen|official)",
)
_OBJECTION = compile_phrases(
    r"stop(?! by)|hang up|cancel|change|reschedule|switch|(?:move|push) (?:it|that)|different",
    r"another|instead|never ?mind|forget (?:it|that)|scratch that|(?<!you )later|earlier|sooner",
    r"other|changed my|too (?:early|late|soon)|busy|conflict|hold off|pass|skip|out of town",
    r"something else|(?:i|we) (?:have to |have |am |are |will be )?(?:at )?work(?:ing)?|myself",
    r"(?:i|we) have (?:plans|an? (?:[\w']+ )?(?:appointment|meeting))|no need(?! to ask)",
    r"(?:us|will|rather|to|should|we) wait|leave it for now|second thoughts|against it",
    r"not (?:so fast|the one|what i|be (?:home|here|there|around))|(?:thanks|thank you) anyway",
    r"(?<!why )not (?:(?:want|ready|going) to )?(?:book|schedule|commit|until)|can not$",
)
_CONDITION = compile_phrases(
    r"if(?! i do$| you (?:can|could|want|like)(?=,|$| please)| that is (?:all|the|ok|okay)\b)",
    r"unless|(?:as|so) long as|provid(?:ed|ing)|assuming|probably|maybe|might",
    r"before (?:that|you|we)|(?:after|once|when) (?:i|we) (?:talk|check|ask|hear|know)",
    r"how|what|who|question|(?:is|does|will) (?:it|this|there) (?:free|cost|a|any)",
)
_RESERVATION = compile_phrases(
    r"not|never|but|wait|although|though|except|forgot",
    r"(?:i am|we are) (?:good|fine|okay|ok|all set)(?! with| to go| for)",
    r"(?<!is )(?<!all )(?<!go )right,? (?:my|i|we|so)",
)
_QUESTION = compile_phrases(
    r"what|how (?!about)\w+|can i (?:cancel|reschedule|change it) (?:later|if)"
)
_NEGATED_TEXT = re.compile(r"\b(?:not|never)\b(?:(?! but )[^,])*$")
_EXPLICIT_CONSENT = compile_phrases(r"yes|yeah|yep|book it|go ahead")
_FINAL_CONSENT = compile_phrases(r"(?<!not )(?:yes|go ahead)(?:,? (?:and )?book it| please)?$")
# "No, that's perfect, go ahead and book it": the closing instruction overrides a _RESERVATION.
_CLOSING_INSTRUCTION = re.compile(
    r"(?:,|\b(?:but|so|yes|yeah|yep|fine|good|great|perfect|works))(?: just| please| let us)?"
    r"(?: go ahead and)? (?:book|schedule) it(?:,? (?:please|anyway|thanks|thank you))*$"
)
_UNCONTRASTED_YES = re.compile(
    r"(?:yes|yep|yup)\b(?!.*\b(?:but|no|not|wait|actually|except|oh|sorry)\b)"
)
_REFUSAL = compile_phrases(r"no(?! need)|nope|nah|not (?:yet|today|(?:right )?now)")


def parse_confirmation(utterance: str, slot: datetime, today: date) -> bool | SlotRequest | None:
    """Return True only for unreserved consent to `slot`, and a request if another time is named."""
    full_text = remove_visit_instructions(normalize_utterance(utterance))
    if full_text in KEYPAD_ANSWERS:
        return KEYPAD_ANSWERS[full_text]
    text = split_corrections(full_text)[-1]
    is_corrected = text != full_text

    mentions = find_mentions(normalize_time_utterance(text), [], today)
    # A position ("I meant the first one") refers to the earlier offer, and never to `slot`.
    if any(mention.time_filter == NONEXISTENT_POSITION for mention in mentions):
        return False if is_corrected or _REFUSAL.search(text) else None
    if not mentions and _has_closing_instruction(text):
        return True
    answer = _read_named_time(full_text, slot, today) if mentions else _read_answer(text)
    if answer is False:
        return None if _FINAL_CONSENT.search(text) else find_relative_request(text, [slot]) or False
    # What follows "wait" or "no, actually" must be more than "okay" or "please".
    is_explicit = _EXPLICIT_CONSENT.search(text) and not utterance.rstrip().endswith("?")
    is_weak_correction = is_corrected and not is_explicit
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


def _read_named_time(text: str, slot: datetime, today: date) -> bool | SlotRequest | None:
    choice = parse_slot_choice(text, [slot], today)
    text = OPENING_FILLER.sub("", text)
    corrected_text = split_corrections(text)[-1]
    if not isinstance(choice, SlotRequest):
        has_refusal = _REFUSAL.search(_remove_idioms(text))
        return True if choice and not has_refusal and _has_consent(corrected_text, today) else None
    # "It's next week that I'm away" neither rejects `slot` nor proposes another time.
    if choice.rejected and (choice.matches_slot(slot) or _UNCONTRASTED_YES.match(text)):
        return choice if _REFUSAL.match(corrected_text) else None
    return choice


def _has_consent(text: str, today: date) -> bool:
    """Repeating the time is not consent. The caller must accept it or say yes as well."""
    time_text = normalize_time_utterance(text)
    stances = find_stances(time_text, find_mentions(time_text, [], today))
    return Stance.ACCEPTED in stances or _read_answer(_remove_idioms(text)) is True


def _read_answer(text: str) -> bool | None:
    if DEFERRAL.search(text) or _QUESTION.match(text):
        return False if _REFUSAL.search(text) else None
    answer = parse_yes_no(_CONSENT.sub(_replace_consent, text), CONFIRMATION_QUESTION)
    return False if answer is None and _OBJECTION.search(_remove_idioms(text)) else answer


def _has_closing_instruction(text: str) -> bool:
    match = _CLOSING_INSTRUCTION.search(text)
    if match is None or _NEGATED_TEXT.search(text, 0, match.start()):
        return False
    patterns = (_OBJECTION, _CONDITION, DEFERRAL)
    return not any(pattern.search(_remove_idioms(text)) for pattern in patterns)


def _has_reservation(text: str) -> bool:
    patterns = (_OBJECTION, _CONDITION, _RESERVATION)
    return any(pattern.search(_remove_idioms(text)) for pattern in patterns)


def _remove_idioms(text: str) -> str:
    return AVAILABILITY_IDIOM.sub("", _CONSENT.sub(_replace_consent, text))


def _replace_consent(match: re.Match[str]) -> str:
    is_negated = _NEGATED_TEXT.search(match.string[: match.start()])
    return match[0] if is_negated else "yes"
