"""Conversion of number words to digits."""

import re

from sunporch.calls.understanding.text import compile_phrases

_UNITS = "one|two|three|four|five|six|seven|eight|nine"
_TEENS = "ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen"
_TENS = "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety"
_UNIT_ORDINALS = "first|second|third|fourth|fifth|sixth|seventh|eighth|ninth"
_TEEN_ORDINALS = (
    "tenth|eleventh|twelfth|thirteenth|fourteenth|fifteenth|sixteenth|seventeenth|eighteenth"
    "|nineteenth"
)
_TENS_ORDINALS = "twentieth|thirtieth|fortieth|fiftieth|sixtieth|seventieth|eightieth|ninetieth"

_WORD_VALUES = {
    word: value
    for words, values in [
        (f"{_UNITS}|{_TEENS}", range(1, 20)),
        (f"{_UNIT_ORDINALS}|{_TEEN_ORDINALS}", range(1, 20)),
        (_TENS, range(20, 100, 10)),
        (_TENS_ORDINALS, range(20, 100, 10)),
    ]
    for word, value in zip(words.split("|"), values, strict=True)
}

_BELOW_100 = rf"(?:(?:{_TENS})(?: (?:{_UNITS})\b)?+|{_TEENS}|{_UNITS})\b"
# The lookahead keeps "one hundred and two hundred" as two numbers.
_HUNDREDS = (
    rf"(?:(?:{_BELOW_100}|a|[0-9]{{1,2}}) )?hundred"
    rf"(?: (?:and )?{_BELOW_100}(?! hundred| (?:{_TENS})))?"
)
_THOUSANDS = (
    rf"(?:(?:{_HUNDREDS}|{_BELOW_100}|a|[0-9]{{1,3}}) )?thousand"
    rf"(?: (?:and )?(?:{_HUNDREDS}|{_BELOW_100})(?! thousand))?"
)
_CARDINAL = compile_phrases(_THOUSANDS, _HUNDREDS, _BELOW_100, "zero")
_ORDINAL = compile_phrases(
    rf"(?:(?:{_TENS}) )?(?:{_UNIT_ORDINALS})", _TEEN_ORDINALS, _TENS_ORDINALS
)
_SPOKEN_ZEROS = re.compile(r"(?<=\d)(?: oh?\b)+|(?<=double) oh?\b|(?<=\d,) oh?(?= \d\b)")
_REPEATED_DIGIT = re.compile(r"\b(double|triple) (\d)\b")


def format_ordinal(number: int) -> str:
    """Return 1st, 2nd, 3rd, 4th and so on."""
    suffixes = {} if number % 100 in (11, 12, 13) else {1: "st", 2: "nd", 3: "rd"}
    return f"{number}{suffixes.get(number % 10, 'th')}"


def replace_ordinal_words(text: str) -> str:
    """Replace "twenty third" with "23rd" in normalized text."""
    return _ORDINAL.sub(lambda match: format_ordinal(_sum_words(match[0])), text)


def replace_number_words(text: str) -> str:
    """Replace each number in normalized text with digits.

    "two fifty" becomes "2 50", because it may be an amount, a time or a house number.
    """
    text = _CARDINAL.sub(lambda match: str(_sum_words(match[0])), replace_ordinal_words(text))
    text = _SPOKEN_ZEROS.sub(lambda match: " 0" * len(match[0].split()), text)
    return _REPEATED_DIGIT.sub(_expand_repeated_digit, text)


def _sum_words(phrase: str) -> int:
    thousands = remainder = 0
    for word in phrase.split():
        if word == "thousand":
            thousands, remainder = (remainder or 1) * 1000, 0
        elif word == "hundred":
            remainder = (remainder or 1) * 100
        else:
            remainder += int(word) if word.isdecimal() else _WORD_VALUES.get(word, 0)
    return thousands + remainder


def _expand_repeated_digit(match: re.Match[str]) -> str:
    return " ".join(match[2] * (2 if match[1] == "double" else 3))
