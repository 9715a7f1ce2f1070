"""Requests that a caller can make at any step of the dialogue."""

from sunporch.calls.understanding.text import compile_phrases, normalize_utterance

_EMPLOYEE = r"(?:person|rep|representative|agent|manager|supervisor|sales\w*|receptionist)"
_PERSON = (
    rf"(?:{_EMPLOYEE}|someone|somebody|anyone|anybody|staff|employee|boss|front desk|office"
    r"|associate|whoever|specialist|consultant)"
)
_PERSON_REQUEST = compile_phrases(
    rf"(?:talk|speak|chat|deal) (?:to|with) (?:(?!my )\w+ ){{0,3}}(?:{_PERSON}|people|guy|lady)",
    r"(?:(?:can|could|may) i|want to|like to) (?:\w+ )?(?:talk|speak) (?:to|with)(?! my| you| it)",
    rf"(?:get|give|find|send|hand|switch|pass|take) me (?:over )?(?:to )?(?:\w+ ){{0,2}}{_PERSON}",
    rf"(?:want|need|like|prefer|get|i have|rather have) (?:an? |the |your )?{_PERSON}"
    r"(?=$|,| please| now| instead| for me| not)",
    rf"put (?:\w+ ){{0,5}}{_PERSON}|{_PERSON} on the (?:phone|line)",
    rf"(?:real|live|actual|living) (?:{_PERSON}|people)|humans?|operator|someone real",
    r"customer (?:service|support)|(?:transfer|connect) (?:me|my call)|(?:put|patch) me through",
    r"(?:be|get) (?:transferred|connected)|leave (?:a |my )?(?:message|voice ?mail)|^voice ?mail",
    rf"{_PERSON} (?:to |just |please )?(?:(?:call|phone|ring) me|give me a call)|call me back",
    rf"(?:prefer|like|want|get|request) a call ?back|is there an? {_EMPLOYEE}",
    rf"{_PERSON} (?:\w+ ){{0,2}}(?:i can|i could|to) (?:\w+ )?(?:talk|speak)",
    r"(?:not|no|hate|tired of) (?:\w+ ){0,6}(?:robots?|machines?|computers?|bots?|recording)",
    rf"^(?:(?:an? |just |the )?{_EMPLOYEE},? ?)+(?:please|now)?$",
)
_REPEAT_REQUEST = compile_phrases(
    r"repeat|(?:say|read|go over|run through|tell me|give me|hear) (?:\w+ ){0,3}again|come again",
    r"one more time|what (?:was|were) (?:that|the|those|they|my)|what did you (?:just )?say",
    r"not (?:quite )?(?:hear|catch)|pardon|^(?:i am )?(?:sorry,? ?)?(?:what|huh|sorry|excuse me)$",
)


def is_person_request(utterance: str) -> bool:
    """Return whether the caller asks for a person or to leave a message."""
    return bool(_PERSON_REQUEST.search(normalize_utterance(utterance)))


def is_repeat_request(utterance: str) -> bool:
    """Return whether the caller asks to hear the prompt again."""
    return bool(_REPEAT_REQUEST.search(normalize_utterance(utterance)))
