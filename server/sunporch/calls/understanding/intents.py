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
    rf"(?:rather|prefer) (?:\w+ ){{1,5}}(?:with|to|from) an? {_EMPLOYEE}",
    r"(?:get|reach|have) (?:some\w+|one of (?:the|your) \w+) (?:in|at|from) (?:the|your) office",
    rf"put (?:\w+ ){{0,5}}{_PERSON}|{_PERSON} (?:on the (?:phone|line)|pick up|take over)",
    rf"(?:real|live|actual|living) (?:{_PERSON}|people)|humans?|operator|someone real",
    r"customer (?:service|support)",
    r"(?:transfer|connect) (?:me|(?:my|this|the) call)|(?:put|patch) me through",
    r"(?:be|get) (?:transferred|connected)|leave (?:a |my )?(?:message|voice ?mail)|^voice ?mail",
    rf"{_PERSON} (?:to |just |please )?(?:(?:call|phone|ring) me|give me a call)|call me back",
    rf"(?:prefer|like|want|get|request) a call ?back|is there an? {_EMPLOYEE}",
    rf"{_PERSON} (?:\w+ ){{0,2}}(?:i can|i could|to) (?:\w+ )?(?:talk|speak)",
    r"(?:not|no|hate|tired of) (?:\w+ ){0,6}(?:robots?|machines?|computers?|bots?|recording)",
    rf"^(?:(?:an? |just |the )?{_EMPLOYEE},? ?)+(?:please|now)?$",
)
_NEGATED_REQUEST = compile_phrases(
    rf"(?:not (?:need|want)|no need (?:for|to)) (?:(?:to|talk|speak|with|an?|real|live) )*"
    rf"(?:{_PERSON}|human)",
    r"not mind (?:\w+ ){0,3}(?:robot|machine|computer|bot)s?",
)
_IDENTITY_QUESTION = compile_phrases(
    r"(?:are you|is this|am i \w+ing (?:to|with)) (?:an? )?(?:real |live |actual )?"
    r"(?:person|human|robot|machine|computer|bot|recording|ai)",
    r"who (?:is this|are you|am i \w+ing (?:to|with))",
)
_REFUSAL = compile_phrases(
    r"wrong number(?:, (?:sorry|bye))*$",
    r"(?<!was )(?<!were )(?:not|no longer) interested(?! in (?!solar|a visit)|.* but )",
    r"stop calling",
    r"(?:take|remove) me (?:off|from)|not (?:want|need) (?:an?|the) (?:visit|appointment)(?=,|$)",
)
_PREFERENCE_QUESTION = compile_phrases(r"interest(?:ed)?|want|like|consider\w*|thought|thinking")
_FAREWELL = compile_phrases(
    r"(?:good ?)?bye$|(?:will|let me) (?:just |have to )?call (?:you )?back"
)
_HOLD_REQUEST = compile_phrases(
    r"(?:hold|hang) on|(?:one|a) (?:sec|second|moment|minute)|let me (?:\w+ )?(?:check|look|think)"
)
_SALES_QUESTION = compile_phrases(
    r"how (?:long|much)",
    r"(?:is|does|will) (?:it|this|that|there)(?: \w+){0,3} (?:free|cost|charge|fee)",
)
_REPEAT_REQUEST = compile_phrases(
    r"^(?:hello|are you there|what do you mean)$",
    r"repeat|(?:say|read|go over|run through|tell me|give me|hear) (?:\w+ ){0,3}again|come again",
    r"one more time|what (?:was|were) (?:that|the|those|they|my)|what did you (?:just )?say",
    r"not (?:quite )?(?:hear|catch)|pardon|^(?:i am )?(?:sorry,? ?)?(?:what|huh|sorry|excuse me)$",
)


def is_person_request(utterance: str) -> bool:
    """Return whether the caller asks for a person or to leave a message."""
    text = _IDENTITY_QUESTION.sub("", _NEGATED_REQUEST.sub("", normalize_utterance(utterance)))
    return bool(_PERSON_REQUEST.search(text))


def is_identity_question(utterance: str) -> bool:
    """Return whether the caller asks who or what the agent is."""
    return bool(_IDENTITY_QUESTION.search(normalize_utterance(utterance)))


def is_sales_question(utterance: str) -> bool:
    """Return whether the caller asks about price or duration, which only a rep can answer."""
    return bool(_SALES_QUESTION.search(normalize_utterance(utterance)))


def is_refusal(utterance: str, prompt: str) -> bool:
    """Return whether the caller declines any visit, and does not just answer `prompt` with no."""
    is_answer = _PREFERENCE_QUESTION.search(prompt.lower())
    return not is_answer and bool(_REFUSAL.search(normalize_utterance(utterance)))


def is_farewell(utterance: str) -> bool:
    """Return whether the caller is about to hang up."""
    return bool(_FAREWELL.search(normalize_utterance(utterance)))


def is_hold_request(utterance: str) -> bool:
    """Return whether the caller asks for time to answer."""
    return bool(_HOLD_REQUEST.search(normalize_utterance(utterance)))


def is_repeat_request(utterance: str) -> bool:
    """Return whether the caller asks to hear the prompt again."""
    return bool(_REPEAT_REQUEST.search(normalize_utterance(utterance)))
