"""A callback number, spoken or typed on the keypad."""

import re

from sunporch.calls.understanding.corrections import VALUE_CORRECTION, split_corrections
from sunporch.calls.understanding.numbers import replace_number_words
from sunporch.calls.understanding.text import normalize_utterance

_DIGIT_SEQUENCE = re.compile(r"[0-9][0-9 ,.-]*")
_NORTH_AMERICAN_NUMBER = re.compile(r"1?([2-9][0-9]{2}[2-9][0-9]{6})")


def parse_phone(utterance: str) -> str | None:
    """Return the last North American number in the utterance, in E.164 format."""
    text = replace_number_words(normalize_utterance(utterance))
    parts = filter(_DIGIT_SEQUENCE.search, reversed(split_corrections(text, VALUE_CORRECTION)))
    for sequence in reversed(_DIGIT_SEQUENCE.findall(next(parts, ""))):
        if match := _NORTH_AMERICAN_NUMBER.fullmatch(re.sub(r"\D", "", sequence)):
            return f"+1{match[1]}"
    return None
