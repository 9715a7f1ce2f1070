"""The caller's response to "Shall I book it?"."""

import re
from datetime import date, datetime

from sunporch.calls.understanding.mentions import (
    NONEXISTENT_POSITION,
    find_mentions,
    normalize_time_utterance,
)
from sunporch.calls.understanding.slot_choice import SlotRequest, parse_slot_choice
from sunporch.calls.understanding.stance import AVAILABILITY_IDIOM
from sunporch.calls.understanding.text import (
    CORRECTION,
    DEFERRAL,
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
    r"other|changed my|too (?:early|late|soon)|busy|conflict|hold off|i will pass|out of town",
    r"something else|(?:i|we) (?:have to |have |am |are |will be )?(?:at )?work(?:ing)?|myself",
    r"(?:i|we) have (?:plans|an? (?:[\w']+ )?(?:appointment|meeting))|no need",
)
_RESERVATION = compile_phrases(
    r"not|never|but|wait|unless|only if|as long as|although|though|except|probably|maybe|might",
    r"before (?:that|you|we)|forgot|how|what|who|question",
    r"(?<!is )(?<!all )(?<!go )right,? (?:my|i|we|so)",
    r"(?:is|does|will) (?:it|this|there) (?:free|cost|a|any)",
)
_QUESTION = compile_phrases(
    r"what|how (?!about)\w+|can i (?:cancel|reschedule|change it) (?:later|if)"
)
_NEGATED_TEXT = re.compile(r"\b(?:not|never)\b[^,]*$")
_REFUSAL = compile_phrases(r"no|nope|nah")


def parse_confirmation(utterance: str, slot: datetime, today: date) -> bool | SlotRequest | None:
    """Return True only for unreserved consent to `slot`, and a request if another time is named."""
    full_text = normalize_utterance(utterance)
    text = CORRECTION.split(full_text)[-1].strip(" ,") or full_text
    consent_text = _CONSENT.sub(_replace_consent, text)
    literal_text = AVAILABILITY_IDIOM.sub("", consent_text)
    has_objection = bool(_OBJECTION.search(literal_text))
    has_doubt = has_objection or bool(_RESERVATION.search(literal_text))

    mentions = find_mentions(normalize_time_utterance(text), [], today)
    # A position ("I meant the first one") refers to the earlier offer, and never to `slot`.
    if any(mention.time_filter == NONEXISTENT_POSITION for mention in mentions):
        return False if _REFUSAL.search(full_text) or text != full_text else None
    if mentions and full_text not in KEYPAD_ANSWERS:
        choice = parse_slot_choice(utterance, [slot], today)
        if not isinstance(choice, datetime):
            return choice
        return None if has_doubt or _REFUSAL.search(literal_text) else True

    answer = parse_yes_no(consent_text, CONFIRMATION_QUESTION)
    if answer:
        return None if has_doubt else True
    if DEFERRAL.search(text) or _QUESTION.match(text):
        return False if _REFUSAL.search(text) else None
    return False if has_objection else answer


def _replace_consent(match: re.Match[str]) -> str:
    is_negated = _NEGATED_TEXT.search(match.string[: match.start()])
    return match[0] if is_negated else "yes"
