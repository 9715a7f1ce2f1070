"""A street address inside a sentence."""

import re

from sunporch.addresses.abbreviations import DIRECTIONALS, STREET_SUFFIXES
from sunporch.calls.understanding.corrections import VALUE_CORRECTION, split_corrections
from sunporch.calls.understanding.numbers import replace_number_words, replace_ordinal_words
from sunporch.calls.understanding.text import normalize_utterance, restore_case
from sunporch.calls.understanding.vocabulary import COMMON_WORDS

_MAX_LOCALITY_WORD_COUNT = 5

_NON_STREET_WORD = (
    r"(?:i|we|it|is|are|a|an|and|in|on|at|to|by|off|near|from|down|up|my|our|that|with|but|so"
    r"|sorry|apartment|apt|unit|suite|dollars|bucks"
    r"|years?|months?|minutes|miles|blocks?|houses|doors"
    r"|kids|bed\w*|story|am|pm|oclock|percent)\b"
)
_WORD = rf"(?!{_NON_STREET_WORD})(?:\d{{1,3}}(?:st|nd|rd|th)|[^\W\d_][\w']{{0,24}})\b"
_PROPER_WORD = rf"(?!(?:{'|'.join(sorted(COMMON_WORDS))})\b){_WORD}"
_DIRECTIONAL = rf"(?:{'|'.join([*DIRECTIONALS, *DIRECTIONALS.values()])})"
_ROUTE = rf"(?:{_WORD} ){{0,2}}(?:highway|hwy|route|county road|state road|fm) \d{{1,4}}\b"
_SUFFIXED_STREET = (
    rf"(?!of )(?:{_WORD} ){{1,4}}(?:{'|'.join(STREET_SUFFIXES)})\b(?: {_DIRECTIONAL}(?=,|$| in))?"
)
_GRID_STREET = rf"{_DIRECTIONAL} \d{{2,5}} {_DIRECTIONAL}\b|a (?:street|avenue)\b"
# Without a suffix, a one-digit number is more likely a count: "a 3 bedroom ranch".
_UNSUFFIXED_STREET = rf"(?:(?<=\d\d )|(?<=\d \d )){_PROPER_WORD}(?: {_PROPER_WORD}){{0,3}}"
_STREET_ADDRESS = re.compile(
    r"(?<![\w$#:.])(?<!box )(?<!exit )(?<!the )(?<!in )(?<!since )"
    r"(?P<house_number>\d{1,6}(?:[ -]\d{1,4}\b){0,5}[a-z]?),? (?:on )?"
    rf"(?P<street>{_ROUTE}|{_GRID_STREET}|{_SUFFIXED_STREET}|{_UNSUFFIXED_STREET})"
)
_ADDRESS_FRAGMENT = re.compile(rf"\d|\b(?:{'|'.join(STREET_SUFFIXES)})$")
_UNIT = re.compile(
    r"(?:\b(?P<designator>apartment|apt|unit|suite|lot|space)(?: number)?,? #?|#|^,? number )"
    r"(?P<number>(?:[a-z] ?)?\d{1,4}(?: \d{1,2}\b){0,3}(?: ?[a-h])?|[a-z])\b"
)
_TRAILING_HOUSE_NUMBER = re.compile(
    rf"^(?:\D* )??(?P<street>{_SUFFIXED_STREET}),? (?:house )?number (?P<number>\d+(?: \d+)*)"
)
_ZIP_CODE = re.compile(r"\b\d(?:[ -]?\d){4}\b")
_LOCALITY_SEPARATOR = re.compile(r",|\b(?:in|and|zip(?: code)?)\b")
_LOCALITY = re.compile(rf"{_PROPER_WORD}(?: {_PROPER_WORD}){{0,{_MAX_LOCALITY_WORD_COUNT - 1}}}")
_ABBREVIATION_PERIOD = re.compile(r"\b([nsew]|mt|jr|apt|(?<=\d )st)\.", re.IGNORECASE)


def parse_spoken_address(utterance: str) -> str | None:
    """Return the house number and street, with the unit, city and ZIP code if given."""
    text = normalize_utterance(_ABBREVIATION_PERIOD.sub(r"\1", utterance))
    text = replace_ordinal_words(text)
    match = _find_corrected_address(text)
    if match is None:
        return None
    house_number = re.sub(r"[ -]", "", match["house_number"]).upper()
    trailing_text = replace_number_words(match.string[match.end() :])
    unit = _format_unit(f"{trailing_text}, {replace_number_words(match.string[: match.start()])}")
    street_line = f"{house_number} {_restore_words(match['street'], utterance)} {unit}".strip()
    return street_line + _format_locality(_UNIT.sub(",", trailing_text), utterance)


def _find_corrected_address(text: str) -> re.Match[str] | None:
    """Return None if only a part was corrected, as in "12 Oak Street, sorry, Avenue"."""
    for part in reversed(split_corrections(text, VALUE_CORRECTION)):
        digit_text = _TRAILING_HOUSE_NUMBER.sub(
            r"\g<number> \g<street>", replace_number_words(part)
        )
        # A number word after written digits belongs to the street: "45 Seven Oaks Drive".
        match = _find_street_address(part) or _find_street_address(digit_text)
        if match or _ADDRESS_FRAGMENT.search(digit_text):
            return match
    return None


def _find_street_address(text: str) -> re.Match[str] | None:
    unit_number_offsets = {match.start("number") for match in _UNIT.finditer(text)}
    matches = _STREET_ADDRESS.finditer(text)
    return next((match for match in matches if match.start() not in unit_number_offsets), None)


def _format_unit(text: str) -> str:
    match = _UNIT.search(text)
    if match is None:
        return ""
    designator = (match["designator"] or "unit").replace("apartment", "apt")
    return f"{designator.title()} {match['number'].replace(' ', '').upper()}"


def _format_locality(text: str, utterance: str) -> str:
    zip_match = _ZIP_CODE.search(text)
    phrases = (phrase.strip() for phrase in _LOCALITY_SEPARATOR.split(_ZIP_CODE.sub(",", text)))
    city_and_state = [phrase for phrase in phrases if _LOCALITY.fullmatch(phrase)][:2]
    locality = "".join(f", {_restore_words(phrase, utterance)}" for phrase in city_and_state)
    return f"{locality} {re.sub('[ -]', '', zip_match[0])}" if zip_match else locality


def _restore_words(text: str, utterance: str) -> str:
    return " ".join(restore_case(word, utterance) for word in text.split())
