"""Self-corrections: "Thursday, no wait, Friday"."""

import re

from sunporch.calls.understanding.text import compile_phrases, normalize_utterance

# The markers correct nothing in "let's wait" and "I won't be able to make it".
_NOT_AFTER_VERB = "".join(
    rf"(?<!\b{word} )"
    for word in ("not", "never", "to", "can", "could", "will", "would", "should", "rather", "us")
)
_CLAUSE_START = r"(?:no|never|not|yes|yeah|i|we|it|that|let|can|more|tomorrow|\w+day)\b"
_ANSWER = r"(?:yes|yeah|yep|yup|no|nope)\b"
_MARKER_PHRASES = [
    rf"{_NOT_AFTER_VERB}(?:wait|make (?:that|it)|(?<!is )actually(?=,? {_CLAUSE_START}))",
    r"(?:(?<=, )|(?:no|well|oh|or),? )actually|or rather|i meant?(?: to say)?|what am i saying",
    r"(?<=[\w,] )(?:i am )?(?:sorry|excuse me|pardon me)|oops|whoops|my (?:bad|mistake)|i lied",
    r"(?:scratch|strike|let me correct) that|i take (?:that|it) back|correction|better yet",
    r"on (?:second|2nd) thought|come to think of it|you know what(?=,? \w)(?! i mean)",
    r"that is (?:wrong|not right)|i misspoke|used to\b.*\bnow(?= (?:i|we|it) (?:do|does)\b)",
    # The caller has finished checking in "let me look, okay, yes".
    r"let me (?:look|check)(?: here| real quick| (?:at )?my \w+)?"
    rf"(?=,? (?:(?:ok|okay|alright),? {_ANSWER}|{_ANSWER},? \w))",
]

CORRECTION = compile_phrases(rf"(?:no,? )?(?:{'|'.join(_MARKER_PHRASES)})")
# Between two names or numbers, a plain "no" or "actually" is a correction too.
VALUE_CORRECTION = compile_phrases(
    CORRECTION.pattern,
    r"no(?! more| less| higher| lower)|nope|actually|(?:hang|hold) on|never ?mind",
    r"(?<!would )rather|(?<!as )well",
)


def has_correction(utterance: str) -> bool:
    return bool(CORRECTION.search(normalize_utterance(utterance)))


def split_corrections(text: str, marker: re.Pattern[str] = CORRECTION) -> list[str]:
    """Split normalized text at each marker. A later part replaces the earlier ones."""
    parts = [part.strip(" ,") for part in marker.split(text)]
    # With nothing after it ("no, sorry"), the marker is part of the answer.
    return [part for part in parts if part] if parts[-1] else [text]
